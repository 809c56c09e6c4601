import { randomBytes } from 'node:crypto';

import { Router } from 'express';

import { ENCRYPTION_KEY_BYTES } from '../src/backup/encryption.js';
import {
  type BackupDependencies,
  type BackupSettings,
  CALLBACK_PATH,
} from '../src/backup/settings.js';
import { createFakeGoogle } from './google/createFakeGoogle.js';
import { FAKE_GOOGLE_CLIENT } from './google/oauthRouter.js';
import type { CreateStandIns } from './standIns.js';

const FAKE_GOOGLE_PATH = '/dev/google';

/** `googleUrl` is where the router of `createFakeGoogle` is mounted. */
export function createFakeBackupSettings(publicUrl: string, googleUrl: string): BackupSettings {
  return {
    google: {
      ...FAKE_GOOGLE_CLIENT,
      redirectUri: publicUrl + CALLBACK_PATH,
      endpoints: {
        authorizationUrl: `${googleUrl}/o/oauth2/v2/auth`,
        tokenUrl: `${googleUrl}/token`,
        apiUrl: googleUrl,
      },
    },
    // The fake loses its grants at a restart, so the key need not outlive the process either.
    encryptionKey: randomBytes(ENCRYPTION_KEY_BYTES),
  };
}

export const createBackupStandIns: CreateStandIns<BackupDependencies> = ({ config }) => ({
  dependencies: {
    settings: createFakeBackupSettings(config.publicUrl, config.publicUrl + FAKE_GOOGLE_PATH),
  },
  router: Router().use(FAKE_GOOGLE_PATH, createFakeGoogle().router),
});
