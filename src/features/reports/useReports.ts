import {
  type QueryKey,
  replaceEqualDeep,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchReports, type ReportEntry } from '@/api/reports';
import { useAccount } from '@/features/sharing/syncHooks';
import { useApp } from '@/state/AppContext';
import { useDocument, useIsOnline } from '@/state/hooks';
import { readDocument } from '@/storage/snapshot';

import { limitCacheSize, mergeReports, reportsDocument } from './reportCache';

export const REPORTS_QUERY_KEY: QueryKey = ['reports'];

const PREPARING_POLL_INTERVAL_MS = 5000;

interface ReportsState {
  /** The reports of all shelves, latest month first. */
  reports: readonly ReportEntry[];
  query: UseQueryResult<ReportEntry[]>;
}

/** With `shouldFetch` false, it returns what is loaded or stored and sends no request. */
export function useReports(shouldFetch = true): ReportsState {
  const { httpClient, store } = useApp();
  const userId = useAccount()?.userId;
  const isOnline = useIsOnline();
  const stored = useDocument(reportsDocument);
  const query = useQuery({
    queryKey: [...REPORTS_QUERY_KEY, userId],
    queryFn: async () => {
      const fetched = await fetchReports(httpClient);
      const cached = readDocument(store.getState(), reportsDocument);
      const reports = mergeReports(fetched, cached);
      // An equal list keeps its reference, so a poll does not write it to storage again.
      await store.writeDocument(reportsDocument, () =>
        replaceEqualDeep(cached, limitCacheSize(reports)),
      );
      return reports;
    },
    enabled: shouldFetch && userId !== undefined && isOnline,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'preparing') ? PREPARING_POLL_INTERVAL_MS : false,
  });
  return { reports: query.data ?? stored, query };
}
