import * as accountsApi from '@/api/accounts';
import { ApiError } from '@/api/errors';
import * as sharingApi from '@/api/sharing';
import { fetchShelves } from '@/api/sync';
import { findChildShelf } from '@/domain/library/queries';
import {
  type Account,
  accountDocument,
  getShelfRole,
  memberNamesDocument,
} from '@/state/sharingDocuments';
import { type Snapshot, updateDocument } from '@/storage/snapshot';

import { listSyncedShelfIds } from './selectors';
import { replaceShelfWithCopy } from './shelfConnections';
import { type ControllerDependencies, removeLeftShelf, requireSync } from './shelfController';
import { saveSession } from './storedSession';

interface UploadChoice {
  /** The shelves of `listUnsharedChildShelves` to upload. Children added later always upload. */
  uploadedShelfIds: readonly string[];
}

/** Each method that calls the server rejects with `ApiError` or `NetworkError`. */
export interface SessionController {
  turnOnSharing(input: UploadChoice & { displayName: string }): Promise<{ recoveryCode: string }>;
  signIn(input: UploadChoice & { recoveryCode: string }): Promise<void>;
  /** `newAccount` is required when signed out. `recoveryCode` is null when signed in already. */
  acceptInvite(input: {
    code: string;
    newAccount?: UploadChoice & { displayName: string };
  }): Promise<{ shelfIds: string[]; recoveryCode: string | null }>;
  /** Works offline. Records and pending changes stay, and the recovery code is removed. */
  signOut(): Promise<void>;
  /** Hands the shelves over first. Own shelves stay as local copies, and the others are removed. */
  deleteAccount(handovers: readonly sharingApi.MemberKey[]): Promise<void>;
  renameAccount(displayName: string): Promise<void>;
  /** The stored code. It outlives a 401 and, on iOS, a reinstall. */
  getRecoveryCode(): Promise<string | null>;
  /** Also signs the account's other phones out. A lost response leaves no stored code. */
  replaceRecoveryCode(): Promise<string>;
}

export function createSessionController(dependencies: ControllerDependencies): SessionController {
  const { store, tokenStore, httpClient, getNow, runExclusively } = dependencies;

  function updateAccount(fields: Partial<Account>): Promise<boolean> {
    return store.writeDocument(accountDocument, (account) => account && { ...account, ...fields });
  }

  async function removeCredentials(): Promise<void> {
    await tokenStore.removeToken('session');
    await tokenStore.removeToken('recoveryCode');
  }

  function detachShelves(snapshot: Snapshot, keptShelfIds: ReadonlySet<string>): Snapshot {
    let next = snapshot;
    for (const shelfId of listSyncedShelfIds(snapshot)) {
      // The server keeps the id of a deleted shelf, so only a copy can be shared again.
      next =
        keptShelfIds.has(shelfId) && findChildShelf(next.library, shelfId)
          ? replaceShelfWithCopy(next, shelfId, dependencies.createId)
          : removeLeftShelf(next, dependencies, shelfId);
    }
    next = updateDocument(next, memberNamesDocument, () => ({}));
    return updateDocument(next, accountDocument, () => null);
  }

  return {
    turnOnSharing: ({ displayName, uploadedShelfIds }) =>
      runExclusively(async () => {
        const account = await accountsApi.createAccount(httpClient, { displayName });
        await saveSession(dependencies, { ...account, displayName }, uploadedShelfIds);
        return { recoveryCode: account.recoveryCode };
      }),

    signIn: ({ recoveryCode, uploadedShelfIds }) =>
      runExclusively(async () => {
        const session = await accountsApi.createSession(httpClient, { recoveryCode });
        await saveSession(dependencies, { ...session, recoveryCode }, uploadedShelfIds);
      }),

    acceptInvite: ({ code, newAccount }) =>
      runExclusively(async () => {
        const request = { code, displayName: newAccount?.displayName };
        const acceptance = await sharingApi.acceptInvite(httpClient, request);
        const { token, recoveryCode, userId, shelfIds } = acceptance;
        if (newAccount && token !== null && recoveryCode !== null) {
          const credentials = { token, recoveryCode, userId, displayName: newAccount.displayName };
          await saveSession(dependencies, credentials, newAccount.uploadedShelfIds);
        }
        return { shelfIds, recoveryCode };
      }),

    signOut: () =>
      runExclusively(async () => {
        // If this fails, the session stays on the server, but nothing holds its token any more.
        await accountsApi.deleteSession(httpClient).catch(() => undefined);
        await store.writeDocument(accountDocument, () => null);
        await removeCredentials();
      }),

    async deleteAccount(handovers) {
      await requireSync(dependencies);
      await runExclusively(async () => {
        const snapshot = store.getState();
        const isOwned = (shelfId: string): boolean => getShelfRole(snapshot, shelfId) === 'owner';
        // A retry skips the handovers that an earlier attempt completed.
        for (const handover of handovers.filter(({ shelfId }) => isOwned(shelfId))) {
          await sharingApi.transferOwnership(httpClient, handover);
        }
        await accountsApi.deleteAccount(httpClient);
        const keptShelfIds = new Set([
          ...listSyncedShelfIds(snapshot).filter(isOwned),
          ...handovers.map(({ shelfId }) => shelfId),
        ]);
        await store.writeSnapshot((current) => detachShelves(current, keptShelfIds));
        await removeCredentials();
      });
    },

    async renameAccount(name) {
      const { displayName } = await accountsApi.renameAccount(httpClient, { displayName: name });
      await updateAccount({ displayName });
    },

    getRecoveryCode: () => tokenStore.getToken('recoveryCode'),

    replaceRecoveryCode: () =>
      runExclusively(async () => {
        // Offline, this request fails while the stored code is still known to be valid.
        await fetchShelves(httpClient);
        const previousCode = await tokenStore.getToken('recoveryCode');
        // If the response is lost, the server may have replaced the code.
        await tokenStore.removeToken('recoveryCode');
        try {
          const recoveryCode = await accountsApi.replaceRecoveryCode(httpClient);
          await tokenStore.setToken('recoveryCode', recoveryCode);
          return recoveryCode;
        } catch (error) {
          if (error instanceof ApiError && previousCode !== null) {
            await tokenStore.setToken('recoveryCode', previousCode);
          }
          throw error;
        } finally {
          await updateAccount({ recoveryCodeSavedAt: getNow().toISOString() });
        }
      }),
  };
}
