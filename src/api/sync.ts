import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { RecordChange } from '@/domain/recordChange';
import { ACCENT_COLORS, BOOK_LISTS, MOODS, SORT_MODES } from '@/domain/records';

import { parseResponse } from './httpClient';
import type { components } from './schema.generated';
import { roleSchema } from './sharing';

type Schemas = components['schemas'];

const SCHEMA_VERSION = 1;

export type ShelfSummary = Schemas['ShelfSummary'];
export type Rejection = Schemas['Rejection'];

export type SyncResponse = Omit<Schemas['SyncResponse'], 'changes'> & {
  changes: (Schemas['RecordChange'] & RecordChange)[];
};

const shelfListSchema: z.ZodType<Schemas['ShelfList']> = z.object({
  shelves: z.array(
    z.object({ shelfId: z.string(), role: roleSchema, revision: z.number(), cursor: z.string() }),
  ),
});

// These schemas check types only. A length limit here would block sync once the server raised it.
const optionalTextSchema = z.string().nullable();
const baseRecordSchema = z.object({ id: z.string(), updatedAt: z.string(), deleted: z.boolean() });

const changeSchema = z.discriminatedUnion('recordType', [
  z.object({
    recordType: z.literal('child'),
    record: baseRecordSchema.extend({
      name: z.string(),
      birthday: optionalTextSchema,
      accentColor: z.enum(ACCENT_COLORS),
      createdAt: z.string(),
    }),
  }),
  z.object({
    recordType: z.literal('shelf'),
    record: baseRecordSchema.extend({
      childId: z.string(),
      sortMode: z.enum(SORT_MODES),
      timeZone: z.string(),
    }),
  }),
  z.object({
    recordType: z.literal('book'),
    record: baseRecordSchema.extend({
      shelfId: z.string(),
      list: z.enum(BOOK_LISTS),
      isbn: optionalTextSchema,
      title: z.string(),
      author: optionalTextSchema,
      publisher: optionalTextSchema,
      coverUrl: optionalTextSchema,
      coverPhotoId: optionalTextSchema,
      tags: z.array(z.string()),
      note: optionalTextSchema,
      manualOrder: z.number(),
      addedAt: z.string(),
      mergedIntoBookId: optionalTextSchema,
    }),
  }),
  z.object({
    recordType: z.literal('reading'),
    record: baseRecordSchema.extend({
      bookId: z.string(),
      readAt: z.string(),
      mood: z.literal(MOODS).nullable(),
      comment: optionalTextSchema,
      createdBy: optionalTextSchema,
    }),
  }),
  z.object({
    recordType: z.literal('goal'),
    record: baseRecordSchema.extend({
      shelfId: z.string(),
      target: z.number(),
      startDate: z.string(),
      deadline: z.string(),
      createdAt: z.string(),
    }),
  }),
  z.object({
    recordType: z.literal('externalCount'),
    record: baseRecordSchema.extend({
      shelfId: z.string(),
      bookId: optionalTextSchema,
      readingCount: z.number(),
      enteredAt: z.string(),
    }),
  }),
]);

const syncResponseSchema: z.ZodType<SyncResponse> = z.object({
  cursor: z.string().nullable(),
  revision: z.number(),
  changes: z.array(changeSchema),
  rejections: z.array(
    z.object({
      recordType: z.string(),
      id: z.string().nullable(),
      code: z.enum([
        'invalid_record',
        'wrong_shelf',
        'missing_parent',
        'owner_only',
        'child_limit',
      ]),
      message: z.string(),
    }),
  ),
  hasMore: z.boolean(),
});

export async function fetchShelves(
  client: AxiosInstance,
  signal?: AbortSignal,
): Promise<ShelfSummary[]> {
  return parseResponse(await client.get('/shelves', { signal }), shelfListSchema).shelves;
}

export async function sendSyncRequest(
  client: AxiosInstance,
  request: Omit<Schemas['SyncRequest'], 'schemaVersion'>,
  signal?: AbortSignal,
): Promise<SyncResponse> {
  const body = { ...request, schemaVersion: SCHEMA_VERSION };
  return parseResponse(await client.post('/sync', body, { signal }), syncResponseSchema);
}
