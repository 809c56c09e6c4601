import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

import { ConfigurationError } from '../config.js';
import { createWorkerLogger } from '../jobs/workerLogger.js';

// src/database/ and dist/database/ are at the same depth, so this holds for both.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export function describeConnectionError(error: unknown): string {
  const firstError: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return firstError instanceof Error ? firstError.message : String(firstError);
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${describeConnectionError(error)}). Check DATABASE_URL.`,
    );
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('oncemore.migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Destroying the connection releases the lock, also after a failed migration.
    client.release(true);
  }
}
