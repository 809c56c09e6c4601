import { useShallow } from 'zustand/react/shallow';

import { type ChildShelf, listChildShelves } from '@/domain/library/queries';
import { useLibraryState } from '@/state/hooks';
import { isShelfSynced, listUnsharedChildShelves } from '@/state/sharingDocuments';
import type { Snapshot } from '@/storage/snapshot';

/** The children who exist only on this phone. */
export function useUnsharedChildShelves(): readonly ChildShelf[] {
  return useLibraryState(useShallow(listUnsharedChildShelves));
}

/** The children who sync under the signed-in account. */
export function listSyncedChildShelves(snapshot: Snapshot): ChildShelf[] {
  return listChildShelves(snapshot.library).filter(({ shelf }) =>
    isShelfSynced(snapshot, shelf.id),
  );
}

export function useSyncedChildShelves(): readonly ChildShelf[] {
  return useLibraryState(useShallow(listSyncedChildShelves));
}
