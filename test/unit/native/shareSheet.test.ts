import Share from 'react-native-share';

import { shareSheet } from '@/native/shareSheet';

import { files, resetFiles } from './blobUtilMock';

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(() => {
  resetFiles();
  jest.clearAllMocks();
});

test('escapes the file name in the shared URL', async () => {
  await shareSheet.shareFile({ directory: 'cache', name: 'Hana #1?.pdf' }, 'application/pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Hana%20%231%3F.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares a permanent file through a fresh copy in the cache', async () => {
  files.set('/documents/backups/undo.json', Buffer.from('new'));
  files.set('/cache/undo.json', Buffer.from('old'));

  await shareSheet.shareFile({ directory: 'documents', name: 'backups/undo.json' }, 'text/plain');

  expect(String(files.get('/cache/undo.json'))).toBe('new');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/undo.json' }),
  );
});
