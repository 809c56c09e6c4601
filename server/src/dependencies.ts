import type { Logger } from 'pino';

import type { BackupDependencies } from './backup/module.js';
import type { BillingDependencies } from './billing/module.js';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import type { RateLimiter } from './rateLimit/rateLimiter.js';
import type { ReportsDependencies } from './reports/module.js';

export interface CoreDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
  rateLimiter: RateLimiter;
}

/** Everything that routes and jobs receive. Each area's external services are under its name. */
export interface Dependencies extends CoreDependencies {
  backup: BackupDependencies;
  billing: BillingDependencies;
  reports: ReportsDependencies;
}
