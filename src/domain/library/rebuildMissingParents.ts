import { findRecord, type Library, listRecords, updateLibrary } from './library';
import type { LocalRecord } from './recordTable';

// Any version from the server is later than this one and replaces it.
const PLACEHOLDER_INSTANT = new Date(0).toISOString();
const PLACEHOLDER_FIELDS = { updatedAt: PLACEHOLDER_INSTANT, deleted: false, pending: false };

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
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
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
