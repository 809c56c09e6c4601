import { MAX_CSV_FILE_BYTES } from '../limits';
import { RuleError } from '../RuleError';
import { type DateOrderQuestion, findDateOrder } from './dateOrder';
import {
  decodeText,
  type EncodingChoice,
  listEncodingChoices,
  type TextEncoding,
} from './decodeText';
import type { ImportFile } from './importFile';
import type { DateOrder } from './parseDate';
import { readImportRow } from './readImportRow';
import { readTable, type Table } from './readTable';
import { readSourceRow, type SourceRow } from './sourceRows';

/** The user's answers to the questions of an earlier result. */
export interface ParseOptions {
  encoding?: TextEncoding;
  dateOrder?: DateOrder;
}

export type ParseResult =
  | { status: 'parsed'; file: ImportFile }
  | { status: 'ambiguousEncoding'; choices: EncodingChoice[] }
  | { status: 'ambiguousDates'; question: DateOrderQuestion };

export function assertImportFileSize(byteCount: number): void {
  if (byteCount > MAX_CSV_FILE_BYTES) {
    throw new RuleError(
      `This file is larger than ${MAX_CSV_FILE_BYTES / 1e6} MB. Split it into smaller files and import each one.`,
    );
  }
}

function listUnusedColumnNames({ format, headers, indexes, rows }: Table): string[] {
  if (format !== 'spreadsheet') return [];
  const usedIndexes = new Set(indexes.values());
  return headers
    .filter((_, index) => !usedIndexes.has(index) && rows.some(({ cells }) => cells[index]?.trim()))
    .map((header) => header.trim() || 'Unnamed column');
}

function readFile(table: Table, sourceRows: SourceRow[], dateOrder: DateOrder): ImportFile {
  const { format } = table;
  const file: ImportFile = {
    format,
    rows: [],
    skippedRows: [],
    omittedValues: [],
    unusedColumnNames: listUnusedColumnNames(table),
  };
  for (const row of sourceRows) {
    const location = { lineNumber: row.lineNumber, title: row.cells.title || null };
    const omissions: string[] = [];
    try {
      const reportOmission = (reason: string): void => void omissions.push(reason);
      file.rows.push(readImportRow(row, { format, dateOrder, reportOmission }));
      if (omissions.length > 0) {
        file.omittedValues.push({ ...location, reason: omissions.join(' ') });
      }
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      file.skippedRows.push({ ...location, reason: error.message });
    }
  }
  return file;
}

/**
 * Reads a CSV file in any supported format. Where the file is ambiguous, the result is a question
 * to answer in `options`. Throws a `RuleError` that names the fix if the file cannot be used.
 */
export function parseImportFile(bytes: Uint8Array, options: ParseOptions = {}): ParseResult {
  assertImportFileSize(bytes.length);
  const text = decodeText(bytes, options.encoding ?? 'utf-8');
  if (text === null) {
    const choices = listEncodingChoices(bytes);
    if (choices.length > 0) return { status: 'ambiguousEncoding', choices };
    throw new RuleError(
      'This isn’t a CSV text file. Open it in your spreadsheet app, save it as “CSV UTF-8”, and try again.',
    );
  }
  if (text.trim() === '') throw new RuleError('This file is empty. Choose another one.');

  const table = readTable(text);
  if (table.rows.length === 0) {
    throw new RuleError('This file has column names but no books below them.');
  }
  const sourceRows = table.rows.map((row) => readSourceRow(table, row));
  const dateOrder = options.dateOrder ?? findDateOrder(sourceRows);
  if (typeof dateOrder !== 'string') return { status: 'ambiguousDates', question: dateOrder };
  return { status: 'parsed', file: readFile(table, sourceRows, dateOrder) };
}
