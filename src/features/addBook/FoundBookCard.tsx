import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/BookCover';
import { formatCredits } from '@/features/books/formatCredits';
import { spacing } from '@/theme/tokens';

import { BookOptionsFields } from './BookOptionsFields';
import type { FoundBook } from './useBookSelection';

interface FoundBookCardProps {
  book: FoundBook;
  onDismiss: () => void;
}

export function FoundBookCard({ book, onDismiss }: FoundBookCardProps): ReactElement {
  const credits = formatCredits(book);
  return (
    <Card>
      <View style={styles.identity}>
        <BookCover book={book} size={60} />
        <View aria-live="polite" style={styles.text}>
          <Text role="heading" variant="rowTitle" numberOfLines={3}>
            {book.title}
          </Text>
          {credits !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {credits}
            </Text>
          )}
        </View>
        <IconButton icon={X} label="Not this book" variant="plain" onPress={onDismiss} />
      </View>
      <BookOptionsFields />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
