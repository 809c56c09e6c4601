import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LocalRecordLists } from '@/domain/library/library';

import { buildReading } from '../../../dev/sampleData/recordBuilders';
import { buildMemberDocuments } from '../../fixtures/family';
import {
  book,
  buildCountEntry,
  buildReadings,
  buildShelfRecords,
  toInstant,
} from '../../fixtures/shelfRecords';
import { fillField, openTab, pressButton, pressControl, renderApp } from '../renderApp';

const reading = [
  buildReading({
    bookId: book.id,
    readAt: toInstant('2026-06-15T08:00'),
    mood: 4,
    comment: 'Again!',
  }),
  ...buildReadings(1, '2026-05-31T23:30'),
  ...buildReadings(1, '2025-12-31T20:30'),
];

async function openReadingList(records: LocalRecordLists = { reading }, documents = {}) {
  const services = await renderApp(buildShelfRecords(records), documents);
  await openTab('Settings');
  await pressButton('Reading list and PDF');
  await screen.findByRole('heading', { name: 'Reading list' });
  return services;
}

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /, Moon, / })
    .map((row) => row.props.accessibilityLabel);
}

async function findSharedHtml({ shareSheet }) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return shareSheet.sharedFiles[0].text;
}

describe('the table', () => {
  test('lists the date, title, age, mood and comment, newest first', async () => {
    await openReadingList();
    expect(listRowNames()).toEqual([
      'Today, Moon, 4y 5m, Happy, Again!',
      'May 31, Moon, 4y 4m',
      'Dec 31, 2025, Moon, 3y 11m',
    ]);
  });

  test.each([
    ['This month', ['Today']],
    ['Last month', ['May 31']],
    ['This year', ['Today', 'May 31']],
    ['Last year', ['Dec 31']],
  ])('"%s" lists %j', async (preset, expectedDates) => {
    await openReadingList();
    await pressControl('radio', preset);
    expect(listRowNames().map((name) => name.split(',')[0])).toEqual(expectedDates);
  });

  test('an end date before the start date moves the start date', async () => {
    const { datePicker } = await openReadingList();
    await pressControl('radio', 'This month');
    await pressControl('radio', 'Pick dates');
    await pressButton(/^To,/);
    await datePicker.confirmDate(new Date('2026-05-31T12:00'));
    await pressButton('Show readings');
    expect(listRowNames()).toEqual(['May 31, Moon, 4y 4m']);
  });

  test('a row opens its reading and shows the edit', async () => {
    await openReadingList();
    await pressButton(/^May 31, Moon/);
    await fillField('Comment', 'Fell asleep');
    await pressButton('Save reading');
    expect(
      await screen.findByRole('button', { name: 'May 31, Moon, 4y 4m, Fell asleep' }),
    ).toBeOnTheScreen();
  });

  test('a row opens the book for a supporter', async () => {
    await openReadingList({ reading }, buildMemberDocuments('supporter'));
    await pressButton(/^May 31, Moon/);
    expect(await screen.findByRole('heading', { name: 'Moon' })).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  test('shares only the selected dates', async () => {
    const services = await openReadingList();
    await pressControl('radio', 'This year');
    await pressButton('Export PDF');
    expect((await findSharedHtml(services)).match(/<td class="date">/g)).toHaveLength(2);
  });

  test('mentions the readings counted elsewhere', async () => {
    const services = await openReadingList({
      reading,
      externalCount: [buildCountEntry(340, '2026-06-05T19:00')],
    });
    await pressButton('Export PDF');
    expect(await findSharedHtml(services)).toContain('Plus 340 readings counted elsewhere.');
  });

  test('works for a supporter', async () => {
    const services = await openReadingList({ reading }, buildMemberDocuments('supporter'));
    await pressButton('Export PDF');
    expect(await findSharedHtml(services)).toContain('Again!');
  });

  test('is disabled for a range without readings', async () => {
    await openReadingList({ reading: reading.slice(0, 1) });
    await pressControl('radio', 'Last year');
    expect(screen.getByRole('heading', { name: 'No readings in these dates' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  });

  test('asks for a narrower range at 2,001 rows and is available at 2,000', async () => {
    await openReadingList({
      reading: [
        ...buildReadings(2000, '2026-06-05T19:00'),
        ...buildReadings(1, '2026-05-05T19:00'),
      ],
    });
    expect(screen.getByRole('button', { name: 'Narrow the date range' })).toBeOnTheScreen();
    await pressControl('radio', 'This month');
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  });

  test('runs once for two quick presses', async () => {
    const services = await openReadingList();
    const button = screen.getByRole('button', { name: 'Export PDF' });
    fireEvent.press(button);
    fireEvent.press(button);
    await findSharedHtml(services);
    expect(services.pdfExporter.exportPdf).toHaveBeenCalledTimes(1);
  });

  test('reports a failure and can be tried again', async () => {
    const services = await openReadingList();
    services.pdfExporter.exportPdf.mockRejectedValueOnce(new Error('PDF conversion timed out'));
    await pressButton('Export PDF');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Couldn’t export the PDF/);
    await pressButton('Export PDF');
    expect(await findSharedHtml(services)).toContain('Again!');
  });

  test('does not open the share sheet after the user has left', async () => {
    const { pdfExporter, shareSheet } = await openReadingList();
    const shareFile = jest.spyOn(shareSheet, 'shareFile');
    let finishExport;
    pdfExporter.exportPdf.mockReturnValueOnce(new Promise((resolve) => (finishExport = resolve)));
    await pressButton('Export PDF');
    await pressButton('Back');
    await act(async () => finishExport({ directory: 'cache', name: 'late.pdf' }));
    expect(shareFile).not.toHaveBeenCalled();
  });
});
