import type { TokenStore } from '@/services/TokenStore';

import type { ItemStore } from './ItemStore';

export function createTokenStore(items: ItemStore): TokenStore {
  return {
    getToken: (name) => items.getItem(name),
    setToken: (name, value) => items.setItem(name, value),
    removeToken: (name) => items.removeItem(name),
  };
}
