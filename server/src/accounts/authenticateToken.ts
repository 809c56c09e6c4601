import { eq } from 'drizzle-orm';

import type { CoreDependencies } from '../dependencies.js';
import { hashToken } from '../security/tokens.js';
import { sessions } from './schema.js';

export interface Session {
  id: string;
  userId: string;
}

/** Returns the session of a bearer token, or null when the token is unknown. */
export async function authenticateToken(
  { database }: CoreDependencies,
  token: string,
): Promise<Session | null> {
  const [session] = await database
    .select({ id: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashToken(token)));
  return session ?? null;
}
