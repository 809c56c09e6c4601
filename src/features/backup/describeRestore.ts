import { type BackupCounts, getBackupCounts } from '@/domain/backup/backupCounts';
import { hasRecordsOutsideBackup } from '@/domain/backup/restoreLibrary';
import { listChildShelves } from '@/domain/library/queries';
import type { Snapshot } from '@/storage/snapshot';

import { type Backup, listMergedShelfIds } from './backupSnapshot';

export interface RestoreDescription {
  childNames: string[];
  backupCounts: BackupCounts;
  /** Null on a phone without a child. */
  phoneCounts: BackupCounts | null;
  /** Whether replacing would remove a child, book or reading from the phone. */
  isRemovingRecords: boolean;
  hasSharedShelves: boolean;
}

/** What the confirmation tells the user about restoring `backup` over `snapshot`. */
export function describeRestore(snapshot: Snapshot, backup: Backup): RestoreDescription {
  const mergedShelfIds = listMergedShelfIds(snapshot, backup);
  const replacedShelfIds = listChildShelves(snapshot.library)
    .map(({ shelf }) => shelf.id)
    .filter((shelfId) => !mergedShelfIds.includes(shelfId));
  const phoneCounts = getBackupCounts(snapshot.library);
  return {
    childNames: listChildShelves(backup.library).map(({ child }) => child.name),
    backupCounts: getBackupCounts(backup.library),
    phoneCounts: phoneCounts.childCount === 0 ? null : phoneCounts,
    isRemovingRecords: replacedShelfIds.some((shelfId) =>
      hasRecordsOutsideBackup(snapshot.library, backup.library, shelfId),
    ),
    hasSharedShelves: mergedShelfIds.length > 0 || backup.sharedShelves.length > 0,
  };
}
