import { ApiError } from '@/api/errors';
import { removeShelf } from '@/state/shelfActions';
import type { Snapshot } from '@/storage/snapshot';

import { findChild, isCurrentVersion, listPendingChanges } from './localChanges';
import { addShelfNotice, listLiveReadings, type ShelfNoticeKind } from './notices';
import { isShelfOrChild } from './rejections';
import { replaceWithServerCopy } from './replaceWithServerCopy';
import {
  getConnection,
  replaceDeletedShelf,
  resetShelf,
  updateConnection,
} from './shelfConnections';
import { updateShelfTimeZone } from './shelfTimeZone';
import { type ShelfRun, transferShelf } from './transferShelf';

function removeWithNotice(snapshot: Snapshot, run: ShelfRun, kind: ShelfNoticeKind): Snapshot {
  const { shelfId } = run;
  const droppedReadings = listLiveReadings(listPendingChanges(snapshot.library, shelfId));
  return removeShelf(addShelfNotice(snapshot, run, { kind, shelfId, droppedReadings }), shelfId);
}

/** Returns the phone's data after the server refused access to the shelf with `code`. */
function applyRefusal(snapshot: Snapshot, run: ShelfRun, code: string): Snapshot {
  const { shelfId } = run;
  const child = findChild(snapshot.library, shelfId);
  if (!child || child.deleted) return removeShelf(snapshot, shelfId);
  if (code === 'member_removed') return removeWithNotice(snapshot, run, 'memberRemoved');
  if (code === 'not_member') {
    return updateConnection(snapshot, shelfId, { isMembershipMissing: true });
  }
  const { cursor, role, isRestored } = getConnection(snapshot, shelfId);
  if (cursor !== null || (role === 'supporter' && !isRestored)) {
    return removeWithNotice(snapshot, run, 'shelfDeleted');
  }
  // Without a cursor, the records come from a restore and the server may never have had them.
  const next = addShelfNotice(snapshot, run, { kind: 'keptAsCopy', shelfId, droppedReadings: [] });
  return replaceDeletedShelf(next, shelfId);
}

/** Returns false if the server refused to create the shelf from these same records. */
async function prepareCreation({ store, status, shelfId }: ShelfRun): Promise<boolean> {
  const { library } = store.getState();
  const { rejections } = status.getState();
  const refusedParents = rejections.filter(
    (rejection) =>
      rejection.shelfId === shelfId &&
      isShelfOrChild(rejection.change) &&
      isCurrentVersion(library, rejection.change),
  );
  if (refusedParents.length === 2) return false;
  status.setState({ rejections: rejections.filter((rejection) => rejection.shelfId !== shelfId) });
  await store.writeSnapshot((snapshot) => resetShelf(snapshot, shelfId));
  return true;
}

async function transferByRole(run: ShelfRun): Promise<void> {
  const snapshot = run.store.getState();
  const { role, cursor } = getConnection(snapshot, run.shelfId);
  if (role === 'supporter' && listPendingChanges(snapshot.library, run.shelfId).length > 0) {
    return replaceWithServerCopy(run);
  }
  if (role === 'owner') await updateShelfTimeZone(run);
  const isCreation = role === 'owner' && cursor === null && run.summary === undefined;
  if (!isCreation || (await prepareCreation(run))) await transferShelf(run);
}

/** Syncs one shelf, and handles the errors that the protocol defines for a shelf. */
export async function syncShelf(run: ShelfRun, handledCodes: string[] = []): Promise<void> {
  const { store, shelfId } = run;
  try {
    await transferByRole(run);
  } catch (error) {
    if (!(error instanceof ApiError) || handledCodes.includes(error.code)) throw error;
    const { code } = error;
    switch (code) {
      case 'unknown_cursor':
        await store.writeSnapshot((snapshot) => resetShelf(snapshot, shelfId));
        return syncShelf(run, [...handledCodes, code]);
      case 'read_only':
        await store.writeSnapshot((snapshot) =>
          updateConnection(snapshot, shelfId, { role: 'supporter' }),
        );
        return syncShelf(run, [...handledCodes, code]);
      case 'member_removed':
      case 'shelf_deleted':
      case 'not_member':
        await store.writeSnapshot((snapshot) => applyRefusal(snapshot, run, code));
        return;
      default:
        throw error;
    }
  }
}
