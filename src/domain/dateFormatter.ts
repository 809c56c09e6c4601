import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

export interface DateFormatSettings {
  regionCode: string;
  uses24HourClock: boolean;
}

/** Formats in the phone's time zone, in English, in the order of the phone's region. */
export interface DateFormatter {
  /** "January 7, 2027" */
  formatLongDate(date: Date): string;
  /** "Jan 7, 2027" */
  formatShortDate(date: Date): string;
  /** "January 7", with the year if it is not the year of `today`. */
  formatMonthAndDay(date: Date, today: Date): string;
  /** "January 2027" */
  formatMonthAndYear(date: Date): string;
  /** "Today", "Yesterday", "Jan 7", or "Jan 7, 2026" in another year. */
  formatRelativeDate(date: Date, today: Date): string;
  /** "Today, 7:40 pm", "Thu, Jan 7, 7:15 pm", or "Jan 7, 2026, 7:15 pm" in another year. */
  formatRelativeDateTime(date: Date, today: Date): string;
  /** "7:40 pm" or "19:40" */
  formatTime(date: Date): string;
}

const MILLISECONDS_PER_MINUTE = 60_000;

function createFormat(locale: string, options: Intl.DateTimeFormatOptions): (date: Date) => string {
  // An instance keeps the time zone of its creation, so it is given local time as UTC instead.
  const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  return (date) =>
    format.format(date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE);
}

function getRelativeDayName(date: Date, today: Date): string | null {
  const dayCount = differenceInCalendarDays(today, date);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : null;
}

function isSameYear(first: Date, second: Date): boolean {
  return first.getFullYear() === second.getFullYear();
}

export function createDateFormatter(settings: DateFormatSettings): DateFormatter {
  const locale = `en-${settings.regionCode}`;
  const formatLongDate = createFormat(locale, { year: 'numeric', month: 'long', day: 'numeric' });
  const formatShortDate = createFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  const formatLongDay = createFormat(locale, { month: 'long', day: 'numeric' });
  const formatShortDay = createFormat(locale, { month: 'short', day: 'numeric' });
  const formatWeekday = createFormat(locale, { weekday: 'short', month: 'short', day: 'numeric' });

  function formatTime(date: Date): string {
    return lightFormat(date, settings.uses24HourClock ? 'HH:mm' : 'h:mm aaa');
  }

  return {
    formatLongDate,
    formatShortDate,
    formatTime,
    formatMonthAndYear: createFormat(locale, { year: 'numeric', month: 'long' }),
    formatMonthAndDay: (date, today) =>
      isSameYear(date, today) ? formatLongDay(date) : formatLongDate(date),
    formatRelativeDate: (date, today) =>
      getRelativeDayName(date, today) ??
      (isSameYear(date, today) ? formatShortDay(date) : formatShortDate(date)),
    formatRelativeDateTime: (date, today) => {
      const day =
        getRelativeDayName(date, today) ??
        (isSameYear(date, today) ? formatWeekday(date) : formatShortDate(date));
      return `${day}, ${formatTime(date)}`;
    },
  };
}
