import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { enforceStorageLimits } from '../../dev/standIns/enforceStorageLimits';

export interface FakeStorage extends KeyValueStorage {
  /** The stored values. Set one directly to simulate corruption. */
  entries: Map<string, string>;
  /** The argument of each successful `setMany`, oldest first. */
  writes: Record<string, string>[];
  isReadFailing: boolean;
  isWriteFailing: boolean;
  /** Every call fails once this many more have succeeded, as if the process had been killed. */
  remainingCallCount: number;
}

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  function beginCall(operation: 'read' | 'write'): void {
    const isFailing = operation === 'read' ? storage.isReadFailing : storage.isWriteFailing;
    if (isFailing || storage.remainingCallCount <= 0) {
      throw new Error(`Simulated storage ${operation} failure.`);
    }
    storage.remainingCallCount -= 1;
  }

  const storage: FakeStorage = {
    entries: new Map(Object.entries(initialEntries)),
    writes: [],
    isReadFailing: false,
    isWriteFailing: false,
    remainingCallCount: Infinity,
    ...enforceStorageLimits({
      async getAllKeys() {
        beginCall('read');
        return [...storage.entries.keys()];
      },
      async getMany(keys) {
        beginCall('read');
        return Object.fromEntries(keys.map((key) => [key, storage.entries.get(key) ?? null]));
      },
      async setMany(entries) {
        beginCall('write');
        for (const [key, value] of Object.entries(entries)) storage.entries.set(key, value);
        storage.writes.push({ ...entries });
      },
    }),
  };
  return storage;
}
