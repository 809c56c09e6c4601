import { generateCode, hashToken } from '../security/tokens.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 120 bits. */
const RECOVERY_CODE_LENGTH = 24;

const INVITE_CODE_LENGTH = 8;

export function generateInviteCode(): string {
  return generateCode(CROCKFORD_ALPHABET, INVITE_CODE_LENGTH);
}

/** Joins groups of four characters with hyphens. */
export function formatCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

export function generateRecoveryCode(): string {
  return formatCode(generateCode(CROCKFORD_ALPHABET, RECOVERY_CODE_LENGTH));
}

/** Ignores case, character width, spaces and hyphens, and reads O as 0 and I or L as 1. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

export function hashCode(input: string): string {
  return hashToken(normalizeCode(input));
}
