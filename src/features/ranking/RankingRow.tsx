import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/domain/formatCount';
import type { RankedBook } from '@/domain/ranking';
import { BookCover } from '@/features/books/BookCover';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radius, spacing } from '@/theme/tokens';

import { describeRankedBook } from './rankingLabels';

interface RankingRowProps {
  entry: RankedBook;
  /** The count that fills the bar. */
  topCount: number;
  onPress: () => void;
}

const BAR_HEIGHT = 6;

export function RankingRow({ entry, topCount, onPress }: RankingRowProps): ReactElement {
  const styles = useStyles();
  const { book, rank, readingCount } = entry;
  // ProgressBar would animate from the previous book's length when the list recycles this row.
  const barWidthStyle = { width: `${(100 * readingCount) / topCount}%` } as const;
  return (
    <Touchable aria-label={describeRankedBook(entry)} onPress={onPress} style={styles.row}>
      <Text variant="subheading" tone="secondary" style={styles.rank}>
        {rank}
      </Text>
      <BookCover book={book} size={48} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {book.title}
          </Text>
          <Text variant="subheading">{formatNumber(readingCount)}</Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, barWidthStyle]} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  rank: { minWidth: 23 },
  details: { flex: 1, gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, minWidth: 0 },
  track: { borderRadius: radius.pill, backgroundColor: colors.field },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
