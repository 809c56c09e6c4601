import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subDays } from 'date-fns/subDays';

import { parseCalendarDate, toCalendarDate } from '../calendarDate';
import { compareText } from '../compareText';
import { toInstantRange } from '../dateRange';
import { type Library, listRecords } from '../library/library';
import type { CalendarDate, Goal } from '../records';
import { findTimeOfTotal, getShelfActivity } from './shelfActivity';

export type GoalFields = Pick<Goal, 'target' | 'startDate' | 'deadline'>;

export type GoalStatus = 'active' | 'achieved' | 'expired' | 'replaced';

export interface GoalProgress {
  status: GoalStatus;
  /** The readings and external counts from the start date to the deadline. May exceed the target. */
  readingCount: number;
  remainingCount: number;
  /** Includes today, and is at least 1. */
  remainingDayCount: number;
  neededPerDay: number;
  /** True if the goal is active and at or above an even pace over the days before today. */
  isOnTrack: boolean;
  achievedOn: CalendarDate | null;
}

export interface GoalWithProgress extends GoalProgress {
  goal: Goal;
}

/** The progress of a goal by itself, so the status is never `replaced`. */
export function getGoalProgress(
  library: Library,
  shelfId: string,
  { target, startDate, deadline }: GoalFields,
  today: Date,
): GoalProgress {
  const activity = getShelfActivity(
    library,
    shelfId,
    toInstantRange({ startDate, endDate: deadline }),
  );
  const achievedAt = findTimeOfTotal(activity, target);
  const unmetStatus = toCalendarDate(today) > deadline ? 'expired' : 'active';
  const status = achievedAt === null ? unmetStatus : 'achieved';

  const remainingCount = Math.max(0, target - activity.total);
  const remainingDayCount = Math.max(
    1,
    differenceInCalendarDays(parseCalendarDate(deadline), today) + 1,
  );
  const elapsedDayCount = differenceInCalendarDays(today, parseCalendarDate(startDate));
  const isAtEvenPace =
    activity.total * (elapsedDayCount + remainingDayCount) >= target * elapsedDayCount;
  return {
    status,
    readingCount: activity.total,
    remainingCount,
    remainingDayCount,
    neededPerDay: Math.ceil(remainingCount / remainingDayCount),
    isOnTrack: status === 'active' && activity.total > 0 && isAtEvenPace,
    achievedOn: achievedAt === null ? null : toCalendarDate(achievedAt),
  };
}

/** Lists a shelf's goals from the one created last, which is the current goal. */
export function listGoals(library: Library, shelfId: string): Goal[] {
  return listRecords(library, 'goal')
    .filter((goal) => goal.shelfId === shelfId && !goal.deleted)
    .sort(
      (first, second) =>
        compareText(second.createdAt, first.createdAt) || compareText(second.id, first.id),
    );
}

/** A goal stays replaced if it was still running after the date on which `successor` was created. */
function isReplaced(goal: Goal, progress: GoalProgress, successor: Goal): boolean {
  const successorDate = toCalendarDate(successor.createdAt);
  if (progress.achievedOn !== null) return progress.achievedOn > successorDate;
  return progress.status === 'active' || goal.deadline >= successorDate;
}

/** In the order of `listGoals`. Only the first goal can be active. */
export function listGoalsWithProgress(
  library: Library,
  shelfId: string,
  today: Date,
): GoalWithProgress[] {
  const goals = listGoals(library, shelfId);
  return goals.map((goal, index) => {
    const progress = getGoalProgress(library, shelfId, goal, today);
    const successor = goals[index - 1];
    return successor && isReplaced(goal, progress, successor)
      ? { ...progress, goal, status: 'replaced', isOnTrack: false }
      : { ...progress, goal };
  });
}

export interface EarlierReadings {
  readingCount: number;
  /** The start date that includes all of them. */
  firstDate: CalendarDate;
}

/** The readings and external counts before `startDate`, or null if there are none. */
export function findEarlierReadings(
  library: Library,
  shelfId: string,
  startDate: CalendarDate,
): EarlierReadings | null {
  const endDate = toCalendarDate(subDays(parseCalendarDate(startDate), 1));
  const activity = getShelfActivity(library, shelfId, toInstantRange({ startDate: null, endDate }));
  const firstTime = findTimeOfTotal(activity, 1);
  if (firstTime === null) return null;
  return { readingCount: activity.total, firstDate: toCalendarDate(firstTime) };
}
