import { useShallow } from 'zustand/react/shallow';

import { type ChildShelf, listChildShelves } from '@/domain/library/queries';
import { useLibraryState } from '@/state/hooks';
import { listSyncedShelfIds, listUnsharedChildShelves } from '@/sync/selectors';

/** The children who exist only on this phone. */
export function useUnsharedChildShelves(): readonly ChildShelf[] {
  return useLibraryState(useShallow(listUnsharedChildShelves));
}

/** The children who sync under the signed-in account. */
export function useSyncedChildShelves(): readonly ChildShelf[] {
  return useLibraryState(
    useShallow((state) => {
      const shelfIds = listSyncedShelfIds(state);
      return listChildShelves(state.library).filter(({ shelf }) => shelfIds.includes(shelf.id));
    }),
  );
}
