import { accountsModule } from './accounts/module.js';
import { backupModule } from './backup/module.js';
import { billingModule } from './billing/module.js';
import { catalogModule } from './catalog/module.js';
import { healthModule } from './health/module.js';
import type { Route } from './http/defineRoute.js';
import type { Job } from './jobs/defineJob.js';
import { photosModule } from './photos/module.js';
import { rateLimitModule } from './rateLimit/module.js';
import { reportsModule } from './reports/module.js';
import { sharingModule } from './sharing/module.js';
import { syncModule } from './sync/module.js';

export interface AreaModule {
  routes: Route[];
  jobs: Job[];
}

const modules: AreaModule[] = [
  healthModule,
  rateLimitModule,
  catalogModule,
  accountsModule,
  sharingModule,
  syncModule,
  photosModule,
  backupModule,
  billingModule,
  reportsModule,
];

export const routes: Route[] = modules.flatMap((module) => module.routes);
export const jobs: Job[] = modules.flatMap((module) => module.jobs);
