import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TierList } from '@/api/passes';
import type { TierOffer } from '@/services/Billing';
import { useApp } from '@/state/AppContext';
import { useIsOnline } from '@/state/hooks';

import { useTierList } from './useTierList';

export type OffersProblem = 'offline' | 'serverUnavailable' | 'storeUnavailable' | 'notOffered';

export type OffersState =
  | { status: 'loading' }
  | { status: OffersProblem; retryLoading: () => void }
  | { status: 'ready'; offers: TierOffer[]; tierList: TierList };

/**
 * The tiers that the server can deliver and the store sells, with the store's prices. Nothing is
 * offered until `entitlementQuery` has told what the account and its family already pay for.
 */
export function useOffers(entitlementQuery: UseQueryResult): OffersState {
  const { billing } = useApp().services;
  const isOnline = useIsOnline();
  const serverQuery = useTierList();
  const storeQuery = useQuery({
    queryKey: ['storeOffers'],
    queryFn: () => billing.getTiers(),
    enabled: isOnline,
  });

  const queries = [serverQuery, storeQuery, entitlementQuery].filter((query) => query.isEnabled);

  function retryLoading(): void {
    queries.forEach((query) => void query.refetch());
  }

  if (!isOnline) return { status: 'offline', retryLoading };
  if (queries.some((query) => query.isFetching && !query.isSuccess)) return { status: 'loading' };
  if (!serverQuery.isSuccess || entitlementQuery.isError) {
    return { status: 'serverUnavailable', retryLoading };
  }

  const tierList = serverQuery.data;
  if (tierList.tiers.length === 0) return { status: 'notOffered', retryLoading };
  const offers = storeQuery.data?.filter(({ tier }) => tierList.tiers.includes(tier)) ?? [];
  return offers.length > 0
    ? { status: 'ready', offers, tierList }
    : { status: 'storeUnavailable', retryLoading };
}
