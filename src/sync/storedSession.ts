import { formatCode } from '@/domain/codes';
import type { TokenStore } from '@/services/TokenStore';
import type { LibraryStore } from '@/state/libraryStore';
import {
  accountDocument,
  excludedShelfIdsDocument,
  listUnsharedChildShelves,
} from '@/state/sharingDocuments';
import { readDocument, updateDocument } from '@/storage/snapshot';

import { syncNoticesDocument } from './notices';

export interface SessionStorage {
  store: LibraryStore;
  tokenStore: TokenStore;
  getNow: () => Date;
  createId: () => string;
}

export interface Credentials {
  token: string;
  recoveryCode: string;
  userId: string;
  displayName: string;
}

/** The phone's own shelves that are not in `uploadedShelfIds` stay off the server. */
export async function saveSession(
  { store, tokenStore, getNow }: SessionStorage,
  { token, recoveryCode, userId, displayName }: Credentials,
  uploadedShelfIds: readonly string[],
): Promise<void> {
  await tokenStore.setToken('recoveryCode', formatCode(recoveryCode));
  await tokenStore.setToken('session', token);
  await store.writeSnapshot((snapshot) => {
    const excludedIds = listUnsharedChildShelves(snapshot)
      .map(({ shelf }) => shelf.id)
      .filter((shelfId) => !uploadedShelfIds.includes(shelfId));
    const account = { userId, displayName, recoveryCodeSavedAt: getNow().toISOString() };
    let next = updateDocument(snapshot, accountDocument, () => account);
    next = updateDocument(next, excludedShelfIdsDocument, () => excludedIds);
    return updateDocument(next, syncNoticesDocument, (notices) =>
      notices.filter(({ kind }) => kind !== 'signedOut'),
    );
  });
}

/** Signs out with a notice. Records, pending changes and the recovery code stay. */
export async function expireSession({
  store,
  tokenStore,
  createId,
}: SessionStorage): Promise<void> {
  await store.writeSnapshot((snapshot) =>
    updateDocument(
      updateDocument(snapshot, accountDocument, () => null),
      syncNoticesDocument,
      (notices) => [...notices, { id: createId(), kind: 'signedOut' as const }],
    ),
  );
  await tokenStore.removeToken('session');
}

/**
 * A session needs both its token and its account document. The iOS keychain keeps the token
 * after an uninstall, and a system backup restores the document without the token.
 */
export async function removePartialSession(storage: SessionStorage): Promise<void> {
  const { store, tokenStore } = storage;
  const hasToken = (await tokenStore.getToken('session')) !== null;
  const hasAccount = readDocument(store.getState(), accountDocument) !== null;
  if (hasToken && !hasAccount) await tokenStore.removeToken('session');
  if (hasAccount && !hasToken) await expireSession(storage);
}
