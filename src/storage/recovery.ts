import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { getEmptyValue, LAYOUT_VERSION_KEY, serializeChanges } from './layout';
import type { CorruptStorage } from './loadSnapshot';
import { LAYOUT_VERSION } from './migrations';
import { readValuesSeparately } from './readValues';
import type { Snapshot } from './snapshot';

const QUARANTINE_PREFIX = 'quarantine/';

/** Returns every stored value as one JSON object. A value that cannot be read is null. */
export async function exportRawData(storage: KeyValueStorage): Promise<string> {
  return JSON.stringify(await readValuesSeparately(storage, await storage.getAllKeys()));
}

/**
 * Copies the unreadable values to `quarantine/<time>/<key>`, where they stay, and only then stores
 * `repairedSnapshot` in their place.
 */
export async function quarantineUnreadableValues(
  storage: KeyValueStorage,
  { readableSnapshot, unreadableEntries }: CorruptStorage,
  repairedSnapshot: Snapshot,
  now: Date,
): Promise<void> {
  const entries = Object.entries(unreadableEntries);
  await storage.setMany(
    Object.fromEntries(
      entries.map(([key, value]) => [`${QUARANTINE_PREFIX}${now.toISOString()}/${key}`, value]),
    ),
  );
  await storage.setMany({
    ...Object.fromEntries(entries.map(([key]) => [key, getEmptyValue(key)])),
    ...serializeChanges(readableSnapshot, repairedSnapshot),
    [LAYOUT_VERSION_KEY]: String(LAYOUT_VERSION),
  });
}

export async function hasQuarantinedValues(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getAllKeys()).some((key) => key.startsWith(QUARANTINE_PREFIX));
}
