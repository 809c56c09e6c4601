import { groupBy } from '../groupBy';
import { MAX_TAG_COUNT } from '../limits';
import type { BookList } from '../records';
import { normalizeTags } from '../tags';
import { createBookKeyCache, type TextKeys } from './bookKeys';
import { createIdDeriver } from './importedRecords';
import type { BookDetails, ImportFile, ImportRow, ImportTime } from './importFile';

export interface DraftRow {
  row: ImportRow;
  readings: { id: string; time: ImportTime }[];
  /** Null if the row has no external count. */
  externalCountId: string | null;
}

/** The rows of one book, or the counts of the whole shelf. */
export interface DraftItem {
  /** Unique in the draft, and the id of the book if the import creates it. */
  id: string;
  details: BookDetails | null;
  sourceBookId: string | null;
  list: BookList;
  addedAt: ImportTime | null;
  rows: DraftRow[];
}

/** A file's rows, grouped by book and given ids. It does not depend on the shelf's records. */
export interface ImportDraft {
  shelfId: string;
  file: ImportFile;
  items: DraftItem[];
}

interface KeyedRow {
  row: ImportRow;
  /** The ways to identify the row's book, the most specific first. */
  groupKeys: [string, ...string[]];
}

const SHELF_KEYS: TextKeys = { titleKey: '', titleAndAuthorKey: '' };

function listGroupKeys(row: ImportRow, keys: TextKeys): KeyedRow['groupKeys'] {
  const groupKeys: KeyedRow['groupKeys'] = [`title ${keys.titleKey}`];
  if (row.details?.author) groupKeys.unshift(`author ${keys.titleAndAuthorKey}`);
  // A row that was copied in a spreadsheet and given another title keeps the id.
  if (row.sourceBookId) groupKeys.unshift(`source ${row.sourceBookId} ${keys.titleKey}`);
  if (row.details?.isbn) groupKeys.unshift(`isbn ${row.details.isbn}`);
  return groupKeys;
}

/** A row joins a book that a more specific row describes, so an ISBN or author is needed once. */
function groupRows(keyedRows: readonly KeyedRow[]): Map<string, KeyedRow[]> {
  const primaryKeys = new Map<string, string>();
  for (const prefix of ['isbn', 'source', 'author', 'title']) {
    for (const { groupKeys } of keyedRows) {
      if (!groupKeys[0].startsWith(prefix)) continue;
      const primaryKey = primaryKeys.get(groupKeys[0]) ?? groupKeys[0];
      groupKeys.forEach((key) => primaryKeys.set(key, primaryKeys.get(key) ?? primaryKey));
    }
  }
  return groupBy(keyedRows, ({ groupKeys }) => primaryKeys.get(groupKeys[0]) ?? groupKeys[0]);
}

function mergeDetails(rows: readonly ImportRow[]): BookDetails | null {
  const allDetails = rows.flatMap(({ details }) => details ?? []);
  const [first] = allDetails;
  if (!first) return null;
  const findValue = (name: 'author' | 'publisher' | 'isbn' | 'note'): string | null =>
    allDetails.find((details) => details[name] !== null)?.[name] ?? null;
  return {
    title: first.title,
    author: findValue('author'),
    publisher: findValue('publisher'),
    isbn: findValue('isbn'),
    note: findValue('note'),
    tags: normalizeTags(allDetails.flatMap(({ tags }) => tags)).slice(0, MAX_TAG_COUNT),
  };
}

function mergeLists(rows: readonly ImportRow[]): BookList {
  const lists = rows.map(({ list }) => list);
  return lists.includes('want') && !lists.includes('read') ? 'want' : 'read';
}

/** Ids depend only on `shelfId` and the rows' content, so every phone derives the same ones. */
export function createImportDraft(file: ImportFile, shelfId: string): ImportDraft {
  const deriveId = createIdDeriver(shelfId);
  const getTextKeys = createBookKeyCache();
  const occurrenceCounts = new Map<string, number>();

  /** Equal rows are separate readings, so each occurrence of `name` has its own id. */
  function deriveEntryId(name: string): string {
    const occurrence = (occurrenceCounts.get(name) ?? 0) + 1;
    occurrenceCounts.set(name, occurrence);
    return deriveId(`${name}\n${occurrence}`);
  }

  function createDraftRow(row: ImportRow, bookKey: string): DraftRow {
    const countTime = row.enteredAt ?? row.readingTimes.at(-1);
    const countName = `${bookKey}\ncount ${row.externalReadingCount} ${countTime?.key ?? ''}`;
    return {
      row,
      readings: row.readingTimes.map((time) => ({
        id: deriveEntryId(`${bookKey}\n${time.key}`),
        time,
      })),
      externalCountId: row.externalReadingCount > 0 ? deriveEntryId(countName) : null,
    };
  }

  const keyedRows = file.rows.map((row) => {
    const textKeys = row.details ? getTextKeys(row.details) : SHELF_KEYS;
    return { row, groupKeys: listGroupKeys(row, textKeys) };
  });
  const items = [...groupRows(keyedRows)].map(([primaryKey, group]): DraftItem => {
    const rows = group.map(({ row }) => row);
    const details = mergeDetails(rows);
    const bookKey = (details ? getTextKeys(details) : SHELF_KEYS).titleAndAuthorKey;
    return {
      id: deriveId(primaryKey),
      details,
      sourceBookId: rows.find((row) => row.sourceBookId)?.sourceBookId ?? null,
      list: mergeLists(rows),
      addedAt: rows.find((row) => row.addedAt)?.addedAt ?? null,
      rows: rows.map((row) => createDraftRow(row, bookKey)),
    };
  });
  return { shelfId, file, items };
}
