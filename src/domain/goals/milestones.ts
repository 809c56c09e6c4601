import type { ExecutedCommand } from '../commands/undoChanges';
import { findRecord, type Library } from '../library/library';
import { findChildShelf } from '../library/queries';
import { findShelfId } from '../library/shelfRecords';
import type { Child } from '../records';
import { getShelfTotal } from '../totals';
import { getGoalProgress, listGoals } from './goalProgress';

const MILESTONE_INTERVAL = 100;

export interface Milestone {
  kind: 'goal' | 'total';
  child: Child;
  /** The goal's target, or the multiple of 100 that the shelf's total reached. */
  readingCount: number;
}

/** A shelf that received several records, as in an import, is left out. */
function listShelvesWithOneNewRecord(command: ExecutedCommand, library: Library): string[] {
  const counts = new Map<string, number>();
  for (const change of command.changes) {
    if (change.recordType !== 'reading' && change.recordType !== 'externalCount') continue;
    if (findRecord(command.previousLibrary, change.recordType, change.record.id)) continue;
    const shelfId = findShelfId(library, change);
    if (shelfId !== undefined) counts.set(shelfId, (counts.get(shelfId) ?? 0) + 1);
  }
  return [...counts].filter(([, count]) => count === 1).map(([shelfId]) => shelfId);
}

function findReachedTarget(
  previous: Library,
  next: Library,
  shelfId: string,
  now: Date,
): number | null {
  const [goal] = listGoals(next, shelfId);
  const isReached =
    goal !== undefined &&
    getGoalProgress(next, shelfId, goal, now).status === 'achieved' &&
    getGoalProgress(previous, shelfId, goal, now).status !== 'achieved';
  return isReached ? goal.target : null;
}

function findReachedTotal(previous: Library, next: Library, shelfId: string): number | null {
  const total = getShelfTotal(next, shelfId);
  const milestoneTotal = total - (total % MILESTONE_INTERVAL);
  return milestoneTotal > getShelfTotal(previous, shelfId) ? milestoneTotal : null;
}

/**
 * Lists what the new readings or external counts of `command` reached, at most one milestone for
 * each child. `library` is the result of the command.
 */
export function listMilestones(command: ExecutedCommand, library: Library, now: Date): Milestone[] {
  return listShelvesWithOneNewRecord(command, library).flatMap((shelfId): Milestone[] => {
    const child = findChildShelf(library, shelfId)?.child;
    if (!child) return [];
    const target = findReachedTarget(command.previousLibrary, library, shelfId, now);
    if (target !== null) return [{ kind: 'goal', child, readingCount: target }];
    const total = findReachedTotal(command.previousLibrary, library, shelfId);
    return total === null ? [] : [{ kind: 'total', child, readingCount: total }];
  });
}
