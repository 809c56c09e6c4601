import { fireEvent, screen } from '@testing-library/react-native';

import * as ranking from '@/domain/ranking';

import { buildReadings, buildShelfRecords } from '../../fixtures/shelfRecords';
import { openTab, pressButton, renderApp } from '../renderApp';

/** The `activityState` of a native screen that is on top in its navigator. */
const ON_TOP = 2;

function countScreensOnTop() {
  return screen.root.findAll(
    ({ type, props }) => type === 'RNSScreen' && props.activityState === ON_TOP,
  ).length;
}

async function logReadingOnShelf() {
  await pressButton('Log a reading of Moon');
  await screen.findByText('That makes 2 times');
}

beforeEach(async () => {
  await renderApp(buildShelfRecords({ reading: buildReadings(1, '2026-06-15T08:00') }));
  await openTab('Ranking');
});

afterEach(() => jest.restoreAllMocks());

test('two quick tab presses deactivate the native screen of the first tab', async () => {
  await openTab('Goals');
  const expectedCount = countScreensOnTop();

  fireEvent.press(screen.getByRole('tab', { name: 'Shelf' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Ranking' }));

  expect(expectedCount).toBeGreaterThan(0);
  expect(countScreensOnTop()).toBe(expectedCount);
});

test('a reading does not recompute the hidden ranking', async () => {
  await openTab('Shelf');
  const rankBooks = jest.spyOn(ranking, 'rankBooks');

  await logReadingOnShelf();

  expect(rankBooks).not.toHaveBeenCalled();
});

test('the ranking includes a reading that was logged while it was hidden', async () => {
  await openTab('Shelf');
  await logReadingOnShelf();

  await openTab('Ranking');

  expect(await screen.findByRole('button', { name: 'Number 1, Moon, 2 times' })).toBeOnTheScreen();
});
