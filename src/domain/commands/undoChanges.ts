import { discardBook } from '../discardedRecords';
import { findRecord, type Library } from '../library/library';
import type { RecordChange } from '../recordChange';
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

/**
 * Deletes the records that `commands` created and resets the fields that they changed. Edits to
 * other fields since then are kept, and so is a book that has gained readings.
 * `commands` are in order of execution.
 */
export function undoChanges(
  { library }: CommandContext,
  commands: readonly ExecutedCommand[],
): RecordChange[] {
  const undoneIds = new Set(
    commands.flatMap(({ changes }) => changes.map(({ record }) => record.id)),
  );
  return [...commands].reverse().flatMap(({ previousLibrary, changes }) =>
    changes.flatMap(({ recordType, record }): RecordChange[] => {
      const current = findRecord(library, recordType, record.id);
      if (!current) return [];
      const previous = findRecord(previousLibrary, recordType, record.id);
      if (!previous && 'addedAt' in current) {
        return [{ recordType: 'book', record: discardBook(library, current, undoneIds) }];
      }
      const fields = previous ? getPreviousFields(previous, record) : { deleted: true };
      return [{ recordType, record: { ...current, ...fields } } as RecordChange];
    }),
  );
}
