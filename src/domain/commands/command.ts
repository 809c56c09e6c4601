import type { DateFormatter } from '../dateFormatter';
import { findRecord, type Library } from '../library/library';
import { type ChildShelf, findChildShelf, findLiveBook } from '../library/queries';
import type { RecordChange } from '../recordChange';
import type { BaseRecord, Book, RecordsByType, RecordType } from '../records';
import { RuleError } from '../RuleError';

export interface CommandContext {
  library: Library;
  now: Date;
  /** The id of the signed-in account, or null. */
  userId: string | null;
  createId: () => string;
  dateFormatter: DateFormatter;
}

/**
 * Computes the records that one user action writes, or throws a `RuleError`. Text in `input` has
 * already passed its field schema. The store sets an edited record's `updatedAt`, and checks roles
 * and record limits.
 */
export type Command<Input> = (context: CommandContext, input: Input) => RecordChange[];

export function createBaseRecord(context: CommandContext): BaseRecord {
  return { id: context.createId(), updatedAt: context.now.toISOString(), deleted: false };
}

// A record can be deleted by sync while a screen or form shows it.

export function requireRecord<Type extends RecordType>(
  library: Library,
  recordType: Type,
  id: string,
): RecordsByType[Type] {
  const record = findRecord(library, recordType, id);
  if (!record) throw new RuleError('This is no longer on this phone.');
  return record;
}

export function requireLiveBook(library: Library, bookId: string): Book {
  const book = findLiveBook(library, bookId);
  if (!book) throw new RuleError('This book was deleted. You can restore it in Settings.');
  return book;
}

export function requireChildShelf(library: Library, shelfId: string): ChildShelf {
  const childShelf = findChildShelf(library, shelfId);
  if (!childShelf) throw new RuleError('This shelf is no longer on this phone.');
  return childShelf;
}
