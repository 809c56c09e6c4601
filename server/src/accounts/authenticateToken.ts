import { sql } from 'drizzle-orm';

import { prepareStatement } from '../database/preparedStatement.js';
import type { CoreDependencies } from '../dependencies.js';
import { hashToken } from '../security/tokens.js';
import { sessions } from './schema.js';

export interface Session {
  id: string;
  userId: string;
}

const selectSession = prepareStatement<{ tokenHash: string }, Session>(
  'select_session',
  sql`select id, user_id as "userId" from ${sessions}
    where token_hash = ${sql.placeholder('tokenHash')}`,
);

/** Returns the session of a bearer token, or null when the token is unknown. */
export async function authenticateToken(
  { database }: CoreDependencies,
  token: string,
): Promise<Session | null> {
  const { rows } = await selectSession(database, { tokenHash: hashToken(token) });
  return rows[0] ?? null;
}
