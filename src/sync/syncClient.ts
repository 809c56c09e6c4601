import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand/vanilla';

import { ApiError, hasErrorCode, NetworkError } from '@/api/errors';
import { fetchShelves } from '@/api/sync';
import { createTaskQueue } from '@/domain/createTaskQueue';
import { removeEmptyPlaceholderShelves } from '@/state/placeholders';
import { accountDocument } from '@/state/sharingDocuments';
import { readDocument, type Snapshot } from '@/storage/snapshot';

import { isCurrentVersion, MAX_PAGE_RECORD_COUNT } from './localChanges';
import { createMemberNameRefresher } from './memberNames';
import type { NoticeDependencies } from './notices';
import { listUnsentChanges } from './rejections';
import { listSyncedShelfIds } from './selectors';
import { connectShelves, listNewShelfIds } from './shelfConnections';
import { expireSession, removePartialSession, type SessionStorage } from './storedSession';
import { syncShelf } from './syncShelf';
import { INITIAL_SYNC_STATUS, type SyncStatus, type SyncStatusStore } from './syncStatus';

export interface SyncDependencies extends SessionStorage, NoticeDependencies {
  httpClient: AxiosInstance;
}

/** `interrupted`: `runExclusively` canceled the run. */
export type SyncResult =
  { outcome: 'synced' | 'signedOut' | 'interrupted' } | { outcome: 'failed'; error: Error };

export interface SyncClient {
  status: SyncStatusStore;
  /** Resolves after a run that started after this call. Callers share runs. It never rejects. */
  sync(): Promise<SyncResult>;
  /** Cancels the current run and runs `task` while no other can start. `task` must not sync. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result>;
  hasUnsentChanges(): boolean;
}

/** Whether the other shelves of the run can still succeed. */
function isShelfError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.retryAfterMs === null &&
    !['unauthorized', 'update_required'].includes(error.code)
  );
}

function getFailurePhase(error: unknown): SyncStatus['phase'] {
  if (error instanceof NetworkError) return 'offline';
  return hasErrorCode(error, 'update_required') ? 'updateRequired' : 'failed';
}

export function createSyncClient(dependencies: SyncDependencies): SyncClient {
  const { store, httpClient, getNow } = dependencies;
  const status = createStore<SyncStatus>(() => INITIAL_SYNC_STATUS);
  const memberNames = createMemberNameRefresher(store, httpClient);
  const enqueueTask = createTaskQueue();
  const uploadLimit = { recordCount: MAX_PAGE_RECORD_COUNT };
  let queuedRun: Promise<SyncResult> | null = null;
  let abortController = new AbortController();
  let isSessionChecked = false;

  async function checkSessionOnce(): Promise<void> {
    if (!isSessionChecked) await removePartialSession(dependencies);
    isSessionChecked = true;
  }

  async function writeIfChanged(update: (snapshot: Snapshot) => Snapshot): Promise<void> {
    const snapshot = store.getState();
    const next = update(snapshot);
    if (next !== snapshot) await store.writeSnapshot(() => next);
  }

  async function syncAllShelves(accountId: string, signal: AbortSignal): Promise<void> {
    const summaries = await fetchShelves(httpClient, signal);
    await writeIfChanged((snapshot) => connectShelves(snapshot, accountId, summaries));

    let shelfError: ApiError | undefined;
    for (const shelfId of listSyncedShelfIds(store.getState())) {
      try {
        await syncShelf({
          ...dependencies,
          status,
          signal,
          uploadLimit,
          shelfId,
          summary: summaries.find((summary) => summary.shelfId === shelfId),
          onReceive: (changes) => memberNames.noteReceivedChanges(shelfId, changes),
        });
      } catch (error) {
        if (!isShelfError(error)) throw error;
        shelfError ??= error;
      }
    }
    uploadLimit.recordCount = MAX_PAGE_RECORD_COUNT;
    await writeIfChanged(removeEmptyPlaceholderShelves);
    if (shelfError) throw shelfError;
    for (const shelfId of listSyncedShelfIds(store.getState())) {
      await memberNames.refreshIfStale(shelfId, signal);
    }
  }

  async function syncAccount(signal: AbortSignal): Promise<'synced' | 'signedOut'> {
    await checkSessionOnce();
    const account = readDocument(store.getState(), accountDocument);
    if (account === null) return 'signedOut';
    try {
      await syncAllShelves(account.userId, signal);
      return 'synced';
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      await expireSession(dependencies);
      return 'signedOut';
    }
  }

  function finishRun(fields: Partial<SyncStatus>): void {
    const { library } = store.getState();
    const { rejections } = status.getState();
    const remaining = rejections.filter(({ change }) => isCurrentVersion(library, change));
    if (remaining.length < rejections.length) status.setState({ rejections: remaining });
    status.setState({ phase: 'idle', download: null, ...fields });
  }

  async function runSync(): Promise<SyncResult> {
    queuedRun = null;
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      const outcome = await syncAccount(signal);
      finishRun(
        outcome === 'synced' ? { lastSyncedAt: getNow().toISOString() } : INITIAL_SYNC_STATUS,
      );
      return { outcome };
    } catch (error) {
      finishRun(signal.aborted ? {} : { phase: getFailurePhase(error) });
      if (signal.aborted) return { outcome: 'interrupted' };
      return {
        outcome: 'failed',
        error: error instanceof Error ? error : new Error(String(error)),
      };
    }
  }

  return {
    status,
    sync: () => (queuedRun ??= enqueueTask(runSync)),
    runExclusively(task) {
      abortController.abort();
      // A run that is queued already precedes `task`, so later callers must not share it.
      queuedRun = null;
      return enqueueTask(() => checkSessionOnce().then(task));
    },
    hasUnsentChanges() {
      const snapshot = store.getState();
      if (readDocument(snapshot, accountDocument) === null) return false;
      const { rejections } = status.getState();
      return (
        listNewShelfIds(snapshot).length > 0 ||
        listSyncedShelfIds(snapshot).some(
          (shelfId) => listUnsentChanges(snapshot.library, shelfId, rejections).length > 0,
        )
      );
    },
  };
}
