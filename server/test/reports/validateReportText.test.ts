import { expect, it } from 'vitest';

import { createTemplateReportGenerator } from '../../dev/createTemplateReportGenerator.js';
import type { ReportItem } from '../../src/reports/ReportGenerator.js';
import { validateReportText } from '../../src/reports/validateReportText.js';
import { MOON_BOOK_ID, PINES_BOOK_ID, sampleStatistics } from './sampleStatistics.js';

function createValidation(summary: string, highlights: ReportItem[] = []): () => void {
  return () => {
    validateReportText({ summary, highlights, suggestions: [] }, sampleStatistics);
  };
}

it.each([
  'You read 71 times in December, 12 more than in November.',
  'You read two fewer books than in November 2026.',
  'Hana loved “The Moon Forgot Her Slippers.” It scored 4.6 out of 5.',
  'Hana’s new find was "Ten Sleepy Pines", and bedtime books went over best.',
  'Bring back Doctor Duck (Again)! You last read it in August.',
  'Badger’s 365 Clouds, from Grandma, is waiting in Want to Read for January.',
])('accepts %s', (summary) => {
  expect(createValidation(summary)).not.toThrow();
});

it.each([
  'You read 72 times.',
  'You read eleven new books.',
  'The mood averaged 4.9.',
  'That makes 1,000 readings.',
  'Your best day had 13 readings.',
  'You read 365 times.',
])('rejects the number in %s', (summary) => {
  expect(createValidation(summary)).toThrow(/number .* is not in the statistics/);
});

it.each([
  'Try “the very hungry caterpillar” next.',
  'Try Goodnight Moon next.',
  'Goodnight Gorilla would suit you.',
  'Try *Matilda* next.',
  'Try "Ten Sleepy Pines at sea" next.',
  'Most stories were read by Dad.',
])('rejects the title or name in %s', (summary) => {
  expect(createValidation(summary)).toThrow(/title or name/);
});

it.each([
  'Hana is advanced for her age.',
  'Repeating a book can be a sign of autism.',
  'This supports healthy language development.',
  'Ask a pediatrician about the low moods.',
])('rejects the verdict in %s', (summary) => {
  expect(createValidation(summary)).toThrow(/medical or developmental/);
});

it('accepts an item with the count of its own book', () => {
  const highlight = { bookId: MOON_BOOK_ID, text: 'It made up 16 of your 71 readings.' };

  expect(createValidation('A good month.', [highlight])).not.toThrow();
});

it('rejects an item with the count of another book', () => {
  const highlight = { bookId: PINES_BOOK_ID, text: 'You read it 16 times.' };

  expect(createValidation('A good month.', [highlight])).toThrow(/number 16/);
});

it('rejects an item about a book that is not in the statistics', () => {
  const highlight = { bookId: '00000000-0000-4000-8000-000000000099', text: 'A favorite.' };

  expect(createValidation('A good month.', [highlight])).toThrow(/book .* is not in/);
});

it('accepts the report of the template stand-in', async () => {
  const report = await createTemplateReportGenerator().generateReport(sampleStatistics);

  expect(() => {
    validateReportText(report, sampleStatistics);
  }).not.toThrow();
});
