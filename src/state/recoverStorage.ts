import { v4 as createUuid } from 'uuid';

import { rebuildMissingBooks, rebuildMissingParents } from '@/domain/library/rebuildMissingParents';
import type { Services } from '@/services/Services';
import type { CorruptStorage } from '@/storage/loadSnapshot';
import { quarantineUnreadableValues } from '@/storage/recovery';
import { type Snapshot, updateDocument } from '@/storage/snapshot';

import {
  excludedShelfIdsDocument,
  listUnsharedChildShelves,
  shelfConnectionsDocument,
} from './sharingDocuments';

/** Makes sync download the unreadable records of shared shelves again. */
function resetCursors(snapshot: Snapshot): Snapshot {
  return updateDocument(snapshot, shelfConnectionsDocument, (connections) =>
    Object.fromEntries(
      Object.entries(connections).map(([id, connection]) => [id, { ...connection, cursor: null }]),
    ),
  );
}

/** The list may be the unreadable value, and a placeholder shelf may hold an excluded child's data. */
function excludeUnsharedShelves(snapshot: Snapshot): Snapshot {
  const shelfIds = listUnsharedChildShelves(snapshot).map(({ shelf }) => shelf.id);
  return updateDocument(snapshot, excludedShelfIdsDocument, () => shelfIds);
}

/** Makes a corrupt storage loadable with its readable values. */
export function recoverStorage(
  services: Pick<Services, 'storage' | 'getNow'>,
  corruptStorage: CorruptStorage,
): Promise<void> {
  const { library, documents } = corruptStorage.readableSnapshot;
  const snapshot = {
    library: rebuildMissingParents(rebuildMissingBooks(library, createUuid), createUuid),
    documents,
  };
  return quarantineUnreadableValues(
    services.storage,
    corruptStorage,
    excludeUnsharedShelves(resetCursors(snapshot)),
    services.getNow(),
  );
}
