import { useToast } from '@/components/toast/useToast';
import { addBook, type BookFields } from '@/domain/commands/bookCommands';
import { addBookAndLogReading } from '@/domain/commands/readingCommands';
import type { BookList } from '@/domain/records';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { useApp } from '@/state/AppContext';
import { useSelectedChildShelf } from '@/state/hooks';
import { addBookPreferencesDocument } from '@/state/preferences';

export type SaveMode = 'save' | 'logReading' | 'addAnother';

type NewBook = BookFields & { list: BookList; siblingShelfIds: string[] };

export interface NewBookSaver {
  /** Resolves to the list that received the book. Rejects with a `RuleError`. */
  saveNewBook: (book: NewBook, mode: SaveMode) => Promise<BookList>;
  returnToList: (list: BookList) => void;
}

export function useSaveNewBook(): NewBookSaver {
  const { store, services } = useApp();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const { shelf } = useSelectedChildShelf();

  async function saveNewBook(book: NewBook, mode: SaveMode): Promise<BookList> {
    const { list, tags, siblingShelfIds } = book;
    const logsReading = mode === 'logReading';
    const input = { shelfId: shelf.id, siblingShelfIds, list, fields: book };
    await store.executeCommand(logsReading ? addBookAndLogReading : addBook, input);
    const shelfIds = [shelf.id, ...siblingShelfIds];
    if (await store.writeDocument(addBookPreferencesDocument, () => ({ list, tags, shelfIds }))) {
      services.haptics.playTick();
      showToast({ message: `Added “${book.title}”${logsReading ? ' and logged a reading' : ''}` });
    }
    return logsReading ? 'read' : list;
  }

  function returnToList(list: BookList): void {
    navigation.popTo('Home', { screen: list === 'read' ? 'Shelf' : 'WantToRead' });
  }

  return { saveNewBook, returnToList };
}
