import { readFileSync } from 'node:fs';

import { z } from 'zod';

import {
  ConfigurationError,
  type Environment,
  hasAnyVariable,
  parseEnvironment,
} from '../config.js';
import type { CoreDependencies } from '../dependencies.js';
import { APPLE_ROOT_CERTIFICATE } from './apple/appleRootCertificate.js';
import { createAppStoreClient } from './apple/createAppStoreClient.js';
import {
  type ServiceAccountKey,
  serviceAccountKeySchema,
} from './google/createAccessTokenProvider.js';
import { createGooglePlayClient } from './google/createGooglePlayClient.js';
import type { StoreClient, StoreClients } from './StoreClient.js';

const appleConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string({ error: 'is required to sell on the App Store' }),
  APPLE_APP_ID: z.coerce.number({ error: "must be the app's numeric Apple ID" }).int().positive(),
  APPLE_ALLOW_SANDBOX: z.stringbool().default(false),
});

const googleConfigSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string({ error: 'is required to sell on Google Play' }),
  GOOGLE_PLAY_KEY_FILE: z.string({ error: "must be the path of a service account's JSON key" }),
  GOOGLE_PLAY_PUSH_EMAIL: z.email({ error: "must be the push subscription's service account" }),
});

function readServiceAccountKey(path: string): ServiceAccountKey {
  try {
    return serviceAccountKeySchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch {
    // The cause is dropped because a JSON syntax error quotes part of the key.
    throw new ConfigurationError(
      `GOOGLE_PLAY_KEY_FILE: cannot read a service account's JSON key from ${path}.`,
    );
  }
}

function createAppleClient(environment: Environment): StoreClient {
  const variables = parseEnvironment(appleConfigSchema, environment);
  return createAppStoreClient({
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    bundleId: variables.APPLE_BUNDLE_ID,
    appAppleId: variables.APPLE_APP_ID,
    allowSandbox: variables.APPLE_ALLOW_SANDBOX,
  });
}

function createGoogleClient(environment: Environment, core: CoreDependencies): StoreClient {
  const variables = parseEnvironment(googleConfigSchema, environment);
  return createGooglePlayClient({
    apiUrl: 'https://androidpublisher.googleapis.com',
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccountKey: readServiceAccountKey(variables.GOOGLE_PLAY_KEY_FILE),
    push: {
      jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
      audience: `${core.config.publicUrl}/notifications/google`,
      serviceAccountEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
    },
    clock: core.clock,
  });
}

/** A store with none of its variables is left out. One with only some is a configuration error. */
export function createStoreClients(environment: Environment, core: CoreDependencies): StoreClients {
  const clients: StoreClients = {};
  if (hasAnyVariable(appleConfigSchema, environment)) {
    clients.apple = createAppleClient(environment);
  }
  if (hasAnyVariable(googleConfigSchema, environment)) {
    clients.google = createGoogleClient(environment, core);
  }
  return clients;
}
