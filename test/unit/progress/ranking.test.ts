import type { LocalRecordLists } from '@/domain/library/library';
import { rankBooks, RANKING_PERIODS, type RankingPeriod } from '@/domain/ranking';

import {
  book,
  buildCountEntry,
  buildLibrary,
  buildReadings,
  buildTitledBook,
  shelf,
} from '../../fixtures/shelfRecords';

const NOW = '2026-06-15T19:30';

function getRanking(records: LocalRecordLists, period: RankingPeriod, now = NOW) {
  return rankBooks(buildLibrary(records), shelf.id, period, new Date(now)).map(
    (entry) => `${entry.rank}. ${entry.book.title}: ${entry.readingCount}`,
  );
}

test('ties share a rank in title order, and the next rank is skipped', () => {
  const counts = { Zebra: 2, Pines: 1, 'The Boat': 2, Fox: 3 };
  const entries = Object.entries(counts).map(([title, count]) => ({
    ...buildTitledBook(title),
    count,
  }));
  const reading = entries.flatMap(({ id, count }) => buildReadings(count, NOW, id));
  expect(getRanking({ book: entries, reading }, 'all')).toEqual([
    '1. Fox: 3',
    '2. The Boat: 2',
    '2. Zebra: 2',
    '4. Pines: 1',
  ]);
});

test('a book with a count of 0 is left out', () => {
  expect(getRanking({}, 'all')).toEqual([]);
});

test('a book on Want to Read is left out', () => {
  const records = { book: [{ ...book, list: 'want' as const }], reading: buildReadings(2, NOW) };
  expect(getRanking(records, 'all')).toEqual([]);
});

test('the external count of a book is included only in the period "all"', () => {
  const records = { externalCount: [buildCountEntry(12, NOW, book.id)] };
  expect(RANKING_PERIODS.filter((period) => getRanking(records, period).length > 0)).toEqual([
    'all',
  ]);
});

test.each([
  ['year', '2025-12-31T23:59:59.999', '2026-01-01T00:00'],
  ['month', '2026-05-31T23:59:59.999', '2026-06-01T00:00'],
  ['sevenDays', '2026-06-08T19:29:59.999', '2026-06-08T19:30'],
  ['today', '2026-06-14T23:59:59.999', '2026-06-15T00:00'],
] as const)('the period "%s" starts after %s', (period, excludedTime, includedTime) => {
  const reading = [...buildReadings(2, excludedTime), ...buildReadings(1, includedTime)];
  expect(getRanking({ reading }, period)).toEqual(['1. Moon: 1']);
});

test('seven days are 168 hours across a clock change', () => {
  const reading = [
    ...buildReadings(2, '2026-10-27T12:30'),
    ...buildReadings(1, '2026-10-27T13:00'),
  ];
  expect(getRanking({ reading }, 'sevenDays', '2026-11-03T12:00')).toEqual(['1. Moon: 1']);
});

test.each(RANKING_PERIODS)('20:30 on December 31 in Chicago counts in "%s"', (period) => {
  const reading = buildReadings(1, '2026-12-31T20:30');
  expect(getRanking({ reading }, period, '2026-12-31T20:31')).toEqual(['1. Moon: 1']);
});

test.each(RANKING_PERIODS)('a reading dated 3 minutes ahead counts in "%s"', (period) => {
  expect(getRanking({ reading: buildReadings(1, '2026-06-15T19:33') }, period)).toEqual([
    '1. Moon: 1',
  ]);
});
