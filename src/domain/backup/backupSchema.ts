import { z } from 'zod';

import { countCodePoints } from '../fieldSchemas';
import {
  MAX_AUTHOR_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_EXTERNAL_READING_COUNT,
  MAX_GOAL_TARGET,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PUBLISHER_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import { ACCENT_COLORS, BOOK_LISTS, MOODS, SORT_MODES } from '../records';

export const BACKUP_SCHEMA_VERSION = 1;

const idSchema = z.string().regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const instantSchema = z.iso.datetime({ precision: 3 });

/** Unlike a form's schema, it never changes the text. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength);
}

const baseRecordSchema = z.object({ id: idSchema, updatedAt: instantSchema, deleted: z.boolean() });

const childSchema = baseRecordSchema.extend({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  birthday: z.iso.date().nullable(),
  accentColor: z.enum(ACCENT_COLORS),
  createdAt: instantSchema,
});

const shelfSchema = baseRecordSchema.extend({
  childId: idSchema,
  sortMode: z.enum(SORT_MODES),
  timeZone: z.string().max(100),
});

const bookSchema = baseRecordSchema.extend({
  shelfId: idSchema,
  list: z.enum(BOOK_LISTS),
  isbn: z
    .string()
    .regex(/^97[89]\d{10}$/)
    .nullable(),
  title: createTextSchema(MAX_TITLE_LENGTH).min(1),
  author: createTextSchema(MAX_AUTHOR_LENGTH).nullable(),
  publisher: createTextSchema(MAX_PUBLISHER_LENGTH).nullable(),
  coverUrl: z.string().startsWith('/').max(500).nullable(),
  coverPhotoId: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .nullable(),
  tags: z.array(createTextSchema(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  manualOrder: z.int(),
  addedAt: instantSchema,
  mergedIntoBookId: idSchema.nullable(),
});

const readingSchema = baseRecordSchema.extend({
  bookId: idSchema,
  readAt: instantSchema,
  mood: z.literal(MOODS).nullable(),
  comment: createTextSchema(MAX_COMMENT_LENGTH).nullable(),
  createdBy: idSchema.nullable(),
});

const goalSchema = baseRecordSchema.extend({
  shelfId: idSchema,
  target: z.int().min(1).max(MAX_GOAL_TARGET),
  startDate: z.iso.date(),
  deadline: z.iso.date(),
  createdAt: instantSchema,
});

const externalCountSchema = baseRecordSchema.extend({
  shelfId: idSchema,
  bookId: idSchema.nullable(),
  readingCount: z.int().min(1).max(MAX_EXTERNAL_READING_COUNT),
  enteredAt: instantSchema,
});

const sharedShelfSchema = z.object({
  shelfId: idSchema,
  accountId: idSchema,
  role: z.enum(['owner', 'partner', 'supporter']),
});

/** Version 1 of the backup file. Later releases must still open files that match it. */
export const backupSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  createdAt: instantSchema,
  /** The account that was signed in. It names the recovery code's file and is not a secret. */
  accountId: idSchema.nullable(),
  sharedShelves: z.array(sharedShelfSchema),
  children: z.array(childSchema),
  shelves: z.array(shelfSchema),
  books: z.array(bookSchema),
  readings: z.array(readingSchema),
  goals: z.array(goalSchema),
  externalCounts: z.array(externalCountSchema),
});

export type BackupFile = z.infer<typeof backupSchema>;
export type SharedShelf = z.infer<typeof sharedShelfSchema>;
