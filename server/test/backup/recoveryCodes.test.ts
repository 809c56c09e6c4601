import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { connectPhone, createBackupTestApp } from './backupTestApp.js';

const RECOVERY_CODE_PATH = `/backup/recovery-codes/${randomUUID()}`;

const app = await createBackupTestApp();
afterAll(app.close);

test('a new recovery code replaces the stored one', async () => {
  const phone = await connectPhone(app);
  await phone.sendRequest('put', RECOVERY_CODE_PATH).send({ recoveryCode: 'OLD' });
  await phone.sendRequest('put', RECOVERY_CODE_PATH).send({ recoveryCode: 'NEW' });

  const response = await phone.sendRequest('get', RECOVERY_CODE_PATH);

  expect(response.body).toEqual({ recoveryCode: 'NEW' });
  expect(phone.listDriveFiles('recoveryCode')).toHaveLength(1);
});

test('the recovery code is null until one is stored', async () => {
  const phone = await connectPhone(app);

  const response = await phone.sendRequest('get', RECOVERY_CODE_PATH);

  expect(response.body).toEqual({ recoveryCode: null });
});

test("another account's recovery code does not replace the stored one", async () => {
  const phone = await connectPhone(app);
  const otherPath = `/backup/recovery-codes/${randomUUID()}`;
  await phone.sendRequest('put', RECOVERY_CODE_PATH).send({ recoveryCode: 'FIRST' });
  await phone.sendRequest('put', otherPath).send({ recoveryCode: 'SECOND' }).expect(204);

  const response = await phone.sendRequest('get', RECOVERY_CODE_PATH);

  expect(response.body).toEqual({ recoveryCode: 'FIRST' });
});
