import { afterAll, expect, onTestFinished, test } from 'vitest';

import { revokeAccess } from '../../dev/google/FakeGoogleState.js';
import { deleteExpiredBackupCredentialsJob } from '../../src/backup/module.js';
import { backupAuthorizations, backupConnections } from '../../src/backup/schema.js';
import { requireBackupSettings } from '../../src/backup/settings.js';
import { DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { generateToken } from '../../src/security/tokens.js';
import {
  completeConsent,
  connectPhone,
  createBackupTestApp,
  openCallback,
  startAuthorization,
  submitConsent,
} from './backupTestApp.js';

const app = await createBackupTestApp();
afterAll(app.close);

function exchangeCode(body: { code: string; codeVerifier: string }) {
  return app.request.post('/backup/connection').send(body);
}

test('the consent page is asked for the application data scope only', async () => {
  const { authorizationUrl } = await startAuthorization(app);

  const scope = new URL(authorizationUrl).searchParams.get('scope');
  expect(scope).toBe('https://www.googleapis.com/auth/drive.appdata');
});

test('the one-time code is exchanged for a backup token without an account', async () => {
  const account = app.createGoogleAccount();

  const response = await exchangeCode(await completeConsent(app, account));

  expect(response.status).toBe(201);
  expect(response.body).toMatchObject({ emailAddress: account.emailAddress });
});

test('declined consent returns to the app with an error', async () => {
  const { authorizationUrl } = await startAuthorization(app);
  const account = app.createGoogleAccount();

  const callbackUrl = await submitConsent(authorizationUrl, account, { decision: 'deny' });

  expect(await openCallback(callbackUrl)).toBe('oncemore://backup/callback?error=declined');
});

test('consent without the Drive scope counts as declined', async () => {
  const exchange = await completeConsent(app, app.createGoogleAccount(), { isScopeGranted: false });

  const response = await exchangeCode(exchange);

  expect(response.body).toMatchObject({ error: { code: 'consent_declined' } });
});

test('a callback is accepted once', async () => {
  const { authorizationUrl } = await startAuthorization(app);
  const callbackUrl = await submitConsent(authorizationUrl, app.createGoogleAccount());
  await openCallback(callbackUrl);

  expect(await openCallback(callbackUrl)).toBe('oncemore://backup/callback?error=expired');
});

test('consent expires after 30 minutes', async () => {
  const { authorizationUrl } = await startAuthorization(app);
  const callbackUrl = await submitConsent(authorizationUrl, app.createGoogleAccount());
  app.clock.advance(30 * MINUTE_MS);

  expect(await openCallback(callbackUrl)).toBe('oncemore://backup/callback?error=expired');
});

test('a wrong code verifier is refused and leaves the code usable', async () => {
  const exchange = await completeConsent(app);

  const response = await exchangeCode({ ...exchange, codeVerifier: generateToken() });

  expect(response.body).toMatchObject({ error: { code: 'invalid_backup_code' } });
  expect((await exchangeCode(exchange)).status).toBe(201);
});

test('two simultaneous exchanges of one code yield one token', async () => {
  const exchange = await completeConsent(app);

  const responses = await Promise.all([exchangeCode(exchange), exchangeCode(exchange)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 400]);
});

test('the one-time code expires after 5 minutes', async () => {
  const exchange = await completeConsent(app);
  app.clock.advance(5 * MINUTE_MS);

  const response = await exchangeCode(exchange);

  expect(response.body).toMatchObject({ error: { code: 'invalid_backup_code' } });
});

test('no token appears in the database or the log', async () => {
  const { account, token } = await connectPhone(app);

  const rows = await app.database.select().from(backupConnections);
  const storedText = JSON.stringify(rows) + app.logLines.join('');

  const secrets = [token, ...account.refreshTokens, ...account.accessTokens];
  expect(secrets).toHaveLength(3);
  for (const secret of secrets) expect(storedText).not.toContain(secret);
});

test('an expired access token is refreshed once and then reused', async () => {
  const phone = await connectPhone(app);
  phone.account.accessTokens.clear();

  await phone.listBackups();
  await phone.listBackups();

  expect(phone.account.accessTokens.size).toBe(1);
});

test('revoked access asks the phone to reconnect', async () => {
  const phone = await connectPhone(app);
  revokeAccess(phone.account);

  const response = await phone.sendRequest('get', '/backup/files');

  expect(response.status).toBe(401);
  expect(response.body).toMatchObject({ error: { code: 'backup_disconnected' } });
});

test('a wrong client secret on the server does not disconnect the phone', async () => {
  const phone = await connectPhone(app);
  const { google } = requireBackupSettings(app.dependencies);
  const { clientSecret } = google;
  phone.account.accessTokens.clear();

  google.clientSecret = 'mistyped';
  const response = await phone.sendRequest('get', '/backup/files');
  google.clientSecret = clientSecret;

  expect(response.body).toMatchObject({ error: { code: 'google_unavailable' } });
  expect(await phone.listBackups()).toEqual([]);
});

test('a replaced encryption key asks the phone to reconnect', async () => {
  const phone = await connectPhone(app);
  requireBackupSettings(app.dependencies).encryptionKey = Buffer.alloc(32, 1);

  const response = await phone.sendRequest('get', '/backup/files');

  expect(response.body).toMatchObject({ error: { code: 'backup_disconnected' } });
});

test('a request without a backup token is refused', async () => {
  expect((await app.request.get('/backup/files')).status).toBe(401);
});

test('disconnecting invalidates the backup token', async () => {
  const phone = await connectPhone(app);

  await phone.sendRequest('delete', '/backup/connection').expect(204);

  expect((await phone.sendRequest('get', '/backup/files')).status).toBe(401);
});

test('disconnecting keeps the backups and the access of another phone', async () => {
  const oldPhone = await connectPhone(app);
  const newPhone = await connectPhone(app, oldPhone.account);
  const backup = await oldPhone.uploadBackup();

  await oldPhone.sendRequest('delete', '/backup/connection').expect(204);

  expect(await newPhone.listBackups()).toEqual([backup]);
});

test('the cleanup job keeps a connection that was used in the last six months', async () => {
  const phone = await connectPhone(app);
  app.clock.advance(180 * DAY_MS);

  await deleteExpiredBackupCredentialsJob.run(app.dependencies);

  expect(await phone.listBackups()).toEqual([]);
});

test('the cleanup job deletes abandoned authorizations and unused connections', async () => {
  await startAuthorization(app);
  await connectPhone(app);
  app.clock.advance(200 * DAY_MS);

  await deleteExpiredBackupCredentialsJob.run(app.dependencies);

  expect(await app.database.$count(backupAuthorizations)).toBe(0);
  expect(await app.database.$count(backupConnections)).toBe(0);
});

test('a server without Google credentials says so', async () => {
  const unconfiguredApp = await createBackupTestApp({
    overrideDependencies: () => ({ backup: { settings: null } }),
  });
  onTestFinished(unconfiguredApp.close);

  const response = await unconfiguredApp.request
    .post('/backup/authorizations')
    .send({ codeChallenge: generateToken() });

  expect(response.body).toMatchObject({ error: { code: 'backup_not_configured' } });
});
