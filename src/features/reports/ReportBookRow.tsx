import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { findLiveBook } from '@/domain/library/queries';
import { useLibrary } from '@/state/hooks';

import { ROW_COVER_SIZE } from './IconCover';
import { ReportCover } from './ReportCover';

interface ReportBookRowProps {
  bookId: string;
  title: string;
  text: string;
}

/** Opens the book, unless it has been deleted since the report was written. */
export function ReportBookRow({ bookId, title, text }: ReportBookRowProps): ReactElement {
  const navigation = useNavigation();
  const book = useLibrary((library) => findLiveBook(library, bookId));
  const currentTitle = book?.title ?? title;
  return (
    <ListRow
      title={currentTitle}
      leading={<ReportCover bookId={bookId} title={title} size={ROW_COVER_SIZE} />}
      accessibilityLabel={`${currentTitle}. ${text}`}
      onPress={book && (() => navigation.navigate('BookDetail', { bookId: book.id }))}
    >
      <Text tone="secondary">{text}</Text>
    </ListRow>
  );
}
