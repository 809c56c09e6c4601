import type { CoreDependencies } from '../dependencies.js';

export interface Session {
  userId: string;
}

/** Returns the session of a bearer token, or null when the token is unknown. */
export const authenticateToken: (
  dependencies: CoreDependencies,
  token: string,
) => Promise<Session | null> = () => Promise.resolve(null);
