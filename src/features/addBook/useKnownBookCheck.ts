import { useNavigation } from '@react-navigation/native';

import { useToast } from '@/components/toast/useToast';
import { findBookByIsbn } from '@/domain/bookMatching';
import { useApp } from '@/state/AppContext';
import { useSelectedChildShelf } from '@/state/hooks';

export interface KnownBookCheck {
  /** If the selected shelf has `isbn`, shows a toast, opens that book and returns true. */
  openExistingBook: (isbn: string) => boolean;
}

export function useKnownBookCheck(): KnownBookCheck {
  const { store } = useApp();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { child, shelf } = useSelectedChildShelf();

  function openExistingBook(isbn: string): boolean {
    const book = findBookByIsbn(store.getState().library, shelf.id, isbn);
    if (!book) return false;
    const location = book.list === 'read' ? 'shelf' : 'Want to Read list';
    showToast({ message: `Already on ${child.name}’s ${location}`, tone: 'info' });
    navigation.navigate('BookDetail', { bookId: book.id });
    return true;
  }

  return { openExistingBook };
}
