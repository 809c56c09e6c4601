import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createDatabaseIfMissing, createTemporaryDatabase } from '../dev/databases.js';
import { createPool } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { createLogger } from '../src/logger.js';
import { createTestApp } from './support/createTestApp.js';

it('migrates an empty database when several processes start together', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const logger = createLogger('silent');
  const pools = [1, 2, 3].map(() => createPool(database.url, 2, logger));

  const results = await Promise.allSettled(
    pools.map((pool) => migrateDatabase(pool, logger).finally(() => pool.end())),
  );

  expect(results.filter((result) => result.status === 'rejected')).toEqual([]);
});

it('serves requests again after PostgreSQL terminates its connections', async () => {
  const app = await createTestApp();
  onTestFinished(app.close);
  await Promise.all([app.request.get('/health'), app.request.get('/health')]);

  const transaction = app.database.transaction((transaction) =>
    transaction.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user
      order by pid = pg_backend_pid()`),
  );

  await expect(transaction).rejects.toThrow();
  await vi.waitFor(() => app.request.get('/health').expect(200), { timeout: 10_000 });
});

it('releases a connection that fails at the start of a transaction', async () => {
  const app = await createTestApp();
  onTestFinished(app.close);
  const pool = app.database.$client;
  pool.once('acquire', (client) => void client.end());

  await expect(app.database.transaction(() => Promise.resolve())).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(pool.idleCount);
});

it('creates a missing development database', async () => {
  const database = await createTemporaryDatabase();
  await database.drop();
  onTestFinished(database.drop);

  await createDatabaseIfMissing(database.url);

  const pool = createPool(database.url, 1, createLogger('silent'));
  const { rows } = await pool.query('select current_database() as name').finally(() => pool.end());
  expect(rows).toEqual([{ name: database.name }]);
});

it('turns off JIT compilation on each connection', async () => {
  const app = await createTestApp();
  onTestFinished(app.close);

  const { rows } = await app.database.execute(sql`show jit`);

  expect(rows).toEqual([{ jit: 'off' }]);
});
