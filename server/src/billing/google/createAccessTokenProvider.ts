import { createPrivateKey } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

/** The fields of a service account's JSON key file that authentication uses. */
export const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccountKey = z.infer<typeof serviceAccountKeySchema>;

export const GOOGLE_TIMEOUT_MS = 8000;

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Returns a function that gets a Play API access token (RFC 7523) and caches it until it expires. */
export function createAccessTokenProvider(key: ServiceAccountKey): () => Promise<string> {
  let cached: { accessToken: string; expiresAtMs: number } | null = null;

  return async function getAccessToken(): Promise<string> {
    if (cached && cached.expiresAtMs > Date.now()) return cached.accessToken;

    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(key.client_email)
      .setAudience(key.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(key.private_key);
    const response = await fetch(key.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`Google's token endpoint returned status ${response.status}.`);
    }

    const token = tokenResponseSchema.parse(await response.json());
    cached = {
      accessToken: token.access_token,
      expiresAtMs: Date.now() + (token.expires_in - EXPIRY_MARGIN_SECONDS) * 1000,
    };
    return cached.accessToken;
  };
}
