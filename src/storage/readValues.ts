import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** Reads each key alone, because one failing value rejects a whole `getMany`. A failure gives null. */
export async function readValuesSeparately(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Record<string, string | null>> {
  const values: Record<string, string | null> = {};
  for (const key of keys) {
    values[key] = await storage.getMany([key]).then(
      (result) => result[key] ?? null,
      () => null,
    );
  }
  return values;
}
