import type { KeyValueStorage } from '@/services/KeyValueStorage';

const MAX_KEY_COUNT = 999;
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** Makes `storage` reject the calls that exceed AsyncStorage's limits on Android. */
export function enforceStorageLimits(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      assertKeyCount(keys.length);
      return storage.getMany(keys);
    },
    async setMany(entries) {
      assertKeyCount(Object.keys(entries).length);
      for (const [key, value] of Object.entries(entries)) assertValueSize(key, value);
      return storage.setMany(entries);
    },
  };
}

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEY_COUNT) {
    throw new Error(`The call has ${keyCount} keys; the limit is ${MAX_KEY_COUNT}.`);
  }
}

function assertValueSize(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new Error(`${key} has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTE_COUNT}.`);
  }
}
