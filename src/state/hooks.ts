import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Library } from '@/domain/library/library';
import { type ChildShelf, listChildShelves } from '@/domain/library/queries';
import { readDocument, type StoredDocument } from '@/storage/snapshot';

import { useApp } from './AppContext';
import type { LibraryState } from './libraryStore';
import { findSelectedChildShelf } from './preferences';
import { canEditShelf } from './sharingDocuments';
import { listEditableChildShelves } from './shelfActions';

/** `select` must return a primitive or a stable reference; derive new objects in `useMemo`. */
export function useLibraryState<Value>(select: (state: LibraryState) => Value): Value {
  return useStore(useApp().store, select);
}

/** `select` must return a primitive or a stable reference; derive new objects in `useMemo`. */
export function useLibrary<Value>(select: (library: Library) => Value): Value {
  return useLibraryState((state) => select(state.library));
}

export function useDocument<Value>(document: StoredDocument<Value>): Value {
  return useLibraryState((state) => readDocument(state, document));
}

/**
 * For screens that exist only while the phone has a child. After the last child is deleted, it
 * returns that child until the navigator has removed the screen.
 */
export function useSelectedChildShelf(): ChildShelf {
  const current = useLibraryState(findSelectedChildShelf);
  const [last, setLast] = useState(current);
  if (current && current !== last) setLast(current);
  const childShelf = current ?? last;
  if (!childShelf) throw new Error('useSelectedChildShelf was called on a phone with no child.');
  return childShelf;
}

export function useHasChild(): boolean {
  return useLibrary((library) => listChildShelves(library).length > 0);
}

export function useCanEditShelf(shelfId: string): boolean {
  return useLibraryState((state) => canEditShelf(state, shelfId));
}

/** The children whose shelves this user can write to. */
export function useEditableChildShelves(): readonly ChildShelf[] {
  return useLibraryState(useShallow(listEditableChildShelves));
}

/** The editable children other than the one of `shelfId`. */
export function useEditableSiblings(shelfId: string): readonly ChildShelf[] {
  return useEditableChildShelves().filter(({ shelf }) => shelf.id !== shelfId);
}

/** Updates each minute and when the app returns to the foreground. */
export function useNow(): Date {
  return useStore(useApp().clock, (state) => state.now);
}

/** The start of the local day. Updates when the date changes. */
export function useToday(): Date {
  return useStore(useApp().clock, (state) => state.today);
}

export function useIsOnline(): boolean {
  const { network } = useApp().services;
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
