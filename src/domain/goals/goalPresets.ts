import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';

import { toCalendarDate } from '../calendarDate';
import type { CalendarDate } from '../records';

export interface GoalPreset {
  label: string;
  target: number;
  deadline: CalendarDate;
}

const KINDERGARTEN_AGE = 5;
const ASSUMED_YEARS_TO_KINDERGARTEN = 3;

/** August 31 before the first school year that the child starts at age 5 by September 1. */
function getKindergartenDeadline(birthday: CalendarDate | null, today: Date): CalendarDate {
  if (birthday === null) return `${today.getFullYear() + ASSUMED_YEARS_TO_KINDERGARTEN}-08-31`;
  const isAfterCutoff = birthday.slice(5) > '09-01';
  return `${Number(birthday.slice(0, 4)) + KINDERGARTEN_AGE + (isAfterCutoff ? 1 : 0)}-08-31`;
}

/** Leaves out a preset whose deadline has passed. */
export function listGoalPresets(birthday: CalendarDate | null, today: Date): GoalPreset[] {
  return [
    { label: '30 in 30 days', target: 30, deadline: toCalendarDate(addDays(today, 29)) },
    { label: '100 in 100 days', target: 100, deadline: toCalendarDate(addDays(today, 99)) },
    {
      label: '365 in a year',
      target: 365,
      deadline: toCalendarDate(subDays(addYears(today, 1), 1)),
    },
    {
      label: '1,000 before kindergarten',
      target: 1000,
      deadline: getKindergartenDeadline(birthday, today),
    },
  ].filter(({ deadline }) => deadline >= toCalendarDate(today));
}
