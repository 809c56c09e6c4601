export type TokenName = 'session' | 'recoveryCode' | 'backup' | 'backupCodeVerifier';

/** Secrets that stay on this phone and are excluded from its system backup. */
export interface TokenStore {
  getToken(name: TokenName): Promise<string | null>;
  setToken(name: TokenName, value: string): Promise<void>;
  removeToken(name: TokenName): Promise<void>;
}
