import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { StackScreen } from '@/components/StackScreen';
import { findChildShelf, findLiveBook } from '@/domain/library/queries';
import type { ExternalCount } from '@/domain/records';
import { BookMenu } from '@/features/bookDetail/BookMenu';
import { BookSummary } from '@/features/bookDetail/BookSummary';
import { ExternalCountBreakdown } from '@/features/bookDetail/ExternalCountBreakdown';
import { Timeline } from '@/features/bookDetail/Timeline';
import { ExternalCountSheet } from '@/features/externalCounts/ExternalCountSheet';
import { useReadingSheet } from '@/features/readings/ReadingSheetProvider';
import { MissingRecordScreen } from '@/features/shell/MissingRecordScreen';
import type { ScreenProps } from '@/navigation/routes';
import { useCanEditShelf, useLibrary } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';

export function BookDetailScreen({ route, navigation }: ScreenProps<'BookDetail'>): ReactElement {
  const book = useLibrary((library) => findLiveBook(library, route.params.bookId));
  const child = useLibrary((library) => book && findChildShelf(library, book.shelfId)?.child);
  const canEdit = useCanEditShelf(book?.shelfId ?? '');
  const { openReadingSheet } = useReadingSheet();
  const [countSheet, setCountSheet] = useState<{ entry?: ExternalCount } | null>(null);

  if (!book || !child) return <MissingRecordScreen title="This book is no longer on the shelf" />;
  return (
    <AccentScope accentColor={child.accentColor}>
      <StackScreen
        body="list"
        onBack={navigation.goBack}
        trailing={canEdit && <BookMenu book={book} onAddExternalCount={() => setCountSheet({})} />}
        footer={
          canEdit && (
            <Button
              label="Log reading"
              icon={BookOpen}
              onPress={() => openReadingSheet({ bookId: book.id })}
            />
          )
        }
      >
        <Timeline
          book={book}
          child={child}
          header={
            <>
              <BookSummary book={book} child={child} />
              <ExternalCountBreakdown
                bookId={book.id}
                onEdit={canEdit ? (entry) => setCountSheet({ entry }) : undefined}
              />
            </>
          }
        />
        {countSheet && (
          <ExternalCountSheet
            shelfId={book.shelfId}
            bookId={book.id}
            subtitle={book.title}
            entry={countSheet.entry}
            onClose={() => setCountSheet(null)}
          />
        )}
      </StackScreen>
    </AccentScope>
  );
}
