import { z } from 'zod';

import { type Change, changeSchema, getChangeKey, idSchema } from './records.js';

export const MAX_PAGE_RECORD_COUNT = 1_000;
export const MAX_PAGE_BYTES = 1_000_000;

export const syncRequestSchema = z
  .object({
    shelfId: idSchema,
    cursor: z.string().max(200).nullable(),
    schemaVersion: z.int(),
    // Each record is validated separately, so that an invalid one does not fail the request.
    changes: z
      .array(z.object({ recordType: z.string(), record: z.unknown() }))
      .max(MAX_PAGE_RECORD_COUNT)
      .meta({ description: 'Each item is a `RecordChange`, or is returned in `rejections`.' }),
  })
  .meta({ id: 'SyncRequest' });

const rejectionSchema = z
  .object({
    recordType: z.string(),
    id: z.string().nullable(),
    code: z.enum(['invalid_record', 'wrong_shelf', 'missing_parent', 'owner_only', 'child_limit']),
    message: z.string(),
  })
  .meta({ id: 'Rejection' });

export const syncResponseSchema = z
  .object({
    cursor: z.string().nullable().meta({ description: 'Null if the shelf was not created.' }),
    revision: z.int().meta({ description: 'The shelf revision that `cursor` has reached.' }),
    changes: z.array(changeSchema),
    rejections: z.array(rejectionSchema),
    hasMore: z.boolean(),
  })
  .meta({ id: 'SyncResponse' });

export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
export type Rejection = z.output<typeof rejectionSchema>;

export function createRejection(
  { recordType, record }: Change,
  code: Rejection['code'],
  message: string,
): Rejection {
  return { recordType, id: record.id, code, message };
}

const compiledChangeSchema = z.compile(changeSchema, { strict: true });
const identifiedRecordSchema = z.object({ id: z.string() });

export interface ParsedChanges {
  changes: Change[];
  rejections: Rejection[];
}

/** If `inputs` holds a record twice, the version with the later `updatedAt` is kept. */
export function parseChanges(inputs: SyncRequest['changes']): ParsedChanges {
  const changesByKey = new Map<string, Change>();
  const rejections: Rejection[] = [];
  for (const input of inputs) {
    const { data: change, error } = compiledChangeSchema.safeParse(input);
    if (error) {
      rejections.push({
        recordType: input.recordType,
        id: identifiedRecordSchema.safeParse(input.record).data?.id ?? null,
        code: 'invalid_record',
        message: error.issues
          .slice(0, 3)
          .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
          .join('; '),
      });
      continue;
    }
    const key = getChangeKey(change);
    const previous = changesByKey.get(key);
    if (!previous || change.record.updatedAt > previous.record.updatedAt) {
      changesByKey.set(key, change);
    }
  }
  return { changes: [...changesByKey.values()], rejections };
}
