import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { databaseUrlSchema, parseEnvironment, portSchema } from '../src/config.js';

const ENVIRONMENT_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));

export const DEFAULT_DATABASE_URL = 'postgres://oncemore:oncemore@localhost:5432/oncemore_dev';

const developmentEnvironmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema
    .refine((url) => URL.canParse(url), { error: 'must be a valid URL with a host' })
    .default(DEFAULT_DATABASE_URL),
  PORT: portSchema.optional(),
});

/** Reads the process environment, and server/.env for the variables that it does not set. */
export function readDevelopmentEnvironment(): z.output<typeof developmentEnvironmentSchema> {
  if (existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);
  return parseEnvironment(developmentEnvironmentSchema, process.env);
}
