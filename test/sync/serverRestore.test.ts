import { Client } from 'pg';

import { countPendingChanges, listPausedShelves } from '@/sync/selectors';

import {
  createTemporaryDatabase,
  type ServerProcess,
  startServer,
  type TemporaryDatabase,
} from '../support/serverProcesses';
import { createTestFamily, syncInOrder, TestPhone } from './support/TestPhone';

/** Parents first. The test shelves have no other rows. */
const SHELF_TABLES = ['shelves', 'shelf_members', 'shelf_writes', 'children', 'books', 'readings'];

let database: TemporaryDatabase;
let server: ServerProcess;
let connection: Client;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  server = await startServer(database);
  connection = new Client(database.url);
  await connection.connect();
});

afterAll(async () => {
  await connection?.end();
  await server?.stop();
  await database?.drop();
});

/** Copies all shelves, and returns the function that restores the copy. */
async function backUpShelves(): Promise<() => Promise<void>> {
  await connection.query('discard temp');
  for (const table of SHELF_TABLES) {
    await connection.query(`create temp table backup_${table} as table ${table}`);
  }
  return async () => {
    await connection.query('delete from shelves');
    for (const table of SHELF_TABLES) {
      await connection.query(`insert into ${table} table backup_${table}`);
    }
  };
}

describe('rule 13: absence deletes nothing', () => {
  test('phones upload again what an older backup lacks', async () => {
    const { owner, partner, bookId } = await createTestFamily(server);
    const restoreBackup = await backUpShelves();
    await owner.logReading(bookId);
    await owner.runSync();

    await restoreBackup();
    // This write reuses the revision number of the lost one.
    await partner.logReading(bookId);
    await syncInOrder(partner, owner, partner);

    expect(owner.listVisibleReadings()).toHaveLength(2);
    expect(partner.listVisibleReadings()).toHaveLength(2);
  });

  test('a supporter keeps what the server lost', async () => {
    const { owner, shelfId, bookId } = await createTestFamily(server);
    const supporter = new TestPhone(server);
    await owner.invite(supporter, shelfId, 'supporter');
    const restoreBackup = await backUpShelves();
    await owner.logReading(bookId);
    await syncInOrder(owner, supporter);

    await restoreBackup();
    await supporter.runSync();

    expect(supporter.listVisibleReadings()).toHaveLength(1);
    expect(countPendingChanges(supporter.snapshot)).toBe(0);
  });

  test("only the owner's phone creates a lost shelf again", async () => {
    const restoreBackup = await backUpShelves();
    const { owner, partner, bookId, recoveryCode } = await createTestFamily(server);
    await partner.logReading(bookId);
    await syncInOrder(partner, owner);

    await restoreBackup();
    await syncInOrder(partner, owner);

    const newPhone = new TestPhone(server);
    await newPhone.sync.signIn({ recoveryCode, uploadedShelfIds: [] });
    await newPhone.runSync();
    expect(newPhone.listVisibleReadings()).toHaveLength(1);
    expect(listPausedShelves(partner.snapshot)).toMatchObject([{ reason: 'notMember' }]);
  });

  test('an emptied server signs the phone out and deletes nothing', async () => {
    const { owner, bookId } = await createTestFamily(server);
    await owner.logReading(bookId);
    await owner.runSync();

    await connection.query('truncate users, shelves cascade');

    expect(await owner.sync.syncNow()).toEqual({ outcome: 'signedOut' });
    expect(owner.listVisibleReadings()).toHaveLength(1);
  });
});
