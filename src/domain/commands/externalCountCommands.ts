import type { RecordChange } from '../recordChange';
import type { Instant } from '../records';
import { RuleError } from '../RuleError';
import {
  type CommandContext,
  createBaseRecord,
  requireChildShelf,
  requireLiveBook,
  requireRecord,
} from './command';

interface ExternalCountInput {
  readingCount: number;
  /** Defaults to now for a new entry, and to the stored time for an edit. */
  enteredAt?: Instant | null;
}

function assertNotFuture(context: CommandContext, enteredAt: Instant): void {
  if (enteredAt > context.now.toISOString()) {
    throw new RuleError('The date can’t be in the future.', 'enteredAt');
  }
}

export function addExternalCount(
  context: CommandContext,
  input: ExternalCountInput & { shelfId: string; bookId: string | null },
): RecordChange[] {
  const { shelf } = requireChildShelf(context.library, input.shelfId);
  const enteredAt = input.enteredAt ?? context.now.toISOString();
  assertNotFuture(context, enteredAt);
  const record = {
    ...createBaseRecord(context),
    shelfId: shelf.id,
    bookId: input.bookId === null ? null : requireLiveBook(context.library, input.bookId).id,
    readingCount: input.readingCount,
    enteredAt,
  };
  return [{ recordType: 'externalCount', record }];
}

export function editExternalCount(
  context: CommandContext,
  input: Partial<ExternalCountInput> & { externalCountId: string },
): RecordChange[] {
  const entry = requireRecord(context.library, 'externalCount', input.externalCountId);
  const enteredAt = input.enteredAt ?? entry.enteredAt;
  if (enteredAt !== entry.enteredAt) assertNotFuture(context, enteredAt);
  const readingCount = input.readingCount ?? entry.readingCount;
  const record = { ...entry, readingCount, enteredAt, deleted: false };
  return [{ recordType: 'externalCount', record }];
}

export function deleteExternalCount(
  { library }: CommandContext,
  externalCountId: string,
): RecordChange[] {
  const entry = requireRecord(library, 'externalCount', externalCountId);
  return [{ recordType: 'externalCount', record: { ...entry, deleted: true } }];
}
