import { parseDate } from '@/domain/csv/parseDate';

import { parseFile, parseText } from './importHelpers';

function buildFile(dates: string[]): string {
  return ['Title,Date', ...dates.map((date) => `Fox,"${date}"`)].join('\n');
}

function parseDates(dates: string[], options = {}): string[] {
  return parseFile(buildFile(dates), options).rows.map((row) => row.readingTimes[0].date);
}

test.each([
  '2026-01-25',
  '2026/1/25',
  '2026.01.25',
  '20260125',
  '2026年1月25日(日)',
  '２０２６／０１／２５',
  '1/25/26',
  '25/01/2026',
  '25.1.2026',
  'Jan 25, 2026',
  'Sunday, January 25th, 2026',
  '25th of January 2026',
  '25-Jan-26',
  '46047',
])('reads %s as January 25, 2026', (text) => {
  expect(parseDates([text])).toEqual(['2026-01-25']);
});

test.each([
  '2026',
  'Jan 2026',
  'January 25',
  '1/25',
  '2026-13-01',
  'last week',
  '2026-01-25 25:00',
  '2026-01-25 10:61',
  '2026-01-25 10:10:75',
  '2026-01-25 10:10 +99:00',
])('does not guess a date from %s', (text) => {
  expect(parseDate(text, 'monthFirst')).toBeNull();
});

test.each([
  ['2026-01-25 19:30', '2026-01-26T01:30:00.000Z'],
  ['1/25/2026 7:30:15 PM', '2026-01-26T01:30:15.000Z'],
  ['Jan 25, 2026 at 7pm', '2026-01-26T01:00:00.000Z'],
  ['2026-01-25 12:05 am', '2026-01-25T06:05:00.000Z'],
  ['2026-01-25T19:30:00Z', '2026-01-25T19:30:00.000Z'],
  ['2026-01-25 19:30:00 UTC+09:00', '2026-01-25T10:30:00.000Z'],
])('reads the time of %s in Chicago', (text, expectedInstant) => {
  expect(parseDate(text, 'monthFirst').instant).toBe(expectedInstant);
});

test('asks when day and month are ambiguous', () => {
  expect(parseText(buildFile(['02/02/2026', '03/04/2026']))).toEqual({
    status: 'ambiguousDates',
    question: {
      lineNumber: 3,
      dateText: '03/04/2026',
      choices: [
        { order: 'monthFirst', date: '2026-03-04' },
        { order: 'dayFirst', date: '2026-04-03' },
      ],
    },
  });
});

test('asks when the first number can be a two-digit year', () => {
  const { choices } = parseText(buildFile(['26/01/05'])).question;
  expect(choices.map(({ date }) => date)).toEqual(['2005-01-26', '2026-01-05']);
});

test('asks when a file mixes orders', () => {
  const text = buildFile(['13/01/2026', '01/13/2026', '03/04/2026']);
  expect(parseText(text).status).toBe('ambiguousDates');
});

test('applies the answer', () => {
  expect(parseDates(['03/04/2026'], { dateOrder: 'dayFirst' })).toEqual(['2026-04-03']);
});

test('takes the order from a date that has only one meaning', () => {
  expect(parseDates(['03/04/2026', '25/04/2026'])).toEqual(['2026-04-03', '2026-04-25']);
});

test('does not ask when every order gives the same date', () => {
  expect(parseDates(['02/02/2026'])).toEqual(['2026-02-02']);
});
