import { v4 as createUuid } from 'uuid';

import type { AppDependencies } from '@/state/AppContext';

import { createSyncScheduler, type SyncScheduler } from './scheduler';
import { createSessionController, type SessionController } from './sessionController';
import { createShelfController, type ShelfController } from './shelfController';
import { createSyncClient, type SyncClient } from './syncClient';
import type { SyncStatusStore } from './syncStatus';

/** Everything that screens use for accounts and sync. An app has one. */
export interface SyncService
  extends SessionController, ShelfController, Omit<SyncScheduler, 'requestSync'> {
  status: Omit<SyncStatusStore, 'setState'>;
  /** Runs `task` while no sync is in flight, as a restore requires, and then syncs. */
  runExclusively: SyncClient['runExclusively'];
}

export function createSyncService(
  app: Pick<AppDependencies, 'store' | 'httpClient' | 'dateFormatter'> & {
    services: Pick<AppDependencies['services'], 'tokenStore' | 'network' | 'getNow'>;
  },
  createId: () => string = createUuid,
): SyncService {
  const { store, httpClient, dateFormatter } = app;
  const { tokenStore, network, getNow } = app.services;
  const dependencies = { store, httpClient, dateFormatter, tokenStore, getNow, createId };
  const client = createSyncClient(dependencies);
  const { requestSync, ...scheduler } = createSyncScheduler({
    client,
    store,
    network,
    getRandom: Math.random,
  });

  // The sync that follows also signs out if the task failed with a 401.
  function runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    return client.runExclusively(task).finally(requestSync);
  }

  const controllerDependencies = { ...dependencies, runExclusively, syncNow: scheduler.syncNow };
  return {
    ...scheduler,
    ...createSessionController(controllerDependencies),
    ...createShelfController(controllerDependencies),
    status: client.status,
    runExclusively,
  };
}
