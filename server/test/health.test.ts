import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../dev/databases.js';
import { createDatabase, createPool } from '../src/database/connection.js';
import { createTestApp } from './support/createTestApp.js';

it('answers 200 while the database answers', async () => {
  const app = await createTestApp();
  onTestFinished(app.close);

  const response = await app.request.get('/health').expect(200);

  expect(response.body).toEqual({ status: 'ok' });
});

it('answers 503 when the database is gone', async () => {
  const droppedDatabase = await createTemporaryDatabase();
  await droppedDatabase.drop();
  const app = await createTestApp({
    overrideDependencies: ({ logger }) => ({
      database: createDatabase(createPool(droppedDatabase.url, 1, logger)),
    }),
  });
  onTestFinished(app.close);

  const response = await app.request.get('/health').expect(503);

  expect(response.body.error.code).toBe('database_unavailable');
});
