import { screen } from '@testing-library/react-native';

import { buildCountEntry, buildJuneGoal, buildShelfRecords } from '../../fixtures/shelfRecords';
import { fillField, openTab, pressButton, renderApp } from '../renderApp';

function renderShelfWithTotal(total: number, goal = []) {
  return renderApp(
    buildShelfRecords({ goal, externalCount: [buildCountEntry(total, '2026-06-05T19:00')] }),
  );
}

test('the 100th reading is celebrated on the Shelf', async () => {
  const { haptics } = await renderShelfWithTotal(99);
  await pressButton('Log a reading of Moon');
  expect(screen.getByRole('alert')).toHaveTextContent(/^100 readings!/);
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('an external count that reaches the goal is celebrated', async () => {
  await renderShelfWithTotal(10, [buildJuneGoal({ target: 50 })]);
  await openTab('Goals');
  await pressButton('Add readings counted elsewhere for Hana');
  await fillField('Number of readings', '40');
  await pressButton('Add readings');
  expect(await screen.findByRole('alert')).toHaveTextContent('Goal reached!50 readings with Hana.');
});

test('Undo ends the celebration', async () => {
  await renderShelfWithTotal(99);
  await pressButton('Log a reading of Moon');
  await pressButton('Undo');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a launch with a total of 100 is not celebrated', async () => {
  const { haptics } = await renderShelfWithTotal(100);
  expect(haptics.playSuccess).not.toHaveBeenCalled();
});
