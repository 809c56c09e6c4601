import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchMembers, type Member } from '@/api/sharing';
import type { ChildShelf } from '@/domain/library/queries';
import { useApp } from '@/state/AppContext';
import { requireSync } from '@/sync/shelfController';

import { listSyncedChildShelves } from './shelfHooks';
import { useSync } from './syncHooks';

interface ShelfMembers {
  childShelf: ChildShelf;
  members: Member[];
}

/** Syncs first and uses no cache, so that the result covers every shelf of the account. */
export function useAllShelfMembers(): UseQueryResult<ShelfMembers[]> {
  const { store, httpClient } = useApp();
  const sync = useSync();

  async function fetchAllShelfMembers(): Promise<ShelfMembers[]> {
    await requireSync(sync);
    const childShelves = listSyncedChildShelves(store.getState());
    return Promise.all(
      childShelves.map(async (childShelf) => {
        const { members } = await fetchMembers(httpClient, childShelf.shelf.id);
        return { childShelf, members };
      }),
    );
  }

  return useQuery({ queryKey: ['allShelfMembers'], queryFn: fetchAllShelfMembers, gcTime: 0 });
}
