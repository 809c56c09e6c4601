import { hasErrorCode } from '@/api/errors';
import { removeMember } from '@/api/sharing';
import { applyChanges } from '@/domain/commands/applyChanges';
import { joinShelves } from '@/domain/library/joinShelves';
import { findChildShelf } from '@/domain/library/queries';
import { RuleError } from '@/domain/RuleError';
import { selectedShelfIdDocument } from '@/state/preferences';
import {
  accountDocument,
  canEditShelf,
  excludedShelfIdsDocument,
  getShelfRole,
  isShelfSynced,
} from '@/state/sharingDocuments';
import { removeShelf } from '@/state/shelfActions';
import { readDocument, type Snapshot, updateDocument } from '@/storage/snapshot';

import { listPendingChanges } from './localChanges';
import { addShelfNotice, listLiveReadings, type NoticeDependencies } from './notices';
import type { SameChildCandidate } from './selectors';
import { findConnection, replaceShelfWithCopy } from './shelfConnections';
import type { SyncClient, SyncDependencies } from './syncClient';

const DEPARTED_ERROR_CODES = ['member_removed', 'not_member', 'shelf_deleted'];

export interface ShelfController {
  /** Starts syncing a child who was left out at sign-in. */
  uploadShelf(shelfId: string): Promise<void>;
  /** Removes the shelf from the phone. A synced shelf is left on the server first. */
  leaveShelf(shelfId: string): Promise<void>;
  /** Replaces a paused shelf with a copy under new ids, which syncs under the current account. */
  continueWithCopy(shelfId: string): Promise<void>;
  /** Moves the own child's books and readings to the shared shelf, and deletes the own child. */
  joinSameChild(candidate: Omit<SameChildCandidate, 'childName'>): Promise<void>;
}

export interface ControllerDependencies
  extends SyncDependencies, Pick<SyncClient, 'runExclusively'> {
  syncNow: SyncClient['sync'];
}

/** Resolves once the phone has everything that the server holds. */
export async function requireSync({
  syncNow,
}: Pick<ControllerDependencies, 'syncNow'>): Promise<void> {
  let result = await syncNow();
  while (result.outcome === 'interrupted') result = await syncNow();
  if (result.outcome === 'failed') throw result.error;
  if (result.outcome === 'signedOut') throw new RuleError('You’re signed out. Sign in first.');
}

/** Removes a shelf that the user left, with a notice if that drops unsent readings. */
export function removeLeftShelf(
  snapshot: Snapshot,
  dependencies: NoticeDependencies,
  shelfId: string,
): Snapshot {
  const droppedReadings = listLiveReadings(listPendingChanges(snapshot.library, shelfId));
  const notice = { kind: 'shelfLeft' as const, shelfId, droppedReadings };
  const next =
    droppedReadings.length > 0 ? addShelfNotice(snapshot, dependencies, notice) : snapshot;
  return removeShelf(next, shelfId);
}

function moveToSharedShelf(
  snapshot: Snapshot,
  { createId, getNow }: ControllerDependencies,
  { ownShelfId, sharedShelfId }: Omit<SameChildCandidate, 'childName'>,
): Snapshot {
  const own = findChildShelf(snapshot.library, ownShelfId);
  if (!own || !findChildShelf(snapshot.library, sharedShelfId)) {
    throw new RuleError('This shelf is no longer on this phone.');
  }
  if (!canEditShelf(snapshot, sharedShelfId) || getShelfRole(snapshot, ownShelfId) !== 'owner') {
    throw new RuleError('Your role no longer allows joining these shelves.');
  }
  const shelfIds = { sourceShelfId: ownShelfId, targetShelfId: sharedShelfId };
  const changes = joinShelves(snapshot.library, shelfIds, createId);
  changes.push({ recordType: 'child', record: { ...own.child, deleted: true } });
  const next = updateDocument(
    { ...snapshot, library: applyChanges(snapshot.library, changes, getNow()) },
    selectedShelfIdDocument,
    () => sharedShelfId,
  );
  return findConnection(next, ownShelfId) ? next : removeShelf(next, ownShelfId);
}

export function createShelfController(dependencies: ControllerDependencies): ShelfController {
  const { store, httpClient, createId, runExclusively, syncNow } = dependencies;

  async function writeExclusively(update: (snapshot: Snapshot) => Snapshot): Promise<void> {
    await runExclusively(() => store.writeSnapshot(update));
  }

  async function leaveOnServer(shelfId: string): Promise<void> {
    const account = readDocument(store.getState(), accountDocument);
    if (account === null || !isShelfSynced(store.getState(), shelfId)) return;
    try {
      await removeMember(httpClient, { shelfId, userId: account.userId });
    } catch (error) {
      if (!DEPARTED_ERROR_CODES.some((code) => hasErrorCode(error, code))) throw error;
    }
  }

  return {
    uploadShelf: (shelfId) =>
      writeExclusively((snapshot) =>
        updateDocument(snapshot, excludedShelfIdsDocument, (ids) =>
          ids.filter((id) => id !== shelfId),
        ),
      ),

    async leaveShelf(shelfId) {
      // Sends the last readings. Any that it cannot send are in the notice.
      await syncNow();
      await runExclusively(async () => {
        await leaveOnServer(shelfId);
        await store.writeSnapshot((snapshot) => removeLeftShelf(snapshot, dependencies, shelfId));
      });
    },

    continueWithCopy: (shelfId) =>
      writeExclusively((snapshot) => replaceShelfWithCopy(snapshot, shelfId, createId)),

    async joinSameChild(candidate) {
      await requireSync(dependencies);
      await writeExclusively((snapshot) => moveToSharedShelf(snapshot, dependencies, candidate));
    },
  };
}
