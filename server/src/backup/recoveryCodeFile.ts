import type { DriveClient } from './google/DriveClient.js';
import { readJsonFile, replaceJsonFile } from './jsonFiles.js';
import { recoveryCodeFileSchema } from './apiSchemas.js';

const RECOVERY_CODE_FILE = { kind: 'recoveryCode', name: 'recovery-code.json' } as const;

export function saveRecoveryCode(drive: DriveClient, recoveryCode: string): Promise<void> {
  return replaceJsonFile(drive, RECOVERY_CODE_FILE, { recoveryCode });
}

export async function readRecoveryCode(drive: DriveClient): Promise<string | null> {
  const [file] = await drive.listFiles(RECOVERY_CODE_FILE.kind);
  if (file === undefined) return null;
  return (await readJsonFile(drive, file, recoveryCodeFileSchema)).recoveryCode;
}
