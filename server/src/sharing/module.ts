import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import type { AreaModule } from '../modules.js';

const sharingConfigSchema = z.object({});

export type SharingDependencies = object;

export const createSharingDependencies: (
  environment: Environment,
  core: CoreDependencies,
) => SharingDependencies = (environment) => parseEnvironment(sharingConfigSchema, environment);

export const sharingModule: AreaModule = { routes: [], jobs: [] };
