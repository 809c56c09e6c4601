import { createHash, randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { createFakeBackupSettings } from '../../dev/backupStandIns.js';
import { createFakeGoogle } from '../../dev/google/createFakeGoogle.js';
import type { FakeGoogleAccount } from '../../dev/google/FakeGoogleState.js';
import type { BackupSummary } from '../../src/backup/apiSchemas.js';
import { closeHttpServer, openHttpServer } from '../../src/http/httpServer.js';
import { generateToken } from '../../src/security/tokens.js';
import { createTestApp, type TestAppOptions } from '../support/createTestApp.js';

export type BackupTestApp = Awaited<ReturnType<typeof createBackupTestApp>>;
export type ConnectedPhone = Awaited<ReturnType<typeof connectPhone>>;

/** The API with a fake Google whose accounts the test can inspect. */
export async function createBackupTestApp(options: TestAppOptions = {}) {
  const google = createFakeGoogle();
  const googleServer = await openHttpServer('127.0.0.1', 0);
  googleServer.on('request', express().use(google.router));
  const googleUrl = `http://127.0.0.1:${(googleServer.address() as AddressInfo).port}`;
  const app = await createTestApp({
    overrideDependencies: ({ config }) => ({
      backup: { settings: createFakeBackupSettings(config.publicUrl, googleUrl) },
    }),
    ...options,
  });
  return {
    ...app,
    createGoogleAccount: () => google.state.getAccount(`${randomUUID()}@example.com`),
    close: async () => {
      await app.close();
      await closeHttpServer(googleServer);
    },
  };
}

export async function startAuthorization(app: BackupTestApp) {
  const codeVerifier = generateToken();
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const response = await app.request.post('/backup/authorizations').send({ codeChallenge });
  const { authorizationUrl } = response.body as { authorizationUrl: string };
  return { authorizationUrl, codeVerifier };
}

async function getRedirectUrl(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  return response.headers.get('Location') ?? '';
}

/** Submits the consent page and returns the callback URL that Google redirects to. */
export function submitConsent(
  authorizationUrl: string,
  account: FakeGoogleAccount,
  { decision = 'allow', isScopeGranted = true } = {},
): Promise<string> {
  const body = new URLSearchParams({
    emailAddress: account.emailAddress,
    decision,
    isScopeGranted: String(isScopeGranted),
  });
  return getRedirectUrl(authorizationUrl, { method: 'POST', body });
}

/** Returns the deep link that the server redirects to. */
export function openCallback(callbackUrl: string): Promise<string> {
  return getRedirectUrl(callbackUrl);
}

/** Completes the consent flow and returns the body of the exchange request. */
export async function completeConsent(
  app: BackupTestApp,
  account = app.createGoogleAccount(),
  consent: { isScopeGranted?: boolean } = {},
) {
  const { authorizationUrl, codeVerifier } = await startAuthorization(app);
  const deepLink = await openCallback(await submitConsent(authorizationUrl, account, consent));
  return { code: new URL(deepLink).searchParams.get('code') ?? '', codeVerifier };
}

export async function connectPhone(app: BackupTestApp, account = app.createGoogleAccount()) {
  const exchange = await completeConsent(app, account);
  const response = await app.request.post('/backup/connection').send(exchange).expect(201);
  const { token } = response.body as { token: string };
  const sendRequest = (method: 'get' | 'post' | 'put' | 'delete', path: string) =>
    app.request[method](path).auth(token, { type: 'bearer' });
  const sendBackup = (text = '{}', readingCount = 10) =>
    sendRequest('post', '/backup/files')
      .query({ childCount: 1, bookCount: 2, readingCount, readingTotal: 1000 })
      .type('application/octet-stream')
      .send(Buffer.from(text));

  return {
    account,
    token,
    sendRequest,
    sendBackup,
    uploadBackup: async (text?: string, readingCount?: number) =>
      (await sendBackup(text, readingCount).expect(201)).body as BackupSummary,
    listBackups: async () => {
      const list = await sendRequest('get', '/backup/files').expect(200);
      return (list.body as { backups: BackupSummary[] }).backups;
    },
    listDriveFiles: (kind: string) =>
      account.files.filter((file) => file.appProperties.kind === kind),
  };
}
