import Papa from 'papaparse';

import { formatNumber } from '../formatCount';
import { RuleError } from '../RuleError';
import { type ColumnLayout, findColumnLayout } from './columns';

export interface TableRow {
  /** The line on which the row starts, from 1. A quoted cell can span lines. */
  lineNumber: number;
  cells: string[];
}

export interface Table extends ColumnLayout {
  headers: string[];
  /** More than the number of headers if every row ends with a delimiter. */
  columnCount: number;
  /** The rows below the header that are not empty. */
  rows: TableRow[];
}

interface Header extends ColumnLayout {
  cells: string[];
  delimiter: string;
  lineIndex: number;
}

/** The tab is first, so that a title in a file with one column keeps its commas. */
const DELIMITERS = ['\t', ',', ';', '|'];
/** A table that was copied from a chat can end with a Markdown fence. */
const BLANK_CELL = /^\s*(?:```\s*)?$/;
const MAX_HEADER_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 5000;
/** Above the records that a phone holds. Within the size limit, short rows could exhaust memory. */
const MAX_ROW_COUNT = 250_000;

/** Papa Parse guesses the delimiter from the first rows, which a title above the header defeats. */
function findHeader(lines: readonly string[]): Header | undefined {
  return lines
    .flatMap((line, lineIndex) =>
      DELIMITERS.flatMap((delimiter) => {
        const { data } = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter });
        const cells = data[0] ?? [];
        const layout = findColumnLayout(cells);
        return layout ? [{ ...layout, cells, delimiter, lineIndex }] : [];
      }),
    )
    .reduce<Header | undefined>(
      (best, header) => (!best || isBetterHeader(header, best) ? header : best),
      undefined,
    );
}

function isBetterHeader(header: Header, other: Header): boolean {
  if (header.indexes.size !== other.indexes.size) return header.indexes.size > other.indexes.size;
  return header.lineIndex === other.lineIndex && header.cells.length > other.cells.length;
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count),
    0,
  );
}

function readRows(body: string, header: Header): TableRow[] {
  const rows: TableRow[] = [];
  let lineNumber = header.lineIndex + 2;

  function addRow({ data: cells, errors }: Papa.ParseStepResult<string[]>): void {
    // After a stray quotation mark, the boundaries of all later rows are unreliable.
    if (errors.length > 0) {
      throw new RuleError(
        `Line ${formatNumber(lineNumber)} has a quotation mark (") out of place. Fix or remove it, and try again.`,
      );
    }
    // Files that were joined together repeat the header.
    const isHeader = header.cells.every((cell, index) => cell === cells[index]);
    if (!isHeader && cells.some((cell) => !BLANK_CELL.test(cell))) rows.push({ lineNumber, cells });
    if (rows.length > MAX_ROW_COUNT) {
      throw new RuleError(
        `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. Split it into smaller files and import each one.`,
      );
    }
    lineNumber += 1 + countLineBreaks(cells);
  }

  Papa.parse<string[]>(body, { delimiter: header.delimiter, newline: '\n', step: addRow });
  return rows;
}

/** Throws a `RuleError` if `text` has no header, too many rows or a misplaced quotation mark. */
export function readTable(text: string): Table {
  // Papa Parse takes one kind of line break per file, and an edited file can mix them.
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const firstLines = normalizedText.split('\n', MAX_HEADER_LINE_COUNT);
  const header = findHeader(firstLines);
  if (!header) {
    throw new RuleError(
      'This file has no “Title” column. Add a first row that names the columns, such as Title, Author and Date.',
    );
  }

  const bodyStart = firstLines.slice(0, header.lineIndex + 1).join('\n').length + 1;
  const rows = readRows(normalizedText.slice(bodyStart), header);
  const minCellCount = rows.reduce((count, { cells }) => Math.min(count, cells.length), Infinity);
  return {
    format: header.format,
    indexes: header.indexes,
    headers: header.cells,
    columnCount: Math.max(header.cells.length, minCellCount),
    rows,
  };
}
