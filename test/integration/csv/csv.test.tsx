import { screen, waitFor } from '@testing-library/react-native';

import { MAX_CSV_FILE_BYTES } from '@/domain/limits';

import { buildMemberDocuments, moonBook, oneChild, twoChildren } from '../../fixtures/family';
import { openTab, pressButton, pressControl, renderApp } from '../renderApp';

const LOG = 'Title,Date,Count\nFox,2026-01-05,3\nOwl,2026-01-21,1';
const AMBIGUOUS_LOG = 'Title,Date\nFox,03/04/2026';
const withMoonBook = { ...oneChild, book: [moonBook] };

async function openSettingsRow(label: string, records = oneChild, documents = {}) {
  const services = await renderApp(records, documents);
  await openTab('Settings');
  await pressButton(label);
  return services;
}

async function chooseFile(content: string | Uint8Array, records = oneChild) {
  const services = await openSettingsRow('Import from CSV', records);
  services.documentPicker.setDocument('log.csv', content);
  await pressButton('Choose a CSV file');
  return services;
}

async function answerQuestion(label: string) {
  await pressControl('radio', label);
  await pressButton('Continue');
}

function findLogButton(title: string) {
  return screen.findByRole('button', { name: `Log a reading of ${title}` });
}

describe('import', () => {
  test('writes nothing before the preview is confirmed', async () => {
    const { storage } = await chooseFile(LOG);
    expect(await screen.findByRole('checkbox', { name: 'Fox' })).toBeChecked();
    expect(JSON.stringify(storage.writes)).not.toContain('Fox');
  });

  test('shows the imported books on the shelf', async () => {
    await chooseFile(LOG);
    await pressButton('Import 2 books');
    expect(await findLogButton('Fox')).toBeOnTheScreen();
  });

  test('leaves out an unticked book', async () => {
    await chooseFile(LOG);
    await pressControl('checkbox', 'Fox');
    await pressButton('Import 1 book');
    await findLogButton('Owl');
    expect(screen.queryByRole('button', { name: 'Log a reading of Fox' })).toBeNull();
  });

  test('cannot be confirmed with no book selected', async () => {
    await chooseFile(LOG);
    await pressButton('Select none');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('can be undone', async () => {
    await chooseFile(LOG);
    await pressButton(/^Import 2 books/);
    await pressButton('Undo');
    expect(await screen.findByRole('heading', { name: 'Add your first book' })).toBeOnTheScreen();
  });

  test('lists a skipped row with its line and reason', async () => {
    await chooseFile(`${LOG}\nBear,2019-05-01,1`);
    await pressControl('radio', 'Skipped (1)');
    expect(await screen.findByText('2019-05-01 is before Hana’s birthday.')).toBeOnTheScreen();
    expect(screen.getByText('Line 4')).toBeOnTheScreen();
  });

  test('says when the shelf has everything', async () => {
    await chooseFile('Title,Count\nMoon Slippers,0', withMoonBook);
    expect(await screen.findByRole('heading', { name: 'Nothing new to add' })).toBeOnTheScreen();
  });

  test('asks whether the day or the month is first', async () => {
    const { storage } = await chooseFile(AMBIGUOUS_LOG);
    await answerQuestion('April 3, 2026');
    await pressButton(/^Import 1 book/);
    await screen.findByRole('button', { name: 'Undo' });
    expect([...storage.entries.values()].join()).toContain('"readAt":"2026-04-03');
  });

  test('allows the date order to be changed', async () => {
    await chooseFile(AMBIGUOUS_LOG);
    await answerQuestion('April 3, 2026');
    await pressButton('Change date order');
    await answerQuestion('March 4, 2026');
    expect(await screen.findByText('03/04/2026 is read as March 4, 2026.')).toBeOnTheScreen();
  });

  test('asks how a Windows-1252 file reads', async () => {
    await chooseFile(Buffer.from('Title\nCaf\xe9', 'latin1'));
    await answerQuestion('Café');
    expect(await screen.findByRole('checkbox', { name: 'Café' })).toBeOnTheScreen();
  });

  test('refuses a file over the limit without reading it', async () => {
    const { documentPicker } = await openSettingsRow('Import from CSV');
    const readBytes = jest.fn();
    documentPicker.result = { name: 'log.csv', byteCount: MAX_CSV_FILE_BYTES + 1, readBytes };
    await pressButton('Choose a CSV file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('explains a file that cannot be opened', async () => {
    const { documentPicker } = await openSettingsRow('Import from CSV');
    const readBytes = jest.fn().mockRejectedValue(new Error('Copying the document failed.'));
    documentPicker.result = { name: 'log.csv', byteCount: 10, readBytes };
    await pressButton('Choose a CSV file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be opened/);
  });

  test('offers no file picker for a read-only child', async () => {
    await openSettingsRow('Import from CSV', twoChildren, buildMemberDocuments('supporter'));
    await screen.findByRole('heading', { name: 'This shelf is read-only' });
    expect(screen.queryByRole('button', { name: 'Choose a CSV file' })).toBeNull();
  });

  test('is not offered to a supporter', async () => {
    await renderApp(oneChild, buildMemberDocuments('supporter'));
    await openTab('Settings');
    await screen.findByRole('button', { name: 'Export to CSV' });
    expect(screen.queryByRole('button', { name: 'Import from CSV' })).toBeNull();
  });
});

describe('export', () => {
  test.each(['owner', 'supporter'])('shares the file for the %s', async (role) => {
    const documents = buildMemberDocuments(role);
    const { shareSheet } = await openSettingsRow('Export to CSV', withMoonBook, documents);
    await pressButton('Export CSV');
    await waitFor(() =>
      expect(shareSheet.sharedFiles).toMatchObject([
        { mimeType: 'text/csv', text: expect.stringContaining('Moon Slippers,I. Marsh') },
      ]),
    );
  });

  test('shows a failed write', async () => {
    const { fileStore } = await openSettingsRow('Export to CSV', withMoonBook);
    jest.spyOn(fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Export CSV');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t export the file/);
  });

  test('offers no file for an empty shelf', async () => {
    await openSettingsRow('Export to CSV');
    await screen.findByRole('heading', { name: 'Nothing to export yet' });
    expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
  });
});
