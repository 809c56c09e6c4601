import { isSameName } from '@/domain/commands/childCommands';
import { type ChildShelf, listChildShelves } from '@/domain/library/queries';
import {
  accountDocument,
  getShelfRole,
  isShelfSynced,
  shelfConnectionsDocument,
} from '@/state/sharingDocuments';
import { readDocument, type Snapshot } from '@/storage/snapshot';

import { listPendingChanges } from './localChanges';

export interface PausedShelf extends ChildShelf {
  /** `otherAccount`: it synced under another account. `notMember`: the server refuses this one. */
  reason: 'otherAccount' | 'notMember';
}

export interface SameChildCandidate {
  childName: string;
  ownShelfId: string;
  sharedShelfId: string;
}

/** The shelves that sync under the signed-in account. Empty when signed out. */
export function listSyncedShelfIds(snapshot: Snapshot): string[] {
  return Object.keys(readDocument(snapshot, shelfConnectionsDocument)).filter((shelfId) =>
    isShelfSynced(snapshot, shelfId),
  );
}

/** Empty when signed out. */
export function listPausedShelves(snapshot: Snapshot): PausedShelf[] {
  const account = readDocument(snapshot, accountDocument);
  const connections = readDocument(snapshot, shelfConnectionsDocument);
  return listChildShelves(snapshot.library).flatMap((childShelf): PausedShelf[] => {
    const connection = connections[childShelf.shelf.id];
    if (!account || !connection) return [];
    if (connection.accountId !== account.userId) return [{ ...childShelf, reason: 'otherAccount' }];
    return connection.isMembershipMissing ? [{ ...childShelf, reason: 'notMember' }] : [];
  });
}

/** The number of records on synced shelves that the server does not have yet. */
export function countPendingChanges(snapshot: Snapshot): number {
  return listSyncedShelfIds(snapshot).reduce(
    (sum, shelfId) => sum + listPendingChanges(snapshot.library, shelfId).length,
    0,
  );
}

/** Pairs each of `sharedShelfIds` that the user is a partner on with an own child of that name. */
export function listSameChildCandidates(
  snapshot: Snapshot,
  sharedShelfIds: readonly string[],
): SameChildCandidate[] {
  const childShelves = listChildShelves(snapshot.library);
  const pausedIds = listPausedShelves(snapshot).map(({ shelf }) => shelf.id);
  const ownShelves = childShelves.filter(
    ({ shelf }) => getShelfRole(snapshot, shelf.id) === 'owner' && !pausedIds.includes(shelf.id),
  );
  return childShelves.flatMap(({ child, shelf }) => {
    if (!sharedShelfIds.includes(shelf.id) || getShelfRole(snapshot, shelf.id) !== 'partner') {
      return [];
    }
    const own = ownShelves.find((candidate) => isSameName(candidate.child.name, child.name));
    return own ? { childName: child.name, ownShelfId: own.shelf.id, sharedShelfId: shelf.id } : [];
  });
}
