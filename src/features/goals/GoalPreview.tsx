import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/domain/formatCount';
import { getGoalProgress, type GoalFields, type GoalProgress } from '@/domain/goals/goalProgress';
import { useLibrary, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

function describeOutlook({ status, neededPerDay, remainingDayCount }: GoalProgress): string {
  if (status === 'achieved') return 'This goal is already reached.';
  if (status === 'expired') return 'Choose a later deadline to keep going.';
  return `${formatCount(neededPerDay, 'reading')} a day gets there within ${formatCount(remainingDayCount, 'day')}.`;
}

/** The progress that a goal with these fields would have. */
export function GoalPreview({
  shelfId,
  target,
  startDate,
  deadline,
}: GoalFields & { shelfId: string }): ReactElement {
  const library = useLibrary((current) => current);
  const today = useToday();
  const progress = useMemo(
    () => getGoalProgress(library, shelfId, { target, startDate, deadline }, today),
    [library, shelfId, target, startDate, deadline, today],
  );
  return (
    <Card variant="tinted" padding="compact" style={styles.card}>
      <Text variant="rowTitle" tone="accent">
        {formatNumber(progress.readingCount)} of {formatNumber(target)} so far
      </Text>
      <Text variant="secondary" tone="primary">
        {describeOutlook(progress)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingHorizontal: spacing.lg } });
