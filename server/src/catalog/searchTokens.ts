// Tokens are built here and cast to tsvector and tsquery, because PostgreSQL's parser does not
// segment Japanese. Normalized text holds only letters, marks and digits, so none needs escaping.
import { normalizeSearchText } from './searchText.js';

const CJK_CHARACTER =
  '[\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}\\p{Script=Hangul}ー]';
const CJK_START = new RegExp(`^${CJK_CHARACTER}`, 'u');
const SPACE_WITHIN_CJK = new RegExp(`(?<=${CJK_CHARACTER}) (?=${CJK_CHARACTER})`, 'gu');
const WORD = new RegExp(`${CJK_CHARACTER}+|(?:(?!${CJK_CHARACTER})\\S){1,40}`, 'gu');

/** Prefixes up to this length are indexed as tokens; a prefix scan over them would be slow. */
const MAX_INDEXED_PREFIX_LENGTH = 4;
const MAX_QUERY_WORD_COUNT = 12;
const MAX_TITLE_KEY_LENGTH = 100;
const STOP_WORDS = new Set(['a', 'an', 'and', 'by', 'of', 'the']);

/** Splits normalized text into words. A run of CJK characters is one word. */
function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORD) ?? [];
}

/** Japanese picture books space their titles freely, so indexed CJK runs continue across spaces. */
export function getIndexedWords(text: string): string[] {
  return splitWords(normalizeSearchText(text).replace(SPACE_WITHIN_CJK, ''));
}

/** Returns the words that a result must contain: all but stop words, unless none would remain. */
export function getQueryWords(query: string): string[] {
  const words = [...new Set(splitWords(normalizeSearchText(query)))];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).slice(0, MAX_QUERY_WORD_COUNT);
}

function getBigrams(characters: string[]): string[] {
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

function getWordTokens(word: string): string[] {
  const characters = Array.from(word);
  if (CJK_START.test(word)) return [...characters, ...getBigrams(characters)];
  const prefixes = characters
    .slice(0, MAX_INDEXED_PREFIX_LENGTH)
    .map((_, index) => `${characters.slice(0, index + 1).join('')}*`);
  return [word, ...prefixes];
}

export function buildTsvector(words: string[]): string {
  return [...new Set(words.flatMap(getWordTokens))].join(' ');
}

function buildWordCondition(word: string): string {
  const characters = Array.from(word);
  if (CJK_START.test(word)) {
    return characters.length === 1 ? word : getBigrams(characters).join('&');
  }
  return characters.length <= MAX_INDEXED_PREFIX_LENGTH ? `${word}*` : `${word}:*`;
}

/** Matches books that have every word as a prefix, or one of that word's `corrections`. */
export function buildTsquery(words: string[], corrections?: Map<string, string[]>): string {
  return words
    .map((word) => `(${[buildWordCondition(word), ...(corrections?.get(word) ?? [])].join('|')})`)
    .join('&');
}

/** Equal for titles that differ only in normalization, spacing, "&" or a leading article. */
export function buildTitleKey(title: string): string {
  const key = normalizeSearchText(title.replaceAll('&', ' and '))
    .replace(/^(the|an?) /, '')
    .replaceAll(' ', '');
  return Array.from(key).slice(0, MAX_TITLE_KEY_LENGTH).join('');
}

/** Removes a subtitle or a series note, as in "Title: Subtitle" and "Title (Series, #1)". */
export function getMainTitle(title: string): string {
  return title.replace(/(?<=.)(: | \(|[：（]).*/, '');
}
