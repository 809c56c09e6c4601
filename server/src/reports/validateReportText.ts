import { listBooks, type MonthlyStatistics } from './monthlyStatistics.js';
import { collectValues, getReportFacts, getTotalFacts } from './reportFacts.js';
import type { ReportText } from './ReportGenerator.js';
import { createPhrasePattern, listPhrases } from './reportPhrases.js';

/** Its message names the rule and never quotes the text, because it is logged. */
export class InvalidReportError extends Error {
  override name = 'InvalidReportError';
}

/** "One" is absent because it is more often a pronoun than a count. */
const NUMBER_WORDS = new Map(
  Object.entries({
    twice: 2,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    dozen: 12,
    thirteen: 13,
    fourteen: 14,
    fifteen: 15,
    sixteen: 16,
    seventeen: 17,
    eighteen: 18,
    nineteen: 19,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
    hundred: 100,
    thousand: 1000,
  }),
);

const VERDICT_PATTERN =
  /\b(adhd|autis\w+|dyslexi\w+|diagnos\w+|disorders?|symptoms?|therap\w+|pediatric\w*|doctors?|anxiety|develop\w*|milestones?|delay(s|ed)?|gifted|iq|cognitive|(for|of) (his|her|their) age|(falling|lagging) behind|reading level)\b/i;
const QUOTATION_PATTERN = /[“"‘「『«]/;
const NUMERAL_PATTERN = /\d+(?:,\d{3})*(?:\.\d+)?/g;
const WORD_PATTERN = /\p{L}+/gu;
/** A capitalized word that does not start a sentence is a name or part of a title. */
const PROPER_NOUN_PATTERN = /(?<=[^.!?\s]\s+|[^\p{L}\s])\p{Lu}\p{L}+/gu;
const MASK = '§';
const QUOTED_MASK_PATTERN = /[“"'‘「『«](§[,.!?]*)[”"'」』»]/g;

function collectNumbers(facts: unknown): Set<number> {
  return new Set(
    collectValues(facts)
      .filter((value) => typeof value === 'number')
      .map(Math.abs),
  );
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

function listNumbers(text: string): number[] {
  const numerals = text.match(NUMERAL_PATTERN) ?? [];
  return [
    ...numerals.map((numeral) => Number(numeral.replaceAll(',', ''))),
    ...listWords(text).flatMap((word) => NUMBER_WORDS.get(word) ?? []),
  ];
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').replaceAll('’', "'");
}

/** Hides the family's own titles, names, tags and notes, such as the "Ten" in "Ten Sleepy Pines". */
function maskPhrases(text: string, phrases: string[]): string {
  const pattern = createPhrasePattern(phrases.map(normalizeText));
  return normalizeText(text)
    .replace(pattern, (phrase) => (/[.!?]$/.test(phrase) ? `${MASK}.` : MASK))
    .replace(QUOTED_MASK_PATTERN, '$1');
}

function validateSentences(text: string, phrases: string[], allowedNumbers: Set<number>): void {
  const maskedText = maskPhrases(text, phrases);
  const knownWords = new Set(phrases.flatMap(listWords));
  const properNouns = maskedText.match(PROPER_NOUN_PATTERN) ?? [];

  if (
    QUOTATION_PATTERN.test(maskedText) ||
    properNouns.some((word) => !knownWords.has(word.toLowerCase()))
  ) {
    throw new InvalidReportError('The text has a title or name that is not in the statistics.');
  }
  const unknownNumber = listNumbers(maskedText).find((number) => !allowedNumbers.has(number));
  if (unknownNumber !== undefined) {
    throw new InvalidReportError(`The number ${unknownNumber} is not in the statistics.`);
  }
  if (VERDICT_PATTERN.test(maskedText)) {
    throw new InvalidReportError('The text has a medical or developmental term.');
  }
}

/** Throws `InvalidReportError` if `report` has a book, name or number that `statistics` lacks. */
export function validateReportText(report: ReportText, statistics: MonthlyStatistics): void {
  const facts = getReportFacts(statistics);
  const phrases = listPhrases(statistics);

  validateSentences(report.summary, phrases, collectNumbers(facts));

  for (const { text, bookId } of [...report.highlights, ...report.suggestions]) {
    const bookFacts = listBooks(statistics).filter((book) => book.bookId === bookId);
    if (bookId !== null && bookFacts.length === 0) {
      throw new InvalidReportError(`The book ${bookId} is not in the statistics.`);
    }
    // An item about one book may not use the figures of another.
    const { newBookCount, waitingBookCount } = statistics;
    const itemFacts =
      bookId === null
        ? facts
        : [bookFacts, getTotalFacts(statistics), newBookCount, waitingBookCount];
    validateSentences(text, phrases, collectNumbers(itemFacts));
  }
}
