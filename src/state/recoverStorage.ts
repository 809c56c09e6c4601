import { v4 as createUuid } from 'uuid';

import { rebuildMissingParents } from '@/domain/library/rebuildMissingParents';
import type { Services } from '@/services/Services';
import type { CorruptStorage } from '@/storage/loadSnapshot';
import { quarantineUnreadableValues } from '@/storage/recovery';
import { updateDocument } from '@/storage/snapshot';

import { shelfConnectionsDocument } from './sharingDocuments';

/**
 * Makes a corrupt storage loadable with its readable values. Cursors are reset, so that sync
 * downloads the unreadable records of shared shelves again.
 */
export function recoverStorage(
  services: Pick<Services, 'storage' | 'getNow'>,
  corruptStorage: CorruptStorage,
): Promise<void> {
  const { library, documents } = corruptStorage.readableSnapshot;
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
