import { getPhoneTimeZone } from '../calendarDate';
import type { BaseRecord } from '../records';
import { findRecord, type Library, listRecords, updateLibrary } from './library';
import type { LocalRecord } from './recordTable';

// Any version from the server is later than this one and replaces it.
const PLACEHOLDER_INSTANT = new Date(0).toISOString();
const PLACEHOLDER_FIELDS = { updatedAt: PLACEHOLDER_INSTANT, deleted: false, pending: false };

/** Whether storage recovery created `record` and the user has not edited it. */
export function isPlaceholder(record: BaseRecord): boolean {
  return record.updatedAt === PLACEHOLDER_INSTANT;
}

/**
 * Adds a placeholder for each shelf or child that books still reference, so that a corrupt child
 * or shelf value does not hide the readable books and readings.
 */
export function rebuildMissingParents(library: Library, createId: () => string): Library {
  const storedShelves = listRecords(library, 'shelf');
  const missingShelfIds = [...library.booksByShelfId]
    .filter(([shelfId, books]) => books.length > 0 && !findRecord(library, 'shelf', shelfId))
    .map(([shelfId]) => shelfId);
  const childrenWithoutShelf = listRecords(library, 'child').filter(
    (child) => !storedShelves.some((shelf) => shelf.childId === child.id),
  );
  // With more than one of either, the pairing is unknown.
  const knownChild =
    missingShelfIds.length === 1 && childrenWithoutShelf.length === 1
      ? childrenWithoutShelf[0]
      : undefined;

  const shelves = missingShelfIds.map<LocalRecord<'shelf'>>((id) => ({
    ...PLACEHOLDER_FIELDS,
    id,
    childId: knownChild?.id ?? createId(),
    sortMode: 'lastRead',
    timeZone: getPhoneTimeZone(),
  }));
  const children = [...storedShelves, ...shelves]
    .filter((shelf) => !findRecord(library, 'child', shelf.childId))
    .map<LocalRecord<'child'>>((shelf, index) => ({
      ...PLACEHOLDER_FIELDS,
      id: shelf.childId,
      name: `Recovered ${index + 1}`,
      birthday: null,
      accentColor: 'violet',
      createdAt: PLACEHOLDER_INSTANT,
    }));
  return updateLibrary(library, { child: children, shelf: shelves });
}

/**
 * Adds a placeholder for each book that readings or external counts still reference. A reading
 * does not name its shelf, so with several shelves its book goes on a new one, which
 * `rebuildMissingParents` then adds.
 */
export function rebuildMissingBooks(library: Library, createId: () => string): Library {
  const shelfIds = new Set([
    ...listRecords(library, 'shelf').map(({ id }) => id),
    ...listRecords(library, 'book').map(({ shelfId }) => shelfId),
  ]);
  const [onlyShelfId] = shelfIds.size === 1 ? shelfIds : [];
  const fallbackShelfId = onlyShelfId ?? createId();

  const shelfIdsByBookId = new Map<string, string>();
  for (const { bookId, deleted } of listRecords(library, 'reading')) {
    if (!deleted) shelfIdsByBookId.set(bookId, fallbackShelfId);
  }
  for (const { bookId, shelfId, deleted } of listRecords(library, 'externalCount')) {
    if (!deleted && bookId !== null) shelfIdsByBookId.set(bookId, shelfId);
  }

  const books = [...shelfIdsByBookId]
    .filter(([bookId]) => !findRecord(library, 'book', bookId))
    .map<LocalRecord<'book'>>(([id, shelfId], index) => ({
      ...PLACEHOLDER_FIELDS,
      // The upload creates the book on a server that never had it.
      pending: true,
      id,
      shelfId,
      list: 'read',
      isbn: null,
      title: `Recovered book ${index + 1}`,
      author: null,
      publisher: null,
      coverUrl: null,
      coverPhotoId: null,
      tags: [],
      note: null,
      manualOrder: index,
      addedAt: PLACEHOLDER_INSTANT,
      mergedIntoBookId: null,
    }));
  return updateLibrary(library, { book: books });
}
