import { z } from 'zod';

import { formatNumber } from './formatCount';
import { normalizeIsbn } from './isbn';
import {
  MAX_AUTHOR_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_EXTERNAL_READING_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PUBLISHER_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from './limits';
import { ACCENT_COLORS, BOOK_LISTS, MOODS } from './records';

// Each schema takes a form's text and gives a record's value. Messages are shown beside the field.

// Metro's Babel preset mistranslates `\p{Cs}`, so surrogate pairs are matched explicitly.
const SURROGATE_PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Trims, and removes U+0000 and unpaired surrogates, which PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1').trim();
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCodePoints(text) <= maxLength, `Use up to ${maxLength} characters.`);
}

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => (text === '' ? null : text));
}

/** Accepts full-width digits, and commas or spaces between groups of three digits. */
export function createWholeNumberSchema(maximum: number): z.ZodType<number, string> {
  const message = `Enter a whole number from 1 to ${formatNumber(maximum)}.`;
  return z
    .string()
    .overwrite((text) => text.normalize('NFKC').trim())
    .regex(/^(?:\d+|\d{1,3}(?:[, ]\d{3})+)$/, message)
    .transform((text) => Number(text.replace(/[, ]/g, '')))
    .refine((value) => value >= 1 && value <= maximum, message);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

const tagSchema = createTextSchema(MAX_TAG_LENGTH).min(1, 'Enter a tag.');

const INVALID_ISBN_MESSAGE = 'An ISBN has 10 digits, or 13 that start with 978 or 979.';

export const tagFormSchema = z.object({ tag: tagSchema });

export const isbnFormSchema = z.object({
  isbn: z.string().transform(normalizeIsbn).pipe(z.string(INVALID_ISBN_MESSAGE)),
});

export const childFormSchema = z.object({
  name: nameSchema,
  birthday: z.iso.date().nullable(),
  accentColor: z.enum(ACCENT_COLORS),
});

export const bookFormSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter the book’s title.'),
  author: createOptionalTextSchema(MAX_AUTHOR_LENGTH),
  publisher: createOptionalTextSchema(MAX_PUBLISHER_LENGTH),
  isbn: z
    .string()
    .refine((text) => text.trim() === '' || normalizeIsbn(text) !== null, INVALID_ISBN_MESSAGE)
    .transform(normalizeIsbn),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  tags: z.array(tagSchema).max(MAX_TAG_COUNT, `A book can have up to ${MAX_TAG_COUNT} tags.`),
  coverPhotoId: z.string().nullable(),
});

export const manualBookFormSchema = bookFormSchema.extend({
  list: z.enum(BOOK_LISTS),
  siblingShelfIds: z.array(z.string()),
});

/** The choices for a book whose details come from a lookup. */
export const bookOptionsFormSchema = manualBookFormSchema.omit({
  title: true,
  author: true,
  publisher: true,
  isbn: true,
});

export const readingFormSchema = z.object({
  /** Null means the time at which the form is saved. */
  readAt: z.string().nullable(),
  mood: z.literal(MOODS).nullable(),
  comment: createOptionalTextSchema(MAX_COMMENT_LENGTH),
  siblingShelfIds: z.array(z.string()),
});

export const externalCountFormSchema = z.object({
  readingCount: createWholeNumberSchema(MAX_EXTERNAL_READING_COUNT),
  /** Null means the time at which the form is saved. */
  enteredAt: z.string().nullable(),
});
