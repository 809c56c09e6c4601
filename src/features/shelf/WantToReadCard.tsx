import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwipeRow } from '@/components/SwipeRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/records';
import { BookCover } from '@/features/books/BookCover';
import { spacing } from '@/theme/tokens';

import type { BookActions } from './useBookActions';

const COVER_SIZE = 108;
const NARROW_COVER_SIZE = 72;

interface WantToReadCardProps {
  book: Book;
  actions: BookActions;
}

export function WantToReadCard({
  book,
  actions: { onOpen, onLog, onEdit, onDelete },
}: WantToReadCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const coverSize = width / fontScale < 340 ? NARROW_COVER_SIZE : COVER_SIZE;
  const description = book.note ?? book.author;

  return (
    <SwipeRow
      itemName={book.title}
      resetKey={book.id}
      onEdit={onEdit && (() => onEdit(book))}
      onDelete={onDelete && (() => onDelete(book))}
    >
      <Card padding="compact" style={styles.card}>
        <Touchable aria-hidden tabIndex={-1} onPress={() => onOpen(book)}>
          <BookCover book={book} size={coverSize} />
        </Touchable>
        <View style={styles.body}>
          <Touchable onPress={() => onOpen(book)} style={styles.text}>
            <Text variant="rowTitle" numberOfLines={2}>
              {book.title}
            </Text>
            {description !== null && (
              <Text variant="secondary" numberOfLines={2}>
                {description}
              </Text>
            )}
          </Touchable>
          {onLog && (
            <Button
              label="Mark as read"
              accessibilityLabel={`Mark as read: ${book.title}`}
              icon={Check}
              variant="tinted"
              size="small"
              onPress={() => onLog(book)}
            />
          )}
        </View>
      </Card>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14 },
  body: { flex: 1, gap: spacing.sm },
  text: { flexGrow: 1, minHeight: 44, gap: spacing.xs, paddingTop: spacing.xs },
});
