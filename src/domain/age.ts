import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { CalendarDate, Instant } from './records';

/** Whole months from `birthday` to the local date of `time`. Negative before the birthday. */
function getAgeInMonths(birthday: CalendarDate, time: Date): number {
  const birthYear = Number(birthday.slice(0, 4));
  const birthMonthIndex = Number(birthday.slice(5, 7)) - 1;
  const birthDay = Number(birthday.slice(8, 10));
  const monthCount = (time.getFullYear() - birthYear) * 12 + time.getMonth() - birthMonthIndex;
  // A month that is shorter than the birth day completes on its last day.
  const isMonthComplete = time.getDate() >= birthDay || time.getDate() === getDaysInMonth(time);
  return isMonthComplete ? monthCount : monthCount - 1;
}

/** Returns text such as "2y 4m", or null without a birthday or before it. */
export function formatAge(birthday: CalendarDate | null, time: Date | Instant): string | null {
  if (birthday === null) return null;
  const monthCount = getAgeInMonths(birthday, new Date(time));
  return monthCount < 0 ? null : `${Math.floor(monthCount / 12)}y ${monthCount % 12}m`;
}
