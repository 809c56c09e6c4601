import { type ChildShelf, findChildShelf, listChildShelves } from '@/domain/library/queries';
import type { BookList, SortMode } from '@/domain/records';
import { readDocument, type Snapshot, type StoredDocument } from '@/storage/snapshot';

export type Appearance = 'system' | 'light' | 'dark';
export type ShelfLayout = 'grid' | 'list';

export const appearanceDocument: StoredDocument<Appearance> = {
  name: 'appearance',
  defaultValue: 'system',
};

export const shelfLayoutDocument: StoredDocument<ShelfLayout> = {
  name: 'shelfLayout',
  defaultValue: 'grid',
};

export const selectedShelfIdDocument: StoredDocument<string | null> = {
  name: 'selectedShelfId',
  defaultValue: null,
};

/** A supporter's choice of sort by shelf id. Other members store theirs in the shelf record. */
export const supporterSortModesDocument: StoredDocument<Readonly<Record<string, SortMode>>> = {
  name: 'supporterSortModes',
  defaultValue: {},
};

export type AddBookMethod = 'keyword' | 'barcode';

export const addBookMethodDocument: StoredDocument<AddBookMethod> = {
  name: 'addBookMethod',
  defaultValue: 'barcode',
};

/** The choices from the previous book that was added. */
export interface AddBookPreferences {
  list: BookList;
  tags: string[];
  /** All shelves that received the book. */
  shelfIds: string[];
}

export const addBookPreferencesDocument: StoredDocument<AddBookPreferences> = {
  name: 'addBookPreferences',
  defaultValue: { list: 'read', tags: [], shelfIds: [] },
};

/** The selected child, else the first one. Undefined on a phone with no child. */
export function findSelectedChildShelf(snapshot: Snapshot): ChildShelf | undefined {
  const shelfId = readDocument(snapshot, selectedShelfIdDocument);
  return (
    (shelfId === null ? undefined : findChildShelf(snapshot.library, shelfId)) ??
    listChildShelves(snapshot.library)[0]
  );
}
