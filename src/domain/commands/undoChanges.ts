import { UNDONE_IMPORT_TIME } from '../csv/importedRecords';
import { findRecord, type Library } from '../library/library';
import type { RecordChange } from '../recordChange';
import type { RecordType } from '../records';
import type { CommandContext } from './command';

export interface ExecutedCommand {
  /** The library as it was before the command. */
  previousLibrary: Library;
  changes: readonly RecordChange[];
}

/** The previous values of the fields in which `next` differs. */
function getPreviousFields(previous: object, next: object): object {
  const nextValues = new Map(Object.entries(next));
  return Object.fromEntries(
    Object.entries(previous).filter(([field, value]) => nextValues.get(field) !== value),
  );
}

/** The time keeps a book that the user never meant to add out of Recently Deleted. */
function getRemovalFields(recordType: RecordType): object {
  return recordType === 'book' ? { deleted: true, addedAt: UNDONE_IMPORT_TIME } : { deleted: true };
}

/**
 * Deletes the records that `commands` created and resets the fields that they changed. Edits to
 * other fields since then are kept. `commands` are in order of execution.
 */
export function undoChanges(
  { library }: CommandContext,
  commands: readonly ExecutedCommand[],
): RecordChange[] {
  return [...commands].reverse().flatMap(({ previousLibrary, changes }) =>
    changes.flatMap(({ recordType, record }) => {
      const current = findRecord(library, recordType, record.id);
      if (!current) return [];
      const previous = findRecord(previousLibrary, recordType, record.id);
      const fields = previous ? getPreviousFields(previous, record) : getRemovalFields(recordType);
      return [{ recordType, record: { ...current, ...fields } } as RecordChange];
    }),
  );
}
