import { screen, userEvent } from '@testing-library/react-native';

import * as bookCover from '@/features/books/BookCover';

import { buildBook, buildReading } from '../../../dev/sampleData/recordBuilders';
import {
  buildMemberDocuments,
  hanaShelf,
  moonBook,
  oneChild,
  twoChildren,
} from '../../fixtures/family';
import { emitAppState } from '../emitAppState';
import { fillField, openTab, pressButton, pressControl, renderApp, restartApp } from '../renderApp';

const shelfId = hanaShelf.id;
const foxBook = buildBook({
  shelfId,
  title: 'Fox Hill',
  manualOrder: 1024,
  addedAt: '2026-02-01T12:00:00.000Z',
});
const records = { ...oneChild, book: [moonBook, foxBook] };

function findCard(name) {
  return screen.findByRole('button', { name });
}

/** The list recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function listCardTitles() {
  return screen
    .getAllByRole('button', { name: /, \d+ times?/ })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

describe('"+1"', () => {
  test('two taps log two readings that are there after a restart', async () => {
    const phone = await renderApp(records);
    await pressButton('Log a reading of Moon Slippers');
    await pressButton('Log a reading of Moon Slippers');
    await restartApp(phone);
    expect(await findCard('Moon Slippers, 2 times, Today')).toBeOnTheScreen();
  });

  test('Undo removes the reading', async () => {
    await renderApp(records);
    await pressButton('Log a reading of Moon Slippers');
    await pressButton('Undo');
    expect(await findCard('Moon Slippers, 0 times')).toBeOnTheScreen();
  });

  test('Add note edits the same reading', async () => {
    await renderApp(records);
    await pressButton('Log a reading of Moon Slippers');
    await pressButton('Add note');
    await fillField('Comment', 'Giggled');
    await pressButton('Save reading');
    await pressButton('Moon Slippers, 1 time, Today');
    expect(await screen.findByText('Giggled')).toBeOnTheScreen();
  });

  test('it renders one card again', async () => {
    const coverSpy = jest.spyOn(bookCover, 'BookCover');
    await renderApp(records);
    await findCard(/^Fox Hill/);
    coverSpy.mockClear();
    await pressButton('Log a reading of Moon Slippers');
    await screen.findByText('First reading logged');
    expect(coverSpy.mock.calls.map(([props]) => props.book.title)).toEqual(['Moon Slippers']);
    coverSpy.mockRestore();
  });

  test('the card does not move under the finger', async () => {
    await renderApp(records);
    await pressButton('Log a reading of Moon Slippers');
    expect(listCardTitles()).toEqual(['Fox Hill', 'Moon Slippers']);
  });

  test('the order is applied again on the next focus', async () => {
    await renderApp(records);
    await pressButton('Log a reading of Moon Slippers');
    await openTab('Settings');
    await openTab('Shelf');
    expect(listCardTitles()).toEqual(['Moon Slippers', 'Fox Hill']);
  });

  describe('with a sibling', () => {
    async function logForBoth() {
      await renderApp({ ...records, ...twoChildren });
      await pressButton('Log a reading of Moon Slippers');
      await pressControl('checkbox', /Ren/);
    }

    async function switchToRen() {
      await pressButton(/^Switch child/);
      await pressControl('radio', 'Ren');
    }

    test('the toast logs the reading on the sibling’s shelf', async () => {
      await logForBoth();
      await switchToRen();
      expect(await findCard('Moon Slippers, 1 time, Today')).toBeOnTheScreen();
    });

    test('Undo removes the sibling’s reading too', async () => {
      await logForBoth();
      await pressButton('Undo');
      await switchToRen();
      expect(await screen.findByRole('heading', { name: 'Add your first book' })).toBeOnTheScreen();
    });
  });
});

describe('finding a book', () => {
  test('search keeps the matching books', async () => {
    await renderApp(records);
    await fillField('Search the shelf', 'MARSH');
    expect(listCardTitles()).toEqual(['Moon Slippers']);
  });

  test('a search without matches offers all books', async () => {
    await renderApp(records);
    await fillField('Search the shelf', 'zebra');
    await pressButton('Show all books');
    expect(listCardTitles()).toHaveLength(2);
  });

  test('a tag chip keeps the tagged books', async () => {
    await renderApp(records);
    await pressControl('radio', 'Bedtime, 1');
    expect(listCardTitles()).toEqual(['Moon Slippers']);
  });

  test('the chosen sort is there after a restart', async () => {
    const phone = await renderApp(records);
    await pressButton(/^Sort/);
    await pressControl('radio', 'Custom order');
    await restartApp(phone);
    expect(listCardTitles()).toEqual(['Moon Slippers', 'Fox Hill']);
  });

  test('the list layout shows the author', async () => {
    await renderApp(records);
    await pressButton('Show as list');
    expect(await screen.findByText('I. Marsh')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  test('a long press under another sort offers to switch', async () => {
    await renderApp(records);
    await userEvent.longPress(await findCard(/^Fox Hill/));
    await pressButton('Switch to custom order');
    expect(await screen.findByRole('heading', { name: 'Arrange books' })).toBeOnTheScreen();
  });

  test('Move to top changes the custom order', async () => {
    await renderApp({ ...records, shelf: [{ ...hanaShelf, sortMode: 'custom' }] });
    await userEvent.longPress(await findCard(/^Fox Hill/));
    await pressButton('Move to top');
    await pressButton('Done');
    expect(listCardTitles()).toEqual(['Fox Hill', 'Moon Slippers']);
  });

  test('a large shelf shows about 100 books', async () => {
    const book = Array.from({ length: 150 }, (_, index) =>
      buildBook({ shelfId, title: `Volume ${index}`, manualOrder: index }),
    );
    await renderApp({ ...oneChild, book });
    await pressButton(/^Sort/);
    await pressButton('Arrange books by hand');
    expect(await screen.findAllByRole('radio', { name: /^Volume/ })).toHaveLength(99);
  });
});

test('"Today" becomes "Yesterday" when the app returns the next day', async () => {
  const readAt = new Date(2026, 5, 15, 19, 0).toISOString();
  const reading = [buildReading({ bookId: moonBook.id, readAt })];
  const phone = await renderApp({ ...records, reading });
  await emitAppState('background');
  phone.clock.now = new Date(2026, 5, 16, 7, 0);
  await emitAppState('active');
  expect(await findCard('Moon Slippers, 1 time, Yesterday')).toBeOnTheScreen();
});

test('Mark as read moves a book to the Shelf with its first reading', async () => {
  await renderApp({ ...oneChild, book: [{ ...moonBook, list: 'want' }] });
  await openTab('Want to Read');
  await pressButton('Mark as read: Moon Slippers');
  await openTab('Shelf');
  expect(await findCard('Moon Slippers, 1 time, Today')).toBeOnTheScreen();
});

test('a double tap on Mark as read does not mark the next book', async () => {
  await renderApp({ ...oneChild, book: records.book.map((book) => ({ ...book, list: 'want' })) });
  await openTab('Want to Read');
  await pressButton('Mark as read: Fox Hill');
  await pressButton('Mark as read: Moon Slippers');
  expect(screen.getByRole('button', { name: 'Mark as read: Moon Slippers' })).toBeOnTheScreen();
});

test('a supporter has no control that writes', async () => {
  await renderApp(records, buildMemberDocuments('supporter'));
  await findCard(/^Fox Hill/);
  expect(screen.queryByRole('button', { name: /Log a reading|Add a book/ })).toBeNull();
});
