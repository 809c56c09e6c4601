import { addExternalCount } from '@/domain/commands/externalCountCommands';
import { addGoal, editGoal } from '@/domain/commands/goalCommands';
import { editReading, logReading } from '@/domain/commands/readingCommands';
import { type ExecutedCommand, undoChanges } from '@/domain/commands/undoChanges';
import { listGoalsWithProgress } from '@/domain/goals/goalProgress';
import { listMilestones } from '@/domain/goals/milestones';
import type { LocalRecordLists } from '@/domain/library/library';

import {
  book,
  buildCountEntry,
  buildJuneGoal,
  buildReadings,
  buildShelfRecords,
  shelf,
  toInstant,
} from '../../fixtures/shelfRecords';
import { createTestStore } from '../createTestStore';

const NEW_GOAL = { shelfId: shelf.id, target: 7, startDate: '2026-06-15', deadline: '2026-07-15' };
const IN_JUNE = '2026-06-05T19:00';

async function setUpStore(records: LocalRecordLists = {}) {
  const { store, clock, getLibrary } = await createTestStore(buildShelfRecords(records));
  return {
    store,
    getStatuses: () =>
      listGoalsWithProgress(getLibrary(), shelf.id, clock.now).map(
        ({ goal, status }) => `${goal.target}: ${status}`,
      ),
    getMilestones: (command: ExecutedCommand) =>
      listMilestones(command, getLibrary()).map(
        ({ kind, readingCount }) => `${kind} ${readingCount}`,
      ),
  };
}

describe('a new goal', () => {
  test('is refused while another is active', async () => {
    const { store } = await setUpStore({ goal: [buildJuneGoal()] });
    await expect(store.executeCommand(addGoal, NEW_GOAL)).rejects.toThrow(
      'Hana already has a goal.',
    );
  });

  test('can follow an expired goal', async () => {
    const { store, getStatuses } = await setUpStore({
      goal: [buildJuneGoal({ deadline: '2026-06-14' })],
    });
    await store.executeCommand(addGoal, NEW_GOAL);
    expect(getStatuses()).toEqual(['7: active', '100: expired']);
  });

  test('follows an achieved goal that was created on a phone with a fast clock', async () => {
    const { store, getStatuses } = await setUpStore({
      goal: [buildJuneGoal({ target: 1, createdAt: toInstant('2026-06-15T19:33') })],
      reading: buildReadings(1, IN_JUNE),
    });
    await store.executeCommand(addGoal, NEW_GOAL);
    expect(getStatuses()).toEqual(['7: active', '1: achieved']);
  });

  test.each([
    ['startDate', '2026-06-16'],
    ['deadline', '2026-06-14'],
  ])('is refused with the %s %s', async (field, date) => {
    const { store } = await setUpStore();
    await expect(
      store.executeCommand(addGoal, { ...NEW_GOAL, [field]: date }),
    ).rejects.toMatchObject({
      field,
    });
  });
});

describe('an expired goal', () => {
  const goal = buildJuneGoal({ target: 1, deadline: '2026-06-10' });
  const fields = { goalId: goal.id, target: 1, startDate: goal.startDate, deadline: goal.deadline };

  test('becomes active when its deadline is extended', async () => {
    const { store, getStatuses } = await setUpStore({ goal: [goal] });
    await store.executeCommand(editGoal, { ...fields, deadline: '2026-06-15' });
    expect(getStatuses()).toEqual(['1: active']);
  });

  test('can be edited without a new deadline', async () => {
    const { store, getStatuses } = await setUpStore({ goal: [goal] });
    await store.executeCommand(editGoal, { ...fields, target: 2 });
    expect(getStatuses()).toEqual(['2: expired']);
  });

  test('cannot start after its deadline', async () => {
    const { store } = await setUpStore({ goal: [goal] });
    await expect(
      store.executeCommand(editGoal, { ...fields, startDate: '2026-06-11' }),
    ).rejects.toThrow('The deadline can’t be before the start date.');
  });

  test('becomes achieved when a reading is backdated into its period', async () => {
    const reading = buildReadings(1, '2026-06-12T19:00');
    const { store, getStatuses } = await setUpStore({ goal: [goal], reading });
    const edit = {
      readingId: reading[0]!.id,
      readAt: toInstant(IN_JUNE),
      mood: null,
      comment: null,
    };
    await store.executeCommand(editReading, edit);
    expect(getStatuses()).toEqual(['1: achieved']);
  });
});

test('Undo takes an achievement back', async () => {
  const { store, getStatuses } = await setUpStore({ goal: [buildJuneGoal({ target: 1 })] });
  await store.executeCommand(undoChanges, [
    await store.executeCommand(logReading, { bookId: book.id }),
  ]);
  expect(getStatuses()).toEqual(['1: active']);
});

describe('milestones', () => {
  test.each([
    [98, []],
    [99, ['total 100']],
    [100, []],
    [199, ['total 200']],
  ])('a reading after a total of %i gives %j', async (total, expected) => {
    const { store, getMilestones } = await setUpStore({
      externalCount: [buildCountEntry(total, IN_JUNE)],
    });
    expect(getMilestones(await store.executeCommand(logReading, { bookId: book.id }))).toEqual(
      expected,
    );
  });

  test('an external count gives the highest hundred that it passes', async () => {
    const { store, getMilestones } = await setUpStore();
    const command = await store.executeCommand(addExternalCount, {
      shelfId: shelf.id,
      bookId: null,
      readingCount: 340,
    });
    expect(getMilestones(command)).toEqual(['total 300']);
  });

  test('a goal takes the place of a hundred that is reached with it', async () => {
    const { store, getMilestones } = await setUpStore({
      goal: [buildJuneGoal()],
      reading: buildReadings(99, IN_JUNE),
    });
    expect(getMilestones(await store.executeCommand(logReading, { bookId: book.id }))).toEqual([
      'goal 100',
    ]);
  });

  test('a reading after the goal was achieved gives none', async () => {
    const { store, getMilestones } = await setUpStore({
      goal: [buildJuneGoal({ target: 1 })],
      reading: buildReadings(1, IN_JUNE),
    });
    expect(getMilestones(await store.executeCommand(logReading, { bookId: book.id }))).toEqual([]);
  });

  test('a restored reading gives none', async () => {
    const [reading] = buildReadings(1, IN_JUNE);
    const { store, getMilestones } = await setUpStore({
      goal: [buildJuneGoal({ target: 1 })],
      reading: [{ ...reading!, deleted: true }],
    });
    const command = await store.executeCommand(editReading, {
      readingId: reading!.id,
      mood: null,
      comment: null,
    });
    expect(getMilestones(command)).toEqual([]);
  });

  test('a command that adds many readings gives none', async () => {
    const { store, getMilestones } = await setUpStore();
    const changes = buildReadings(100, IN_JUNE).map((record) => ({
      recordType: 'reading' as const,
      record,
    }));
    expect(getMilestones(await store.executeCommand(() => changes, null))).toEqual([]);
  });
});
