import { hasWrongCheckDigit, normalizeIsbn } from '../isbn';
import { type Mood, MOODS } from '../records';

const MOOD_NAMES = ['upset', 'restless', 'okay', 'happy', 'loved it'];
const ZERO_DECIMALS = /[.,]0{1,2}$/;

/** Reads "3", "3.0", "1,200", "3 times" and "x3". Returns null for anything else. */
export function parseCount(text: string): number | null {
  const digits = text
    .normalize('NFKC')
    .replace(/^[x×] ?| ?(?:times?|[x×回])$/i, '')
    .replace(ZERO_DECIMALS, '');
  // A count has no fraction, so "1.200" and "1,200" are the same number.
  if (!/^(?:\d+|[1-9]\d{0,2}(?:[,.' ]\d{3})+)$/.test(digits)) return null;
  return Number(digits.replace(/\D/g, ''));
}

/** Reads "4", "4/5", "★★★★" and the names that the app shows. Returns null for anything else. */
export function parseMood(text: string): Mood | null {
  const moodText = text.normalize('NFKC').toLowerCase();
  const digitText = moodText.replace(/ ?(?:\/ ?5|stars?)$/, '').replace(ZERO_DECIMALS, '');
  const starCount = moodText.match(/[★⭐]/g)?.length;
  return (
    MOODS.find(
      (mood) =>
        digitText === String(mood) || mood === starCount || moodText === MOOD_NAMES[mood - 1],
    ) ?? null
  );
}

/** Also handles an ISBN that a spreadsheet has treated as a number. */
export function parseIsbn(text: string): string | null {
  const isbnText = text.replace(/^'/, '').replace(ZERO_DECIMALS, '');
  // 9.78031E+12, saved again, becomes 9780310000000. It would join unrelated books.
  if (/^\d{7}0{6}$/.test(isbnText)) return null;
  if (!/^\d{7,9}$/.test(isbnText)) return normalizeIsbn(isbnText);
  const paddedText = isbnText.padStart(10, '0');
  return hasWrongCheckDigit(paddedText) ? null : normalizeIsbn(paddedText);
}
