import { countVisibleRecords, type RecordCounts } from '../commands/applyChanges';
import type { Library } from '../library/library';
import { listChildShelves } from '../library/queries';
import { getShelfTotal } from '../totals';

export interface BackupCounts extends RecordCounts {
  /** The sum of the shelves' totals, as the app shows them: it includes external counts. */
  readingTotal: number;
}

export function getBackupCounts(library: Library): BackupCounts {
  const totals = listChildShelves(library).map(({ shelf }) => getShelfTotal(library, shelf.id));
  return {
    ...countVisibleRecords(library),
    readingTotal: totals.reduce((sum, total) => sum + total, 0),
  };
}

/**
 * Whether a backup has more than twice the books and readings of the phone, as after a reinstall.
 * External counts are ignored, because typing in a total does not replace the history.
 */
export function isMuchLarger(backup: RecordCounts, phone: RecordCounts): boolean {
  return backup.bookCount + backup.readingCount > 2 * (phone.bookCount + phone.readingCount);
}
