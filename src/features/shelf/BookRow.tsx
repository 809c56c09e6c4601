import { memo, type ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { PlusOneButton } from '@/components/PlusOneButton';
import { SwipeRow } from '@/components/SwipeRow';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/books/BookCover';

import { BookCountLine } from './BookCountLine';
import type { BookActions } from './useBookActions';
import { useBookActivity } from './useBookActivity';

interface BookRowProps {
  book: Book;
  actions: BookActions;
}

export const BookRow = memo(function BookRow({
  book,
  actions: { onOpen, onLog, onLongPress, onEdit, onDelete },
}: BookRowProps): ReactElement {
  const activity = useBookActivity(book);
  return (
    <SwipeRow
      itemName={book.title}
      resetKey={book.id}
      onEdit={onEdit && (() => onEdit(book))}
      onDelete={onDelete && (() => onDelete(book))}
    >
      <ListRow
        title={book.title}
        titleLineCount={1}
        subtitle={book.author}
        accessibilityLabel={activity.accessibilityLabel}
        leading={<BookCover book={book} size={60} />}
        trailing={
          onLog && (
            <PlusOneButton label={`Log a reading of ${book.title}`} onPress={() => onLog(book)} />
          )
        }
        onPress={() => onOpen(book)}
        onLongPress={onLongPress && (() => onLongPress(book))}
      >
        <BookCountLine bookId={book.id} activity={activity} />
      </ListRow>
    </SwipeRow>
  );
});
