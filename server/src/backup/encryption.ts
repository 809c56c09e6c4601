import { compactDecrypt, CompactEncrypt } from 'jose';

export const ENCRYPTION_KEY_BYTES = 32;

/** Encrypts `secret` with AES-256-GCM into a compact JWE. */
export function encryptSecret(secret: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

/** Rejects with `JWEDecryptionFailed` if `ciphertext` was encrypted with another key. */
export async function decryptSecret(ciphertext: string, key: Uint8Array): Promise<string> {
  const { plaintext } = await compactDecrypt(ciphertext, key);
  return new TextDecoder().decode(plaintext);
}
