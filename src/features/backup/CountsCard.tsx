import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { RecordCounts } from '@/domain/commands/applyChanges';

import { CountStatistics } from './CountStatistics';
import { formatCounts } from './formatCounts';

interface CountsCardProps {
  caption: string;
  counts: RecordCounts;
  isHighlighted?: boolean;
}

export function CountsCard({ caption, counts, isHighlighted }: CountsCardProps): ReactElement {
  return (
    <View accessible role="summary" aria-label={`${caption}: ${formatCounts(counts)}`}>
      <Card variant={isHighlighted ? 'tinted' : 'outlined'}>
        <Text variant="caption" tone={isHighlighted ? 'accent' : 'secondary'} numberOfLines={2}>
          {caption}
        </Text>
        <CountStatistics counts={counts} />
      </Card>
    </View>
  );
}
