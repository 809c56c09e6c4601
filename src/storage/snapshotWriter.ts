import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { serializeChanges } from './layout';
import type { Snapshot } from './snapshot';

/** Stores a snapshot and resolves to whether that succeeded. It never rejects. */
export type SnapshotWriter = (snapshot: Snapshot) => Promise<boolean>;

/**
 * Creates the one writer of `storage`, which holds `initialSnapshot`. Writes run in order. Each is
 * one `setMany` of all differences from the last stored snapshot, so it includes any failed write.
 */
export function createSnapshotWriter(
  storage: KeyValueStorage,
  initialSnapshot: Snapshot,
): SnapshotWriter {
  let storedSnapshot = initialSnapshot;
  let latestSnapshot = initialSnapshot;
  let lastWrite = Promise.resolve(true);

  async function writeLatestSnapshot(): Promise<boolean> {
    const snapshot = latestSnapshot;
    try {
      const entries = serializeChanges(storedSnapshot, snapshot);
      if (Object.keys(entries).length > 0) await storage.setMany(entries);
      storedSnapshot = snapshot;
      return true;
    } catch {
      return false;
    }
  }

  return (snapshot) => {
    latestSnapshot = snapshot;
    lastWrite = lastWrite.then(writeLatestSnapshot);
    return lastWrite;
  };
}
