import { expect, test } from '@playwright/test';

import { createDateFormatter } from '@/domain/dateFormatter';
import { ALL_DATES } from '@/domain/dateRange';
import { createPdfRequest } from '@/features/readingList/pdf/createPdfRequest';

import { buildReading } from '../../dev/sampleData/recordBuilders';
import { buildTitledBook, child } from '../fixtures/shelfRecords';

const ROW_COUNT = 120;

const TEXT_SAMPLES = {
  English: 'She told the whole story to her bear, and then asked for it again. ',
  'capital letters': 'WOW MOM ONCE MORE GOODNIGHT MOON ',
  'one long word': 'Wm',
  Japanese: '「もういっかい！」と言って、三回も読みました。',
  Cyrillic: 'Ещё раз, пожалуйста, мамочка ',
  emoji: '🐛🌙❤️',
  'line breaks': 'a\n',
};

function repeatText(sample: string, length: number) {
  return [...sample.repeat(length)].slice(0, length).join('');
}

// A page whose rows are higher than estimated overflows onto a page that the app did not plan.
for (const [name, sample] of Object.entries(TEXT_SAMPLES)) {
  for (const regionCode of ['US', 'JP']) {
    test(`rows with ${name} fit their pages in ${regionCode}`, async ({ page }) => {
      const rows = Array.from({ length: ROW_COUNT }, (_, index) => {
        const book = buildTitledBook(repeatText(sample, index % 10 === 0 ? 300 : 1 + index));
        const comment = repeatText(sample, index % 7 === 0 ? 500 : 1 + ((index * 37) % 160));
        return { book, reading: buildReading({ bookId: book.id, mood: 5, comment }) };
      });
      const dateFormatter = createDateFormatter({ regionCode, uses24HourClock: false });
      const content = { child, rows, dateRange: ALL_DATES, externalTotal: 1, dateFormatter };
      await page.setContent(createPdfRequest({ ...content, regionCode }).html);

      const pdf = await page.pdf({ preferCSSPageSize: true });

      const printedPageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
      expect(printedPageCount).toBe(await page.locator('section').count());
    });
  }
}
