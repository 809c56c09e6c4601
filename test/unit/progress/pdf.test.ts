import { createDateFormatter } from '@/domain/dateFormatter';
import { ALL_DATES } from '@/domain/dateRange';
import type { Reading } from '@/domain/records';
import { createPdfRequest, type PdfContent } from '@/features/readingList/pdf/createPdfRequest';

import { buildReading } from '../../../dev/sampleData/recordBuilders';
import { book, buildTitledBook, child, toInstant } from '../../fixtures/shelfRecords';

const MARKUP = '<b>Tom & "Jo"</b>';
const ESCAPED_MARKUP = '&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;';

function buildRow(localTime = '2026-06-15T19:30', fields: Partial<Reading> = {}, rowBook = book) {
  return {
    book: rowBook,
    reading: buildReading({ bookId: rowBook.id, readAt: toInstant(localTime), ...fields }),
  };
}

function createRequest(content: Partial<PdfContent> = {}) {
  return createPdfRequest({
    child,
    rows: [buildRow()],
    dateRange: ALL_DATES,
    externalTotal: 0,
    regionCode: 'US',
    dateFormatter: createDateFormatter({ regionCode: 'US', uses24HourClock: false }),
    ...content,
  });
}

function listCells(html: string, className: string) {
  return [...html.matchAll(new RegExp(`<td class="${className}"[^>]*>(.*?)</td>`, 'g'))].map(
    ([, text]) => text,
  );
}

test('rows are listed oldest first with their local date', () => {
  const { html } = createRequest({
    rows: [buildRow('2026-12-31T20:30'), buildRow('2026-01-02T08:00')],
  });
  expect(listCells(html, 'date')).toEqual(['Jan 2, 2026', 'Dec 31, 2026']);
});

test('a row has the age at the reading', () => {
  const { html } = createRequest({
    child: { ...child, birthday: '2022-01-10' },
    rows: [buildRow('2024-05-15T19:00')],
  });
  expect(listCells(html, 'age')).toEqual(['2y 4m']);
});

test('a row has its mood', () => {
  expect(createRequest({ rows: [buildRow(undefined, { mood: 4 })] }).html).toContain(
    'aria-label="Mood 4 of 5"',
  );
});

test('a comment keeps its line breaks', () => {
  const { html } = createRequest({ rows: [buildRow(undefined, { comment: 'One\r\n\r\nTwo' })] });
  expect(listCells(html, 'comment')).toEqual(['One<br>Two']);
});

test.each<[string, Partial<PdfContent>]>([
  ['name', { child: { ...child, name: MARKUP } }],
  ['title', { rows: [buildRow(undefined, {}, buildTitledBook(MARKUP))] }],
  ['comment', { rows: [buildRow(undefined, { comment: MARKUP })] }],
])('markup in a %s stays text', (_field, content) => {
  const { html } = createRequest(content);
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<b>Tom');
});

test('the summary counts readings, books and days', () => {
  const rows = [
    buildRow('2026-06-15T20:00'),
    buildRow('2026-06-15T19:00'),
    buildRow('2026-06-01T19:00'),
  ];
  expect(createRequest({ rows }).html).toContain(
    '<p><b>3</b> readings</p><p><b>1</b> book</p><p><b>2</b> days</p>',
  );
});

test('the first page shows the selected date range', () => {
  const { html } = createRequest({ dateRange: { startDate: '2026-06-01', endDate: '2026-06-30' } });
  expect(html).toContain('June 1, 2026 – June 30, 2026');
});

test('every page of 2,000 rows has a header row, and no row is lost', () => {
  const { html } = createRequest({ rows: Array.from({ length: 2000 }, () => buildRow()) });
  const pages = html.split('<section>').slice(1);
  expect(pages.filter((page) => !page.includes('<thead>'))).toEqual([]);
  expect(listCells(html, 'title')).toHaveLength(2000);
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['JP', 595, 842],
  ['GB', 595, 842],
])('the page in %s is %i by %i points', (regionCode, pageWidth, pageHeight) => {
  expect(createRequest({ regionCode })).toMatchObject({ pageWidth, pageHeight });
});

test.each([
  ['Zoë Mae', 'Zoë-Mae-readings'],
  ['はな', 'はな-readings'],
  ['../a\\b:%#?.pdf', 'a-b-pdf-readings'],
  ['❤️🐛', 'readings'],
])('the file name for %s starts with %s', (name, expectedPrefix) => {
  expect(createRequest({ child: { ...child, name } }).fileName).toBe(
    `${expectedPrefix}-2026-06-15-to-2026-06-15`,
  );
});
