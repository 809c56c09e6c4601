import { assertBackupSize } from '@/domain/backup/parseBackup';
import { RuleError } from '@/domain/RuleError';
import type { BackupSummary, ProgressListener } from '@/services/BackupStore';
import type { Services } from '@/services/Services';

import type { UndoPoint } from './backupDocuments';
import { type Backup, readBackup } from './backupSnapshot';
import type { RestoreSource } from './restoreBackup';
import { readUndoPoint } from './undoPoints';

/** Rejects with a `RuleError` for a file that cannot be read, too. */
async function readBackupFile(readText: () => Promise<string>): Promise<Backup> {
  const text = await readText().catch(() => {
    throw new RuleError('That file couldn’t be read.');
  });
  return readBackup(text);
}

/** Resolves to null when the user cancels the picker. */
export async function pickBackupFile({ documentPicker }: Services): Promise<RestoreSource | null> {
  const document = await documentPicker.pickDocument('json').catch(() => {
    throw new RuleError('That file couldn’t be opened.');
  });
  if (!document) return null;
  assertBackupSize(document.byteCount);
  return { origin: 'file', backup: await readBackupFile(() => document.readText()) };
}

export async function loadUndoPoint(
  { fileStore }: Services,
  undoPoint: UndoPoint,
): Promise<RestoreSource> {
  return {
    origin: 'undo',
    backup: await readBackupFile(() => readUndoPoint(fileStore, undoPoint)),
  };
}

export async function downloadBackup(
  { backupStore }: Services,
  summary: BackupSummary,
  onProgress: ProgressListener,
): Promise<RestoreSource> {
  assertBackupSize(summary.byteCount);
  const backup = readBackup(await backupStore.download(summary, onProgress));
  return { origin: 'drive', backup, backupId: summary.id };
}
