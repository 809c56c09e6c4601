import type { StoreApi } from 'zustand/vanilla';

import type { Rejection } from '@/api/sync';
import type { Instant } from '@/domain/records';

import type { LocalChange } from './localChanges';

/** A change that the server refused. It is sent again after an edit or a restart. */
export interface RejectedChange extends Pick<Rejection, 'code' | 'message'> {
  shelfId: string;
  change: LocalChange;
}

export interface SyncStatus {
  /**
   * `syncing` means that records are being transferred; a poll that finds nothing stays `idle`.
   * `offline`: the server was not reached. `failed`: it answered with an error. Both are retried.
   */
  phase: 'idle' | 'syncing' | 'offline' | 'failed' | 'updateRequired';
  /** Set during a shelf's first download. `fraction` is from 0 to 1. */
  download: { shelfId: string; fraction: number } | null;
  /** The end of the last successful run since launch. */
  lastSyncedAt: Instant | null;
  rejections: readonly RejectedChange[];
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'idle',
  download: null,
  lastSyncedAt: null,
  rejections: [],
};
