import { eq, lt } from 'drizzle-orm';
import { errors as joseErrors } from 'jose';

import { DAY_MS } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { generateToken, hashToken } from '../security/tokens.js';
import { decryptSecret, encryptSecret } from './encryption.js';
import { DriveClient } from './google/DriveClient.js';
import { type GoogleTokens, refreshAccessToken } from './google/oauth.js';
import { backupConnections } from './schema.js';
import { requireBackupSettings } from './settings.js';

/** Google invalidates a refresh token after six months without use. */
const UNUSED_CONNECTION_TIMEOUT_MS = 190 * DAY_MS;

/** Stores Google's tokens and returns the backup token for the phone. */
export async function createConnection(
  dependencies: Dependencies,
  tokens: GoogleTokens,
): Promise<{ token: string; emailAddress: string | null }> {
  const { google, encryptionKey } = requireBackupSettings(dependencies);
  const drive = new DriveClient(google.endpoints.apiUrl, {
    accessToken: tokens.accessToken,
    refreshAccessToken: () => refreshAccessToken(google, tokens.refreshToken),
  });
  const emailAddress = await drive.getEmailAddress();

  const token = generateToken();
  await dependencies.database.insert(backupConnections).values({
    tokenHash: hashToken(token),
    encryptedRefreshToken: await encryptSecret(tokens.refreshToken, encryptionKey),
    encryptedAccessToken: await encryptSecret(tokens.accessToken, encryptionKey),
    refreshedAt: dependencies.clock.now(),
  });
  return { token, emailAddress };
}

/** Returns null if `token` is unknown, or if its connection was stored under another key. */
async function readGoogleTokens(
  dependencies: Dependencies,
  token: string,
): Promise<GoogleTokens | null> {
  const { encryptionKey } = requireBackupSettings(dependencies);
  const [connection] = await dependencies.database
    .select()
    .from(backupConnections)
    .where(eq(backupConnections.tokenHash, hashToken(token)));
  if (connection === undefined) return null;
  try {
    return {
      accessToken: await decryptSecret(connection.encryptedAccessToken, encryptionKey),
      refreshToken: await decryptSecret(connection.encryptedRefreshToken, encryptionKey),
    };
  } catch (error) {
    if (!(error instanceof joseErrors.JWEDecryptionFailed)) throw error;
    dependencies.logger.warn('BACKUP_ENCRYPTION_KEY does not decrypt a stored connection');
    return null;
  }
}

/** Returns null if the backup token `token` has no usable connection. */
export async function openDrive(
  dependencies: Dependencies,
  token: string,
): Promise<DriveClient | null> {
  const { google, encryptionKey } = requireBackupSettings(dependencies);
  const tokens = await readGoogleTokens(dependencies, token);
  if (tokens === null) return null;

  return new DriveClient(google.endpoints.apiUrl, {
    accessToken: tokens.accessToken,
    refreshAccessToken: async () => {
      const accessToken = await refreshAccessToken(google, tokens.refreshToken);
      await dependencies.database
        .update(backupConnections)
        .set({
          encryptedAccessToken: await encryptSecret(accessToken, encryptionKey),
          refreshedAt: dependencies.clock.now(),
        })
        .where(eq(backupConnections.tokenHash, hashToken(token)));
      return accessToken;
    },
  });
}

/**
 * Erases the stored tokens without calling Google's revocation endpoint. Revocation ends the grant
 * for all of the user's phones, and Drive can delete the data folder of an app that is removed.
 */
export async function deleteConnection({ database }: Dependencies, token: string): Promise<void> {
  await database.delete(backupConnections).where(eq(backupConnections.tokenHash, hashToken(token)));
}

export async function deleteUnusedConnections({ database, clock }: Dependencies): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - UNUSED_CONNECTION_TIMEOUT_MS);
  await database.delete(backupConnections).where(lt(backupConnections.refreshedAt, cutoff));
}
