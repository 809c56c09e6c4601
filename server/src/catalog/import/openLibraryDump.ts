import type { Readable } from 'node:stream';

import { z } from 'zod';

import { normalizeIsbn } from '../isbn.js';
import {
  cleanText,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  type ParsedLine,
  type ParseResult,
} from './records.js';

const MAX_LINE_LENGTH = 4_000_000;
const MAX_AUTHOR_COUNT = 3;
const KEY = /^\/\w+\/OL\d{1,12}[AWM]$/;
// Library and bookseller headings for books written for children, not for books about children.
const CHILDRENS_SUBJECT =
  /\bjuvenile (fiction|non-?fiction|literature|poetry|works)|\b(picture|board) books?\b|^children: (?!young adult)|^children's (books|fiction|stories|poetry)\b|stories in rhyme|nursery rhymes|pour la jeunesse|bilderbuch|kinderbuch|絵本|児童書/i;

// Dump records are loosely typed: a malformed optional field is dropped, not the whole record.
const textSchema = z.string().optional().catch(undefined);
const keySchema = z.object({ key: z.string().regex(KEY) }).transform(({ key }) => key);
const workAuthorSchema = z.object({ author: keySchema }).transform(({ author }) => author);

function createListSchema(itemSchema: z.ZodType<string>): z.ZodType<string[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .default([])
    .catch([]);
}

const textListSchema = createListSchema(z.string());
const authorSchema = z.object({ name: textSchema, personal_name: textSchema });
const workSchema = z.object({
  authors: createListSchema(workAuthorSchema),
  subjects: textListSchema,
});
const editionSchema = z.object({
  title: textSchema,
  title_prefix: textSchema,
  subtitle: textSchema,
  by_statement: textSchema,
  isbn_13: textListSchema,
  isbn_10: textListSchema,
  publishers: textListSchema,
  subjects: textListSchema,
  genres: textListSchema,
  authors: createListSchema(keySchema),
  works: createListSchema(keySchema),
});

function hasChildrensSubject(subjects: string[]): boolean {
  return subjects.some((subject) => CHILDRENS_SUBJECT.test(subject));
}

function buildTitle(edition: z.output<typeof editionSchema>): string | null {
  if (!edition.title?.trim()) return null;
  const prefix = edition.title_prefix?.trim() ?? '';
  // An elided article, as in "L'Étranger", takes no space.
  const mainTitle = [prefix, edition.title.trim()].join(prefix.endsWith("'") ? '' : ' ');
  const subtitle = edition.subtitle?.trim();
  return cleanText(subtitle ? `${mainTitle}: ${subtitle}` : mainTitle, MAX_TITLE_LENGTH);
}

function parseEdition(json: object, modifiedAt: string): ParseResult {
  const edition = editionSchema.parse(json);
  const isbnTexts = [...edition.isbn_13, ...edition.isbn_10];
  if (isbnTexts.length === 0) return { type: 'skipped', reason: 'no ISBN' };
  // Library records qualify an ISBN, as in "0394800168 (pbk.)".
  const isbns = isbnTexts.flatMap((text) => normalizeIsbn(text.split('(')[0] ?? '') ?? []);
  if (isbns.length === 0) return { type: 'skipped', reason: 'invalid ISBN' };
  const title = buildTitle(edition);
  if (title === null) return { type: 'skipped', reason: 'no title' };
  return {
    type: 'edition',
    isbns: [...new Set(isbns)],
    title,
    publisher: cleanText(edition.publishers[0], MAX_NAME_LENGTH),
    authorText: cleanText(edition.by_statement?.replace(/^by |\.$/gi, ''), MAX_NAME_LENGTH),
    authorKeys: [...new Set(edition.authors)].slice(0, MAX_AUTHOR_COUNT),
    workKey: edition.works[0] ?? null,
    isChildrensBook: hasChildrensSubject([...edition.subjects, ...edition.genres]),
    isCurated: false,
    modifiedAt: cleanText(modifiedAt, MAX_NAME_LENGTH),
  };
}

function parseWork(json: object, key: string): ParseResult {
  const work = workSchema.parse(json);
  return {
    type: 'work',
    key,
    authorKeys: [...new Set(work.authors)].slice(0, MAX_AUTHOR_COUNT),
    isChildrensBook: hasChildrensSubject(work.subjects),
  };
}

function parseAuthor(json: object, key: string): ParseResult {
  const author = authorSchema.parse(json);
  const name = cleanText(author.name ?? author.personal_name, MAX_NAME_LENGTH);
  return name === null ? { type: 'skipped', reason: 'no name' } : { type: 'author', key, name };
}

function parseJsonObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

/** A line has five tab-separated columns: type, key, revision, modification time and JSON. */
function parseDumpLine(line: string): ParseResult {
  if (line.length >= MAX_LINE_LENGTH) return { type: 'skipped', reason: 'line too long' };
  const [type, key = '', , modifiedAt = '', jsonText] = line.trimStart().split('\t');
  if (jsonText === undefined) return { type: 'skipped', reason: 'fewer than five columns' };
  if (type !== '/type/edition' && type !== '/type/work' && type !== '/type/author') {
    return { type: 'skipped', reason: 'not an edition, work or author' };
  }
  const json = parseJsonObject(jsonText);
  if (json === null) return { type: 'skipped', reason: 'invalid JSON' };
  if (type === '/type/edition') return parseEdition(json, modifiedAt);
  if (!KEY.test(key)) return { type: 'skipped', reason: 'invalid key' };
  return type === '/type/work' ? parseWork(json, key) : parseAuthor(json, key);
}

/** Unlike node:readline, this truncates a line, so a file without line breaks cannot fill memory. */
async function* readLines(stream: Readable): AsyncIterable<string> {
  let partialLine = '';
  for await (const chunk of stream.setEncoding('utf8') as AsyncIterable<string>) {
    const lines = (partialLine + chunk).split('\n');
    partialLine = lines.pop()?.slice(0, MAX_LINE_LENGTH) ?? '';
    yield* lines;
  }
  yield partialLine;
}

export async function* readDump(stream: Readable): AsyncIterable<ParsedLine> {
  let lineNumber = 0;
  for await (const line of readLines(stream)) {
    lineNumber += 1;
    if (line.trim() !== '') yield { lineNumber, result: parseDumpLine(line) };
  }
}
