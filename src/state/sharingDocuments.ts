import { type ChildShelf, listChildShelves } from '@/domain/library/queries';
import type { Instant, Role } from '@/domain/records';
import { readDocument, type Snapshot, type StoredDocument } from '@/storage/snapshot';

export interface Account {
  userId: string;
  displayName: string;
  /** Changes whenever the recovery code in the `TokenStore` does. */
  recoveryCodeSavedAt?: Instant;
}

/** The signed-in account. Its token is in the `TokenStore`. */
export const accountDocument: StoredDocument<Account | null> = {
  name: 'account',
  defaultValue: null,
};

export interface ShelfConnection {
  /** The id of the account that syncs the shelf. */
  accountId: string;
  role: Role;
  cursor: string | null;
  /** Set when the server answered `not_member`, until it lists the shelf again. */
  isMembershipMissing?: boolean;
  /** Set while the shelf's records come only from a backup, until its next successful sync. */
  isRestored?: boolean;
}

/** By shelf id. A shelf without an entry has never synced and belongs to this phone. */
export const shelfConnectionsDocument: StoredDocument<Readonly<Record<string, ShelfConnection>>> = {
  name: 'shelfConnections',
  defaultValue: {},
};

/** The shelves that the user chose not to upload at sign-in, and unshared ones from a restore. */
export const excludedShelfIdsDocument: StoredDocument<readonly string[]> = {
  name: 'excludedShelfIds',
  defaultValue: [],
};

/** Display names by user id, for showing who logged a reading. */
export const memberNamesDocument: StoredDocument<Readonly<Record<string, string>>> = {
  name: 'memberNames',
  defaultValue: {},
};

export function getShelfRole(snapshot: Snapshot, shelfId: string): Role {
  return readDocument(snapshot, shelfConnectionsDocument)[shelfId]?.role ?? 'owner';
}

export function canEditShelf(snapshot: Snapshot, shelfId: string): boolean {
  return getShelfRole(snapshot, shelfId) !== 'supporter';
}

/** Whether the shelf syncs under the signed-in account. */
export function isShelfSynced(snapshot: Snapshot, shelfId: string): boolean {
  const connection = readDocument(snapshot, shelfConnectionsDocument)[shelfId];
  if (!connection || connection.isMembershipMissing) return false;
  return connection.accountId === readDocument(snapshot, accountDocument)?.userId;
}

/** The children who exist only on this phone. Signing in asks which of them to upload. */
export function listUnsharedChildShelves(snapshot: Snapshot): ChildShelf[] {
  const connections = readDocument(snapshot, shelfConnectionsDocument);
  return listChildShelves(snapshot.library).filter(({ shelf }) => !connections[shelf.id]);
}
