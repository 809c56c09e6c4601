import { recoveryCodeFileSchema } from './apiSchemas.js';
import type { DriveClient } from './google/DriveClient.js';
import { readJsonFile, replaceJsonFile } from './jsonFiles.js';

/** Each account has its own file, so a new account never replaces the code of an earlier one. */
function getFileName(accountId: string): string {
  return `recovery-code-${accountId}.json`;
}

export function saveRecoveryCode(
  drive: DriveClient,
  accountId: string,
  recoveryCode: string,
): Promise<void> {
  const file = { kind: 'recoveryCode', name: getFileName(accountId) } as const;
  return replaceJsonFile(drive, file, { recoveryCode });
}

export async function readRecoveryCode(
  drive: DriveClient,
  accountId: string,
): Promise<string | null> {
  const [file] = await drive.listFiles('recoveryCode', getFileName(accountId));
  if (file === undefined) return null;
  return (await readJsonFile(drive, file, recoveryCodeFileSchema)).recoveryCode;
}
