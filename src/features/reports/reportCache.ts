import type { ReportEntry } from '@/api/reports';
import { compareText } from '@/domain/compareText';
import type { StoredDocument } from '@/storage/snapshot';

/** The reports that can be read offline, latest month first. */
export const reportsDocument: StoredDocument<readonly ReportEntry[]> = {
  name: 'reports',
  defaultValue: [],
};

/** At three bytes a character, this stays under the 2 MB limit of one storage value. */
const MAX_CACHE_LENGTH = 500_000;

/** Keeps finished reports that the server no longer lists, such as those of a paused shelf. */
export function mergeReports(
  fetched: readonly ReportEntry[],
  cached: readonly ReportEntry[],
): ReportEntry[] {
  const getKey = ({ shelfId, month }: ReportEntry): string => `${shelfId}/${month}`;
  const fetchedKeys = new Set(fetched.map(getKey));
  const kept = cached.filter(
    (entry) => entry.status === 'ready' && !fetchedKeys.has(getKey(entry)),
  );
  return [...fetched, ...kept].sort((first, second) => compareText(second.month, first.month));
}

/** Drops the oldest reports that do not fit. They remain readable online. */
export function limitCacheSize(reports: readonly ReportEntry[]): readonly ReportEntry[] {
  let length = 0;
  return reports.filter((report) => {
    length += JSON.stringify(report).length;
    return length <= MAX_CACHE_LENGTH;
  });
}
