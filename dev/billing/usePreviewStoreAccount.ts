import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { NEW_STORE_ACCOUNT, type StoreAccount } from './createFakeBilling';

/** Survives a restart and an erased phone, as a real store account does. */
export const usePreviewStoreAccount = create<StoreAccount>()(
  persist(() => NEW_STORE_ACCOUNT, { name: 'storeAccount' }),
);

// The panel and the phone are separate windows that share localStorage.
window.addEventListener('storage', () => void usePreviewStoreAccount.persist.rehydrate());
