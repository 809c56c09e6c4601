import { randomUUID } from 'node:crypto';

import { createDateFormatter } from '@/domain/dateFormatter';
import type { LocalRecordLists } from '@/domain/library/library';
import { createLibraryStore } from '@/state/libraryStore';
import { loadSnapshot } from '@/storage/loadSnapshot';

import { buildStorageEntries } from '../../dev/sampleData/recordBuilders';
import { createFakeStorage } from '../fakes/createFakeStorage';

export async function loadStoredSnapshot(storage) {
  const result = await loadSnapshot(storage);
  if (result.status !== 'loaded') throw new Error(`loadSnapshot returned ${result.status}.`);
  return result.snapshot;
}

/** A store on a fake storage that holds `records`. The clock starts at 2026-06-15 19:30 local. */
export async function createTestStore(records: LocalRecordLists = {}, documents = {}) {
  const storage = createFakeStorage(buildStorageEntries(records, documents));
  const clock = { now: new Date(2026, 5, 15, 19, 30) };
  const store = createLibraryStore(
    {
      storage,
      getNow: () => clock.now,
      createId: randomUUID,
      dateFormatter: createDateFormatter({ regionCode: 'US', uses24HourClock: false }),
    },
    await loadStoredSnapshot(storage),
  );
  return { store, storage, clock, getLibrary: () => store.getState().library };
}
