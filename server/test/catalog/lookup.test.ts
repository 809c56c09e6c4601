import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { seedCatalog } from '../../dev/seedCatalog.js';
import { importCatalog } from '../../src/catalog/import/importCatalog.js';
import { createInputDirectory } from '../support/createInputDirectory.js';
import { createTestApp } from '../support/createTestApp.js';
import { formatEdition } from './dumpLines.js';

const app = await createTestApp();
const directory = createInputDirectory();
afterAll(app.close);

beforeAll(async () => {
  const subjects = ['Juvenile fiction'];
  const reprints = Array.from({ length: 300 }, (_, index) =>
    formatEdition(1000 + index, {
      title: 'Walrus Tales',
      subjects,
      works: [{ key: '/works/OL1W' }],
    }),
  );
  const volumes = Array.from({ length: 250 }, (_, index) =>
    formatEdition(2000 + index, { title: `Otter Adventures ${index}`, subjects }),
  );
  const dump = [
    formatEdition(1, { title: 'Histoire de l’Humanité', isbn_10: ['2253002690'] }),
    formatEdition(2, { title: 'Badger Biology' }),
    formatEdition(3, { title: 'A Badger Goes to Bed at Last', subjects }),
    formatEdition(4, { title: 'Otter' }),
    formatEdition(5, { title: 'Walrus Anatomy' }),
    formatEdition(6, { title: 'いない いない ばあ' }),
    formatEdition(7, { title: 'Salt & Pepper' }),
    ...reprints,
    ...volumes,
  ];
  await seedCatalog(app.database);
  const path = await directory.writeFile('editions.txt', dump.join(''));
  await importCatalog(app.database, { filePaths: [path] });
});

function lookUp(query: object) {
  return app.request.get('/books/lookup').query(query);
}

async function searchTitles(q: string): Promise<string[]> {
  const response = await lookUp({ q }).expect(200);
  return response.body.map((book: { title: string }) => book.title);
}

describe('lookup by ISBN', () => {
  it('returns the book, also when its check digit is wrong', async () => {
    const response = await lookUp({ isbn: '9784000000001' });

    expect(response.body).toEqual({
      isbn: '9784000000001',
      title: 'Sample Book',
      author: 'A. Writer',
      publisher: 'Pub Co',
      coverUrl: null,
    });
  });

  it('accepts a hyphenated ISBN-10', async () => {
    const response = await lookUp({ isbn: '2-253-00269-0' });

    expect(response.body.isbn).toBe('9782253002697');
  });

  it('answers 404 for an unknown ISBN', async () => {
    const response = await lookUp({ isbn: '9799999999990' }).expect(404);

    expect(response.body.error.code).toBe('book_not_found');
  });
});

describe('keyword search', () => {
  it.each([
    ['title words in any order', 'caterpillar hungry', 'The Very Hungry Caterpillar'],
    ['author and title words', 'seuss eggs', 'Green Eggs and Ham'],
    ['a title with "by" and its author', 'swimmy by leo lionni', 'Swimmy'],
    ['short prefixes', 'hun cat', 'The Very Hungry Caterpillar'],
    ['a long prefix', 'caterpil', 'The Very Hungry Caterpillar'],
    ['two characters', 'go', 'Go, Dog. Go!'],
    ['a missing accent', 'lhumanite', 'Histoire de l’Humanité'],
    ['a word after an elided article', 'humanite', 'Histoire de l’Humanité'],
    ['a missing apostrophe', 'dont let', "Don't Let the Pigeon Drive the Bus!"],
    ['"and" for an ampersand', 'salt and pepper', 'Salt & Pepper'],
    ['a title with other spacing', 'good night moon', 'Goodnight Moon'],
    ['a subtitle that the catalog lacks', 'Knuffle Bunny: A Cautionary Tale', 'Knuffle Bunny'],
    ['a wrong letter', 'hungry caterpiller', 'The Very Hungry Caterpillar'],
    ['a missing letter', 'grufalo', 'The Gruffalo'],
    ['an extra letter', 'madelline', 'Madeline'],
    ['transposed letters', 'curiuos george', 'Curious George'],
    ['a typo that is another word', 'ham eggs greet', 'Green Eggs and Ham'],
    ['part of a Japanese title', 'あおむし', 'はらぺこあおむし'],
    ['two Japanese characters', 'かぶ', 'おおきなかぶ'],
    ['katakana for hiragana', 'グリとグラ', 'ぐりとぐら'],
    ['a Japanese author', '佐野', '100万回生きたねこ'],
    ['full-width digits before kanji', '１００万回', '100万回生きたねこ'],
    ['Japanese without the title’s spaces', 'いないばあ', 'いない いない ばあ'],
    ['an ISBN', 'ISBN 978-4-8340-0082-5', 'ぐりとぐら'],
  ])('finds a book by %s', async (_, query, expectedTitle) => {
    expect((await searchTitles(query))[0]).toBe(expectedTitle);
  });

  it('ranks an exact title above hundreds of more popular matches', async () => {
    expect((await searchTitles('otter'))[0]).toBe('Otter');
  });

  it("ranks children's books first", async () => {
    expect(await searchTitles('badger')).toEqual([
      'A Badger Goes to Bed at Last',
      'Badger Biology',
    ]);
  });

  it('lists a work with hundreds of editions once, beside other works', async () => {
    expect(await searchTitles('walrus')).toEqual(['Walrus Tales', 'Walrus Anatomy']);
  });

  it('returns at most 20 books', async () => {
    expect(await searchTitles('otter adventures')).toHaveLength(20);
  });

  it.each(['xylophone quartz', '?!', '9799999999990'])('returns no books for %s', async (query) => {
    expect(await searchTitles(query)).toEqual([]);
  });

  it('answers 200 for arbitrary text', async () => {
    const text = fc.oneof(
      fc.string({ minLength: 2 }),
      fc.string({ unit: 'grapheme', minLength: 2 }),
    );
    const property = fc.asyncProperty(text, async (q) => {
      expect((await lookUp({ q })).status).toBe(200);
    });

    await fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

it.each([
  ['no parameter', {}],
  ['both parameters', { isbn: '9784000000001', q: 'sample' }],
  ['a price barcode', { isbn: '0078073003501' }],
  ['one character', { q: 'a' }],
  ['301 characters', { q: 'a'.repeat(301) }],
  ['U+0000', { q: 'a\0b' }],
  ['a repeated parameter', { q: ['ab', 'cd'] }],
])('refuses a lookup with %s', async (_, query) => {
  const response = await lookUp(query).expect(400);

  expect(response.body.error.code).toBe('invalid_request');
});
