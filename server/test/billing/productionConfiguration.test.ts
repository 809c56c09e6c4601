import { X509Certificate } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { APPLE_ROOT_CERTIFICATE } from '../../src/billing/apple/appleRootCertificate.js';
import { createBillingDependencies } from '../../src/billing/module.js';
import type { Environment } from '../../src/config.js';
import { createReportsDependencies } from '../../src/reports/module.js';
import { createTestAccount } from '../support/accounts.js';
import { createInputDirectory } from '../support/createInputDirectory.js';
import { createTestApp } from '../support/createTestApp.js';
import { createTransaction } from './appStoreFixtures.js';
import { APP_APPLE_ID, BUNDLE_ID, createAppleSigner } from './createAppleSigner.js';
import { submitPurchase } from './requests.js';

const APPLE_VARIABLES = { APPLE_BUNDLE_ID: BUNDLE_ID, APPLE_APP_ID: String(APP_APPLE_ID) };
const MODEL_VARIABLES = { REPORT_MODEL_URL: 'http://127.0.0.1:1', REPORT_MODEL_NAME: 'model' };

const directory = createInputDirectory();

async function startConfiguredApp(environment: Environment) {
  const app = await createTestApp({
    overrideDependencies: (core) => ({
      billing: createBillingDependencies(environment, core),
      reports: createReportsDependencies(environment),
    }),
  });
  onTestFinished(app.close);
  return app;
}

it('pins Apple Root CA - G3', () => {
  const fingerprint = new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256;

  expect(fingerprint.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});

it('refuses a transaction from a generated chain', async () => {
  const app = await startConfiguredApp(APPLE_VARIABLES);
  const account = await createTestAccount(app);
  const token = await (await createAppleSigner()).sign(createTransaction(account));

  const response = await submitPurchase(app, account, { store: 'apple', token });

  expect(response.status).toBe(422);
});

it.each([
  ['no store', MODEL_VARIABLES, 'apple', []],
  ['only the other store', { ...APPLE_VARIABLES, ...MODEL_VARIABLES }, 'google', []],
  ['a store and no model', APPLE_VARIABLES, 'apple', ['silver']],
  [
    'a store and a model',
    { ...APPLE_VARIABLES, ...MODEL_VARIABLES },
    'apple',
    ['silver', 'gold', 'platinum'],
  ],
])('offers the tiers that it can deliver with %s', async (_name, environment, store, expected) => {
  const app = await startConfiguredApp(environment);

  const response = await app.request.get('/tiers').query({ store });

  expect(response.body.tiers).toEqual(expected);
});

it.each([
  [{ APPLE_BUNDLE_ID: BUNDLE_ID }, 'APPLE_APP_ID'],
  [{ GOOGLE_PLAY_PACKAGE_NAME: BUNDLE_ID }, 'GOOGLE_PLAY_KEY_FILE'],
  [{ REPORT_MODEL_URL: MODEL_VARIABLES.REPORT_MODEL_URL }, 'REPORT_MODEL_NAME'],
])('names the variable that %o lacks', async (environment, expectedName) => {
  const { dependencies } = await startConfiguredApp({});

  expect(() => {
    createBillingDependencies(environment, dependencies);
    createReportsDependencies(environment);
  }).toThrow(expectedName);
});

it('names GOOGLE_PLAY_KEY_FILE when its private key is truncated', async () => {
  const { dependencies } = await startConfiguredApp({});
  const key = {
    client_email: 'server@oncemore.test',
    private_key: 'MIIE',
    token_uri: 'https://oncemore.test/token',
  };
  const environment = {
    GOOGLE_PLAY_PACKAGE_NAME: BUNDLE_ID,
    GOOGLE_PLAY_KEY_FILE: await directory.writeFile('key.json', JSON.stringify(key)),
    GOOGLE_PLAY_PUSH_EMAIL: 'push@oncemore.test',
  };

  expect(() => createBillingDependencies(environment, dependencies)).toThrow(
    'GOOGLE_PLAY_KEY_FILE',
  );
});
