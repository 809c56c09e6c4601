import { z } from 'zod';

import { createTextSchema } from '../http/textSchema.js';
import { accentColorEnum, bookListEnum, sortModeEnum } from './schema.js';

export const SCHEMA_VERSION = 1;
export const MAX_NAME_LENGTH = 30;
export const MAX_TAG_COUNT = 20;

export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'must be a lowercase UUID');

export const photoIdSchema = z.string().regex(/^[0-9a-f]{64}$/, 'must be a SHA-256 digest in hex');

// PostgreSQL has no year 0, and a restored book's updatedAt must still have a four-digit year.
function isYearInRange(isoText: string): boolean {
  return isoText >= '0001' && isoText < '9999';
}

const YEAR_ERROR = 'must have a year from 0001 to 9998';
const instantSchema = z.iso.datetime({ precision: 3 }).refine(isYearInRange, YEAR_ERROR);
const calendarDateSchema = z.iso.date().refine(isYearInRange, YEAR_ERROR);

const baseRecordSchema = z.object({ id: idSchema, updatedAt: instantSchema, deleted: z.boolean() });

const childSchema = baseRecordSchema
  .extend({
    name: createTextSchema({ minLength: 1, maxLength: MAX_NAME_LENGTH }),
    birthday: calendarDateSchema.nullable(),
    accentColor: z.enum(accentColorEnum.enumValues),
    createdAt: instantSchema,
  })
  .meta({ id: 'Child' });

const shelfSchema = baseRecordSchema
  .extend({
    childId: idSchema,
    sortMode: z.enum(sortModeEnum.enumValues),
    timeZone: z.string().regex(/^[\w+\-/:]{1,64}$/, 'must be a time zone name'),
  })
  .meta({ id: 'Shelf' });

const bookSchema = baseRecordSchema
  .extend({
    shelfId: idSchema,
    list: z.enum(bookListEnum.enumValues),
    isbn: z
      .string()
      .regex(/^97[89][0-9]{10}$/, 'must be 13 digits that start with 978 or 979')
      .nullable(),
    title: createTextSchema({ minLength: 1, maxLength: 300 }),
    author: createTextSchema({ maxLength: 200 }).nullable(),
    publisher: createTextSchema({ maxLength: 200 }).nullable(),
    coverUrl: z
      .string()
      .regex(/^\/\w[\w\-./?=&]{0,200}$/, 'must be a path on this server')
      .nullable(),
    coverPhotoId: photoIdSchema.nullable(),
    tags: z.array(createTextSchema({ minLength: 1, maxLength: 30 })).max(MAX_TAG_COUNT),
    note: createTextSchema({ maxLength: 500 }).nullable(),
    manualOrder: z.int(),
    addedAt: instantSchema,
    mergedIntoBookId: idSchema.nullable(),
  })
  .meta({ id: 'Book' });

const readingSchema = baseRecordSchema
  .extend({
    bookId: idSchema,
    readAt: instantSchema,
    mood: z.int().min(1).max(5).nullable(),
    comment: createTextSchema({ maxLength: 500 }).nullable(),
    createdBy: idSchema.nullable(),
  })
  .meta({ id: 'Reading' });

const goalSchema = baseRecordSchema
  .extend({
    shelfId: idSchema,
    target: z.int().min(1).max(100_000),
    startDate: calendarDateSchema,
    deadline: calendarDateSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'Goal' });

const externalCountSchema = baseRecordSchema
  .extend({
    shelfId: idSchema,
    bookId: idSchema.nullable(),
    readingCount: z.int().min(1).max(100_000),
    enteredAt: instantSchema,
  })
  .meta({ id: 'ExternalCount' });

export const recordSchemas = {
  child: childSchema,
  shelf: shelfSchema,
  book: bookSchema,
  reading: readingSchema,
  goal: goalSchema,
  externalCount: externalCountSchema,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordsByType = { [Type in RecordType]: z.output<(typeof recordSchemas)[Type]> };
export type Child = RecordsByType['child'];
export type Shelf = RecordsByType['shelf'];
export type Book = RecordsByType['book'];
export type Reading = RecordsByType['reading'];
export type Goal = RecordsByType['goal'];
export type ExternalCount = RecordsByType['externalCount'];

/** Each type follows the types that it references. */
export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export function mapRecordTypes<Value>(
  createValue: (recordType: RecordType) => Value,
): Record<RecordType, Value> {
  const entries = RECORD_TYPES.map((recordType) => [recordType, createValue(recordType)]);
  return Object.fromEntries(entries) as Record<RecordType, Value>;
}

export const changeSchema = z
  .discriminatedUnion('recordType', [
    z.object({ recordType: z.literal('child'), record: childSchema }),
    z.object({ recordType: z.literal('shelf'), record: shelfSchema }),
    z.object({ recordType: z.literal('book'), record: bookSchema }),
    z.object({ recordType: z.literal('reading'), record: readingSchema }),
    z.object({ recordType: z.literal('goal'), record: goalSchema }),
    z.object({ recordType: z.literal('externalCount'), record: externalCountSchema }),
  ])
  .meta({ id: 'RecordChange' });

export type Change = z.output<typeof changeSchema>;

/** TypeScript cannot match a generic type and record pair with a member of the union. */
export function createChange<Type extends RecordType>(
  recordType: Type,
  record: RecordsByType[Type],
): Change {
  return { recordType, record } as Change;
}

export function listRecordsOfType<Type extends RecordType>(
  changes: Change[],
  recordType: Type,
): RecordsByType[Type][] {
  return changes
    .filter((change) => change.recordType === recordType)
    .map((change) => change.record as RecordsByType[Type]);
}

export function groupIdsByType(changes: Change[]): Record<RecordType, Set<string>> {
  const ids = mapRecordTypes(() => new Set<string>());
  for (const { recordType, record } of changes) ids[recordType].add(record.id);
  return ids;
}

export function getChangeKey({ recordType, record }: Change): string {
  return `${recordType}:${record.id}`;
}
