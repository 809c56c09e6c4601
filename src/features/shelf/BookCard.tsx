import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PlusOneButton } from '@/components/PlusOneButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/books/BookCover';
import { spacing } from '@/theme/tokens';

import { BookCountLine } from './BookCountLine';
import type { BookActions } from './useBookActions';
import { useBookActivity } from './useBookActivity';

export const CARD_GAP = 14;

interface BookCardProps {
  book: Book;
  coverSize: number;
  actions: BookActions;
}

export const BookCard = memo(function BookCard({
  book,
  coverSize,
  actions: { onOpen, onLog, onLongPress },
}: BookCardProps): ReactElement {
  const activity = useBookActivity(book);
  const titleLineCount = Math.ceil(useWindowDimensions().fontScale);
  const coverAreaStyle = { height: coverSize };
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={activity.accessibilityLabel}
        onPress={() => onOpen(book)}
        onLongPress={onLongPress && (() => onLongPress(book))}
      >
        <BookCover book={book} size={coverSize} />
        <Text variant="label" numberOfLines={titleLineCount} style={styles.title}>
          {book.title}
        </Text>
        <BookCountLine bookId={book.id} activity={activity} />
      </Touchable>
      {onLog && (
        <View style={[styles.coverArea, coverAreaStyle]}>
          <PlusOneButton
            variant="cover"
            label={`Log a reading of ${book.title}`}
            onPress={() => onLog(book)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_GAP / 2, marginBottom: spacing.lg },
  title: { marginTop: spacing.sm, marginBottom: 2 },
  coverArea: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
