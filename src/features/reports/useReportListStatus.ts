import type { UseQueryResult } from '@tanstack/react-query';

import { isShelfCovered } from '@/features/premium/tiers';
import { useEntitlement } from '@/features/premium/useEntitlement';
import { useSyncedChildShelves } from '@/features/sharing/shelfHooks';
import { useAccount } from '@/features/sharing/syncHooks';
import { useIsOnline } from '@/state/hooks';

export type ReportListStatus =
  'loading' | 'offline' | 'failed' | 'noPass' | 'notSynced' | 'covered';

/** Tells whether a shelf's list is current and, if it is, whether more reports will come. */
export function useReportListStatus(
  shelfId: string,
  reportsQuery: UseQueryResult,
): { status: ReportListStatus; reload: () => void } {
  const account = useAccount();
  const isOnline = useIsOnline();
  const isSynced = useSyncedChildShelves().some(({ shelf }) => shelf.id === shelfId);
  const { entitlement, query: entitlementQuery } = useEntitlement();
  const queries = [reportsQuery, entitlementQuery];

  function getStatus(): ReportListStatus {
    if (!account) return 'noPass';
    if (!isOnline) return 'offline';
    if (queries.some((query) => query.isLoading)) return 'loading';
    if (queries.some((query) => query.isError)) return 'failed';
    if (!isShelfCovered(entitlement, shelfId)) return 'noPass';
    return isSynced ? 'covered' : 'notSynced';
  }

  return { status: getStatus(), reload: () => queries.forEach((query) => void query.refetch()) };
}
