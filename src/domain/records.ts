/** An ISO 8601 UTC string as `Date.prototype.toISOString` writes it. Instants sort as strings. */
export type Instant = string;

/** A `YYYY-MM-DD` string. It has no time zone and is never converted through UTC. */
export type CalendarDate = string;

export const ACCENT_COLORS = ['violet', 'teal', 'rose', 'amber', 'sky', 'green'] as const;
export type AccentColor = (typeof ACCENT_COLORS)[number];

export const SORT_MODES = ['custom', 'count', 'added', 'lastRead', 'title'] as const;
export type SortMode = (typeof SORT_MODES)[number];

export const BOOK_LISTS = ['read', 'want'] as const;
export type BookList = (typeof BOOK_LISTS)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

export type Role = 'owner' | 'partner' | 'supporter';

export interface BaseRecord {
  /** A lowercase UUID. */
  id: string;
  updatedAt: Instant;
  /** Marks only this record. Its descendants are hidden with it. */
  deleted: boolean;
}

export interface Child extends BaseRecord {
  name: string;
  birthday: CalendarDate | null;
  accentColor: AccentColor;
  createdAt: Instant;
}

export interface Shelf extends BaseRecord {
  childId: string;
  sortMode: SortMode;
  /** The IANA time zone of the owner's phone. Monthly reports use it for month boundaries. */
  timeZone: string;
}

export interface Book extends BaseRecord {
  shelfId: string;
  list: BookList;
  /** 13 digits that start with 978 or 979. The check digit may be wrong. */
  isbn: string | null;
  title: string;
  author: string | null;
  publisher: string | null;
  /** The path of a catalog cover on the Oncemore server, such as `/books/9784000000001/cover`. */
  coverUrl: string | null;
  /** The SHA-256 digest of the photo file in lowercase hex, so siblings share one file. */
  coverPhotoId: string | null;
  tags: string[];
  /** The source note, such as "Recommended by Grandma". */
  note: string | null;
  /** A safe integer that may be negative. Custom order is ascending. */
  manualOrder: number;
  addedAt: Instant;
  /** Set only by the server, permanently, when two live books on a shelf had the same ISBN. */
  mergedIntoBookId: string | null;
}

export interface Reading extends BaseRecord {
  bookId: string;
  readAt: Instant;
  mood: Mood | null;
  comment: string | null;
  /** The id of the account that logged the reading, or null if the phone had no account. */
  createdBy: string | null;
}

export interface Goal extends BaseRecord {
  shelfId: string;
  target: number;
  startDate: CalendarDate;
  deadline: CalendarDate;
  createdAt: Instant;
}

/** One entry of readings that were counted elsewhere. */
export interface ExternalCount extends BaseRecord {
  shelfId: string;
  /** Null if the entry belongs to the whole shelf. */
  bookId: string | null;
  readingCount: number;
  enteredAt: Instant;
}

export interface RecordsByType {
  child: Child;
  shelf: Shelf;
  book: Book;
  reading: Reading;
  goal: Goal;
  externalCount: ExternalCount;
}

export type RecordType = keyof RecordsByType;

/** Ordered so that each type follows the types that it references. */
export const RECORD_TYPES = [
  'child',
  'shelf',
  'book',
  'reading',
  'goal',
  'externalCount',
] as const satisfies readonly RecordType[];
