import { cleanText } from '../fieldSchemas';
import { normalizeSearchText } from '../searchText';
import { isSameTag } from '../tags';
import { splitExportedTags, unescapeText } from './cellEscaping';
import type { ColumnName } from './columns';
import type { ImportFormat } from './importFile';
import type { Table, TableRow } from './readTable';

export type Cells = Record<ColumnName, string>;

/** A row's text after the conventions of its format have been applied. */
export interface SourceRow {
  lineNumber: number;
  cells: Cells;
  /** True if the row is wider than the table, so its cells may have shifted. */
  hasExtraCells: boolean;
  /** One text per finished reading. */
  dateTexts: string[];
  countText: string;
  tags: string[];
  /** Null if the row has no status. */
  isFinished: boolean | null;
}

type FormatValues = Pick<SourceRow, 'dateTexts' | 'countText' | 'tags' | 'isFinished'>;

const EMPTY_CELLS: Cells = {
  title: '',
  author: '',
  publisher: '',
  isbn: '',
  secondIsbn: '',
  status: '',
  tags: '',
  note: '',
  dateAdded: '',
  date: '',
  lastDate: '',
  time: '',
  timeZone: '',
  mood: '',
  comment: '',
  count: '',
  deleted: '',
  sourceBookId: '',
};

/** What people and programs write for "no value". As a title or comment, it is real text. */
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/?a|null|none|nan|unknown|\\N)$/i;
const FREE_TEXT_COLUMNS: readonly ColumnName[] = ['title', 'comment', 'note'];
/** A Time column can also hold a duration, such as "10 min". */
const CLOCK_TIME = /^\d{1,2}(?::\d{2}| ?[ap]\.?m)/i;
const UNFINISHED_STATUS =
  /^(?:want|wish|to read|to be read|tbr|unread|not |no$|plan|(?:currently )?reading|in progress)/;

function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

function hasStatus({ status }: Cells, finishedStatus: string): boolean | null {
  return status === '' ? null : normalizeSearchText(status) === finishedStatus;
}

function listDateWithTime({ date, time, timeZone }: Cells): string[] {
  if (date === '') return [];
  const hasTime = CLOCK_TIME.test(time) && !date.includes(':');
  return [hasTime ? `${date} ${time} ${timeZone}`.trim() : date];
}

/** `range` is `start-finish`, `start-` or one finish date, which can hold hyphens itself. */
function getFinishDate(range: string): string {
  if (range.endsWith('-')) return '';
  const parts = range.split('-');
  return parts.length % 2 === 0 ? parts.slice(parts.length / 2).join('-') : range;
}

const FORMAT_READERS: Record<ImportFormat, (cells: Cells) => FormatValues> = {
  oncemore: (cells) => ({
    dateTexts: listDateWithTime(cells),
    countText: cells.count,
    tags: cells.tags === '' ? [] : splitExportedTags(cells.tags),
    isFinished: hasStatus(cells, 'read'),
  }),
  spreadsheet: (cells) => ({
    dateTexts: listDateWithTime(cells),
    countText: cells.count,
    tags: splitList(cells.tags, /[,;|、\n]/),
    isFinished: !UNFINISHED_STATUS.test(normalizeSearchText(cells.status)),
  }),
  goodreads: (cells) => ({
    dateTexts: listDateWithTime(cells),
    countText: cells.count,
    // Bookshelves repeats the exclusive shelf.
    tags: splitList(cells.tags, ',').filter((tag) => !isSameTag(tag, cells.status)),
    isFinished: hasStatus(cells, 'read'),
  }),
  storyGraph: (cells) => ({
    // A comma before a lone year belongs to a date such as "Jan 5, 2026".
    dateTexts: splitList(cells.date || cells.lastDate, /,(?! ?\d{4}(?:$|,|-\D))/)
      .map(getFinishDate)
      .filter((text) => text !== ''),
    countText: cells.count,
    tags: splitList(cells.tags, ','),
    isFinished: hasStatus(cells, 'read'),
  }),
  openreads: (cells) => {
    // Each reading is `start|finish|duration`.
    const readings = splitList(cells.date, ';').map((reading) => reading.split('|'));
    return {
      // The app stores a picked date as midnight.
      dateTexts: readings.flatMap(([, finish]) => finish?.replace(/T00:00:00[.0]*$/, '') || []),
      countText: String(readings.length),
      tags: splitList(cells.tags, '|||||'),
      isFinished: hasStatus(cells, 'finished'),
    };
  },
};

function readCell(format: ImportFormat, name: ColumnName, rawText: string): string {
  const text = cleanText(rawText);
  if (format === 'oncemore') return unescapeText(text);
  if (PLACEHOLDER.test(text) && !FREE_TEXT_COLUMNS.includes(name)) return '';
  // `="0300220111"` is how programs make a spreadsheet keep text.
  return (/^="([^"]*)"$/.exec(text)?.[1] ?? unescapeText(text)).normalize('NFC');
}

export function readSourceRow(table: Table, row: TableRow): SourceRow {
  const cells = { ...EMPTY_CELLS };
  table.indexes.forEach((index, name) => {
    const text = row.cells[index];
    if (text) cells[name] = readCell(table.format, name, text);
  });
  return {
    lineNumber: row.lineNumber,
    cells,
    hasExtraCells:
      row.cells.length > table.columnCount ||
      row.cells.slice(table.headers.length).some((cell) => cell.trim() !== ''),
    ...FORMAT_READERS[table.format](cells),
  };
}
