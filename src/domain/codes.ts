/** Reads a typed invite or recovery code as the server does: O is 0, and I or L is 1. */
export function normalizeCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
}

/** Joins groups of four characters with hyphens. */
export function formatCode(input: string): string {
  return normalizeCode(input).replace(/.{4}(?=.)/g, '$&-');
}
