import { createHash, randomUUID } from 'node:crypto';

import express, { Router } from 'express';
import { z } from 'zod';

import { DRIVE_APP_DATA_SCOPE } from '../../src/backup/google/googleSettings.js';
import type { FakeGoogleAccount, FakeGoogleState } from './FakeGoogleState.js';
import { renderConsentPage } from './pages.js';

export const FAKE_GOOGLE_CLIENT = { clientId: 'fake-client-id', clientSecret: 'fake-secret' };

const authorizationQuerySchema = z.object({
  client_id: z.literal(FAKE_GOOGLE_CLIENT.clientId),
  redirect_uri: z.url(),
  response_type: z.literal('code'),
  scope: z.literal(DRIVE_APP_DATA_SCOPE),
  state: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
  access_type: z.literal('offline'),
  prompt: z.string().includes('consent'),
});

const consentFormSchema = z.object({
  emailAddress: z.email(),
  isScopeGranted: z.stringbool().default(false),
  decision: z.enum(['allow', 'deny']),
});

const clientSchema = z.object({
  client_id: z.literal(FAKE_GOOGLE_CLIENT.clientId),
  client_secret: z.literal(FAKE_GOOGLE_CLIENT.clientSecret),
});

const grantSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    code: z.string(),
    code_verifier: z.string(),
    redirect_uri: z.string(),
  }),
  z.object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);

interface Consent {
  account: FakeGoogleAccount;
  scope: string;
  query: z.infer<typeof authorizationQuerySchema>;
}

function issueAccessToken(account: FakeGoogleAccount, scope: string): object {
  const accessToken = `access-${randomUUID()}`;
  account.accessTokens.add(accessToken);
  return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer', scope };
}

/** Google's consent page and token endpoint. */
export function createOAuthRouter(state: FakeGoogleState): Router {
  const consentsByCode = new Map<string, Consent>();

  /** Returns the token response, or null if the grant is invalid. */
  function redeemGrant(grant: z.infer<typeof grantSchema>): object | null {
    if (grant.grant_type === 'refresh_token') {
      const account = state
        .listAccounts()
        .find(({ refreshTokens }) => refreshTokens.has(grant.refresh_token));
      return account === undefined ? null : issueAccessToken(account, DRIVE_APP_DATA_SCOPE);
    }

    const consent = consentsByCode.get(grant.code);
    consentsByCode.delete(grant.code);
    const codeChallenge = createHash('sha256').update(grant.code_verifier).digest('base64url');
    if (consent?.query.code_challenge !== codeChallenge) return null;
    if (consent.query.redirect_uri !== grant.redirect_uri) return null;

    const refreshToken = `refresh-${randomUUID()}`;
    consent.account.refreshTokens.add(refreshToken);
    return { ...issueAccessToken(consent.account, consent.scope), refresh_token: refreshToken };
  }

  const router = Router();

  router.get('/o/oauth2/v2/auth', (request, response) => {
    authorizationQuerySchema.parse(request.query);
    response.send(renderConsentPage(`${request.baseUrl}/controls`));
  });

  router.post('/o/oauth2/v2/auth', express.urlencoded(), (request, response) => {
    const query = authorizationQuerySchema.parse(request.query);
    const form = consentFormSchema.parse(request.body);
    const redirectUrl = new URL(query.redirect_uri);
    redirectUrl.searchParams.set('state', query.state);
    if (form.decision === 'deny') {
      redirectUrl.searchParams.set('error', 'access_denied');
    } else {
      const code = `code-${randomUUID()}`;
      const scope = form.isScopeGranted ? query.scope : '';
      consentsByCode.set(code, { account: state.getAccount(form.emailAddress), scope, query });
      redirectUrl.searchParams.set('code', code);
    }
    response.redirect(redirectUrl.href);
  });

  router.post('/token', express.urlencoded(), (request, response) => {
    if (!clientSchema.safeParse(request.body).success) {
      response.status(401).json({ error: 'invalid_client' });
      return;
    }
    const tokens = redeemGrant(grantSchema.parse(request.body));
    if (tokens === null) response.status(400).json({ error: 'invalid_grant' });
    else response.json(tokens);
  });

  return router;
}
