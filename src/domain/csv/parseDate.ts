import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';

import { toCalendarDate } from '../calendarDate';
import type { CalendarDate } from '../records';
import type { ImportTime } from './importFile';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = [
  ...['january', 'february', 'march', 'april', 'may', 'june'],
  ...['july', 'august', 'september', 'october', 'november', 'december'],
];
const MIN_YEAR = 1900;
/** A two-digit year from this one on is in the 1900s. */
const CENTURY_PIVOT = 70;
/** Excel counts days from this date. The range covers 1982 to 2064. */
const SERIAL_EPOCH = new Date(1899, 11, 30);
const SERIAL_NUMBER = /^[345]\d{4}(?:[.,]\d+)?$/;

const TIME_SUFFIX =
  /(?:t|,?\s+(?:at )?)(\d{1,2})(?::(\d{2})(?::(\d{2})(?:[.,]\d+)?)?|(?= ?[ap]))(?: ?([ap])\.?m\.?)?(?: ?(z|(?:utc|gmt)?[+-]\d{2}(?::?\d{2})?|utc|gmt))?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|\(.\)$/;
const THREE_NUMBERS = /^(\d{1,4})[/.\-年 ]+(\d{1,2})[/.\-月 ]+(\d{1,4})[.日]?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
/** On Hermes, `Date` accepts an hour, minute, second or offset that is out of range. */
const VALID_TIME = /T(([01]\d|2[0-3])(:[0-5]\d){2}|24:00:00)(Z|[+-]([01]\d|2[0-3]):[0-5]\d)?$/;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function createDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const month = Number(monthText);
  const day = Number(dayText);
  let year = Number(yearText);
  if (yearText.length === 2) year += year < CENTURY_PIVOT ? 2000 : 1900;
  if (year < MIN_YEAR || dayText.length > 2 || !isExists(year, month - 1, day)) return null;
  return `${year}-${padNumber(month)}-${padNumber(day)}`;
}

/** Reads "January 5th, 2026", "5 Jan 2026", "05-Jan-26" and "2026 Jan 5". */
function parseNamedMonthDate(text: string): CalendarDate | null {
  const words = text.replace(/(\d)(?:st|nd|rd|th)( of)?/, '$1').match(/\p{L}+/gu) ?? [];
  const numbers = text.match(/\d+/g) ?? [];
  const [word = ''] = words;
  if (words.length !== 1 || word.length < 3 || numbers.length !== 2) return null;
  const month = String(MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1);
  const [first = '', second] = numbers;
  return first.length === 4 ? createDate(first, month, second) : createDate(second, month, first);
}

function parseDay(text: string, order: DateOrder): CalendarDate | null {
  const [, first, second, third] = THREE_NUMBERS.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  if (first === undefined) {
    if (!SERIAL_NUMBER.test(text)) return parseNamedMonthDate(text);
    return toCalendarDate(addDays(SERIAL_EPOCH, Number.parseInt(text, 10)));
  }
  if (first.length === 4 || order === 'yearFirst') return createDate(first, second, third);
  return order === 'monthFirst'
    ? createDate(third, first, second)
    : createDate(third, second, first);
}

/** Converts "z", "utc-05:00" or "+0900" to the form that `Date` parses. */
function normalizeTimeZone(text: string): string {
  const [, hours, minutes = '00'] = /([+-]\d{2}):?(\d{2})?/.exec(text) ?? [];
  return hours === undefined ? 'Z' : `${hours}:${minutes}`;
}

function addTimeOfDay(date: CalendarDate, match: RegExpExecArray): ImportTime | null {
  const [, hourText, minute = '00', second = '00', meridiem, timeZone] = match;
  let hour = Number(hourText);
  if (meridiem) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  const localTime = `${date}T${padNumber(hour)}:${minute}:${second}`;
  const dateTime = timeZone ? localTime + normalizeTimeZone(timeZone) : localTime;
  if (!VALID_TIME.test(dateTime)) return null;
  const instant = new Date(dateTime).toISOString();
  // The key has no seconds, because a spreadsheet can drop them when it saves.
  return { date, instant, key: timeZone ? `${instant.slice(0, 16)}Z` : localTime.slice(0, 16) };
}

/** Returns null if `text` is not a full date. `order` applies to dates such as 03/04/26. */
export function parseDate(text: string, order: DateOrder): ImportTime | null {
  const normalizedText = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const timeMatch = TIME_SUFFIX.exec(normalizedText);
  const dayText = normalizedText.slice(0, timeMatch?.index).replace(WEEKDAY, '');
  const date = parseDay(dayText.replace(/^[,. ]+/, '').trim(), order);
  if (date === null) return null;
  return timeMatch ? addTimeOfDay(date, timeMatch) : { date, instant: null, key: date };
}
