import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { defineCronJob } from '../jobs/defineJob.js';
import type { AreaModule } from '../modules.js';
import type { RateLimit } from '../rateLimit/rateLimiter.js';
import { NON_MEMBER_ERRORS } from '../sharing/authorizeShelf.js';
import { roleSchema } from '../sharing/roles.js';
import { shelfMembers } from '../sharing/schema.js';
import { formatCursor } from './cursor.js';
import { syncRequestSchema, syncResponseSchema } from './protocol.js';
import { idSchema } from './records.js';
import { shelves } from './schema.js';
import { eraseDeletedShelves } from './shelves.js';
import { syncShelf } from './syncShelf.js';

const MAX_SYNC_REQUEST_BYTES = 2_000_000;

/** The first upload of a phone at its record limits takes 220 requests. */
const SYNC_RATE_LIMIT: RateLimit = { name: 'sync', maxRequestCount: 600, windowSeconds: 60 };

const shelfSummarySchema = z
  .object({
    shelfId: idSchema,
    role: roleSchema,
    revision: z.int(),
    cursor: z.string().meta({ description: 'A phone with this cursor has nothing to download.' }),
  })
  .meta({ id: 'ShelfSummary' });

const listShelvesRoute = defineRoute({
  method: 'get',
  path: '/shelves',
  operationId: 'listShelves',
  summary: 'List the shelves that the account is a member of',
  authentication: 'required',
  rateLimit: SYNC_RATE_LIMIT,
  response: {
    status: 200,
    description: 'The shelves, in the order that the account joined them',
    schema: z.object({ shelves: z.array(shelfSummarySchema) }).meta({ id: 'ShelfList' }),
  },
  handler: async ({ dependencies, session }) => {
    const rows = await dependencies.database
      .select({
        shelfId: shelves.id,
        role: shelfMembers.role,
        revision: shelves.headRevision,
        writeId: shelves.headWriteId,
      })
      .from(shelfMembers)
      .innerJoin(shelves, eq(shelves.id, shelfMembers.shelfId))
      .where(eq(shelfMembers.userId, session.userId))
      .orderBy(shelfMembers.joinedAt, shelves.id);
    return {
      shelves: rows.map(({ shelfId, role, revision, writeId }) => ({
        shelfId,
        role,
        revision,
        cursor: formatCursor(revision, writeId),
      })),
    };
  },
});

const syncRoute = defineRoute({
  method: 'post',
  path: '/sync',
  operationId: 'syncShelf',
  summary: "Upload a shelf's changes and download the changes of others",
  authentication: 'required',
  rateLimit: SYNC_RATE_LIMIT,
  body: syncRequestSchema,
  bodyLimitBytes: MAX_SYNC_REQUEST_BYTES,
  response: { status: 200, description: 'One page of changes', schema: syncResponseSchema },
  errors: {
    400: "`invalid_request`, or `unsupported_schema_version`: `schemaVersion` is newer than the server's",
    403: `\`read_only\`, ${NON_MEMBER_ERRORS}`,
    409: '`unknown_cursor`: the server lost the history that the cursor refers to',
    426: "`update_required`: `schemaVersion` is older than the server's",
    503: '`try_again`: another request is creating the shelf',
  },
  handler: ({ dependencies, session, body }) => syncShelf(dependencies, session, body),
});

export const eraseDeletedShelvesJob = defineCronJob({
  name: 'eraseDeletedShelves',
  schedule: '17 * * * *',
  run: ({ database, clock }) => eraseDeletedShelves(database, clock.now()),
});

export const syncModule: AreaModule = {
  routes: [listShelvesRoute, syncRoute],
  jobs: [eraseDeletedShelvesJob],
};
