import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { StatisticRow } from '@/components/StatisticRow';
import { Text } from '@/components/Text';
import type { BackupCounts } from '@/domain/backup/backupCounts';
import { formatNumber } from '@/domain/formatCount';

import { formatCounts } from './formatCounts';

interface CountsCardProps {
  caption: string;
  counts: BackupCounts;
  isHighlighted?: boolean;
}

export function CountsCard({ caption, counts, isHighlighted }: CountsCardProps): ReactElement {
  const { childCount, bookCount, readingTotal } = counts;
  return (
    <View accessible role="summary" aria-label={`${caption}: ${formatCounts(counts)}`}>
      <Card variant={isHighlighted ? 'tinted' : 'outlined'}>
        <Text variant="caption" tone={isHighlighted ? 'accent' : 'secondary'} numberOfLines={2}>
          {caption}
        </Text>
        <StatisticRow>
          <Statistic value={childCount} label={childCount === 1 ? 'child' : 'children'} />
          <Statistic value={formatNumber(bookCount)} label={bookCount === 1 ? 'book' : 'books'} />
          <Statistic
            value={formatNumber(readingTotal)}
            label={readingTotal === 1 ? 'reading' : 'readings'}
          />
        </StatisticRow>
      </Card>
    </View>
  );
}
