import type { AxiosInstance } from 'axios';

import { TimeoutError } from '@/api/errors';
import { sendSyncRequest, type ShelfSummary } from '@/api/sync';
import type { Library } from '@/domain/library/library';
import type { RecordChange } from '@/domain/recordChange';
import type { LibraryStore } from '@/state/libraryStore';
import { removeShelf } from '@/state/shelfActions';

import { applyExchanges, type Exchange } from './applyExchanges';
import { findChild, type LocalChange, removePendingFlag, takePage } from './localChanges';
import type { NoticeDependencies } from './notices';
import { listUnsentChanges, updateRejections } from './rejections';
import { findConnection, getConnection, updateConnection } from './shelfConnections';
import type { SyncStatusStore } from './syncStatus';

/**
 * Storing a page of readings rewrites nearly all of them, since their ids are random. Storing one
 * more page at a time for each 4,000 readings keeps a first sync linear in the size of the shelf.
 */
const READING_COUNT_PER_BATCHED_PAGE = 4_000;

const MIN_UPLOAD_RECORD_COUNT = 25;

/** The sync of one shelf within a run. */
export interface ShelfRun extends NoticeDependencies {
  store: LibraryStore;
  status: SyncStatusStore;
  httpClient: AxiosInstance;
  signal: AbortSignal;
  /** The size of an upload page. It outlives a failed run, so that the retry can send less. */
  uploadLimit: { recordCount: number };
  shelfId: string;
  /** Undefined if the server does not list the shelf for this account. */
  summary: ShelfSummary | undefined;
  onReceive: (changes: readonly RecordChange[]) => void;
}

export async function sendPage(
  run: ShelfRun,
  cursor: string | null,
  sentChanges: LocalChange[],
): Promise<Exchange> {
  const { httpClient, signal, shelfId, status, summary } = run;
  const changes = sentChanges.map(removePendingFlag);
  const response = await sendSyncRequest(httpClient, { shelfId, cursor, changes }, signal);
  run.onReceive(response.changes);
  if (summary && status.getState().download) {
    const fraction = Math.min(1, response.revision / summary.revision);
    status.setState({ download: { shelfId, fraction } });
  }
  return { sentChanges, response };
}

/** Sends the first page of `changes`. A timeout halves the pages that follow. */
async function sendNextPage(
  run: ShelfRun,
  cursor: string | null,
  changes: readonly LocalChange[],
): Promise<Exchange> {
  const page = takePage(changes, run.uploadLimit.recordCount);
  try {
    return await sendPage(run, cursor, page);
  } catch (error) {
    if (error instanceof TimeoutError && page.length > MIN_UPLOAD_RECORD_COUNT) {
      run.uploadLimit.recordCount = Math.max(MIN_UPLOAD_RECORD_COUNT, Math.floor(page.length / 2));
    }
    throw error;
  }
}

function listChangesToUpload({ store, status, shelfId, summary }: ShelfRun): LocalChange[] {
  const { role } = getConnection(store.getState(), shelfId);
  // An upload to an unlisted shelf creates it, which only its owner may do.
  if (role === 'supporter' || (!summary && role !== 'owner')) return [];
  return listUnsentChanges(store.getState().library, shelfId, status.getState().rejections);
}

function getMaxBatchPageCount(library: Library): number {
  const buckets = [...library.tables.reading.values()];
  const readingCount = buckets.reduce((sum, bucket) => sum + bucket.length, 0);
  return 1 + Math.floor(readingCount / READING_COUNT_PER_BATCHED_PAGE);
}

/** Stores the responses and their cursor in one write. */
async function storeExchanges(run: ShelfRun, exchanges: readonly Exchange[]): Promise<void> {
  const { store, status, shelfId } = run;
  const cursor = exchanges.at(-1)?.response.cursor;
  if (cursor === undefined) return;
  await store.writeSnapshot((snapshot) => {
    const library = applyExchanges(snapshot.library, exchanges);
    const next = { library, documents: snapshot.documents };
    const child = findChild(library, shelfId);
    if (child?.deleted && !child.pending) return removeShelf(next, shelfId);
    return updateConnection(next, shelfId, { cursor, isRestored: undefined });
  });
  const { rejections } = status.getState();
  const updated = updateRejections(rejections, store.getState().library, shelfId, exchanges);
  if (rejections.length + updated.length > 0) status.setState({ rejections: updated });
}

/** Exchanges one or more pages, and returns the last response. */
async function transferBatch(run: ShelfRun): Promise<Exchange['response']> {
  const snapshot = run.store.getState();
  const maxPageCount = getMaxBatchPageCount(snapshot.library);
  let { cursor } = getConnection(snapshot, run.shelfId);
  let unsentChanges = listChangesToUpload(run);
  const exchanges: Exchange[] = [];
  try {
    for (;;) {
      const exchange = await sendNextPage(run, cursor, unsentChanges);
      exchanges.push(exchange);
      unsentChanges = unsentChanges.slice(exchange.sentChanges.length);
      cursor = exchange.response.cursor;

      const [nextChange] = unsentChanges;
      // The server judges a book's deletion by the cursor, so it must be the stored one.
      const hasNextPage = nextChange ? nextChange.recordType !== 'book' : exchange.response.hasMore;
      if (!hasNextPage || cursor === null || exchanges.length >= maxPageCount) {
        return exchange.response;
      }
    }
  } finally {
    await storeExchanges(run, exchanges);
  }
}

/** Uploads the shelf's pending changes and downloads the changes of others. */
export async function transferShelf(run: ShelfRun): Promise<void> {
  const { store, status, shelfId, summary } = run;
  const { cursor } = getConnection(store.getState(), shelfId);
  if (cursor === summary?.cursor && listChangesToUpload(run).length === 0) return;

  const isFirstDownload = summary !== undefined && cursor === null;
  status.setState({
    phase: 'syncing',
    download: isFirstDownload ? { shelfId, fraction: 0 } : null,
  });
  for (;;) {
    const response = await transferBatch(run);
    if (response.cursor === null || !findConnection(store.getState(), shelfId)) return;
    if (!response.hasMore && listChangesToUpload(run).length === 0) return;
  }
}
