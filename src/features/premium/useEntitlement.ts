import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Entitlement, fetchEntitlement } from '@/api/passes';
import { useAccount } from '@/features/sharing/syncHooks';
import { useApp } from '@/state/AppContext';
import { useDocument, useIsOnline, useNow } from '@/state/hooks';
import type { StoredDocument } from '@/storage/snapshot';

import { applyExpiry } from './tiers';

/** The server's last answer, which screens show while offline. */
export const entitlementDocument: StoredDocument<Entitlement | null> = {
  name: 'entitlement',
  defaultValue: null,
};

export const ENTITLEMENT_QUERY_KEY: QueryKey = ['entitlement'];

interface EntitlementState {
  /** Null without an account, and until the server has answered for this account. */
  entitlement: Entitlement | null;
  query: UseQueryResult<Entitlement>;
}

export function useEntitlement(): EntitlementState {
  const { httpClient, store } = useApp();
  const userId = useAccount()?.userId;
  const isOnline = useIsOnline();
  const now = useNow();
  const stored = useDocument(entitlementDocument);
  const query = useQuery({
    queryKey: [...ENTITLEMENT_QUERY_KEY, userId],
    queryFn: async ({ signal }) => {
      const entitlement = await fetchEntitlement(httpClient, signal);
      await store.writeDocument(entitlementDocument, () => entitlement);
      return entitlement;
    },
    enabled: userId !== undefined && isOnline,
  });
  if (stored === null || stored.userId !== userId) return { entitlement: null, query };
  const isConfirmed = isOnline && query.isSuccess;
  return { entitlement: isConfirmed ? stored : applyExpiry(stored, now), query };
}
