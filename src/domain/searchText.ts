const NON_ASCII = /[^ -~]/;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const APOSTROPHES = /['‘’ʼ`´]/g;
const SEPARATORS = /[^\p{L}\p{N}\p{M}]+/gu;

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

/** Folds `text` and reduces it to words separated by one space. The server does the same. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}
