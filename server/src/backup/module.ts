import { z } from 'zod';

import { type Environment, parseEnvironment } from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import type { AreaModule } from '../modules.js';

const backupConfigSchema = z.object({});

export type BackupDependencies = object;

export const createBackupDependencies: (
  environment: Environment,
  core: CoreDependencies,
) => BackupDependencies = (environment) => parseEnvironment(backupConfigSchema, environment);

export const backupModule: AreaModule = { routes: [], jobs: [] };
