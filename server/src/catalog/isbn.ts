const ISBN_LABEL = /^isbn(?:-1[03](?=[:\s]))?:?/i;
const SEPARATORS = /[\s\p{Pd}−ー]/gu;

/** Appends the EAN-13 check digit to 12 digits. */
export function appendCheckDigit(digits: string): string {
  let sum = 0;
  for (let index = 0; index < digits.length; index += 1) {
    sum += Number(digits[index]) * (index % 2 === 0 ? 1 : 3);
  }
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** Returns the 13 digits of an ISBN-13 or ISBN-10, or null. The check digit is not verified. */
export function normalizeIsbn(text: string): string | null {
  const characters = text.normalize('NFKC').trim().replace(ISBN_LABEL, '').replace(SEPARATORS, '');
  if (/^97[89]\d{10}$/.test(characters)) return characters;
  if (/^\d{9}[\dX]$/i.test(characters)) return appendCheckDigit(`978${characters.slice(0, 9)}`);
  return null;
}
