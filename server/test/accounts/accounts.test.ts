import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';

import { books } from '../../src/sync/schema.js';
import { createTestAccount } from '../support/accounts.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTestFamily } from '../support/family.js';
import { buildBook, buildReading } from '../support/records.js';
import { createInvite, describeFailure, getCaller } from '../support/sharingRequests.js';
import { readFailure } from '../support/shelves.js';

const app = await createTestApp();
afterAll(app.close);

function signIn(recoveryCode: string) {
  return app.request.post('/sessions').send({ recoveryCode });
}

function getAccount({ headers }: { headers: { Authorization: string } }) {
  return app.request.get('/accounts/current').set(headers);
}

test('a new account is signed in under its trimmed name', async () => {
  const response = await app.request.post('/accounts').send({ displayName: ' Mika 🐛 ' });

  expect((await getAccount(getCaller(response))).body).toMatchObject({ displayName: 'Mika 🐛' });
});

test.each(['', '   ', 'a'.repeat(31), 'a\0'])('the display name %j is refused', async (name) => {
  const response = await app.request.post('/accounts').send({ displayName: name });

  expect(describeFailure(response)).toBe('400 invalid_request');
});

test('an account can be renamed', async () => {
  const account = await createTestAccount(app);

  await app.request.patch('/accounts/current').set(account.headers).send({ displayName: 'Mum' });

  expect((await getAccount(account)).body).toMatchObject({ displayName: 'Mum' });
});

test('no token or code is stored or logged', async () => {
  const { owner, shelfId } = await createTestFamily(app);
  const { code, inviteUrl } = await createInvite(app, owner, [shelfId]);
  await signIn(owner.recoveryCode);
  await fetch(inviteUrl);

  const { rows } = await app.database.execute(sql`select * from users, sessions, invites`);

  const recordedText = JSON.stringify([rows, app.logLines]).replaceAll('-', '');
  for (const secret of [owner.token, owner.recoveryCode, code]) {
    expect(recordedText).not.toContain(secret.replaceAll('-', ''));
  }
});

describe('recovery codes', () => {
  test('a code has 24 Crockford characters, which are 120 bits', async () => {
    const { recoveryCode } = await createTestAccount(app);

    expect(recoveryCode.replaceAll('-', '')).toMatch(/^[0-9A-HJKMNP-TV-Z]{24}$/);
  });

  test('a code signs in however it is typed', async () => {
    const { userId, recoveryCode } = await createTestAccount(app);

    const response = await signIn(recoveryCode.toLowerCase().replaceAll('-', ' '));

    expect((await getAccount(getCaller(response))).body).toMatchObject({ userId });
  });

  test('after a replacement only the new code signs in', async () => {
    const account = await createTestAccount(app);

    const { body } = await app.request.post('/accounts/current/recovery-code').set(account.headers);

    expect(describeFailure(await signIn(account.recoveryCode))).toBe('404 recovery_code_unknown');
    expect((await signIn((body as { recoveryCode: string }).recoveryCode)).status).toBe(201);
  });

  test('a replacement signs the other phones out', async () => {
    const account = await createTestAccount(app);
    const otherPhone = getCaller(await signIn(account.recoveryCode));

    await app.request.post('/accounts/current/recovery-code').set(account.headers);

    expect((await getAccount(otherPhone)).status).toBe(401);
    expect((await getAccount(account)).status).toBe(200);
  });
});

test('signing out ends only that session', async () => {
  const account = await createTestAccount(app);
  const otherPhone = getCaller(await signIn(account.recoveryCode));

  await app.request.delete('/sessions/current').set(account.headers);

  expect((await getAccount(account)).status).toBe(401);
  expect((await getAccount(otherPhone)).status).toBe(200);
});

describe('deleting an account', () => {
  test('its token and recovery code stop working', async () => {
    const account = await createTestAccount(app);

    await app.request.delete('/accounts/current').set(account.headers);

    expect((await getAccount(account)).status).toBe(401);
    expect((await signIn(account.recoveryCode)).status).toBe(404);
  });

  test('its shelves are erased at once, and their members are told', async () => {
    const { owner, partner, shelfId } = await createTestFamily(app);
    const book = buildBook(shelfId);
    await owner.client.sync({ book: [book], reading: [buildReading(book.id)] });

    await app.request.delete('/accounts/current').set(owner.headers);

    expect(await app.database.$count(books, eq(books.shelfId, shelfId))).toBe(0);
    expect(await readFailure(partner.client.post([]))).toBe('403 shelf_deleted');
  });

  test("its readings on another owner's shelf stay", async () => {
    const { partner, shelfId, downloadShelf } = await createTestFamily(app);
    const book = buildBook(shelfId);
    const reading = [buildReading(book.id, { createdBy: partner.userId })];
    await partner.client.sync({ book: [book], reading });

    await app.request.delete('/accounts/current').set(partner.headers);

    expect((await downloadShelf()).listReceived('reading')).toEqual(reading);
  });
});
