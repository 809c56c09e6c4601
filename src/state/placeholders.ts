import { findRecord, type Library, listRecords, updateLibrary } from '@/domain/library/library';
import { listChildShelves } from '@/domain/library/queries';
import { rebuildMissingBooks, rebuildMissingParents } from '@/domain/library/rebuildMissingParents';
import { listShelfRecords } from '@/domain/library/shelfRecords';
import type { BaseRecord } from '@/domain/records';
import { readDocument, type Snapshot } from '@/storage/snapshot';

import { shelfConnectionsDocument } from './sharingDocuments';
import { removeShelf } from './shelfActions';

/** Whether storage recovery created `record` and the user has not edited it. */
function isPlaceholder(record: BaseRecord): boolean {
  return Date.parse(record.updatedAt) === 0;
}

/**
 * Adds a placeholder for each missing book, shelf and child. The books are pending, so that the
 * server creates one that it never had. Any version that it has is later and wins.
 */
export function addPlaceholders(library: Library, createId: () => string): Library {
  const rebuilt = rebuildMissingParents(rebuildMissingBooks(library, createId), createId);
  const addedBooks = listRecords(rebuilt, 'book').filter(
    ({ id }) => !findRecord(library, 'book', id),
  );
  return updateLibrary(rebuilt, { book: addedBooks.map((book) => ({ ...book, pending: true })) });
}

/** Erases the placeholder books outside `keptShelfIds`, but not their readings. */
export function erasePlaceholderBooks(
  library: Library,
  keptShelfIds: ReadonlySet<string>,
): Library {
  const books = listRecords(library, 'book').filter(
    (book) => isPlaceholder(book) && !keptShelfIds.has(book.shelfId),
  );
  return updateLibrary(library, {}, { book: books.map(({ id }) => id) });
}

function isShelfEmpty(library: Library, shelfId: string): boolean {
  const { book, goal, externalCount } = listShelfRecords(library, shelfId);
  return book.length + goal.length + externalCount.length === 0;
}

/**
 * Removes each unshared placeholder child whose books have all returned to their own shelves.
 * Returns `snapshot` if there is none.
 */
export function removeEmptyPlaceholderShelves(snapshot: Snapshot): Snapshot {
  const connections = readDocument(snapshot, shelfConnectionsDocument);
  return listChildShelves(snapshot.library)
    .filter(({ child, shelf }) => isPlaceholder(child) && !connections[shelf.id])
    .filter(({ shelf }) => isShelfEmpty(snapshot.library, shelf.id))
    .reduce((next, { shelf }) => removeShelf(next, shelf.id), snapshot);
}
