import { gzipSync } from 'node:zlib';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { importCatalog, type ImportOptions } from '../../src/catalog/import/importCatalog.js';
import { formatReport } from '../../src/catalog/import/report.js';
import { catalogBooks } from '../../src/catalog/schema.js';
import { createTestAccount } from '../support/accounts.js';
import { createInputDirectory } from '../support/createInputDirectory.js';
import { createTestApp } from '../support/createTestApp.js';
import { createIsbn, formatAuthor, formatEdition, formatWork } from './dumpLines.js';

const app = await createTestApp();
const directory = createInputDirectory();
afterAll(app.close);
beforeEach(async () => {
  await app.database.delete(catalogBooks);
});

const ISBN = createIsbn(1);
const WORKS = [{ key: '/works/OL1W' }];
const AUTHORS = [{ key: '/authors/OL1A' }];

async function importFile(
  name: string,
  content: string | Buffer,
  options?: Partial<ImportOptions>,
) {
  const filePaths = [await directory.writeFile(name, content)];
  return importCatalog(app.database, { filePaths, ...options });
}

function importDump(...lines: string[]) {
  return importFile('dump.txt', lines.join(''));
}

function listBooks() {
  return app.database.select().from(catalogBooks).orderBy(catalogBooks.isbn);
}

describe('Open Library dumps', () => {
  it('joins author names from a later file, in the order of the edition', async () => {
    const edition = { title: 'Owl', authors: [{ key: '/authors/OL2A' }, ...AUTHORS] };
    const filePaths = [
      await directory.writeFile('editions.txt', formatEdition(1, edition)),
      await directory.writeFile('authors.txt', formatAuthor(1, 'Ann') + formatAuthor(2, 'Bo')),
    ];

    await importCatalog(app.database, { filePaths });

    expect(await listBooks()).toMatchObject([{ author: 'Bo, Ann' }]);
  });

  it("uses the work's author when the edition has none", async () => {
    await importDump(
      formatEdition(1, { title: 'Owl', works: WORKS }),
      formatWork(1, { authors: [{ author: AUTHORS[0] }] }),
      formatAuthor(1, 'Ann'),
    );

    expect(await listBooks()).toMatchObject([{ author: 'Ann' }]);
  });

  it.each([
    [{ title_prefix: 'The ', subtitle: 'A Tale' }, { title: 'The Owl: A Tale' }],
    [{ title: 'E\u0301le\u0301phant' }, { title: 'Éléphant' }],
    [{ title: 'Owl\0\n\uD800' }, { title: 'Owl \uFFFD' }],
    [{ title: '🦉'.repeat(301) }, { title: '🦉'.repeat(300) }],
    [{ isbn_13: [], isbn_10: ['080442957X (pbk.)'] }, { isbn: '9780804429573' }],
    [{ by_statement: 'by Ann Lee.' }, { author: 'Ann Lee' }],
    [{ publishers: [null, 'Pub Co'], authors: 'Ann', works: [7] }, { publisher: 'Pub Co' }],
  ])('reads the edition fields %j', async (fields, expectedBook) => {
    await importDump(formatEdition(1, { title: 'Owl', ...fields }));

    expect(await listBooks()).toMatchObject([expectedBook]);
  });

  it('keeps the most recently modified of two editions with one ISBN', async () => {
    await importDump(formatEdition(1, { title: 'New' }, 2021), formatEdition(1, { title: 'Old' }));

    expect(await listBooks()).toMatchObject([{ title: 'New' }]);
  });

  it('reads a gzipped file that spans several batches', async () => {
    const lines = Array.from({ length: 4500 }, (_, index) =>
      formatEdition(index, { title: 'ねこ' }),
    );

    await importFile('dump.txt.gz', gzipSync(lines.join('')));

    expect((await listBooks()).filter((book) => book.title === 'ねこ')).toHaveLength(4500);
  });

  it('reports skipped lines by reason', async () => {
    const report = await importDump(
      formatEdition(1, { title: 'Owl', isbn_13: [] }),
      formatEdition(2, { title: 'Owl', isbn_13: [] }),
      formatEdition(3, { title: 'Owl', isbn_13: ['123'] }),
      formatEdition(4, {}),
      '/type/edition\t/books/OL5M\t1\t2020\t{"title":\n',
      '/type/redirect\t/books/OL6M\t1\t2020\t{}\n',
      'text\n',
      `${'x'.repeat(5_000_000)}\n`,
    );

    expect(formatReport(report).match(/^Skipped.*/gm)).toEqual([
      'Skipped, no ISBN: 2 (first: dump.txt:1)',
      'Skipped, invalid ISBN: 1 (first: dump.txt:3)',
      'Skipped, no title: 1 (first: dump.txt:4)',
      'Skipped, invalid JSON: 1 (first: dump.txt:5)',
      'Skipped, not an edition, work or author: 1 (first: dump.txt:6)',
      'Skipped, fewer than five columns: 1 (first: dump.txt:7)',
      'Skipped, line too long: 1 (first: dump.txt:8)',
    ]);
  });

  it("keeps only children's books with childrenOnly", async () => {
    const dump = [
      formatEdition(1, { title: 'By edition', subjects: ['Owls -- Juvenile literature.'] }),
      formatEdition(2, { title: 'By work', works: WORKS }),
      formatEdition(3, { title: 'For adults', subjects: ['Juvenile delinquency', 'Children'] }),
      formatWork(1, { subjects: ['Picture books'] }),
    ];

    await importFile('dump.txt', dump.join(''), { childrenOnly: true });

    expect(await listBooks()).toMatchObject([{ title: 'By edition' }, { title: 'By work' }]);
  });
});

describe('CSV files', () => {
  const csv = `isbn,title,author,publisher\n${ISBN},"Hé, ""Owl""",Ann; Bo,Pub Co\n`;

  it.each([
    ['plain', csv],
    ['with a byte order mark and CRLF', `\uFEFF${csv.replaceAll('\n', '\r\n')}`],
    ['in UTF-16', Buffer.from(`\uFEFF${csv}`, 'utf16le')],
    ['with a title row and empty rows', `Our books\n\n${csv},,,\n\n`],
    ['with a decimal ISBN', csv.replace(ISBN, `${ISBN}.0`)],
    ['with an ISBN formula', csv.replace(ISBN, `="${ISBN}"`)],
    [
      'with semicolons and other columns',
      `Publisher;Pages;Authors;Title;ISBN-13\nPub Co;32;Ann, Bo;Hé, "Owl";${ISBN}`,
    ],
  ])('reads a file %s', async (_, content) => {
    await importFile('books.csv', content);

    expect(await listBooks()).toMatchObject([
      { isbn: ISBN, title: 'Hé, "Owl"', author: 'Ann, Bo', publisher: 'Pub Co' },
    ]);
  });

  it.each([
    ['9.78E+12,Owl', 'invalid ISBN'],
    [`${ISBN},Go, Owl`, 'more cells than the header'],
    [`${ISBN},`, 'no title'],
  ])('skips the row %s', async (row, reason) => {
    const report = await importFile('books.csv', `isbn,title\n${row}\n`);

    expect([...report.skippedByReason]).toEqual([
      [reason, { count: 1, firstLocation: 'books.csv:2' }],
    ]);
  });
});

describe('a repeated import', () => {
  const edition = formatEdition(1, { title: 'Owl', authors: AUTHORS });

  it('writes nothing when the files are unchanged', async () => {
    await importDump(edition, formatAuthor(1, 'Ann'));

    const report = await importDump(edition, formatAuthor(1, 'Ann'));

    expect(report).toMatchObject({ writtenBookCount: 0, unchangedBookCount: 1 });
  });

  it('makes a changed title searchable', async () => {
    await importDump(edition);

    await importDump(formatEdition(1, { title: 'Barn Swallow' }));

    const response = await app.request.get('/books/lookup?q=swallow');
    expect(response.body).toMatchObject([{ isbn: ISBN }]);
  });

  it('keeps the author when the authors file is left out', async () => {
    await importDump(edition, formatAuthor(1, 'Ann'));

    await importDump(edition);

    expect(await listBooks()).toMatchObject([{ author: 'Ann' }]);
  });

  it('does not overwrite a CSV row with a dump record', async () => {
    await importFile('books.csv', `isbn,title\n${ISBN},Corrected\n`);

    await importDump(edition);

    expect(await listBooks()).toMatchObject([{ title: 'Corrected' }]);
  });

  it('is refused while another import runs', async () => {
    const client = await app.database.$client.connect();
    await client.query("select pg_advisory_lock(hashtext('oncemore.catalogImport'))");

    await expect(importDump(edition)).rejects.toThrow('Another catalog import is running.');

    await client.query('select pg_advisory_unlock_all()');
    client.release();
  });
});

it("leaves the pool's prepared statements usable", async () => {
  const { headers } = await createTestAccount(app);
  await app.request.get('/entitlement').set(headers).expect(200);

  await importDump(formatEdition(1, { title: 'Owl' }));

  expect((await app.request.get('/entitlement').set(headers)).status).toBe(200);
});

describe('an unreadable file', () => {
  const lines = Array.from({ length: 4500 }, (_, index) => formatEdition(index, { title: 'Owl' }));

  it.each([
    ['empty.csv', '', 'the file is empty'],
    ['notes.txt', 'name,age\nAnn,4\n', 'a CSV file with isbn and title in its header'],
    ['latin1.csv', Buffer.from(`isbn,title\n${ISBN},Hé\n`, 'latin1'), 'line 2 is not valid UTF-8'],
    ['quote.csv', `isbn,title\n${ISBN},Owl\n${ISBN},"Owl\n`, 'Quote Not Closed'],
    ['truncated.txt.gz', gzipSync(lines.join('')).subarray(0, -100), 'unexpected end of file'],
  ])('%s is refused by name and changes nothing', async (name, content, reason) => {
    await expect(importFile(name, content)).rejects.toThrow(new RegExp(`${name}: .*${reason}`));

    expect(await listBooks()).toEqual([]);
  });
});
