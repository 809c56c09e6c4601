import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { usePreviewSettings } from '../previewSettings';
import { enforceStorageLimits } from '../standIns/enforceStorageLimits';

/** In a browser, AsyncStorage keeps each of these in IndexedDB. */
export const previewDatabases = {
  records: createAsyncStorage('records'),
  tokens: createAsyncStorage('tokens'),
  files: createAsyncStorage('files'),
};

/** The app's storage. It applies the `storage` setting. */
export const previewStorage: KeyValueStorage = enforceStorageLimits({
  async getAllKeys() {
    simulateFailure('readFailure');
    return previewDatabases.records.getAllKeys();
  },
  async getMany(keys) {
    simulateFailure('readFailure');
    return previewDatabases.records.getMany(keys);
  },
  async setMany(entries) {
    simulateFailure('writeFailure');
    return previewDatabases.records.setMany(entries);
  },
});

function simulateFailure(failure: 'readFailure' | 'writeFailure'): void {
  if (usePreviewSettings.getState().storage === failure) {
    throw new Error(`Simulated storage failure: ${failure}.`);
  }
}
