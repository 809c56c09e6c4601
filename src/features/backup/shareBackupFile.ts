import { parseBackup } from '@/domain/backup/parseBackup';
import { toCalendarDate } from '@/domain/calendarDate';
import { getExportLocation } from '@/services/FileStore';
import type { AppDependencies } from '@/state/AppContext';

import { isBackupSuggestionClosedDocument } from './backupDocuments';
import { exportBackup } from './backupSnapshot';

export async function shareBackupFile({ store, services }: AppDependencies): Promise<void> {
  const now = services.getNow();
  const text = exportBackup(store.getState(), now);
  // A file that a restore would refuse must not look like a backup.
  parseBackup(text);
  const name = `oncemore-backup-${toCalendarDate(now)}.json`;
  const location = getExportLocation(name);
  await services.fileStore.writeText(location, text);
  await services.shareSheet.shareFile(location, 'application/json');
  await store.writeDocument(isBackupSuggestionClosedDocument, () => true);
}
