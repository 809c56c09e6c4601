import type { Readable } from 'node:stream';

import { type Info, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';

import { normalizeIsbn } from '../isbn.js';
import {
  cleanText,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  type ParsedLine,
  type ParseResult,
} from './records.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 10;
const PARSER_OPTIONS: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1_000_000,
};

export interface CsvLayout {
  delimiter: string;
  headerRowNumber: number;
  /** In lower case, without spaces and punctuation. */
  columnNames: string[];
}

const ISBN_COLUMNS = ['isbn13', 'isbn', 'isbn10'];
// Exports write an ISBN as ="0394800168", as '0394800168 or as 9780394800165.0.
const ISBN_CELL_MARKUP = /[="']|\.0$/g;

/** Finds the header row, which has an ISBN and a title column, in the first bytes of a file. */
export function detectCsvLayout(head: Buffer): CsvLayout | null {
  for (const delimiter of DELIMITERS) {
    const rows = parseSync(head, {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    });
    for (const [index, cells] of rows.entries()) {
      const columnNames = cells.map((cell) => cell.toLowerCase().replace(/[^a-z\d]/g, ''));
      if (
        columnNames.includes('title') &&
        ISBN_COLUMNS.some((name) => columnNames.includes(name))
      ) {
        return { delimiter, headerRowNumber: index + 1, columnNames };
      }
    }
  }
  return null;
}

function parseCsvRow(cells: string[], { columnNames }: CsvLayout): ParseResult {
  const getCells = (names: string[]): string[] =>
    names.flatMap((name) => cells[columnNames.indexOf(name)]?.trim() || []);

  // An unquoted delimiter inside a title shifts the following cells into the wrong columns.
  if (cells.slice(columnNames.length).some((cell) => cell.trim() !== '')) {
    return { type: 'skipped', reason: 'more cells than the header' };
  }
  const isbnTexts = getCells(ISBN_COLUMNS);
  if (isbnTexts.length === 0) return { type: 'skipped', reason: 'no ISBN' };
  const [isbn] = isbnTexts.flatMap(
    (text) => normalizeIsbn(text.replace(ISBN_CELL_MARKUP, '')) ?? [],
  );
  if (isbn === undefined) return { type: 'skipped', reason: 'invalid ISBN' };
  const title = cleanText(getCells(['title'])[0], MAX_TITLE_LENGTH);
  if (title === null) return { type: 'skipped', reason: 'no title' };
  const [authors] = getCells(['author', 'authors']);
  return {
    type: 'edition',
    isbns: [isbn],
    title,
    publisher: cleanText(getCells(['publisher'])[0], MAX_NAME_LENGTH),
    authorText: cleanText(authors?.replaceAll(';', ', '), MAX_NAME_LENGTH),
    authorKeys: [],
    workKey: null,
    isChildrensBook: true,
    isCurated: true,
    modifiedAt: null,
  };
}

export async function* readCsv(stream: Readable, layout: CsvLayout): AsyncIterable<ParsedLine> {
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: layout.delimiter,
    from: layout.headerRowNumber + 1,
    info: true,
  });
  stream.on('error', (error) => parser.destroy(error)).pipe(parser);
  for await (const { record, info } of parser as AsyncIterable<{ record: string[]; info: Info }>) {
    const rowText = record.join('');
    if (rowText.includes('\uFFFD')) {
      throw new Error(`line ${info.lines} is not valid UTF-8; save the file as CSV UTF-8`);
    }
    if (rowText.trim() !== '') {
      yield { lineNumber: info.lines, result: parseCsvRow(record, layout) };
    }
  }
}
