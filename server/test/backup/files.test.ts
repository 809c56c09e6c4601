import { once } from 'node:events';
import { type ClientRequest, type IncomingMessage, request } from 'node:http';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { MAX_BACKUP_BYTES } from '../../src/backup/fileRoutes.js';
import { type ConnectedPhone, connectPhone, createBackupTestApp } from './backupTestApp.js';

const app = await createBackupTestApp();
afterAll(app.close);

async function uploadBackups(phone: ConnectedPhone, readingCounts: number[]): Promise<void> {
  for (const readingCount of readingCounts) await phone.uploadBackup('{}', readingCount);
}

async function listReadingCounts(phone: ConnectedPhone): Promise<number[]> {
  return (await phone.listBackups()).map(({ readingCount }) => readingCount);
}

/** Sends the first byte of an upload and leaves the request open. */
function startUpload(phone: ConnectedPhone, headers: Record<string, number>): ClientRequest {
  const query = 'childCount=1&bookCount=1&readingCount=1&readingTotal=1';
  const upload = request(`${app.url}/backup/files?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${phone.token}`, ...headers },
  });
  onTestFinished(() => void upload.destroy());
  upload.write('{');
  return upload;
}

async function waitForStatus(upload: ClientRequest): Promise<number | undefined> {
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  return response.statusCode;
}

test('a backup returns byte for byte on another phone', async () => {
  const text = JSON.stringify({ title: '"Hi", 🐛 ぐり\\\n'.repeat(50_000) });
  const oldPhone = await connectPhone(app);
  const { id } = await oldPhone.uploadBackup(text);
  const newPhone = await connectPhone(app, oldPhone.account);

  const response = await newPhone.sendRequest('get', `/backup/files/${id}`);

  expect(response.text).toBe(text);
});

test('the list gives the counts and size of each backup', async () => {
  const phone = await connectPhone(app);
  await phone.uploadBackup('{"a":1}', 42);

  expect(await phone.listBackups()).toMatchObject([
    { childCount: 1, bookCount: 2, readingCount: 42, readingTotal: 1000, byteCount: 7 },
  ]);
});

test("another Google account's backup is not found", async () => {
  const { id } = await (await connectPhone(app)).uploadBackup();
  const otherPhone = await connectPhone(app);

  const response = await otherPhone.sendRequest('get', `/backup/files/${id}`);

  expect(response.body).toMatchObject({ error: { code: 'backup_not_found' } });
});

test('the latest five backups are kept, newest first', async () => {
  const phone = await connectPhone(app);

  await uploadBackups(phone, [11, 12, 13, 14, 15, 16, 17]);

  expect(await listReadingCounts(phone)).toEqual([17, 16, 15, 14, 13]);
});

test('backups of a nearly empty shelf do not displace the full history', async () => {
  const phone = await connectPhone(app);

  await uploadBackups(phone, [899, 900, 1, 2, 3, 4, 5, 6]);

  expect(await listReadingCounts(phone)).toEqual([6, 5, 4, 3, 2, 900]);
});

test('the extra backup expires once a recent one has half of its records', async () => {
  const phone = await connectPhone(app);

  await uploadBackups(phone, [900, 1, 2, 3, 4, 5, 450]);

  expect(await listReadingCounts(phone)).toEqual([450, 5, 4, 3, 2]);
});

test('a full Drive refuses the upload and keeps the earlier backups', async () => {
  const phone = await connectPhone(app);
  await uploadBackups(phone, [1, 2, 3, 4, 5]);
  phone.account.isDriveFull = true;

  const response = await phone.sendBackup('x'.repeat(1_000_000));

  expect(response.body).toMatchObject({ error: { code: 'drive_full' } });
  expect(await listReadingCounts(phone)).toEqual([5, 4, 3, 2, 1]);
});

test('an upload succeeds with an expired access token', async () => {
  const phone = await connectPhone(app);
  phone.account.accessTokens.clear();

  expect((await phone.sendBackup()).status).toBe(201);
});

test("a request that meets Google's rate limit is retried", async () => {
  const phone = await connectPhone(app);
  phone.account.rateLimitedRequestCount = 1;

  expect((await phone.sendBackup()).status).toBe(201);
});

test('a Drive outage is reported as unavailable', async () => {
  const phone = await connectPhone(app);
  phone.account.isDriveUnavailable = true;

  const response = await phone.sendBackup();

  expect(response.body).toMatchObject({ error: { code: 'google_unavailable' } });
});

test('an interrupted upload stores nothing', async () => {
  const phone = await connectPhone(app);
  const upload = startUpload(phone, { 'Content-Length': 1000 });
  await vi.waitUntil(() => phone.account.activeUploadCount === 1);

  upload.on('error', () => undefined).destroy();
  await vi.waitUntil(() => phone.account.activeUploadCount === 0);

  expect(phone.account.files).toEqual([]);
});

test('a backup over the limit is refused before it is read', async () => {
  const phone = await connectPhone(app);

  const upload = startUpload(phone, { 'Content-Length': MAX_BACKUP_BYTES + 1 });

  expect(await waitForStatus(upload)).toBe(413);
});

test('an upload without a length is refused', async () => {
  const phone = await connectPhone(app);

  expect(await waitForStatus(startUpload(phone, {}))).toBe(411);
});

test('uploads are rate limited for each backup token', async () => {
  const limitedApp = await createBackupTestApp({
    getMaxRequestCount: (limit) => (limit.name === 'backupTransfer' ? 1 : limit.maxRequestCount),
  });
  onTestFinished(limitedApp.close);
  const phone = await connectPhone(limitedApp);
  const otherPhone = await connectPhone(limitedApp);
  await phone.uploadBackup();

  expect((await phone.sendBackup()).status).toBe(429);
  expect((await otherPhone.sendBackup()).status).toBe(201);
});
