import type { ShelfSummary } from '@/api/sync';
import { copyShelfRecords } from '@/domain/library/copyShelf';
import { updateLibrary } from '@/domain/library/library';
import { eraseShelf, listShelfRecords } from '@/domain/library/shelfRecords';
import type { RecordChange } from '@/domain/recordChange';
import { RECORD_TYPES } from '@/domain/records';
import { selectedShelfIdDocument } from '@/state/preferences';
import {
  excludedShelfIdsDocument,
  type ShelfConnection,
  shelfConnectionsDocument,
} from '@/state/sharingDocuments';
import { readDocument, type Snapshot, updateDocument } from '@/storage/snapshot';

import { listPendingChanges, storeChanges } from './localChanges';
import { listUnsharedChildShelves } from './selectors';

export function findConnection(snapshot: Snapshot, shelfId: string): ShelfConnection | undefined {
  return readDocument(snapshot, shelfConnectionsDocument)[shelfId];
}

export function getConnection(snapshot: Snapshot, shelfId: string): ShelfConnection {
  const connection = findConnection(snapshot, shelfId);
  if (!connection) throw new Error(`Shelf ${shelfId} has no connection.`);
  return connection;
}

export function setConnection(
  snapshot: Snapshot,
  shelfId: string,
  connection: ShelfConnection,
): Snapshot {
  return updateDocument(snapshot, shelfConnectionsDocument, (connections) => ({
    ...connections,
    [shelfId]: connection,
  }));
}

export function updateConnection(
  snapshot: Snapshot,
  shelfId: string,
  fields: Partial<ShelfConnection>,
): Snapshot {
  return setConnection(snapshot, shelfId, { ...getConnection(snapshot, shelfId), ...fields });
}

/** Makes the next sync download the whole shelf, and upload it unless the member is a supporter. */
export function resetShelf(snapshot: Snapshot, shelfId: string): Snapshot {
  const next = updateConnection(snapshot, shelfId, { cursor: null });
  if (getConnection(next, shelfId).role === 'supporter') return next;
  const records = listShelfRecords(next.library, shelfId);
  // Only the server can record a merge.
  records.book = records.book.filter((book) => book.mergedIntoBookId === null);
  const changes = RECORD_TYPES.flatMap((recordType) =>
    records[recordType]
      .filter((record) => !record.pending)
      .map((record) => ({ recordType, record }) as RecordChange),
  );
  return { ...next, library: storeChanges(next.library, changes, true) };
}

/** Erases the shelf's records and its connection. */
export function removeShelf(snapshot: Snapshot, shelfId: string): Snapshot {
  const next = { ...snapshot, library: eraseShelf(snapshot.library, shelfId) };
  return updateDocument(next, shelfConnectionsDocument, (connections) =>
    Object.fromEntries(Object.entries(connections).filter(([id]) => id !== shelfId)),
  );
}

/** Replaces the shelf with a copy under new ids, which belongs to this phone. */
export function replaceShelfWithCopy(
  snapshot: Snapshot,
  shelfId: string,
  createId: () => string,
): Snapshot {
  const copy = copyShelfRecords(listShelfRecords(snapshot.library, shelfId), createId);
  const { library, documents } = removeShelf(snapshot, shelfId);
  return updateDocument(
    { library: updateLibrary(library, copy), documents },
    selectedShelfIdDocument,
    (selectedId) => (selectedId === shelfId ? (copy.shelf[0]?.id ?? null) : selectedId),
  );
}

function connectListedShelf(
  snapshot: Snapshot,
  accountId: string,
  summary: ShelfSummary,
): Snapshot {
  const { shelfId, role } = summary;
  const connection = findConnection(snapshot, shelfId);
  if (!connection) return setConnection(snapshot, shelfId, { accountId, role, cursor: null });
  if (connection.accountId === accountId) {
    if (connection.role === role && !connection.isMembershipMissing) return snapshot;
  } else if (role === 'supporter' && listPendingChanges(snapshot.library, shelfId).length > 0) {
    // Connecting would drop the other account's unsent changes, so the shelf stays paused.
    return snapshot;
  }
  return updateConnection(snapshot, shelfId, { accountId, role, isMembershipMissing: false });
}

/** The phone's own shelves that the next sync connects and uploads. */
export function listNewShelfIds(snapshot: Snapshot): string[] {
  const excludedIds = readDocument(snapshot, excludedShelfIdsDocument);
  return listUnsharedChildShelves(snapshot)
    .map(({ shelf }) => shelf.id)
    .filter((shelfId) => !excludedIds.includes(shelfId));
}

/** Connects the shelves that the server lists and the phone's new ones. May return `snapshot`. */
export function connectShelves(
  snapshot: Snapshot,
  accountId: string,
  summaries: readonly ShelfSummary[],
): Snapshot {
  let next = snapshot;
  for (const summary of summaries) next = connectListedShelf(next, accountId, summary);
  for (const shelfId of listNewShelfIds(next)) {
    next = setConnection(next, shelfId, { accountId, role: 'owner', cursor: null });
  }
  return next;
}
