import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchTierList, type TierList } from '@/api/passes';
import { useApp } from '@/state/AppContext';
import { useIsOnline } from '@/state/hooks';

import { includesReports } from './tiers';

/** The tiers that the server can deliver for this phone's store. */
export function useTierList(): UseQueryResult<TierList> {
  const { httpClient, services } = useApp();
  const { store } = services.billing;
  return useQuery({
    queryKey: ['tierList', store],
    queryFn: () => fetchTierList(httpClient, store),
    enabled: useIsOnline(),
  });
}

/** True until the server says that it sells no tier with reports. */
export function useAreReportsOffered(): boolean {
  return useTierList().data?.tiers.some(includesReports) ?? true;
}
