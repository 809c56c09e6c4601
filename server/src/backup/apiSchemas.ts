import { z } from 'zod';

import { createTextSchema } from '../http/textSchema.js';

const MAX_PHOTO_COUNT = 20_000;

const countParameterSchema = z.coerce.number().int().min(0);

export const backupCountsSchema = z.object({
  childCount: countParameterSchema,
  bookCount: countParameterSchema,
  readingCount: countParameterSchema,
  readingTotal: countParameterSchema,
});

export type BackupCounts = z.infer<typeof backupCountsSchema>;

export const backupSummarySchema = z
  .object({
    id: z.string(),
    createdAt: z.iso.datetime(),
    byteCount: z.int(),
    childCount: z.int(),
    bookCount: z.int(),
    readingCount: z.int(),
    readingTotal: z.int().meta({ description: 'readingCount plus the external counts' }),
  })
  .meta({ id: 'BackupSummary' });

export type BackupSummary = z.infer<typeof backupSummarySchema>;

export const backupIdSchema = z.string().regex(/^[\w-]{1,200}$/);

export const photoIdSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const photoManifestSchema = z.object({
  photoIds: z.array(photoIdSchema).max(MAX_PHOTO_COUNT),
});

export const recoveryCodeFileSchema = z.object({
  recoveryCode: createTextSchema({ minLength: 1, maxLength: 100 }),
});
