import { toCalendarDate } from '../calendarDate';
import { getGoalProgress, type GoalFields, listGoals } from '../goals/goalProgress';
import type { RecordChange } from '../recordChange';
import { RuleError } from '../RuleError';
import { type CommandContext, createBaseRecord, requireChildShelf, requireRecord } from './command';

/** A date that equals the one in `stored` is not compared with today. */
function assertValidDates(now: Date, fields: GoalFields, stored?: GoalFields): void {
  const today = toCalendarDate(now);
  if (fields.startDate !== stored?.startDate && fields.startDate > today) {
    throw new RuleError('The start date can’t be in the future.', 'startDate');
  }
  if (fields.deadline !== stored?.deadline && fields.deadline < today) {
    throw new RuleError('Choose today or a later date.', 'deadline');
  }
  if (fields.deadline < fields.startDate) {
    throw new RuleError('The deadline can’t be before the start date.', 'deadline');
  }
}

export function addGoal(
  context: CommandContext,
  { shelfId, ...fields }: GoalFields & { shelfId: string },
): RecordChange[] {
  const { library, now } = context;
  const { child } = requireChildShelf(library, shelfId);
  assertValidDates(now, fields);
  const [currentGoal] = listGoals(library, shelfId);
  if (currentGoal && getGoalProgress(library, shelfId, currentGoal, now).status === 'active') {
    throw new RuleError(`${child.name} already has a goal. Edit or delete that one first.`);
  }
  // The new goal must be the current one even if the last came from a phone with a fast clock.
  const earliestTime = currentGoal ? Date.parse(currentGoal.createdAt) + 1 : now.getTime();
  const createdAt = new Date(Math.max(now.getTime(), earliestTime)).toISOString();
  const record = { ...createBaseRecord(context), ...fields, shelfId, createdAt };
  return [{ recordType: 'goal', record }];
}

export function editGoal(
  { library, now }: CommandContext,
  { goalId, ...fields }: Partial<GoalFields> & { goalId: string },
): RecordChange[] {
  const goal = requireRecord(library, 'goal', goalId);
  const record = { ...goal, ...fields, deleted: false };
  assertValidDates(now, record, goal);
  return [{ recordType: 'goal', record }];
}

export function deleteGoal({ library }: CommandContext, goalId: string): RecordChange[] {
  const goal = requireRecord(library, 'goal', goalId);
  return [{ recordType: 'goal', record: { ...goal, deleted: true } }];
}
