import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { APP_APPLE_ID, BUNDLE_ID } from './createAppleSigner.js';
import { createDevelopmentToken, getTier } from './requests.js';

// The test app only supplies the database and the accounts.
const app = await createTestApp();
const server = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
  env: {
    DATABASE_URL: app.dependencies.config.databaseUrl,
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    APPLE_BUNDLE_ID: BUNDLE_ID,
    APPLE_APP_ID: String(APP_APPLE_ID),
    APPLE_ALLOW_SANDBOX: 'true',
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const serverExit = once(server, 'exit');
let url: string;

async function readServerUrl() {
  for await (const line of createInterface({ input: server.stdout })) {
    const { msg, address } = JSON.parse(line);
    if (msg === 'Server started') return `http://127.0.0.1:${address.port}`;
  }
  throw new Error('src/main.ts exited before it started listening.');
}

beforeAll(async () => {
  url = await readServerUrl();
});

afterAll(async () => {
  server.kill();
  await serverExit;
  await app.close();
});

it.each([
  ['apple', 'invalid_purchase'],
  ['google', 'store_unavailable'],
])('grants nothing for a development purchase from %s', async (store, expectedCode) => {
  const account = await createTestAccount(app);

  const response = await supertest(url)
    .post('/purchases')
    .set(account.headers)
    .send({ store, token: createDevelopmentToken(account, 'gold'), isRestore: false });

  expect([response.body.error.code, await getTier(app, account)]).toEqual([expectedCode, 'none']);
});

it.each(['/dev/passes/expire', '/dev/reports/run'])('has no route %s', async (path) => {
  expect((await supertest(url).post(path)).status).toBe(404);
});
