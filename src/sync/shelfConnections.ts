import type { ShelfSummary } from '@/api/sync';
import { copyShelfRecords, deriveShelfCopy } from '@/domain/library/copyShelf';
import { findRecord } from '@/domain/library/library';
import { listShelfRecords, type ShelfRecords } from '@/domain/library/shelfRecords';
import { RECORD_TYPES } from '@/domain/records';
import { selectedShelfIdDocument } from '@/state/preferences';
import {
  excludedShelfIdsDocument,
  listUnsharedChildShelves,
  type ShelfConnection,
  shelfConnectionsDocument,
} from '@/state/sharingDocuments';
import { removeShelf } from '@/state/shelfActions';
import { readDocument, type Snapshot, updateDocument } from '@/storage/snapshot';

import { listPendingChanges, type LocalChange, storeChanges } from './localChanges';

export function findConnection(snapshot: Snapshot, shelfId: string): ShelfConnection | undefined {
  return readDocument(snapshot, shelfConnectionsDocument)[shelfId];
}

export function getConnection(snapshot: Snapshot, shelfId: string): ShelfConnection {
  const connection = findConnection(snapshot, shelfId);
  if (!connection) throw new Error(`Shelf ${shelfId} has no connection.`);
  return connection;
}

function setConnection(snapshot: Snapshot, shelfId: string, connection: ShelfConnection): Snapshot {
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

function listChanges(records: ShelfRecords): LocalChange[] {
  return RECORD_TYPES.flatMap((recordType) =>
    records[recordType].map((record) => ({ recordType, record }) as LocalChange),
  );
}

/** Makes the next sync download the whole shelf, and upload it unless the member is a supporter. */
export function resetShelf(snapshot: Snapshot, shelfId: string): Snapshot {
  const next = updateConnection(snapshot, shelfId, { cursor: null });
  if (getConnection(next, shelfId).role === 'supporter') return next;
  const records = listShelfRecords(next.library, shelfId);
  // Only the server can record a merge.
  records.book = records.book.filter((book) => book.mergedIntoBookId === null);
  const changes = listChanges(records).filter(({ record }) => !record.pending);
  return { ...next, library: storeChanges(next.library, changes, true) };
}

function replaceShelf(snapshot: Snapshot, shelfId: string, copy: ShelfRecords): Snapshot {
  const { library, documents } = removeShelf(snapshot, shelfId);
  // The phone can hold an earlier copy with the same ids, and edits that were made to it since.
  const changes = listChanges(copy).filter(
    ({ recordType, record }) =>
      record.updatedAt > (findRecord(library, recordType, record.id)?.updatedAt ?? ''),
  );
  return updateDocument(
    { library: storeChanges(library, changes, true), documents },
    selectedShelfIdDocument,
    (selectedId) => (selectedId === shelfId ? (copy.shelf[0]?.id ?? null) : selectedId),
  );
}

/** Replaces the shelf with a copy under new ids, which belongs to this phone. */
export function replaceShelfWithCopy(
  snapshot: Snapshot,
  shelfId: string,
  createId: () => string,
): Snapshot {
  const records = listShelfRecords(snapshot.library, shelfId);
  return replaceShelf(snapshot, shelfId, copyShelfRecords(records, createId));
}

/** Replaces a restored shelf that the server has deleted. Each restore joins the same copy. */
export function replaceDeletedShelf(snapshot: Snapshot, shelfId: string): Snapshot {
  const { accountId } = getConnection(snapshot, shelfId);
  const records = listShelfRecords(snapshot.library, shelfId);
  return replaceShelf(snapshot, shelfId, deriveShelfCopy(records, accountId));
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
