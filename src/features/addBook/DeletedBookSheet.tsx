import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/formatCount';
import type { Book } from '@/domain/records';
import { getBookTotal } from '@/domain/totals';
import { BookCover } from '@/features/books/BookCover';
import { useBookDeletion } from '@/features/books/useBookDeletion';
import { useLibrary } from '@/state/hooks';

interface DeletedBookSheetProps {
  book: Book;
  onAddAsNew: () => void;
  onClose: () => void;
}

export function DeletedBookSheet({
  book,
  onAddAsNew,
  onClose,
}: DeletedBookSheetProps): ReactElement {
  const navigation = useNavigation();
  const { restoreDeletedBook } = useBookDeletion();
  const total = useLibrary((library) => getBookTotal(library, book.id));

  async function restoreAndOpenBook(): Promise<void> {
    onClose();
    const bookId = await restoreDeletedBook(book);
    if (bookId !== undefined) navigation.navigate('BookDetail', { bookId });
  }

  return (
    <Sheet
      title="You had this book before"
      subtitle={book.title}
      leading={<BookCover book={book} size={44} />}
      onClose={onClose}
      footer={
        <>
          <Button
            label={total === 0 ? 'Restore it' : `Restore with ${formatCount(total, 'reading')}`}
            onPress={() => void restoreAndOpenBook()}
          />
          <Button label="Add as new" variant="tinted" onPress={onAddAsNew} />
        </>
      }
    >
      <Text tone="secondary">It was deleted from this shelf. Bring it back, or start fresh.</Text>
    </Sheet>
  );
}
