import { screen } from '@testing-library/react-native';

import type { LocalRecordLists } from '@/domain/library/library';

import { twoChildren } from '../../fixtures/family';
import {
  book,
  buildCountEntry,
  buildReadings,
  buildShelfRecords,
  buildTitledBook,
} from '../../fixtures/shelfRecords';
import { emitAppState } from '../emitAppState';
import { openTab, pressButton, pressControl, renderApp } from '../renderApp';

const TODAY = '2026-06-15T08:00';

async function openRanking(records: LocalRecordLists) {
  const services = await renderApp(buildShelfRecords(records));
  await openTab('Ranking');
  return services;
}

test('the top book is marked when another book shares its rank', async () => {
  const fox = buildTitledBook('Fox');
  await openRanking({
    book: [book, fox],
    reading: [...buildReadings(2, TODAY), ...buildReadings(2, TODAY, fox.id)],
  });
  expect(screen.getByRole('button', { name: 'Number 1, Fox, 2 times' })).toHaveTextContent(
    /No. 1 · Tied/,
  );
  expect(screen.getByRole('button', { name: 'Number 1, Moon, 2 times' })).toBeOnTheScreen();
});

test('a period without readings says so', async () => {
  await openRanking({ reading: buildReadings(1, '2026-05-20T19:00') });
  await pressControl('radio', 'Month');
  expect(screen.getByRole('heading', { name: 'No readings in this period' })).toBeOnTheScreen();
});

test('the shelf’s external count is a footnote only under All', async () => {
  await openRanking({
    reading: buildReadings(1, TODAY),
    externalCount: [buildCountEntry(340, TODAY)],
  });
  expect(screen.getByText(/^Plus 340 readings counted elsewhere/)).toBeOnTheScreen();
  await pressControl('radio', 'Year');
  expect(screen.queryByText(/counted elsewhere/)).toBeNull();
});

test('an entry opens its book', async () => {
  await openRanking({ reading: buildReadings(1, TODAY) });
  await pressButton('Number 1, Moon, 1 time');
  expect(await screen.findByRole('heading', { name: 'Moon' })).toBeOnTheScreen();
});

test('the ranking follows the selected child', async () => {
  await openRanking({ ...twoChildren, reading: buildReadings(1, TODAY) });
  await pressButton(/^Switch child/);
  await pressControl('radio', /Ren/);
  expect(
    await screen.findByRole('heading', { name: 'No readings in this period' }),
  ).toBeOnTheScreen();
});

test('"1 day" is empty when the app returns on the next day', async () => {
  const { clock } = await openRanking({ reading: buildReadings(1, TODAY) });
  await pressControl('radio', '1 day');
  await emitAppState('background');
  clock.now = new Date('2026-06-16T07:00');
  await emitAppState('active');
  expect(screen.getByRole('heading', { name: 'No readings in this period' })).toBeOnTheScreen();
});
