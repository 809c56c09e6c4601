import { ApiError } from '../http/errors.js';
import { type BackupCounts, backupCountsSchema, type BackupSummary } from './apiSchemas.js';
import type { DriveClient, DriveFile, FileContent } from './google/DriveClient.js';
import { selectExpiredBackups } from './retention.js';

/** The counts are app properties, so a list needs no download. Drive stores them as strings. */
function toBackupSummary(file: DriveFile): BackupSummary {
  return {
    id: file.id,
    createdAt: file.createdTime,
    byteCount: file.size,
    ...backupCountsSchema.parse(file.appProperties),
  };
}

/** Lists the backups, newest first. */
export async function listBackups(drive: DriveClient): Promise<BackupSummary[]> {
  return (await drive.listFiles('backup')).map(toBackupSummary);
}

export async function createBackup(
  drive: DriveClient,
  counts: BackupCounts,
  content: FileContent,
): Promise<BackupSummary> {
  const file = await drive.createFile({
    kind: 'backup',
    name: 'backup.json',
    mimeType: 'application/json',
    appProperties: {
      childCount: String(counts.childCount),
      bookCount: String(counts.bookCount),
      readingCount: String(counts.readingCount),
      readingTotal: String(counts.readingTotal),
    },
    content,
  });
  return toBackupSummary(file);
}

export async function downloadBackup(drive: DriveClient, backupId: string): Promise<FileContent> {
  const file = (await drive.listFiles('backup')).find(({ id }) => id === backupId);
  if (file === undefined) throw new ApiError(404, 'backup_not_found', 'backupId is unknown.');
  return drive.downloadFile(file);
}

export async function deleteExpiredBackups(drive: DriveClient): Promise<void> {
  for (const backup of selectExpiredBackups(await listBackups(drive))) {
    await drive.deleteFile(backup.id);
  }
}
