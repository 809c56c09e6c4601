import { generateKeyPairSync } from 'node:crypto';

import express from 'express';
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';

import type { GooglePlayOptions } from '../../src/billing/google/createGooglePlayClient.js';
import { startHttpServer } from '../support/startHttpServer.js';

export const PACKAGE_NAME = 'app.oncemore';

const ACCESS_TOKEN = 'play-access-token';
const SERVICE_ACCOUNT_EMAIL = 'server@oncemore.test';
const PUSH_EMAIL = 'push@oncemore.test';
const PUSH_AUDIENCE = 'https://oncemore.test/notifications/google';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pushKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export interface FakePlay {
  options: Omit<GooglePlayOptions, 'clock'>;
  /** `SubscriptionPurchaseV2` bodies by purchase token. */
  subscriptions: Map<string, object>;
  acknowledgements: { productId: string; token: string }[];
  isUnavailable: boolean;
  tokenRequestCount: number;
  signPushToken(claims?: JWTPayload): Promise<string>;
}

/** Serves the token endpoint, the Play API and Pub/Sub's keys until the current test ends. */
export async function startFakePlay(): Promise<FakePlay> {
  const app = express();
  const url = await startHttpServer(app);
  const play: FakePlay = {
    options: {
      apiUrl: url,
      packageName: PACKAGE_NAME,
      serviceAccountKey: {
        client_email: SERVICE_ACCOUNT_EMAIL,
        private_key: serviceAccountKeys.privateKey,
        token_uri: `${url}/token`,
      },
      push: { jwksUrl: `${url}/certs`, audience: PUSH_AUDIENCE, serviceAccountEmail: PUSH_EMAIL },
    },
    subscriptions: new Map(),
    acknowledgements: [],
    isUnavailable: false,
    tokenRequestCount: 0,
    signPushToken: (claims) =>
      new SignJWT({ aud: PUSH_AUDIENCE, email: PUSH_EMAIL, email_verified: true, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .setIssuer('https://accounts.google.com')
        .setExpirationTime('1h')
        .sign(pushKeys.privateKey),
  };

  app.get('/certs', async (_request, response) => {
    response.json({ keys: [await exportJWK(pushKeys.publicKey)] });
  });

  app.post('/token', express.urlencoded(), async (request, response) => {
    play.tokenRequestCount += 1;
    const form = request.body as { grant_type: string; assertion: string };
    const { payload } = await jwtVerify(form.assertion, serviceAccountKeys.publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: `${url}/token`,
    });
    const isValid =
      form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (isValid) response.json({ access_token: ACCESS_TOKEN, expires_in: 3599 });
    else response.status(400).json({ error: 'invalid_grant' });
  });

  app.use((request, response, next) => {
    if (play.isUnavailable) response.sendStatus(503);
    else if (request.headers.authorization === `Bearer ${ACCESS_TOKEN}`) next();
    else response.sendStatus(401);
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = play.subscriptions.get(request.params.token);
    if (subscription) response.json(subscription);
    else response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
  });

  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request: express.Request<{ productId: string; token: string }>, response) => {
      const { productId, token } = request.params;
      play.acknowledgements.push({ productId, token });
      play.subscriptions.set(token, {
        ...play.subscriptions.get(token),
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      });
      response.sendStatus(204);
    },
  );

  return play;
}
