import { toCalendarDate } from '../calendarDate';
import type { Library } from '../library/library';
import { listBooks, listChildShelves, listReadings } from '../library/queries';
import type { RecordChange } from '../recordChange';
import { ACCENT_COLORS, type AccentColor, type Child, type SortMode } from '../records';
import { RuleError } from '../RuleError';
import { getFirstReadAt } from '../totals';
import { type CommandContext, createBaseRecord, requireChildShelf } from './command';

export type ChildFields = Pick<Child, 'name' | 'birthday' | 'accentColor'>;

/** The first accent that no child has, repeating once all are in use. */
export function getNextAccentColor(library: Library): AccentColor {
  const usedColors = listChildShelves(library).map(({ child }) => child.accentColor);
  return (
    ACCENT_COLORS.find((color) => !usedColors.includes(color)) ??
    ACCENT_COLORS[usedColors.length % ACCENT_COLORS.length] ??
    'violet'
  );
}

/** Ignores case and outer spaces. */
export function isSameName(first: string, second: string): boolean {
  return first.trim().normalize().toLowerCase() === second.trim().normalize().toLowerCase();
}

function assertNotFutureBirthday(context: CommandContext, birthday: Child['birthday']): void {
  if (birthday !== null && birthday > toCalendarDate(context.now)) {
    throw new RuleError('A birthday can’t be in the future.', 'birthday');
  }
}

function assertNoEarlierReading(context: CommandContext, shelfId: string, birthday: string): void {
  const { library, dateFormatter } = context;
  const readings = listBooks(library, shelfId).flatMap((book) => listReadings(library, book.id));
  const firstReadAt = getFirstReadAt(readings);
  if (firstReadAt !== null && birthday > toCalendarDate(firstReadAt)) {
    const date = dateFormatter.formatLongDate(new Date(firstReadAt));
    throw new RuleError(`The birthday can’t be after the first reading, on ${date}.`, 'birthday');
  }
}

export function addChild(
  context: CommandContext,
  { timeZone, ...fields }: ChildFields & { timeZone: string },
): RecordChange[] {
  assertNotFutureBirthday(context, fields.birthday);
  const child = { ...createBaseRecord(context), ...fields, createdAt: context.now.toISOString() };
  return [
    { recordType: 'child', record: child },
    {
      recordType: 'shelf',
      record: { ...createBaseRecord(context), childId: child.id, sortMode: 'lastRead', timeZone },
    },
  ];
}

export function editChild(
  context: CommandContext,
  { shelfId, ...fields }: Partial<ChildFields> & { shelfId: string },
): RecordChange[] {
  const { child } = requireChildShelf(context.library, shelfId);
  if (fields.birthday && fields.birthday !== child.birthday) {
    assertNoEarlierReading(context, shelfId, fields.birthday);
    assertNotFutureBirthday(context, fields.birthday);
  }
  return [{ recordType: 'child', record: { ...child, ...fields } }];
}

export function markChildDeleted(context: CommandContext, shelfId: string): RecordChange[] {
  const { child } = requireChildShelf(context.library, shelfId);
  return [{ recordType: 'child', record: { ...child, deleted: true } }];
}

export function setSortMode(
  context: CommandContext,
  { shelfId, sortMode }: { shelfId: string; sortMode: SortMode },
): RecordChange[] {
  const { shelf } = requireChildShelf(context.library, shelfId);
  return [{ recordType: 'shelf', record: { ...shelf, sortMode } }];
}
