import { useToast } from '@/components/toast/useToast';
import { deleteBook, restoreBook } from '@/domain/commands/bookCommands';
import type { Book } from '@/domain/records';
import { useCommandRunner } from '@/features/shell/useCommandRunner';

export interface BookDeletion {
  deleteBookWithUndo: (book: Book) => Promise<void>;
  /** Resolves to the id of the live book, or to undefined if the restore was refused. */
  restoreDeletedBook: (book: Book) => Promise<string | undefined>;
}

export function useBookDeletion(): BookDeletion {
  const { runCommand, showUndoToast } = useCommandRunner();
  const { showToast } = useToast();

  async function restoreDeletedBook(book: Book): Promise<string | undefined> {
    const result = await runCommand(restoreBook, book.id);
    if (result?.isSaved) showToast({ message: `Restored “${book.title}”` });
    return result?.changes[0]?.record.id;
  }

  async function deleteBookWithUndo(book: Book): Promise<void> {
    const result = await runCommand(deleteBook, book.id);
    showUndoToast(result, `Deleted “${book.title}”`, () => void restoreDeletedBook(book));
  }

  return { deleteBookWithUndo, restoreDeletedBook };
}
