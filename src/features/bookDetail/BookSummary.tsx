import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Statistic } from '@/components/Statistic';
import { StatisticRow } from '@/components/StatisticRow';
import { Text } from '@/components/Text';
import { formatAge } from '@/domain/age';
import { formatNumber } from '@/domain/formatCount';
import { listReadings } from '@/domain/library/queries';
import type { Book, Child } from '@/domain/records';
import { getAverageMood, getBookTotal, getFirstReadAt } from '@/domain/totals';
import { BookCover } from '@/features/books/BookCover';
import { formatCredits } from '@/features/books/formatCredits';
import { useApp } from '@/state/AppContext';
import { useLibrary, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

const NO_VALUE = '–';
const LONG_TITLE_LENGTH = 45;

interface BookSummaryProps {
  book: Book;
  child: Child;
}

/** The cover, details and statistics at the top of Book Detail. */
export function BookSummary({ book, child }: BookSummaryProps): ReactElement {
  const { dateFormatter } = useApp();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const readings = useLibrary((library) => listReadings(library, book.id));
  const total = useLibrary((library) => getBookTotal(library, book.id));
  const firstReadAt = getFirstReadAt(readings);
  const firstRead =
    firstReadAt &&
    (formatAge(child.birthday, firstReadAt) ??
      dateFormatter.formatRelativeDate(new Date(firstReadAt), today));
  const credits = formatCredits(book);

  return (
    <>
      <View style={[styles.identity, fontScale > 1.4 && styles.stackedIdentity]}>
        <BookCover book={book} size={width < 360 ? 104 : 128} />
        <View style={styles.details}>
          <Text
            role="heading"
            variant={book.title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'}
          >
            {book.title}
          </Text>
          {credits !== '' && <Text variant="secondary">{credits}</Text>}
          {book.isbn !== null && (
            <Text variant="metadata" selectable>
              ISBN {book.isbn}
            </Text>
          )}
          <ChipRow style={styles.tags}>
            {book.list === 'want' && <Chip label="Want to Read" isSelected />}
            {book.tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </ChipRow>
        </View>
      </View>
      {book.note !== null && <Text tone="secondary">{book.note}</Text>}
      <Card>
        <StatisticRow>
          <Statistic align="center" value={formatNumber(total)} label="Times read" />
          <Statistic align="center" value={firstRead ?? NO_VALUE} label="First read" />
          <Statistic
            align="center"
            value={getAverageMood(readings)?.toFixed(1) ?? NO_VALUE}
            label="Mood"
          />
        </StatisticRow>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: spacing.lg },
  stackedIdentity: { flexDirection: 'column' },
  details: { flexShrink: 1, gap: spacing.xs },
  tags: { marginTop: 2 },
});
