import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchMembers, fetchOpenInvites, type Member, type OpenInvite } from '@/api/sharing';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';
import { shelfConnectionsDocument } from '@/state/sharingDocuments';
import { saveMemberNames } from '@/sync/memberNames';

import { useAccount, useSync } from './syncHooks';

const ROOT_KEY = 'sharing';
/** Shows an accepted invite while its sender is still on the screen. */
const REFETCH_INTERVAL_MS = 15_000;

/** Stays pending until the shelf's first sync, before which the server may not know the shelf. */
export function useMembers(shelfId: string): UseQueryResult<Member[]> {
  const { httpClient, store } = useApp();
  const connection = useDocument(shelfConnectionsDocument)[shelfId];
  return useQuery({
    queryKey: [ROOT_KEY, useAccount()?.userId, 'members', shelfId],
    queryFn: async ({ signal }) => {
      const list = await fetchMembers(httpClient, shelfId, signal);
      await saveMemberNames(store, list);
      return list.members;
    },
    enabled: Boolean(connection?.cursor),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function getOpenInvitesKey(userId: string | undefined): readonly unknown[] {
  return [ROOT_KEY, userId, 'openInvites'];
}

export function useOpenInvites(): UseQueryResult<OpenInvite[]> {
  const { httpClient } = useApp();
  return useQuery({
    queryKey: getOpenInvitesKey(useAccount()?.userId),
    queryFn: () => fetchOpenInvites(httpClient),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Returns a function that syncs and reloads the members and invites. It never rejects. */
export function useSharingRefresh(): () => Promise<void> {
  const sync = useSync();
  const queryClient = useQueryClient();
  return async () => {
    await Promise.all([sync.syncNow(), queryClient.invalidateQueries({ queryKey: [ROOT_KEY] })]);
  };
}

export function useRefetchOnReconnect(): void {
  const { network } = useApp().services;
  const queryClient = useQueryClient();
  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) void queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
      }),
    [network, queryClient],
  );
}
