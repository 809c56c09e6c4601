const RECENT_BACKUP_COUNT = 5;

/**
 * Selects the backups to delete from `backups`, which is ordered newest first.
 *
 * The latest five are kept. An older backup is also kept while it has more than twice the records
 * of each of them, so that backups of a reinstalled, nearly empty app never displace the history.
 */
export function selectExpiredBackups<T extends { bookCount: number; readingCount: number }>(
  backups: T[],
): T[] {
  const countRecords = (backup: T): number => backup.bookCount + backup.readingCount;
  const recentBackups = backups.slice(0, RECENT_BACKUP_COUNT);
  const olderBackups = backups.slice(RECENT_BACKUP_COUNT);
  const maxRecentCount = Math.max(...recentBackups.map(countRecords));
  const maxOlderCount = Math.max(...olderBackups.map(countRecords));
  if (maxOlderCount <= 2 * maxRecentCount) return olderBackups;

  const largestBackup = olderBackups.find((backup) => countRecords(backup) === maxOlderCount);
  return olderBackups.filter((backup) => backup !== largestBackup);
}
