import { z } from 'zod';

import { type Environment, hasAnyVariable, parseEnvironment } from '../config.js';
import type { CoreDependencies, Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { ENCRYPTION_KEY_BYTES } from './encryption.js';
import { GOOGLE_ENDPOINTS, type GoogleSettings } from './google/googleSettings.js';

export const CALLBACK_PATH = '/backup/callback';

export interface BackupSettings {
  google: GoogleSettings;
  encryptionKey: Uint8Array;
}

export interface BackupDependencies {
  /** Null on a server without Google credentials. */
  settings: BackupSettings | null;
}

const KEY_ERROR = `must be ${ENCRYPTION_KEY_BYTES} random bytes in base64`;

const environmentSchema = z.object({
  GOOGLE_CLIENT_ID: z.string({ error: 'is required for Google Drive backup' }),
  GOOGLE_CLIENT_SECRET: z.string({ error: 'is required for Google Drive backup' }),
  BACKUP_ENCRYPTION_KEY: z
    .base64({ error: KEY_ERROR })
    .transform((text) => Buffer.from(text, 'base64'))
    .refine((key) => key.length === ENCRYPTION_KEY_BYTES, { error: KEY_ERROR }),
});

/** The three variables are set together or not at all. */
export function createBackupDependencies(
  environment: Environment,
  { config }: Pick<CoreDependencies, 'config'>,
): BackupDependencies {
  if (!hasAnyVariable(environmentSchema, environment)) return { settings: null };

  const variables = parseEnvironment(environmentSchema, environment);
  const google = {
    clientId: variables.GOOGLE_CLIENT_ID,
    clientSecret: variables.GOOGLE_CLIENT_SECRET,
    redirectUri: config.publicUrl + CALLBACK_PATH,
    endpoints: GOOGLE_ENDPOINTS,
  };
  return { settings: { google, encryptionKey: variables.BACKUP_ENCRYPTION_KEY } };
}

export function requireBackupSettings({ backup }: Dependencies): BackupSettings {
  if (backup.settings !== null) return backup.settings;
  throw new ApiError(501, 'backup_not_configured', 'This server has no Google credentials.');
}
