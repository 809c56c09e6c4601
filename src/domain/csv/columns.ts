import { normalizeSearchText } from '../searchText';
import type { ImportFormat } from './importFile';

export type ColumnName =
  | 'title'
  | 'author'
  | 'publisher'
  | 'isbn'
  | 'secondIsbn'
  | 'status'
  | 'tags'
  | 'note'
  | 'dateAdded'
  | 'date'
  | 'lastDate'
  | 'time'
  | 'timeZone'
  | 'mood'
  | 'comment'
  | 'count'
  | 'deleted'
  | 'sourceBookId';

/** The accepted headers of each column, in order of preference. */
type ColumnHeaders = Partial<Record<ColumnName, readonly string[]>>;

const HEADERS_BY_FORMAT: Record<ImportFormat, ColumnHeaders> = {
  oncemore: {
    title: ['Title'],
    author: ['Author'],
    isbn: ['ISBN'],
    date: ['Date'],
    time: ['Time'],
    timeZone: ['Time Zone'],
    mood: ['Mood'],
    comment: ['Comment'],
    count: ['Counted Elsewhere'],
    status: ['List'],
    publisher: ['Publisher'],
    tags: ['Tags'],
    note: ['Note'],
    dateAdded: ['Date Added'],
    sourceBookId: ['Oncemore ID'],
  },
  goodreads: {
    title: ['Title'],
    author: ['Author'],
    publisher: ['Publisher'],
    isbn: ['ISBN13'],
    secondIsbn: ['ISBN'],
    status: ['Exclusive Shelf'],
    tags: ['Bookshelves'],
    note: ['Private Notes'],
    dateAdded: ['Date Added'],
    date: ['Date Read'],
    count: ['Read Count'],
  },
  storyGraph: {
    title: ['Title'],
    author: ['Authors'],
    isbn: ['ISBN/UID'],
    status: ['Read Status'],
    tags: ['Tags'],
    dateAdded: ['Date Added'],
    date: ['Dates Read'],
    lastDate: ['Last Date Read'],
    count: ['Read Count'],
  },
  openreads: {
    title: ['title'],
    author: ['author'],
    isbn: ['isbn'],
    status: ['status'],
    tags: ['tags'],
    note: ['notes'],
    dateAdded: ['date_added'],
    date: ['readings'],
    deleted: ['deleted'],
  },
  spreadsheet: {
    title: ['title', 'book title', 'book name', 'book', 'タイトル', '書名', '題名'],
    author: ['author', 'authors', 'author name', 'writer', 'written by', 'by', '著者', '作者'],
    publisher: ['publisher', '出版社'],
    isbn: ['isbn13', 'isbn', 'isbn number', 'barcode'],
    secondIsbn: ['isbn10', 'isbn'],
    status: ['status', 'list', 'read status'],
    tags: ['tags', 'tag', 'categories', 'category', 'genre', 'タグ'],
    dateAdded: ['date added', 'added'],
    date: [
      ...['date read', 'read date', 'reading date', 'read on', 'read at', 'date', 'when'],
      ...['date finished', 'finished on', 'last read', 'date and time', '日付', '読んだ日'],
    ],
    time: ['time', '時刻'],
    mood: ['mood', 'rating', 'stars', '気分'],
    comment: ['comment', 'comments', 'notes', 'note', 'memo', 'コメント', 'メモ', '感想'],
    count: ['read count', 'times read', 'count', 'times', 'reads', 'readings', '回数'],
  },
};

/** The first format whose headers are all present applies. */
const FORMAT_SIGNATURES: readonly [ImportFormat, readonly string[]][] = [
  ['oncemore', ['Counted Elsewhere']],
  ['oncemore', ['Oncemore ID']],
  ['goodreads', ['Exclusive Shelf']],
  ['storyGraph', ['Read Status', 'Dates Read']],
  ['openreads', ['readings', 'status', 'deleted']],
];

export const EXPORT_HEADERS = HEADERS_BY_FORMAT.oncemore;

export interface ColumnLayout {
  format: ImportFormat;
  indexes: ReadonlyMap<ColumnName, number>;
}

/** Ignores case, spaces, punctuation and a remark in parentheses, as in "Mood (1-5)". */
function getHeaderKey(header: string): string {
  return normalizeSearchText(header.replace(/\(.{0,40}\)/, '')).replaceAll(' ', '');
}

/** Returns null if `headers` has no title column. */
export function findColumnLayout(headers: readonly string[]): ColumnLayout | null {
  const keys = headers.map(getHeaderKey);
  const findIndex = (header: string): number => keys.indexOf(getHeaderKey(header));
  const [format] = FORMAT_SIGNATURES.find(([, signature]) =>
    signature.every((header) => findIndex(header) >= 0),
  ) ?? ['spreadsheet' as const];

  const indexes = new Map<ColumnName, number>();
  for (const [name, acceptedHeaders] of Object.entries(HEADERS_BY_FORMAT[format])) {
    const index = acceptedHeaders.map(findIndex).find((candidate) => candidate >= 0);
    if (index !== undefined) indexes.set(name as ColumnName, index);
    else if (name === 'title') return null;
  }
  return { format, indexes };
}
