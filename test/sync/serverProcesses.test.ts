import axios from 'axios';

import {
  createTemporaryDatabase,
  type ServerProcess,
  startServer,
  type TemporaryDatabase,
} from '../support/serverProcesses';

let database: TemporaryDatabase;
let firstServer: ServerProcess;
let secondServer: ServerProcess;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  [firstServer, secondServer] = await Promise.all([startServer(database), startServer(database)]);
  await firstServer.kill();
});

afterAll(async () => {
  await secondServer.stop();
  await database.drop();
});

test('a killed server refuses connections', async () => {
  await expect(axios.get(`${firstServer.url}/health`)).rejects.toMatchObject({
    code: 'ECONNREFUSED',
  });
});

test('a server stays healthy when another on the same database is killed', async () => {
  await expect(axios.get(`${secondServer.url}/health`)).resolves.toMatchObject({ status: 200 });
});
