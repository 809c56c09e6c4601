import type { ExecutedCommand } from '../commands/undoChanges';
import { toInstantRange } from '../dateRange';
import { findRecord, type Library } from '../library/library';
import { findChildShelf } from '../library/queries';
import { groupChangesByShelfId } from '../library/shelfRecords';
import type { RecordChange } from '../recordChange';
import type { Child } from '../records';
import { getShelfTotal } from '../totals';
import { listGoals } from './goalProgress';
import { getShelfActivity } from './shelfActivity';

const MILESTONE_INTERVAL = 100;

export interface Milestone {
  kind: 'goal' | 'total';
  child: Child;
  /** The goal's target, or the multiple of 100 that the shelf's total reached. */
  readingCount: number;
}

/** A shelf that received several records, as in an import, is left out. */
function listShelvesWithOneNewRecord(command: ExecutedCommand, library: Library): string[] {
  const entryChanges = command.changes.filter(
    ({ recordType }) => recordType === 'reading' || recordType === 'externalCount',
  );
  const isNewRecord = ({ recordType, record }: RecordChange): boolean =>
    !findRecord(command.previousLibrary, recordType, record.id);
  return [...groupChangesByShelfId(library, entryChanges)]
    .filter(([, changes]) => changes.length === 1 && changes.every(isNewRecord))
    .flatMap(([shelfId]) => shelfId ?? []);
}

/** A shelf before and after a command. */
interface ShelfChange {
  shelfId: string;
  previous: Library;
  next: Library;
}

/** This runs after every "+1", so the totals rule out most cases before the readings are scanned. */
function findReachedTarget({ shelfId, previous, next }: ShelfChange): number | null {
  const nextTotal = getShelfTotal(next, shelfId);
  const [goal] = listGoals(next, shelfId);
  if (!goal || nextTotal < goal.target) return null;
  const range = toInstantRange({ startDate: goal.startDate, endDate: goal.deadline });
  const surplus = getShelfActivity(next, shelfId, range).total - goal.target;
  if (surplus < 0 || surplus >= nextTotal - getShelfTotal(previous, shelfId)) return null;
  return getShelfActivity(previous, shelfId, range).total < goal.target ? goal.target : null;
}

function findReachedTotal({ shelfId, previous, next }: ShelfChange): number | null {
  const nextTotal = getShelfTotal(next, shelfId);
  const milestoneTotal = nextTotal - (nextTotal % MILESTONE_INTERVAL);
  return milestoneTotal > getShelfTotal(previous, shelfId) ? milestoneTotal : null;
}

/**
 * Lists what the new readings or external counts of `command` reached, at most one milestone for
 * each child. `library` is the result of the command.
 */
export function listMilestones(command: ExecutedCommand, library: Library): Milestone[] {
  return listShelvesWithOneNewRecord(command, library).flatMap((shelfId): Milestone[] => {
    const child = findChildShelf(library, shelfId)?.child;
    if (!child) return [];
    const change = { shelfId, previous: command.previousLibrary, next: library };
    const target = findReachedTarget(change);
    if (target !== null) return [{ kind: 'goal', child, readingCount: target }];
    const total = findReachedTotal(change);
    return total === null ? [] : [{ kind: 'total', child, readingCount: total }];
  });
}
