import { parseImportFile } from '@/domain';
import { MAX_CSV_FILE_BYTES } from '@/domain/limits';

import { parseFile, parseText, readFixture } from './importHelpers';

const SPREADSHEET = readFixture('spreadsheet.csv');

function summarizeRows(text: string) {
  return parseFile(text).rows.map((row) => [
    row.details.title,
    row.list,
    row.readingTimes.map(({ key }) => key),
    row.externalReadingCount,
  ]);
}

function parseFirstRow(header: string, line: string) {
  return parseFile(`${header}\n${line}`).rows[0];
}

describe('formats', () => {
  test('reads the readings and counts of a spreadsheet', () => {
    expect(summarizeRows(SPREADSHEET)).toEqual([
      ['Moon Slippers', 'read', ['2026-01-05'], 0],
      ['Moon Slippers', 'read', ['2026-01-21'], 0],
      ['Le Petit Éléphant', 'read', ['2026-02-03'], 3],
      ['Up, Up, Umbrella', 'read', [], 1200],
      ['Badger Bakes a Cloud', 'want', [], 0],
    ]);
  });

  test('reads the details of a spreadsheet row', () => {
    expect(parseFile(SPREADSHEET).rows[2]).toMatchObject({
      details: { author: 'Zoé Noël', isbn: '9780300220117', tags: ['Animals', 'French'] },
      mood: 3,
      comment: 'Didn’t like the storm',
    });
  });

  test('keeps a comment without a date as the note', () => {
    expect(parseFile(SPREADSHEET).rows[4].details.note).toBe('From Grandma');
  });

  test('counts a bare title as one reading', () => {
    expect(summarizeRows('Title\nUp, Up, Umbrella')).toEqual([['Up, Up, Umbrella', 'read', [], 1]]);
  });

  test('logs no reading for a spreadsheet row that is still to read', () => {
    expect(summarizeRows('Title,Status,Date\nFox,Want to read,2026-01-05')).toEqual([
      ['Fox', 'want', [], 0],
    ]);
  });

  test('reads a Goodreads export', () => {
    expect(summarizeRows(readFixture('goodreads.csv'))).toEqual([
      ['Moon Slippers', 'read', ['2025-11-15'], 2],
      ['Ten Sleepy Pines', 'read', [], 1],
      ['Fox Goes Over the Hill', 'want', [], 0],
      ['Badger Bakes a Cloud', 'want', [], 0],
      ['Small Boat, Big Sea', 'read', [], 2],
      ['The Puddle Express', 'want', [], 0],
    ]);
  });

  test('takes the Goodreads ISBN from either column', () => {
    const isbns = parseFile(readFixture('goodreads.csv')).rows.map((row) => row.details.isbn);
    expect(isbns.slice(0, 3)).toEqual(['9782253002697', '9780300220117', null]);
  });

  test('does not turn the Goodreads exclusive shelf into a tag', () => {
    expect(parseFile(readFixture('goodreads.csv')).rows[3].details.tags).toEqual(['library']);
  });

  test('reports a Goodreads date that a spreadsheet replaced with hash signs', () => {
    expect(parseFile(readFixture('goodreads.csv')).omittedValues).toEqual([
      { lineNumber: 6, title: 'Small Boat, Big Sea', reason: expect.stringContaining('########') },
    ]);
  });

  test('reads a StoryGraph export', () => {
    expect(summarizeRows(readFixture('storyGraph.csv'))).toEqual([
      ['Moon Slippers', 'read', ['2025-07-02', '2025-11-15'], 1],
      ['Ten Sleepy Pines', 'read', ['2025-04-03'], 0],
      ['Fox Goes Over the Hill', 'want', [], 0],
    ]);
  });

  test('reads an Openreads export', () => {
    expect(summarizeRows(readFixture('openreads.csv'))).toEqual([
      ['Moon Slippers', 'read', ['2025-07-02', '2025-11-15T19:40'], 1],
      ['Fox Goes Over the Hill', 'want', [], 0],
    ]);
  });

  test('skips a deleted Openreads book, counting the line break in an earlier cell', () => {
    expect(parseFile(readFixture('openreads.csv')).skippedRows).toEqual([
      { lineNumber: 5, title: 'Ten Sleepy Pines', reason: 'It was deleted in Openreads.' },
    ]);
  });
});

describe('layouts', () => {
  const HEADER = 'Title,Date,Count';
  const ROW = 'Fox,2026-01-05,3';

  test.each([
    ['semicolons', 'Title;Date;Count\nFox;2026-01-05;3'],
    ['tabs', 'Title\tDate\tCount\nFox\t2026-01-05\t3'],
    ['a byte order mark', `\uFEFF${HEADER}\n${ROW}`],
    ['other header spellings', ` BOOK TITLE ,date_read,Times read (total)\n${ROW}`],
    ['Japanese headers', `タイトル,日付,回数\n${ROW}`],
    ['empty rows', `\n${HEADER}\n,,\n  \n${ROW}\n\n`],
    ['a title above the header', `Hana's "books, 2026\nBook\n\n${HEADER}\n${ROW}`],
    ['a sep line', 'sep=;\nTitle;Date;Count\nFox;2026-01-05;3'],
    ['mixed line breaks', `Our log\r${HEADER}\r\n${ROW}\n`],
    ['a delimiter after each row', `${HEADER}\n${ROW},`],
    ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
    ['another column order', 'Count,Title,Date\n3,Fox,2026-01-05'],
    ['a Markdown fence', `\`\`\`csv\n${HEADER}\n${ROW}\n\`\`\``],
  ])('reads a file with %s', (_, text) => {
    expect(summarizeRows(text)).toEqual([['Fox', 'read', ['2026-01-05'], 2]]);
  });

  test('names the columns that hold values and are not imported', () => {
    expect(parseFile('Title,Reader,Pages\nFox,Dad,').unusedColumnNames).toEqual(['Reader']);
  });
});

describe('encodings', () => {
  const WINDOWS_1252 = Buffer.from('Title\n\xc9l\xe9phant\x92s Day', 'latin1');
  const SHIFT_JIS = Buffer.from('Title\n\x82\xae\x82\xe8\x82\xc6\x82\xae\x82\xe7', 'latin1');
  const UTF_16 = Buffer.from('\uFEFFTitle\tCount\r\nぐり 🐛\t2', 'utf16le');

  test.each([
    ['UTF-16 LE', UTF_16, undefined, 'ぐり 🐛'],
    ['UTF-16 BE', Buffer.from(UTF_16).swap16(), undefined, 'ぐり 🐛'],
    ['Windows-1252', WINDOWS_1252, 'windows-1252', 'Éléphant’s Day'],
    ['Shift_JIS', SHIFT_JIS, 'shift_jis', 'ぐりとぐら'],
    ['Mac Roman', Buffer.from('Title\nCaf\x8e', 'latin1'), 'macintosh', 'Café'],
  ])('decodes %s', (_, bytes, encoding, expectedTitle) => {
    expect(parseImportFile(bytes, { encoding }).file.rows[0].details.title).toBe(expectedTitle);
  });

  test.each([
    [WINDOWS_1252, 'windows-1252', 'Éléphant’s Day'],
    [SHIFT_JIS, 'shift_jis', 'ぐりとぐら'],
  ])('asks about a file that is not Unicode, with samples (%#)', (bytes, encoding, sample) => {
    const result = parseImportFile(bytes);
    expect(result.status).toBe('ambiguousEncoding');
    expect(result.choices.find((choice) => choice.encoding === encoding).sample).toBe(sample);
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', ' \n', /is empty/],
    ['a header without rows', 'Title,Date\n', /no books/],
    ['a file without a title column', 'Name of story,Date\nFox,2026-01-05', /no “Title” column/],
    ['an unclosed quotation mark', 'Title,Count\nFox,1\n"Moon,2\nOwl,3', /^Line 3 has a quotation/],
    ['a workbook', 'PK\x03\x04\0\0', /save it as “CSV UTF-8”/],
  ])('refuses %s', (_, text, message) => {
    expect(() => parseText(text)).toThrow(message);
  });

  test('refuses a file with too many rows', () => {
    expect(() => parseText(`Title${'\nFox'.repeat(250_001)}`)).toThrow(/more than 250,000 rows/);
  });

  test('refuses a file over the size limit', () => {
    expect(() => parseImportFile(new Uint8Array(MAX_CSV_FILE_BYTES + 1))).toThrow(/20 MB/);
  });
});

describe('skipped rows', () => {
  test.each([
    ['no title', ',2026-01-05,1,', /Add a title/],
    ['an impossible date', 'Fox,2026-02-30,1,', /“2026-02-30” isn’t a date/],
    ['a fractional count', 'Fox,,2.5,', /“2.5” isn’t a whole number/],
    ['a negative count', 'Fox,,-2,', /isn’t a whole number/],
    ['a count over the limit', 'Fox,,100001,', /over 100,000/],
    ['a title over the limit', `${'x'.repeat(301)},,,`, /longer than 300/],
    ['a comment over the limit', `Fox,2026-01-05,,${'x'.repeat(501)}`, /longer than 500/],
    ['an unquoted comma', 'Fox,2026-01-05,1,Laughed, then slept', /more cells/],
    ['an unquoted comma and an empty last cell', 'Fox, Run,2026-01-05,1,', /more cells/],
    ['a total', 'Total,,12,', /a total/],
  ])('skips a row with %s', (_, line, reason) => {
    const file = parseFile(`Title,Date,Count,Comment\nOwl,,1,\n${line}`);
    expect(file.skippedRows).toMatchObject([
      { lineNumber: 3, reason: expect.stringMatching(reason) },
    ]);
  });

  test('counts the length of a title in code points', () => {
    expect(parseFile(`Title\n${'🐛'.repeat(300)}`).rows).toHaveLength(1);
  });
});

describe('values', () => {
  test.each([
    ['3.0', 3],
    ['"1,200"', 1200],
    ['１２', 12],
    ['3 times', 3],
  ])('reads the count %s', (text, expected) => {
    expect(parseFirstRow('Title,Count', `Fox,${text}`).externalReadingCount).toBe(expected);
  });

  test.each(['4', '4/5', '4.0', '★★★★☆', 'Happy'])('reads the mood %s', (text) => {
    expect(parseFirstRow('Title,Date,Mood', `Fox,2026-01-05,${text}`).mood).toBe(4);
  });

  test('keeps the date of a row whose Time column is a duration', () => {
    expect(parseFile('Title,Date,Time\nFox,2026-01-05,10 min')).toMatchObject({
      rows: [{ readingTimes: [{ date: '2026-01-05', instant: null }] }],
      omittedValues: [{ reason: '“10 min” isn’t a time like 19:30.' }],
    });
  });

  test('restores the leading zero that a spreadsheet removed from an ISBN', () => {
    expect(parseFirstRow('Title,ISBN', 'Fox,300220111').details.isbn).toBe('9780300220117');
  });

  test.each([
    ['ISBN', '9.7803E+12', /complete ISBN/],
    ['ISBN', '9780300000000', /complete ISBN/],
    ['Mood', 'sleepy', /isn’t from 1 to 5/],
    ['Mood', '4', /needs a reading with a date/],
    ['Tags', 'x'.repeat(31), /longer than 30/],
    ['Tags', Array.from({ length: 21 }, (_, index) => `t${index}`).join(';'), /first 20 tags/],
  ])('reports the unusable %s "%s"', (header, text, reason) => {
    expect(parseFile(`Title,${header}\nFox,${text}`).omittedValues).toEqual([
      { lineNumber: 2, title: 'Fox', reason: expect.stringMatching(reason) },
    ]);
  });
});
