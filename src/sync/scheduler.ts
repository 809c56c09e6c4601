import { getRetryAfterMs } from '@/api/errors';
import type { NetworkMonitor } from '@/services/NetworkMonitor';
import type { LibraryStore } from '@/state/libraryStore';

import type { SyncClient, SyncResult } from './syncClient';

const CHANGE_DELAY_MS = 1_000;
const POLL_INTERVAL_MS = 15_000;
const FIRST_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 5 * 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

export interface SchedulerDependencies {
  client: Pick<SyncClient, 'sync' | 'hasUnsentChanges'>;
  store: Pick<LibraryStore, 'subscribe'>;
  network: NetworkMonitor;
  /** A number from 0 to 1, for jitter. */
  getRandom: () => number;
}

export interface SyncScheduler {
  /** Syncs now and on the schedule, as in the foreground. Returns the function that stops it. */
  startScheduler(): () => void;
  setForeground(isForeground: boolean): void;
  /** Syncs at once. During a `Retry-After` delay it returns that failure without a request. */
  syncNow(): Promise<SyncResult>;
  /** Like `syncNow`, but only while the scheduler is started. */
  requestSync(): void;
}

type Timer = ReturnType<typeof setTimeout>;

export function createSyncScheduler(dependencies: SchedulerDependencies): SyncScheduler {
  const { client, store, network, getRandom } = dependencies;
  let isStarted = false;
  let isForeground = true;
  let failureCount = 0;
  /** The failure whose `Retry-After` delay is running on `nextRunTimer`. */
  let blockingFailure: SyncResult | null = null;
  let nextRunTimer: Timer | undefined;
  let changeTimer: Timer | undefined;
  let lastRun: Promise<SyncResult> | undefined;

  function clearTimers(): void {
    clearTimeout(nextRunTimer);
    clearTimeout(changeTimer);
    changeTimer = undefined;
  }

  function getBackoffMs(): number {
    const maxDelayMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failureCount - 1));
    return (maxDelayMs * (1 + getRandom())) / 2;
  }

  function scheduleNextRun(result: SyncResult): void {
    if (!isStarted || result.outcome === 'signedOut') return;
    let delayMs = POLL_INTERVAL_MS;
    failureCount = result.outcome === 'failed' ? failureCount + 1 : 0;
    if (result.outcome === 'failed') {
      const retryAfterMs = getRetryAfterMs(result.error);
      if (retryAfterMs !== null) blockingFailure = result;
      delayMs = Math.min(MAX_RETRY_AFTER_MS, (retryAfterMs ?? 0) + getBackoffMs());
    }
    clearTimeout(nextRunTimer);
    nextRunTimer = setTimeout(() => {
      blockingFailure = null;
      if (isForeground || client.hasUnsentChanges()) requestSync();
    }, delayMs);
  }

  function syncNow(): Promise<SyncResult> {
    if (blockingFailure) return Promise.resolve(blockingFailure);
    clearTimers();
    const run = client.sync();
    if (run !== lastRun) void run.then(scheduleNextRun);
    lastRun = run;
    return run;
  }

  function requestSync(): void {
    if (isStarted) void syncNow();
  }

  function scheduleChangeRun(): void {
    changeTimer ??= setTimeout(() => {
      changeTimer = undefined;
      // Sync's own writes change the library too.
      if (client.hasUnsentChanges()) requestSync();
    }, CHANGE_DELAY_MS);
  }

  function startScheduler(): () => void {
    isStarted = true;
    const unsubscribeFromStore = store.subscribe((state, previous) => {
      if (state.library !== previous.library) scheduleChangeRun();
    });
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (!isOnline) return;
      failureCount = 0;
      requestSync();
    });
    requestSync();
    return () => {
      isStarted = false;
      blockingFailure = null;
      clearTimers();
      unsubscribeFromStore();
      unsubscribeFromNetwork();
    };
  }

  function setForeground(isNowForeground: boolean): void {
    if (isForeground === isNowForeground) return;
    isForeground = isNowForeground;
    failureCount = 0;
    // The system suspends timers in the background, so a waiting change is sent now.
    if (isForeground || client.hasUnsentChanges()) requestSync();
  }

  return { startScheduler, setForeground, syncNow, requestSync };
}
