import { getRetryAfterMs } from '@/api/errors';
import { collectUsedPhotoIds } from '@/domain/photos';
import type { Book } from '@/domain/records';
import type { AppDependencies } from '@/state/AppContext';
import { accountDocument, isShelfSynced } from '@/state/sharingDocuments';
import { readDocument } from '@/storage/snapshot';

import { listSyncedShelfIds } from '../selectors';
import { findPhotoLimitNotice, photoLimitDocument } from './photoDocuments';
import { type ShelfPhotoResult, transferShelfPhotos } from './transferShelfPhotos';

const FIRST_RETRY_DELAY_MS = 10_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** A complete shelf is compared again after this time, in case the server lost photos. */
const RECHECK_DELAY_MS = 60 * 60_000;

export interface PhotoSync {
  /** Transfers the photos of each shelf that is due. Callers share runs. It never rejects. */
  syncPhotos(): Promise<void>;
  /** Makes each shelf that has photos left to transfer due. */
  resetRetryDelays(): void;
}

/** The last comparison of a shelf's photos with the server's. */
interface ShelfCheck {
  accountId: string;
  books: readonly Book[] | undefined;
  /** The last result, which a failed run does not replace. */
  result: ShelfPhotoResult | undefined;
  retryCount: number;
  dueAtMs: number;
}

function getRetryDelayMs(retryCount: number, error?: unknown): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount;
  return Math.min(MAX_RETRY_DELAY_MS, getRetryAfterMs(error) ?? backoffMs);
}

/**
 * Stores no queue: what to transfer is the difference between the photos that a shelf's books use
 * and the server's list, so a restart or a server that lost its photos needs no special case.
 */
export function createPhotoSync(
  app: Pick<AppDependencies, 'store' | 'photoStore' | 'httpClient'> & {
    services: Pick<AppDependencies['services'], 'getNow'>;
  },
): PhotoSync {
  const { store, photoStore, httpClient } = app;
  const { getNow } = app.services;
  const checksByShelfId = new Map<string, ShelfCheck>();
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function isSyncedUnderAccount(shelfId: string, accountId: string): boolean {
    const snapshot = store.getState();
    const isSameAccount = readDocument(snapshot, accountDocument)?.userId === accountId;
    return isSameAccount && isShelfSynced(snapshot, shelfId);
  }

  function listResults(): ShelfPhotoResult[] {
    return [...checksByShelfId.values()].flatMap(({ result }) => result ?? []);
  }

  async function checkShelfIfDue(shelfId: string, accountId: string): Promise<void> {
    const books = store.getState().library.booksByShelfId.get(shelfId);
    const previous = checksByShelfId.get(shelfId);
    const isUnchanged = previous !== undefined && previous.books === books;
    if (isUnchanged && getNow().getTime() < previous.dueAtMs) return;

    let retryCount = isUnchanged ? previous.retryCount : 0;
    let result = previous?.result;
    let delayMs: number;
    try {
      result = await transferShelfPhotos({
        store,
        photoStore,
        httpClient,
        shelfId,
        photoIds: collectUsedPhotoIds(books ?? [], getNow()),
        countedPhotoIds: new Set(listResults().flatMap((other) => [...other.serverPhotoIds])),
        isActive: () => isSyncedUnderAccount(shelfId, accountId),
      });
      delayMs = result.isComplete ? RECHECK_DELAY_MS : getRetryDelayMs(retryCount);
      retryCount = result.isComplete ? 0 : retryCount + 1;
    } catch (error) {
      // Record sync handles a 401 or 403. Any other failure only delays this shelf's photos.
      delayMs = getRetryDelayMs(retryCount, error);
      retryCount += 1;
    }
    const dueAtMs = getNow().getTime() + delayMs;
    checksByShelfId.set(shelfId, { accountId, books, result, retryCount, dueAtMs });
  }

  async function updateLimitNotice(accountId: string): Promise<void> {
    const results = listResults();
    const isOverLimit = results.some((result) => result.isOverLimit);
    const hasNotice = findPhotoLimitNotice(store.getState()) !== null;
    if (isOverLimit && !hasNotice) {
      await store.writeDocument(photoLimitDocument, () => ({ accountId, isDismissed: false }));
    } else if (!isOverLimit && hasNotice && results.length === checksByShelfId.size) {
      await store.writeDocument(photoLimitDocument, () => null);
    }
  }

  async function checkShelves(): Promise<void> {
    queuedRun = null;
    checksByShelfId.forEach(({ accountId }, shelfId) => {
      if (!isSyncedUnderAccount(shelfId, accountId)) checksByShelfId.delete(shelfId);
    });
    const accountId = readDocument(store.getState(), accountDocument)?.userId;
    if (accountId === undefined) return;
    for (const shelfId of listSyncedShelfIds(store.getState())) {
      if (!isSyncedUnderAccount(shelfId, accountId)) return;
      await checkShelfIfDue(shelfId, accountId);
    }
    await updateLimitNotice(accountId);
  }

  return {
    syncPhotos() {
      queuedRun ??= lastRun.then(checkShelves);
      lastRun = queuedRun;
      return queuedRun;
    },
    resetRetryDelays() {
      checksByShelfId.forEach((check) => {
        if (check.retryCount > 0) check.dueAtMs = 0;
      });
    },
  };
}
