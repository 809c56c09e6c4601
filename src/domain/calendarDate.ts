import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Instant } from './records';

/** The date of `time` in the phone's time zone. */
export function toCalendarDate(time: Date | Instant): CalendarDate {
  return lightFormat(new Date(time), 'yyyy-MM-dd');
}

/** The start of `date` in the phone's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** An IANA name, such as "Asia/Tokyo". */
export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
