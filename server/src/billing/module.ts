import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import type { AreaModule } from '../modules.js';

const billingConfigSchema = z.object({});

export type BillingDependencies = object;

export const createBillingDependencies: (
  environment: Environment,
  core: CoreDependencies,
) => BillingDependencies = (environment) => parseEnvironment(billingConfigSchema, environment);

export const billingModule: AreaModule = { routes: [], jobs: [] };
