import { createHash, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Returns `length` characters drawn uniformly from `alphabet`. */
export function generateCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Returns the SHA-256 digest as hex. Only for random secrets; it is too fast for passwords. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
