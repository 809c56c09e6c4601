import { createHash } from 'node:crypto';

import { and, eq, gt, isNull, lt } from 'drizzle-orm';

import { MINUTE_MS } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { generateToken, hashToken } from '../security/tokens.js';
import { decryptSecret, encryptSecret } from './encryption.js';
import { isGoogleError } from './google/GoogleError.js';
import {
  buildAuthorizationUrl,
  exchangeAuthorizationCode,
  type GoogleTokens,
} from './google/oauth.js';
import { backupAuthorizations } from './schema.js';
import { requireBackupSettings } from './settings.js';

const CONSENT_TIMEOUT_MS = 30 * MINUTE_MS;
const CODE_TIMEOUT_MS = 5 * MINUTE_MS;

/** The query of the deep link that ends the consent flow. */
export type CallbackResult = { code: string } | { error: 'declined' | 'expired' | 'failed' };

/** Returns the URL of Google's consent page. Google receives the app's `codeChallenge` too. */
export async function startAuthorization(
  dependencies: Dependencies,
  codeChallenge: string,
): Promise<string> {
  const { google } = requireBackupSettings(dependencies);
  const state = generateToken();
  await dependencies.database.insert(backupAuthorizations).values({
    stateHash: hashToken(state),
    codeChallenge,
    expiresAt: new Date(dependencies.clock.now().getTime() + CONSENT_TIMEOUT_MS),
  });
  return buildAuthorizationUrl(google, { state, codeChallenge });
}

/** Keeps Google's code on the server and issues a one-time code for the app in its place. */
export async function recordCallback(
  dependencies: Dependencies,
  query: { state?: string; code?: string; error?: string },
): Promise<CallbackResult> {
  const { encryptionKey } = requireBackupSettings(dependencies);
  if (query.error === 'access_denied') return { error: 'declined' };
  if (query.state === undefined || query.code === undefined) return { error: 'failed' };

  const now = dependencies.clock.now();
  const code = generateToken();
  const { rowCount } = await dependencies.database
    .update(backupAuthorizations)
    .set({
      codeHash: hashToken(code),
      encryptedGoogleCode: await encryptSecret(query.code, encryptionKey),
      expiresAt: new Date(now.getTime() + CODE_TIMEOUT_MS),
    })
    .where(
      and(
        eq(backupAuthorizations.stateHash, hashToken(query.state)),
        isNull(backupAuthorizations.codeHash),
        gt(backupAuthorizations.expiresAt, now),
      ),
    );
  return rowCount === 1 ? { code } : { error: 'expired' };
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    400,
    'invalid_backup_code',
    'code is unknown, used or expired, or codeVerifier does not match it.',
  );
}

/** Uses up the one-time `code`. A wrong `codeVerifier` leaves it usable by the right app. */
export async function redeemAuthorization(
  dependencies: Dependencies,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<GoogleTokens> {
  const { google, encryptionKey } = requireBackupSettings(dependencies);
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const [authorization] = await dependencies.database
    .delete(backupAuthorizations)
    .where(
      and(
        eq(backupAuthorizations.codeHash, hashToken(code)),
        eq(backupAuthorizations.codeChallenge, codeChallenge),
        gt(backupAuthorizations.expiresAt, dependencies.clock.now()),
      ),
    )
    .returning();
  if (!authorization?.encryptedGoogleCode) throw createInvalidCodeError();

  const googleCode = await decryptSecret(authorization.encryptedGoogleCode, encryptionKey);
  const tokens = await exchangeAuthorizationCode(google, { code: googleCode, codeVerifier }).catch(
    (error: unknown) => {
      throw isGoogleError(error, 'invalidGrant') ? createInvalidCodeError() : error;
    },
  );
  if (tokens !== null) return tokens;
  throw new ApiError(403, 'consent_declined', 'The user did not grant the drive.appdata scope.');
}

export async function deleteExpiredAuthorizations({
  database,
  clock,
}: Dependencies): Promise<void> {
  await database
    .delete(backupAuthorizations)
    .where(lt(backupAuthorizations.expiresAt, clock.now()));
}
