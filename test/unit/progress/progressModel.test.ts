import fc from 'fast-check';

import { getGoalProgress } from '@/domain/goals/goalProgress';
import { rankBooks, RANKING_PERIODS, type RankingPeriod } from '@/domain/ranking';
import { listReadingRows } from '@/domain/readingList';
import { getShelfTotal } from '@/domain/totals';

import { buildExternalCount, buildReading } from '../../../dev/sampleData/recordBuilders';
import { buildLibrary, buildTitledBook, shelf } from '../../fixtures/shelfRecords';
import { setTimeZone } from '../../setup/setTimeZone';

// The model compares dates that Intl formats for a named zone. The app compares instants that it
// computes with Date in the process's zone, so the two share no date arithmetic.

const PARAMETERS = { seed: 20260615, numRuns: 60 };
const HALF_HOUR_MS = 1_800_000;
const DAY_MS = 86_400_000;
const BOOK_COUNT = 5;

const CASES = [
  ['America/Chicago', '2026-03-08T08:00Z', 'a skipped hour'],
  ['America/Chicago', '2026-11-01T07:00Z', 'a repeated hour at the start of a month'],
  ['America/Los_Angeles', '2027-01-01T08:00Z', 'New Year'],
  ['America/Santiago', '2026-04-05T03:00Z', 'a repeated last hour of the day'],
  ['America/Santiago', '2026-09-06T04:00Z', 'a skipped midnight'],
  ['America/Havana', '2026-11-01T05:00Z', 'a repeated midnight'],
  ['Australia/Lord_Howe', '2026-10-03T15:30Z', 'a skipped half hour'],
  ['Asia/Tokyo', '2028-02-29T15:00Z', 'a leap day'],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z', 'New Year at UTC+14'],
] as const;

function createScenarioArbitrary(centerTime: number) {
  // Half hours and the millisecond before them fall on both sides of every local midnight.
  const time = fc
    .tuple(
      fc.oneof(...[4, 60, 500].map((limit) => fc.integer({ min: -limit, max: limit }))),
      fc.constantFrom(0, -1),
    )
    .map(([stepCount, offset]) => centerTime + stepCount * HALF_HOUR_MS + offset);
  const deleted = fc.constantFrom(false, false, false, true);
  const bookIndex = fc.nat(BOOK_COUNT - 1);
  const book = fc.record({ deleted, list: fc.constantFrom('read', 'read', 'want') });
  const readingCount = fc.integer({ min: 1, max: 9 });
  return fc.record({
    books: fc.array(book, { minLength: BOOK_COUNT, maxLength: BOOK_COUNT }),
    readings: fc.array(fc.record({ bookIndex, time, deleted }), { maxLength: 60, size: 'max' }),
    externalCounts: fc.array(
      fc.record({ bookIndex: fc.option(bookIndex), time, deleted, readingCount }),
      { maxLength: 4 },
    ),
    now: time,
    goalTimes: fc.tuple(time, time).map((times) => times.sort((first, second) => first - second)),
    target: fc.integer({ min: 1, max: 25 }),
  });
}

type Scenario =
  ReturnType<typeof createScenarioArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

function buildScenarioLibrary(scenario: Scenario) {
  const books = scenario.books.map((fields, index) => buildTitledBook(`Book ${index}`, fields));
  return buildLibrary({
    book: books,
    reading: scenario.readings.map(({ bookIndex, time, deleted }) =>
      buildReading({ bookId: books[bookIndex]!.id, readAt: new Date(time).toISOString(), deleted }),
    ),
    externalCount: scenario.externalCounts.map(({ bookIndex, time, ...fields }) =>
      buildExternalCount({
        ...fields,
        shelfId: shelf.id,
        bookId: bookIndex === null ? null : books[bookIndex]!.id,
        enteredAt: new Date(time).toISOString(),
      }),
    ),
  });
}

/** Expands every external count into single entries, so that each result is a filter and a length. */
function createModel(scenario: Scenario, dateFormat: Intl.DateTimeFormat) {
  const today = dateFormat.format(scenario.now);
  const startDate = dateFormat.format(scenario.goalTimes[0]);
  const deadline = dateFormat.format(scenario.goalTimes[1]);
  const entries = [
    ...scenario.readings.map((reading) => ({ ...reading, isExternal: false })),
    ...scenario.externalCounts.flatMap((entry) =>
      Array.from({ length: entry.readingCount }, () => ({ ...entry, isExternal: true })),
    ),
  ]
    .filter(
      ({ deleted, bookIndex }) =>
        !deleted && (bookIndex === null || !scenario.books[bookIndex]!.deleted),
    )
    .map((entry) => ({ ...entry, date: dateFormat.format(entry.time) }))
    .sort((first, second) => first.time - second.time);
  const goalEntries = entries.filter(({ date }) => date >= startDate && date <= deadline);

  function isInPeriod({ date, time, isExternal }: (typeof entries)[number], period: RankingPeriod) {
    if (period === 'all') return true;
    if (isExternal) return false;
    if (period === 'sevenDays') return scenario.now - time <= 7 * DAY_MS;
    return date.startsWith(today.slice(0, { year: 4, month: 7, today: 10 }[period]));
  }

  function getRanking(period: RankingPeriod) {
    const counts = scenario.books.map(({ list }, index) =>
      list === 'read'
        ? entries.filter((entry) => entry.bookIndex === index && isInPeriod(entry, period)).length
        : 0,
    );
    return counts
      .map((count, index) => ({
        title: `Book ${index}`,
        count,
        rank: 1 + counts.filter((other) => other > count).length,
      }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => first.rank - second.rank);
  }

  function getProgress() {
    const remainingCount = Math.max(0, scenario.target - goalEntries.length);
    const remainingDayCount = Math.max(1, (Date.parse(deadline) - Date.parse(today)) / DAY_MS + 1);
    const unmetStatus = today > deadline ? 'expired' : 'active';
    return {
      status: remainingCount === 0 ? 'achieved' : unmetStatus,
      readingCount: goalEntries.length,
      remainingCount,
      remainingDayCount,
      neededPerDay: Math.ceil(remainingCount / remainingDayCount),
      achievedOn: goalEntries[scenario.target - 1]?.date ?? null,
    };
  }

  return { startDate, deadline, total: entries.length, goalEntries, getRanking, getProgress };
}

describe.each(CASES)('%s around %s, %s', (timeZone, centerTime) => {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone });

  function checkProperty(
    check: (
      library: ReturnType<typeof buildLibrary>,
      model: ReturnType<typeof createModel>,
      scenario: Scenario,
    ) => void,
  ) {
    setTimeZone(timeZone);
    const property = fc.property(createScenarioArbitrary(Date.parse(centerTime)), (scenario) =>
      check(buildScenarioLibrary(scenario), createModel(scenario, dateFormat), scenario),
    );
    fc.assert(property, PARAMETERS);
  }

  test('the shelf total matches the model', () => {
    checkProperty((library, model) => expect(getShelfTotal(library, shelf.id)).toBe(model.total));
  });

  test('the ranking of each period matches the model', () => {
    checkProperty((library, model, { now }) => {
      for (const period of RANKING_PERIODS) {
        const ranking = rankBooks(library, shelf.id, period, new Date(now)).map(
          ({ book, rank, readingCount }) => ({ title: book.title, count: readingCount, rank }),
        );
        expect(ranking).toEqual(model.getRanking(period));
      }
    });
  });

  test('goal progress matches the model', () => {
    checkProperty((library, { startDate, deadline, getProgress }, { target, now }) => {
      const progress = getGoalProgress(
        library,
        shelf.id,
        { target, startDate, deadline },
        new Date(now),
      );
      expect(progress).toMatchObject(getProgress());
    });
  });

  test('the reading list matches the model', () => {
    checkProperty((library, { startDate, deadline, goalEntries }) => {
      const rows = listReadingRows(library, shelf.id, { startDate, endDate: deadline });
      const expectedTimes = goalEntries
        .filter(({ isExternal }) => !isExternal)
        .map(({ time }) => time);
      expect(rows.map(({ reading }) => Date.parse(reading.readAt))).toEqual(
        expectedTimes.reverse(),
      );
    });
  });
});
