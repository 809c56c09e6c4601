import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../http/defineRoute.js';
import { ApiError } from '../http/errors.js';
import type { AreaModule } from '../modules.js';

const healthRoute = defineRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server can reach its database',
  response: {
    status: 200,
    description: 'The database answers.',
    schema: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  },
  errors: { 503: '`database_unavailable`' },
  handler: async ({ dependencies: { database, logger } }) => {
    await database.execute(sql`select 1`).catch((error: unknown) => {
      logger.warn({ err: error }, 'Health check failed');
      throw new ApiError(503, 'database_unavailable', 'The database does not answer.');
    });
    return { status: 'ok' as const };
  },
});

export const healthModule: AreaModule = { routes: [healthRoute], jobs: [] };
