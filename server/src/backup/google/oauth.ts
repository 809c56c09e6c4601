import { z } from 'zod';

import { DRIVE_APP_DATA_SCOPE, type GoogleSettings } from './googleSettings.js';
import { parseGoogleResponse, requestGoogle, retryTransientFailures } from './requestGoogle.js';

const refreshResponseSchema = z.object({ access_token: z.string() });

const exchangeResponseSchema = refreshResponseSchema.extend({
  refresh_token: z.string(),
  scope: z.string(),
});

export interface GoogleTokens {
  accessToken: string;
  refreshToken: string;
}

export function buildAuthorizationUrl(
  settings: GoogleSettings,
  request: { state: string; codeChallenge: string },
): string {
  const query = new URLSearchParams({
    client_id: settings.clientId,
    redirect_uri: settings.redirectUri,
    response_type: 'code',
    scope: DRIVE_APP_DATA_SCOPE,
    state: request.state,
    code_challenge: request.codeChallenge,
    code_challenge_method: 'S256',
    access_type: 'offline',
    // Without `consent`, only an account's first authorization returns a refresh token.
    prompt: 'select_account consent',
  });
  return `${settings.endpoints.authorizationUrl}?${query.toString()}`;
}

function requestTokens(settings: GoogleSettings, grant: Record<string, string>): Promise<Response> {
  const body = new URLSearchParams({
    client_id: settings.clientId,
    client_secret: settings.clientSecret,
    ...grant,
  });
  return retryTransientFailures(() =>
    requestGoogle(new URL(settings.endpoints.tokenUrl), { method: 'POST', body }),
  );
}

/** Returns null if the user consented without granting the Drive scope. */
export async function exchangeAuthorizationCode(
  settings: GoogleSettings,
  request: { code: string; codeVerifier: string },
): Promise<GoogleTokens | null> {
  const response = await requestTokens(settings, {
    grant_type: 'authorization_code',
    code: request.code,
    code_verifier: request.codeVerifier,
    redirect_uri: settings.redirectUri,
  });
  const body = await parseGoogleResponse(response, exchangeResponseSchema);
  if (!body.scope.split(' ').includes(DRIVE_APP_DATA_SCOPE)) return null;
  return { accessToken: body.access_token, refreshToken: body.refresh_token };
}

export async function refreshAccessToken(
  settings: GoogleSettings,
  refreshToken: string,
): Promise<string> {
  const response = await requestTokens(settings, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  return (await parseGoogleResponse(response, refreshResponseSchema)).access_token;
}
