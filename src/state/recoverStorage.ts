import { v4 as createUuid } from 'uuid';

import { rebuildMissingBooks, rebuildMissingParents } from '@/domain/library/rebuildMissingParents';
import type { Services } from '@/services/Services';
import type { CorruptStorage } from '@/storage/loadSnapshot';
import { quarantineUnreadableValues } from '@/storage/recovery';
import { readDocument, updateDocument } from '@/storage/snapshot';

import { shelfConnectionsDocument } from './sharingDocuments';

/**
 * Makes a corrupt storage loadable with its readable values. Cursors are reset, so that sync
 * downloads the unreadable records of shared shelves again.
 */
export function recoverStorage(
  services: Pick<Services, 'storage' | 'getNow'>,
  corruptStorage: CorruptStorage,
): Promise<void> {
  const { readableSnapshot } = corruptStorage;
  const { documents } = readableSnapshot;
  // Sync returns the books of a shared shelf, and a placeholder could put one on the wrong shelf.
  const hasSharedShelves =
    Object.keys(readDocument(readableSnapshot, shelfConnectionsDocument)).length > 0;
  const library = hasSharedShelves
    ? readableSnapshot.library
    : rebuildMissingBooks(readableSnapshot.library, createUuid);
  const repairedSnapshot = updateDocument(
    { library: rebuildMissingParents(library, createUuid), documents },
    shelfConnectionsDocument,
    (connections) =>
      Object.fromEntries(
        Object.entries(connections).map(([id, connection]) => [
          id,
          { ...connection, cursor: null },
        ]),
      ),
  );
  return quarantineUnreadableValues(
    services.storage,
    corruptStorage,
    repairedSnapshot,
    services.getNow(),
  );
}
