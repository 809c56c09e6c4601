import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../../dev/databases.js';
import { createPool } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createLogger } from '../../src/logger.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database for the run. Each test app starts from a copy of it. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTemporaryDatabase();
  const logger = createLogger('error');
  const pool = createPool(template.url, 2, logger);
  try {
    await migrateDatabase(pool, logger).finally(() => pool.end());
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
