import { parseCalendarDate } from '@/domain/calendarDate';
import type { DateFormatter } from '@/domain/dateFormatter';
import { formatNumber } from '@/domain/formatCount';
import type { GoalProgress, GoalWithProgress } from '@/domain/goals/goalProgress';

/** An achieved goal shows its target, however many readings followed. */
export function formatGoalCount({ goal, readingCount }: GoalWithProgress): string {
  return formatNumber(Math.min(readingCount, goal.target));
}

/** The text after the count, such as "of 1,000 by August 31". */
export function describeGoalTarget(
  { goal, status, achievedOn }: GoalWithProgress,
  dateFormatter: DateFormatter,
  today: Date,
): string {
  const target = `of ${formatNumber(goal.target)}`;
  const date = dateFormatter.formatMonthAndDay(
    parseCalendarDate(achievedOn ?? goal.deadline),
    today,
  );
  switch (status) {
    case 'active':
      return `${target} by ${date}`;
    case 'achieved':
      return `${target} · reached ${date}`;
    case 'expired':
      return `${target} · ended ${date}`;
    case 'replaced':
      return `${target} · replaced by a newer goal`;
  }
}

export function getBadgeLabel({ status, isOnTrack }: GoalProgress): string | null {
  const labels = {
    active: isOnTrack ? 'On track' : null,
    achieved: 'Achieved',
    expired: 'Ended',
    replaced: 'Replaced',
  };
  return labels[status];
}
