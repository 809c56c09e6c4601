import { lt } from 'drizzle-orm';

import { defineCronJob } from '../jobs/defineJob.js';
import type { AreaModule } from '../modules.js';
import { rateLimits } from './schema.js';

export const deleteExpiredRateLimitsJob = defineCronJob({
  name: 'deleteExpiredRateLimits',
  schedule: '17 * * * *',
  run: async ({ database }) => {
    // rate-limiter-flexible writes `expire` from the system clock, not from the injected one.
    await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
});

export const rateLimitModule: AreaModule = { routes: [], jobs: [deleteExpiredRateLimitsJob] };
