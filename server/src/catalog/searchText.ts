const LATIN_ACCENTS = /(?<=\p{Script=Latin})\p{M}+/gu;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const APOSTROPHES = /['‘’ʼ]/g;
const SEPARATORS = /(?:[^\p{L}\p{M}\p{N}]\p{M}*)+/gu;

/** Folds case, character width, Latin accents, katakana and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(KATAKANA, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ')
    .trim();
}
