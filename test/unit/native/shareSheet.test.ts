import Share from 'react-native-share';

import { shareSheet } from '@/native/shareSheet';

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('escapes the file name in the shared URL', async () => {
  await shareSheet.shareFile({ directory: 'cache', name: 'Hana #1?.pdf' }, 'application/pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Hana%20%231%3F.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
