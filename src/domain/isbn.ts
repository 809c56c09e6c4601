const ISBN_LABEL = /^ISBN(?:-?1[03](?=[:\s]))?:?/;
const SEPARATORS = /[\s\p{Pd}−ー]/gu;

function computeCheckDigit(firstTwelveDigits: string): number {
  const sum = [...firstTwelveDigits].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return (10 - (sum % 10)) % 10;
}

function compactIsbn(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(ISBN_LABEL, '')
    .replace(SEPARATORS, '');
}

/**
 * Returns 13 digits that start with 978 or 979, or null. An ISBN-10 is converted. The check digit
 * is not validated, because some books are printed with a wrong one.
 */
export function normalizeIsbn(text: string): string | null {
  const compactText = compactIsbn(text);
  if (/^97[89]\d{10}$/.test(compactText)) return compactText;
  if (!/^\d{9}[\dX]$/.test(compactText)) return null;
  const firstTwelveDigits = `978${compactText.slice(0, 9)}`;
  return `${firstTwelveDigits}${computeCheckDigit(firstTwelveDigits)}`;
}

/** True if `text` has the form of an ISBN-10 or ISBN-13 and its check digit does not match. */
export function hasWrongCheckDigit(text: string): boolean {
  if (normalizeIsbn(text) === null) return false;
  const compactText = compactIsbn(text);
  if (compactText.length === 13) {
    return computeCheckDigit(compactText.slice(0, 12)) !== Number(compactText[12]);
  }
  const sum = [...compactText].reduce(
    (total, digit, index) => total + (digit === 'X' ? 10 : Number(digit)) * (10 - index),
    0,
  );
  return sum % 11 !== 0;
}
