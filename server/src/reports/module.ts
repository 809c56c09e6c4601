import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import type { AreaModule } from '../modules.js';

const reportsConfigSchema = z.object({});

export type ReportsDependencies = object;

export const createReportsDependencies: (
  environment: Environment,
  core: CoreDependencies,
) => ReportsDependencies = (environment) => parseEnvironment(reportsConfigSchema, environment);

export const reportsModule: AreaModule = { routes: [], jobs: [] };
