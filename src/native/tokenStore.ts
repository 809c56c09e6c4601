import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { TokenName, TokenStore } from '@/services/TokenStore';

const INITIALIZED_KEY = 'isKeychainInitialized';

/**
 * iOS keeps keychain items when the app is uninstalled, but erases `installationStorage`. Without
 * this, a new installation would be signed in to the previous installation's accounts.
 */
async function removeStaleTokens(installationStorage: KeyValueStorage): Promise<void> {
  const values = await installationStorage.getMany([INITIALIZED_KEY]);
  if (values[INITIALIZED_KEY] === 'true') return;
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  await installationStorage.setMany({ [INITIALIZED_KEY]: 'true' });
}

function getServiceName(name: TokenName): string {
  return `app.oncemore.${name}`;
}

export function createTokenStore(installationStorage: KeyValueStorage): TokenStore {
  let initialization: Promise<void> | null = null;

  function initializeOnce(): Promise<void> {
    initialization ??= removeStaleTokens(installationStorage).catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {
    async getToken(name) {
      await initializeOnce();
      const credentials = await getGenericPassword({ service: getServiceName(name) });
      return credentials === false ? null : credentials.password;
    },
    async setToken(name, value) {
      await initializeOnce();
      const result = await setGenericPassword(name, value, {
        service: getServiceName(name),
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) throw new Error(`The keychain did not store the token "${name}".`);
    },
    async removeToken(name) {
      await resetGenericPassword({ service: getServiceName(name) });
    },
  };
}
