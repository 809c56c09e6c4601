import type { MonthlyStatistics } from './monthlyStatistics.js';
import { collectValues, getReportFacts } from './reportFacts.js';

const APP_TERMS = ['Want to Read', 'Oncemore'];

/** The titles, names, tags, notes and months that a report's text can quote. */
export function listPhrases(statistics: MonthlyStatistics): string[] {
  return [...collectValues(getReportFacts(statistics)), ...APP_TERMS]
    .filter((value) => typeof value === 'string')
    .filter((phrase) => phrase.trim() !== '');
}

/** Matches the longest of `phrases` as whole words, in any case. */
export function createPhrasePattern(phrases: string[]): RegExp {
  const alternatives = phrases
    .map((phrase) => phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .sort((first, second) => second.length - first.length)
    .join('|');
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${alternatives})(?![\\p{L}\\p{N}])`, 'giu');
}
