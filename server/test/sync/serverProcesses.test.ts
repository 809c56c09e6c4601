import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { shelfWrites } from '../../src/sync/schema.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily } from '../support/family.js';
import { buildBook, buildReading } from '../support/records.js';
import { type ServerProcess, startServerProcess } from '../support/serverProcess.js';
import { ShelfClient } from '../support/shelves.js';

const app = await createTestApp();
afterAll(app.close);

async function startServer(): Promise<ServerProcess> {
  const server = await startServerProcess(app.dependencies.config.databaseUrl);
  onTestFinished(server.kill);
  return server;
}

async function waitUntilQueryIsBlocked(): Promise<void> {
  await vi.waitUntil(
    async () => {
      const { rows } = await app.database.execute(sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      return rows.length > 0;
    },
    { timeout: 20_000 },
  );
}

test('writers through two processes never make a puller miss a record', async () => {
  const servers = [await startServer(), await startServer()];
  const { shelfId, owner, partner, supporter } = await createTestFamily(app);
  const book = buildBook(shelfId);
  await owner.client.upload({ book: [book] });
  const sentIds = new Set<string>();

  async function writeReadings(client: ShelfClient): Promise<void> {
    for (let index = 0; index < 15; index++) {
      // Transactions of very different lengths would commit out of order without the shelf lock.
      const reading = Array.from({ length: index % 5 === 0 ? 200 : 1 }, () =>
        buildReading(book.id),
      );
      await client.upload({ reading });
      reading.forEach(({ id }) => sentIds.add(id));
    }
  }

  let isWriting = true;
  const writers = servers.flatMap(({ url }) =>
    [owner, partner].map(({ token }) => writeReadings(new ShelfClient(url, token, shelfId))),
  );
  const pullers = servers.map(async ({ url }) => {
    const puller = new ShelfClient(url, supporter.token, shelfId);
    while (isWriting) await puller.sync();
    return puller.download();
  });
  await Promise.all(writers).finally(() => (isWriting = false));

  for (const puller of await Promise.all(pullers)) {
    expect(new Set(puller.listReceived('reading').map(({ id }) => id))).toEqual(sentIds);
  }
}, 60_000);

test('killing the server during an upload loses nothing', async () => {
  const server = await startServer();
  const { shelfId, owner, downloadShelf } = await createTestFamily(app);
  const book = buildBook(shelfId);
  const firstPage = Array.from({ length: 300 }, () => buildReading(book.id));
  const secondPage = Array.from({ length: 300 }, () => buildReading(book.id));
  owner.client.serverUrl = server.url;
  await owner.client.upload({ book: [book], reading: firstPage });

  // The lock stops the upload after it has written its readings and before it commits.
  await app.database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${shelfWrites} in share mode`);
    const upload = expect(owner.client.upload({ reading: secondPage })).rejects.toThrow();
    await waitUntilQueryIsBlocked();
    await server.kill();
    await upload;
  });
  expect((await downloadShelf()).listReceived('reading')).toEqual(firstPage);

  owner.client.serverUrl = (await startServer()).url;
  await owner.client.upload({ reading: secondPage });
  expect((await downloadShelf()).listReceived('reading')).toEqual([...firstPage, ...secondPage]);
}, 60_000);
