import { getPhoneTimeZone } from '@/domain/calendarDate';
import {
  addChild,
  type ChildFields,
  markChildDeleted,
  setSortMode,
} from '@/domain/commands/childCommands';
import { type ChildShelf, listChildShelves } from '@/domain/library/queries';
import { eraseShelf } from '@/domain/library/shelfRecords';
import type { Shelf, SortMode } from '@/domain/records';
import { readDocument, type Snapshot, updateDocument } from '@/storage/snapshot';

import type { LibraryStore } from './libraryStore';
import { selectedShelfIdDocument, supporterSortModesDocument } from './preferences';
import { canEditShelf, isShelfSynced, shelfConnectionsDocument } from './sharingDocuments';

export function listEditableChildShelves(snapshot: Snapshot): ChildShelf[] {
  return listChildShelves(snapshot.library).filter(({ shelf }) => canEditShelf(snapshot, shelf.id));
}

/** Erases the shelf's records and its connection. */
export function removeShelf(snapshot: Snapshot, shelfId: string): Snapshot {
  const next = { ...snapshot, library: eraseShelf(snapshot.library, shelfId) };
  if (!readDocument(next, shelfConnectionsDocument)[shelfId]) return next;
  return updateDocument(next, shelfConnectionsDocument, (connections) =>
    Object.fromEntries(Object.entries(connections).filter(([id]) => id !== shelfId)),
  );
}

// Each action resolves to whether its change was stored.

export function selectShelf(store: LibraryStore, shelfId: string): Promise<boolean> {
  return store.writeDocument(selectedShelfIdDocument, () => shelfId);
}

export async function addAndSelectChild(
  store: LibraryStore,
  fields: ChildFields,
): Promise<boolean> {
  const timeZone = getPhoneTimeZone();
  const { changes, isSaved } = await store.executeCommand(addChild, { ...fields, timeZone });
  const shelf = changes.find((change) => change.recordType === 'shelf');
  return shelf ? selectShelf(store, shelf.record.id) : isSaved;
}

/** Sync erases a synced shelf after uploading this. Any other is erased from this phone only. */
export async function deleteChild(store: LibraryStore, shelfId: string): Promise<boolean> {
  if (isShelfSynced(store.getState(), shelfId)) {
    return (await store.executeCommand(markChildDeleted, shelfId)).isSaved;
  }
  return store.writeSnapshot((snapshot) => removeShelf(snapshot, shelfId));
}

export function getSortMode(snapshot: Snapshot, shelf: Shelf): SortMode {
  if (canEditShelf(snapshot, shelf.id)) return shelf.sortMode;
  return readDocument(snapshot, supporterSortModesDocument)[shelf.id] ?? shelf.sortMode;
}

export async function changeSortMode(
  store: LibraryStore,
  shelfId: string,
  sortMode: SortMode,
): Promise<boolean> {
  if (canEditShelf(store.getState(), shelfId)) {
    return (await store.executeCommand(setSortMode, { shelfId, sortMode })).isSaved;
  }
  return store.writeDocument(supporterSortModesDocument, (sortModes) => ({
    ...sortModes,
    [shelfId]: sortMode,
  }));
}
