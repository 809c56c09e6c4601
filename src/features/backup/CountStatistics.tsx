import type { ReactElement } from 'react';

import { Statistic } from '@/components/Statistic';
import { StatisticRow } from '@/components/StatisticRow';
import type { RecordCounts } from '@/domain/commands/applyChanges';
import { formatNumber } from '@/domain/formatCount';

export function CountStatistics({ counts }: { counts: RecordCounts }): ReactElement {
  const { childCount, bookCount, readingCount } = counts;
  return (
    <StatisticRow>
      <Statistic value={formatNumber(childCount)} label={childCount === 1 ? 'child' : 'children'} />
      <Statistic value={formatNumber(bookCount)} label={bookCount === 1 ? 'book' : 'books'} />
      <Statistic
        value={formatNumber(readingCount)}
        label={readingCount === 1 ? 'reading' : 'readings'}
      />
    </StatisticRow>
  );
}
