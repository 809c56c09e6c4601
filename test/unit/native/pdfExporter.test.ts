import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { fileStore } from '@/native/fileStore';
import { pdfExporter } from '@/native/pdfExporter';

import { files, resetFiles } from './blobUtilMock';

jest.mock('react-native-blob-util', () => ({
  fs: jest.requireActual<{ fs: unknown }>('./blobUtilMock').fs,
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const request = {
  html: '<p>Hana</p>',
  fileName: 'Hana readings',
  pageWidth: 612,
  pageHeight: 792,
  pageMargin: 36,
};

beforeEach(() => {
  resetFiles();
  jest.mocked(generatePDF).mockImplementation(({ html }) => {
    files.set('/tmp/PDF_123.pdf', Buffer.from(html));
    return Promise.resolve({ filePath: '/tmp/PDF_123.pdf' });
  });
});

test('stores the PDF in the cache under the requested name', async () => {
  const location = await pdfExporter.exportPdf(request);

  expect(location).toEqual({ directory: 'cache', name: 'exports/Hana readings.pdf' });
  expect([...files.keys()]).toEqual(['/cache/exports/Hana readings.pdf']);
});

test('replaces the CSS margin with padding on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await pdfExporter.exportPdf(request);

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: '<p>Hana</p><style>@page { margin: 0; }</style>',
      padding: 36,
    }),
  );
});

test('keeps the CSS margin on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const location = await pdfExporter.exportPdf(request);

  expect(await fileStore.readText(location)).toBe(request.html);
});
