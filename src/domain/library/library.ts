import type { RecordType } from '../records';
import { buildIndex, type IndexDefinition, type RecordIndex, updateIndex } from './recordIndex';
import {
  getIdPrefix,
  type LocalRecord,
  type RecordTable,
  type RecordTables,
  type TableUpdate,
  updateTable,
} from './recordTable';

/** All records on the phone, with their indexes. A library is immutable. */
export interface Library {
  readonly tables: RecordTables;
  /** Includes deleted books. */
  readonly booksByShelfId: RecordIndex<LocalRecord<'book'>>;
  /** Excludes deleted readings. Each group starts with its latest reading. */
  readonly readingsByBookId: RecordIndex<LocalRecord<'reading'>>;
  /** Keyed by `bookId`, or by `shelfId` for an entry with no book. Excludes deleted entries. */
  readonly externalCountsByParentId: RecordIndex<LocalRecord<'externalCount'>>;
}

export type LocalRecordLists = { [Type in RecordType]?: readonly LocalRecord<Type>[] };
export type RecordIdLists = { [Type in RecordType]?: readonly string[] };

const BOOK_INDEX: IndexDefinition<LocalRecord<'book'>> = { selectKey: (book) => book.shelfId };

const READING_INDEX: IndexDefinition<LocalRecord<'reading'>> = {
  selectKey: (reading) => (reading.deleted ? null : reading.bookId),
  isLater: (reading, other) => reading.readAt > other.readAt,
};

const EXTERNAL_COUNT_INDEX: IndexDefinition<LocalRecord<'externalCount'>> = {
  selectKey: (entry) => (entry.deleted ? null : (entry.bookId ?? entry.shelfId)),
};

export function createLibrary(tables: RecordTables): Library {
  return {
    tables,
    booksByShelfId: buildIndex(tables.book, BOOK_INDEX),
    readingsByBookId: buildIndex(tables.reading, READING_INDEX),
    externalCountsByParentId: buildIndex(tables.externalCount, EXTERNAL_COUNT_INDEX),
  };
}

export const EMPTY_LIBRARY: Library = createLibrary({
  child: new Map(),
  shelf: new Map(),
  book: new Map(),
  reading: new Map(),
  goal: new Map(),
  externalCount: new Map(),
});

/** Stores `records` exactly as given and erases `erasedIds`. It applies no product rule. */
export function updateLibrary(
  library: Library,
  records: LocalRecordLists,
  erasedIds: RecordIdLists = {},
): Library {
  function updateType<Type extends RecordType>(type: Type): TableUpdate<LocalRecord<Type>> {
    const table: RecordTable<LocalRecord<Type>> = library.tables[type];
    const typeRecords: readonly LocalRecord<Type>[] = records[type] ?? [];
    const typeErasedIds = erasedIds[type] ?? [];
    if (typeRecords.length === 0 && typeErasedIds.length === 0) {
      return { table, removedRecords: [], addedRecords: [] };
    }
    return updateTable(type, table, typeRecords, typeErasedIds);
  }

  const books = updateType('book');
  const readings = updateType('reading');
  const externalCounts = updateType('externalCount');
  return {
    tables: {
      child: updateType('child').table,
      shelf: updateType('shelf').table,
      goal: updateType('goal').table,
      book: books.table,
      reading: readings.table,
      externalCount: externalCounts.table,
    },
    booksByShelfId: updateIndex(library.booksByShelfId, books, BOOK_INDEX),
    readingsByBookId: updateIndex(library.readingsByBookId, readings, READING_INDEX),
    externalCountsByParentId: updateIndex(
      library.externalCountsByParentId,
      externalCounts,
      EXTERNAL_COUNT_INDEX,
    ),
  };
}

/** Finds a record whether or not it is deleted. */
export function findRecord<Type extends RecordType>(
  library: Library,
  recordType: Type,
  id: string,
): LocalRecord<Type> | undefined {
  const table: RecordTable<LocalRecord<Type>> = library.tables[recordType];
  return table.get(getIdPrefix(recordType, id))?.find((record) => record.id === id);
}

/** Lists all records of a type, deleted ones included, in no defined order. */
export function listRecords<Type extends RecordType>(
  library: Library,
  recordType: Type,
): LocalRecord<Type>[] {
  const table: RecordTable<LocalRecord<Type>> = library.tables[recordType];
  return new Array<LocalRecord<Type>>().concat(...table.values());
}
