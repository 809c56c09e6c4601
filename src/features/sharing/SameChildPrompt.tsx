import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApp } from '@/state/AppContext';
import { useLibraryState } from '@/state/hooks';
import { readDocument, type Snapshot, type StoredDocument } from '@/storage/snapshot';
import {
  listSameChildCandidates,
  listSyncedShelfIds,
  type SameChildCandidate,
} from '@/sync/selectors';

import { SameChildSheet } from './SameChildSheet';
import { useSyncStatus } from './syncHooks';

/** The shared shelves for which the user answered "Same child?" with no. */
const distinctChildShelfIdsDocument: StoredDocument<readonly string[]> = {
  name: 'distinctChildShelfIds',
  defaultValue: [],
};

function findCandidate(
  snapshot: Snapshot,
  postponedShelfIds: readonly string[],
): SameChildCandidate | undefined {
  const skippedIds = [
    ...readDocument(snapshot, distinctChildShelfIdsDocument),
    ...postponedShelfIds,
  ];
  const shelfIds = listSyncedShelfIds(snapshot).filter((id) => !skippedIds.includes(id));
  return listSameChildCandidates(snapshot, shelfIds)[0];
}

/** Asks "Same child?" until it is answered. Closing the sheet postpones it to the next launch. */
export function SameChildPrompt(): ReactElement | null {
  const { store } = useApp();
  const isFocused = useIsFocused();
  const isDownloading = useSyncStatus((status) => status.download !== null);
  const [postponedShelfIds, setPostponedShelfIds] = useState<string[]>([]);
  const candidate = useLibraryState(useShallow((state) => findCandidate(state, postponedShelfIds)));
  if (!candidate || !isFocused || isDownloading) return null;

  const { sharedShelfId } = candidate;
  return (
    <SameChildSheet
      key={sharedShelfId}
      candidate={candidate}
      onDecline={() =>
        void store.writeDocument(distinctChildShelfIdsDocument, (ids) => [...ids, sharedShelfId])
      }
      onClose={() => setPostponedShelfIds((ids) => [...ids, sharedShelfId])}
    />
  );
}
