import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatNumber } from '@/domain/formatCount';
import type { RankedBook } from '@/domain/ranking';
import { BookCover } from '@/features/books/BookCover';
import { spacing } from '@/theme/tokens';

import { describeRankedBook } from './rankingLabels';

interface TopBookCardProps {
  entry: RankedBook;
  isTied: boolean;
  onPress: () => void;
}

const NARROW_WIDTH = 360;

export function TopBookCard({ entry, isTied, onPress }: TopBookCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { book, readingCount } = entry;
  return (
    <Card
      variant="tinted"
      accessibilityLabel={describeRankedBook(entry)}
      onPress={onPress}
      style={styles.card}
    >
      <BookCover book={book} size={width / fontScale < NARROW_WIDTH ? 96 : 112} />
      <View style={styles.text}>
        <View style={styles.rank}>
          <Icon icon={Crown} size={16} tone="accent" />
          <Text variant="caption" tone="accent" style={styles.rankLabel}>
            {isTied ? 'No. 1 · Tied' : 'No. 1'}
          </Text>
        </View>
        <Text variant="subheading" numberOfLines={3}>
          {book.title}
        </Text>
        <View style={styles.count}>
          <Text variant="screenTitle">{formatNumber(readingCount)}</Text>
          <Text variant="secondary">{readingCount === 1 ? 'time' : 'times'}</Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  rankLabel: { flexShrink: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
