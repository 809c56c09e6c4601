import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { isLayoutKey, LAYOUT_VERSION_KEY, parseEntries } from './layout';
import {
  LAYOUT_MIGRATIONS,
  type LayoutMigration,
  migrateEntries,
  type StorageEntries,
} from './migrations';
import { readValuesSeparately } from './readValues';
import { EMPTY_SNAPSHOT, type Snapshot } from './snapshot';

export interface CorruptStorage {
  status: 'corrupt';
  readableSnapshot: Snapshot;
  /** The value is empty if the storage did not return it. */
  unreadableEntries: StorageEntries;
}

/** `newerLayout`: a later release wrote the data. `unavailable`: a storage call failed. */
export type LoadFailure = CorruptStorage | { status: 'newerLayout' | 'unavailable' };

export type LoadResult = { status: 'loaded'; snapshot: Snapshot } | LoadFailure;

async function readEntries(storage: KeyValueStorage): Promise<StorageEntries> {
  const keys = (await storage.getAllKeys()).filter(isLayoutKey);
  if (keys.length === 0) return {};
  const values = await storage.getMany(keys).catch(() => readValuesSeparately(storage, keys));
  if (keys.every((key) => values[key] === null)) throw new Error('No stored value can be read.');
  // A listed key without a value is unreadable, and so is the empty string.
  return Object.fromEntries(keys.map((key) => [key, values[key] ?? '']));
}

async function readAndMigrate(
  storage: KeyValueStorage,
  migrations: readonly LayoutMigration[],
): Promise<LoadResult> {
  const entries = await readEntries(storage);
  if (Object.keys(entries).length === 0) return { status: 'loaded', snapshot: EMPTY_SNAPSHOT };

  const currentVersion = migrations.length + 1;
  const storedVersion = Number(entries[LAYOUT_VERSION_KEY]);
  const isVersionReadable = Number.isInteger(storedVersion) && storedVersion >= 1;
  if (isVersionReadable && storedVersion > currentVersion) return { status: 'newerLayout' };
  if (isVersionReadable && storedVersion < currentVersion) {
    const changedEntries = migrateEntries(entries, storedVersion, migrations);
    await storage.setMany({ ...changedEntries, [LAYOUT_VERSION_KEY]: String(currentVersion) });
    Object.assign(entries, changedEntries);
  }

  const { snapshot, unreadableKeys } = parseEntries(entries);
  if (!isVersionReadable) unreadableKeys.push(LAYOUT_VERSION_KEY);
  if (unreadableKeys.length === 0) return { status: 'loaded', snapshot };
  return {
    status: 'corrupt',
    readableSnapshot: snapshot,
    unreadableEntries: Object.fromEntries(unreadableKeys.map((key) => [key, entries[key] ?? ''])),
  };
}

/** Never rejects. It writes only to migrate an earlier layout, in one transaction. */
export async function loadSnapshot(
  storage: KeyValueStorage,
  migrations: readonly LayoutMigration[] = LAYOUT_MIGRATIONS,
): Promise<LoadResult> {
  try {
    return await readAndMigrate(storage, migrations);
  } catch {
    return { status: 'unavailable' };
  }
}
