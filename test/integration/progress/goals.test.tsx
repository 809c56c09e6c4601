import { screen } from '@testing-library/react-native';

import type { LocalRecordLists } from '@/domain/library/library';

import { buildMemberDocuments, twoChildren } from '../../fixtures/family';
import {
  buildCountEntry,
  buildJuneGoal,
  buildReadings,
  buildShelfRecords,
  toInstant,
} from '../../fixtures/shelfRecords';
import { emitAppState } from '../emitAppState';
import { fillField, openTab, pressButton, pressControl, renderApp, restartApp } from '../renderApp';

const IN_JUNE = '2026-06-05T19:00';

async function openGoals(records: LocalRecordLists = {}, documents = {}) {
  const services = await renderApp(buildShelfRecords(records), documents);
  await openTab('Goals');
  return services;
}

function findGoalCard(name: RegExp) {
  return screen.findByRole('button', { name });
}

describe('the card', () => {
  test('shows the progress and the pace of an active goal', async () => {
    await openGoals({ goal: [buildJuneGoal()], reading: buildReadings(60, IN_JUNE) });
    expect(await findGoalCard(/^Hana’s goal/)).toHaveAccessibleName(
      'Hana’s goal, On track, 60 of 100 by June 30, 40 to go, 16 days left, 3 a day',
    );
  });

  test('has no badge when the goal is behind an even pace', async () => {
    await openGoals({ goal: [buildJuneGoal()], reading: buildReadings(1, IN_JUNE) });
    expect(await findGoalCard(/^Hana’s goal/)).toHaveAccessibleName(/^Hana’s goal, 1 of 100/);
  });

  test('shows the goal as ended when the app returns after the deadline', async () => {
    const { clock } = await openGoals({ goal: [buildJuneGoal()] });
    await emitAppState('background');
    clock.now = new Date('2026-07-01T00:01');
    await emitAppState('active');
    expect(await findGoalCard(/Ended, 0 of 100 · ended June 30/)).toBeOnTheScreen();
  });

  test('opens the reading list from its calendar', async () => {
    await openGoals({
      reading: [...buildReadings(2, IN_JUNE), ...buildReadings(1, '2025-06-05T19:00')],
    });
    await pressButton('Hana’s reading days. Read on 1 day since February 10');
    expect(await screen.findByText('Hana · Since Feb 10, 2026')).toBeOnTheScreen();
  });

  test('offers a supporter no control that writes', async () => {
    const records = {
      goal: [buildJuneGoal({ deadline: '2026-06-10' }), buildJuneGoal()],
      externalCount: [buildCountEntry(40, IN_JUNE)],
    };
    await openGoals(records, buildMemberDocuments('supporter'));
    expect(screen.getByLabelText(/^Hana’s goal.*40 of 100/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /goal|count|40 readings/i })).toEqual([]);
  });
});

describe('the editor', () => {
  test('saves a preset, and the goal is there after a restart', async () => {
    const services = await openGoals();
    await pressButton('Set a goal for Hana');
    await pressControl('radio', '1,000 before kindergarten');
    await pressButton('Save goal');
    await restartApp(services);
    await openTab('Goals');
    expect(await findGoalCard(/0 of 1,000 by August 31, 2027/)).toBeOnTheScreen();
  });

  test('sets the goal of the child whose card was pressed', async () => {
    await openGoals(twoChildren);
    await pressButton('Set a goal for Ren');
    await pressButton('Save goal');
    expect(await findGoalCard(/^Ren’s goal, 0 of 30 by July 14/)).toBeOnTheScreen();
  });

  test('includes earlier readings by moving the start date', async () => {
    await openGoals({ externalCount: [buildCountEntry(340, '2026-06-14T20:00')] });
    await pressButton('Set a goal for Hana');
    await fillField('Number of readings', '1000');
    expect(screen.getByText('0 of 1,000 so far')).toBeOnTheScreen();
    await pressButton('Include 340 earlier readings');
    expect(screen.getByText('340 of 1,000 so far')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start date, June 14, 2026' })).toBeOnTheScreen();
  });

  test.each(['0', '100001', '1.5', ''])('refuses the target "%s"', async (target) => {
    await openGoals();
    await pressButton('Set a goal for Hana');
    await fillField('Number of readings', target);
    await pressButton('Save goal');
    expect(await screen.findByText('Enter a whole number from 1 to 100,000.')).toBeOnTheScreen();
  });

  test('changes the deadline', async () => {
    const { datePicker } = await openGoals({ goal: [buildJuneGoal()] });
    await pressButton(/^Hana’s goal/);
    await pressButton(/^Deadline/);
    await datePicker.confirmDate(new Date('2026-08-31T23:30'));
    await pressButton('Save goal');
    expect(await findGoalCard(/0 of 100 by August 31/)).toBeOnTheScreen();
  });

  test('opens on the active goal from "+"', async () => {
    await openGoals({ goal: [buildJuneGoal()] });
    await pressButton('Add a goal or a count');
    await pressButton(/^Edit the goal/);
    expect(await screen.findByRole('heading', { name: 'Edit goal' })).toBeOnTheScreen();
  });

  test('deletes a goal with Undo', async () => {
    await openGoals({ goal: [buildJuneGoal()] });
    await pressButton(/^Hana’s goal/);
    await pressButton('Delete goal');
    await screen.findByRole('button', { name: 'Set a goal for Hana' });
    await pressButton('Undo');
    expect(await findGoalCard(/^Hana’s goal/)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('keeps an achieved goal when a new one starts', async () => {
    await openGoals({ goal: [buildJuneGoal({ target: 3 })], reading: buildReadings(4, IN_JUNE) });
    await pressButton('Set a new goal for Hana');
    await pressButton('Save goal');
    expect(await screen.findByText('3 of 3 readings')).toBeOnTheScreen();
  });

  test('lists the earlier of two active goals as replaced', async () => {
    await openGoals({
      goal: [buildJuneGoal(), buildJuneGoal({ target: 50, createdAt: toInstant(IN_JUNE) })],
    });
    expect(await findGoalCard(/0 of 50 by/)).toBeOnTheScreen();
    expect(screen.getByText('Replaced')).toBeOnTheScreen();
  });

  test('corrects an external count that was entered without a goal', async () => {
    await openGoals({ externalCount: [buildCountEntry(430, IN_JUNE)] });
    await pressButton(/^430 readings/);
    await fillField('Number of readings', '340');
    await pressButton('Save count');
    expect(await findGoalCard(/^Hana, 340 readings so far/)).toBeOnTheScreen();
  });
});
