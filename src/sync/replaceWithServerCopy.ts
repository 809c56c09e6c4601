import { updateLibrary } from '@/domain/library/library';
import type { RecordChange } from '@/domain/recordChange';
import { RECORD_TYPES } from '@/domain/records';
import type { Snapshot } from '@/storage/snapshot';

import type { Exchange } from './applyExchanges';
import { getChangeKey, listPendingChanges, storeChanges } from './localChanges';
import { addShelfNotice, listLiveReadings } from './notices';
import { updateConnection } from './shelfConnections';
import { sendPage, type ShelfRun } from './transferShelf';

function dropPendingChanges(snapshot: Snapshot, run: ShelfRun, received: RecordChange[]): Snapshot {
  const { shelfId } = run;
  const pendingChanges = listPendingChanges(snapshot.library, shelfId);
  const serverTimes = new Map(
    received.map((change) => [getChangeKey(change), change.record.updatedAt]),
  );
  // A change is also pending when only the response to it was lost.
  const droppedChanges = pendingChanges.filter(
    (change) => change.record.updatedAt > (serverTimes.get(getChangeKey(change)) ?? ''),
  );
  const droppedReadings = listLiveReadings(droppedChanges);
  const { documents } =
    droppedChanges.length > 0
      ? addShelfNotice(snapshot, run, { kind: 'readOnly', shelfId, droppedReadings })
      : snapshot;

  const erasedIds = Object.fromEntries(
    RECORD_TYPES.map((type) => [
      type,
      pendingChanges.filter(({ recordType }) => recordType === type).map(({ record }) => record.id),
    ]),
  );
  const library = storeChanges(updateLibrary(snapshot.library, {}, erasedIds), received, false);
  return { library, documents };
}

/** Downloads the whole shelf, then replaces the pending changes with the server's copy at once. */
export async function replaceWithServerCopy(run: ShelfRun): Promise<void> {
  run.status.setState({ phase: 'syncing' });
  const received: RecordChange[] = [];
  let page: Pick<Exchange['response'], 'cursor' | 'hasMore'> = { cursor: null, hasMore: true };
  while (page.hasMore) {
    const { response } = await sendPage(run, page.cursor, []);
    received.push(...response.changes);
    page = response;
  }
  await run.store.writeSnapshot((snapshot) =>
    updateConnection(dropPendingChanges(snapshot, run, received), run.shelfId, {
      cursor: page.cursor,
      isRestored: undefined,
    }),
  );
}
