const LEADING_ARTICLE = /^(?:the|an?)\s+(?=\S)/i;

/** Returns the first letter or digit of `text` in upper case, else its first code point. */
export function getInitial(text: string): string {
  const normalizedText = text.normalize('NFC').trim();
  const [firstCodePoint = ''] = normalizedText;
  return (/[\p{L}\p{N}]/u.exec(normalizedText)?.[0] ?? firstCodePoint).toUpperCase();
}

export function getTitleInitial(title: string): string {
  return getInitial(title.trim().replace(LEADING_ARTICLE, ''));
}
