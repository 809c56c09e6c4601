import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';

/** Returns a code verifier of RFC 7636: 108 unreserved characters with 366 random bits. */
export function createCodeVerifier(): string {
  return createUuid() + createUuid() + createUuid();
}

/** Returns the S256 challenge: the SHA-256 digest of `codeVerifier` in unpadded base64url. */
export function getCodeChallenge(codeVerifier: string): string {
  const digest = sha256(utf8ToBytes(codeVerifier));
  return fromByteArray(digest).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
