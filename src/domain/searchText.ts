const NON_ASCII = /[^ -~]/;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const PLAIN_WORDS = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
const APOSTROPHES = /['‘’ʼ`´]/g;
const OTHER_CHARACTERS = /[^a-z0-9 ]+/g;
const PUNCTUATION = /[^\p{L}\p{N}\p{M}]+/gu;

/** Removes differences of case, character width, Latin accents and kana script. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Replaces each run of characters other than letters, digits, marks and spaces. */
export function replacePunctuation(foldedText: string, replacement: string): string {
  // Babel expands PUNCTUATION to thousands of ranges, which Hermes tries for each character.
  return foldedText.replace(OTHER_CHARACTERS, (run) => run.replace(PUNCTUATION, replacement));
}

/** Folds `text` and reduces it to words separated by one space. The server does the same. */
export function normalizeSearchText(text: string): string {
  const foldedText = foldText(text);
  if (PLAIN_WORDS.test(foldedText)) return foldedText;
  return replacePunctuation(foldedText.replace(APOSTROPHES, ''), ' ').replace(/ {2,}/g, ' ').trim();
}
