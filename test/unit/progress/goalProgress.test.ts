import { listGoalPresets } from '@/domain/goals/goalPresets';
import {
  findEarlierReadings,
  getGoalProgress,
  listGoalsWithProgress,
} from '@/domain/goals/goalProgress';
import { getReadingCalendar } from '@/domain/goals/readingCalendar';
import type { LocalRecordLists } from '@/domain/library/library';

import {
  book,
  buildCountEntry,
  buildJuneGoal,
  buildLibrary,
  buildReadings,
  shelf,
  toInstant,
} from '../../fixtures/shelfRecords';
import { setTimeZone } from '../../setup/setTimeZone';

const TODAY = '2026-06-16T00:00';

function getProgress(records: LocalRecordLists, today = TODAY, goal = buildJuneGoal()) {
  return getGoalProgress(buildLibrary(records), shelf.id, goal, new Date(today));
}

describe('progress', () => {
  test.each([
    ['2026-05-31T23:59:59.999', 0],
    ['2026-06-01T00:00', 1],
    ['2026-06-30T23:59:59.999', 1],
    ['2026-07-01T00:00', 0],
  ])('a reading at %s adds %i to a goal for June', (time, expectedCount) => {
    expect(getProgress({ reading: buildReadings(1, time) }).readingCount).toBe(expectedCount);
  });

  test.each([
    ['2026-05-31T23:59', 0],
    ['2026-06-01T00:00', 40],
    ['2026-07-01T00:00', 0],
  ])('an external count of 40 entered at %s adds %i', (time, expectedCount) => {
    expect(getProgress({ externalCount: [buildCountEntry(40, time)] }).readingCount).toBe(
      expectedCount,
    );
  });

  test('includes a book that was moved back to Want to Read', () => {
    const records = {
      book: [{ ...book, list: 'want' as const }],
      reading: buildReadings(2, TODAY),
    };
    expect(getProgress(records).readingCount).toBe(2);
  });

  test('includes the repeated last hour of the deadline in Santiago', () => {
    setTimeZone('America/Santiago');
    const goal = buildJuneGoal({ startDate: '2026-04-01', deadline: '2026-04-04' });
    const reading = buildReadings(1, '2026-04-04T23:30-04:00');
    expect(getProgress({ reading }, '2026-04-04T12:00', goal).readingCount).toBe(1);
  });

  test('counts toward a deadline of 9999-12-31', () => {
    const goal = buildJuneGoal({ deadline: '9999-12-31' });
    expect(getProgress({ reading: buildReadings(1, TODAY) }, TODAY, goal).readingCount).toBe(1);
  });
});

describe('pace', () => {
  test('the days left include today, and the daily need is rounded up', () => {
    expect(getProgress({ reading: buildReadings(9, TODAY) })).toMatchObject({
      remainingCount: 91,
      remainingDayCount: 15,
      neededPerDay: 7,
    });
  });

  test('on the deadline all remaining readings are needed that day', () => {
    expect(getProgress({}, '2026-06-30T00:00')).toMatchObject({
      status: 'active',
      remainingDayCount: 1,
      neededPerDay: 100,
    });
  });

  test.each([
    [49, false],
    [50, true],
  ])('with %i of 100 after half of the days, isOnTrack is %s', (count, expected) => {
    expect(getProgress({ reading: buildReadings(count, TODAY) }).isOnTrack).toBe(expected);
  });
});

describe('status', () => {
  test('an unmet goal expires on the day after its deadline', () => {
    expect(getProgress({}, '2026-07-01T00:00').status).toBe('expired');
  });

  test('a goal is achieved on the date on which the total reached its target', () => {
    const records = {
      reading: [...buildReadings(5, '2026-06-12T19:00'), ...buildReadings(10, '2026-06-10T19:00')],
      externalCount: [buildCountEntry(90, '2026-06-02T09:00')],
    };
    expect(getProgress(records)).toMatchObject({
      status: 'achieved',
      achievedOn: '2026-06-10',
      remainingCount: 0,
    });
  });
});

describe('two goals on one shelf', () => {
  const earlierGoal = buildJuneGoal({ target: 10 });
  const laterGoal = buildJuneGoal({ target: 5, createdAt: toInstant('2026-06-03T09:00') });

  function getStatuses(records: LocalRecordLists, today = TODAY) {
    const library = buildLibrary({ goal: [earlierGoal, laterGoal], ...records });
    return listGoalsWithProgress(library, shelf.id, new Date(today)).map(
      ({ goal, status }) => `${goal.target}: ${status}`,
    );
  }

  test('the one created last is active and the other is replaced', () => {
    expect(getStatuses({})).toEqual(['5: active', '10: replaced']);
  });

  test('equal creation times give the same result in either storage order', () => {
    const simultaneousGoal = { ...laterGoal, createdAt: earlierGoal.createdAt };
    expect(getStatuses({ goal: [earlierGoal, simultaneousGoal] })).toEqual(
      getStatuses({ goal: [simultaneousGoal, earlierGoal] }),
    );
  });

  test('a replaced goal stays replaced when its target is reached', () => {
    expect(getStatuses({ reading: buildReadings(10, TODAY) })).toEqual([
      '5: achieved',
      '10: replaced',
    ]);
  });

  test('a replaced goal stays replaced after its deadline', () => {
    expect(getStatuses({}, '2026-07-01T00:00')).toEqual(['5: expired', '10: replaced']);
  });

  test('a goal that was achieved before the next one stays achieved', () => {
    expect(getStatuses({ reading: buildReadings(10, '2026-06-03T08:00') })[1]).toBe('10: achieved');
  });

  test('deleting the later goal makes the earlier one active', () => {
    expect(getStatuses({ goal: [earlierGoal, { ...laterGoal, deleted: true }] })).toEqual([
      '10: active',
    ]);
  });
});

test('earlier readings include external counts and start at the first of either', () => {
  const library = buildLibrary({
    reading: [...buildReadings(2, '2026-06-15T23:59'), ...buildReadings(1, TODAY)],
    externalCount: [buildCountEntry(340, '2026-06-08T21:00')],
  });
  expect(findEarlierReadings(library, shelf.id, '2026-06-16')).toEqual({
    readingCount: 342,
    firstDate: '2026-06-08',
  });
});

test.each([
  ['2023-09-01', '2028-08-31'],
  ['2023-09-02', '2029-08-31'],
  [null, '2029-08-31'],
  ['2019-01-01', undefined],
])('with the birthday %s the kindergarten preset ends on %s', (birthday, expectedDeadline) => {
  const preset = listGoalPresets(birthday, new Date(TODAY)).find(({ target }) => target === 1000);
  expect(preset?.deadline).toBe(expectedDeadline);
});

test('the calendar counts readings by local date across a clock change', () => {
  const reading = [
    ...buildReadings(1, '2026-10-31T23:30'),
    ...buildReadings(1, '2026-11-01T01:30-05:00'),
    ...buildReadings(1, '2026-11-01T01:30-06:00'),
    ...buildReadings(1, '2026-11-01T23:30'),
  ];
  const calendar = getReadingCalendar(
    buildLibrary({ reading }),
    shelf.id,
    new Date('2026-11-02T00:00'),
  );
  expect(calendar.readingCounts.slice(-4)).toEqual([0, 1, 3, 0]);
});
