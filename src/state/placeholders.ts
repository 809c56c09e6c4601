import { type Library, listRecords, updateLibrary } from '@/domain/library/library';
import { listChildShelves } from '@/domain/library/queries';
import { isPlaceholder } from '@/domain/library/rebuildMissingParents';
import { listShelfRecords } from '@/domain/library/shelfRecords';
import { readDocument, type Snapshot } from '@/storage/snapshot';

import { shelfConnectionsDocument } from './sharingDocuments';
import { removeShelf } from './shelfActions';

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
