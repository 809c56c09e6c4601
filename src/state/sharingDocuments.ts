import type { Role } from '@/domain/records';
import { readDocument, type Snapshot, type StoredDocument } from '@/storage/snapshot';

export interface Account {
  userId: string;
  displayName: string;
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
}

/** By shelf id. A shelf without an entry has never synced and belongs to this phone. */
export const shelfConnectionsDocument: StoredDocument<Readonly<Record<string, ShelfConnection>>> = {
  name: 'shelfConnections',
  defaultValue: {},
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
