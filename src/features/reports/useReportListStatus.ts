import type { UseQueryResult } from '@tanstack/react-query';

import { isCoverageEndingBefore, isShelfCovered } from '@/features/premium/tiers';
import { useEntitlement } from '@/features/premium/useEntitlement';
import { useSyncedChildShelves } from '@/features/sharing/shelfHooks';
import { useAccount } from '@/features/sharing/syncHooks';
import { useIsOnline, useToday } from '@/state/hooks';

import { getNextReportDate } from './reportText';

export type ReportListStatus =
  'loading' | 'offline' | 'failed' | 'noPass' | 'notSynced' | 'passEnding' | 'covered';

/** Tells whether a shelf's list is current and, if it is, whether more reports will come. */
export function useReportListStatus(
  shelfId: string,
  reportsQuery: UseQueryResult,
): { status: ReportListStatus; reload: () => void } {
  const account = useAccount();
  const isOnline = useIsOnline();
  const nextReportDate = getNextReportDate(useToday());
  const isSynced = useSyncedChildShelves().some(({ shelf }) => shelf.id === shelfId);
  const { entitlement, query: entitlementQuery } = useEntitlement();
  const queries = [reportsQuery, entitlementQuery];

  function getStatus(): ReportListStatus {
    if (!account) return 'noPass';
    if (!isOnline) return 'offline';
    if (queries.some((query) => query.isLoading)) return 'loading';
    if (queries.some((query) => query.isError)) return 'failed';
    if (!entitlement || !isShelfCovered(entitlement, shelfId)) return 'noPass';
    if (!isSynced) return 'notSynced';
    return isCoverageEndingBefore(entitlement, shelfId, nextReportDate) ? 'passEnding' : 'covered';
  }

  return { status: getStatus(), reload: () => queries.forEach((query) => void query.refetch()) };
}
