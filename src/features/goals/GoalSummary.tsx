import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ProgressBar } from '@/components/ProgressBar';
import { Statistic } from '@/components/Statistic';
import { StatisticRow } from '@/components/StatisticRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount, formatNumber } from '@/domain/formatCount';
import type { GoalWithProgress } from '@/domain/goals/goalProgress';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import { GoalBadge } from './GoalBadge';
import { describeGoalTarget, formatGoalCount, getBadgeLabel } from './goalLabels';

interface GoalSummaryProps {
  childName: string;
  /** Without a goal, the summary shows `shelfTotal`. */
  progress: GoalWithProgress | undefined;
  shelfTotal: number;
  onPress?: () => void;
}

function describePace({
  remainingCount,
  remainingDayCount,
  neededPerDay,
}: GoalWithProgress): string {
  return `${formatNumber(remainingCount)} to go, ${formatCount(remainingDayCount, 'day')} left, ${formatNumber(neededPerDay)} a day`;
}

/** The top of a goal card. A screen reader reads it as one element. */
export function GoalSummary({
  childName,
  progress,
  shelfTotal,
  onPress,
}: GoalSummaryProps): ReactElement {
  const { dateFormatter } = useApp();
  const today = useToday();
  const isActive = progress?.status === 'active';
  const count = progress ? formatGoalCount(progress) : formatNumber(shelfTotal);
  const description = progress
    ? describeGoalTarget(progress, dateFormatter, today)
    : `${shelfTotal === 1 ? 'reading' : 'readings'} so far · no goal yet`;
  const label = [
    progress ? `${childName}’s goal` : childName,
    progress && getBadgeLabel(progress),
    `${count} ${description}`,
    isActive && describePace(progress),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <View style={styles.header}>
        <Avatar name={childName} size={32} />
        <Text variant="barTitle" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.name}>
          {childName}
        </Text>
        {progress && <GoalBadge progress={progress} />}
      </View>
      <View style={styles.count}>
        <Text variant={isActive ? 'largeNumber' : 'screenTitle'}>{count}</Text>
        <Text tone="secondary" style={styles.description}>
          {description}
        </Text>
      </View>
      {progress && (
        <ProgressBar
          progress={progress.readingCount / progress.goal.target}
          label={`${childName}’s progress`}
        />
      )}
      {isActive && (
        <StatisticRow>
          <Statistic value={formatNumber(progress.remainingCount)} label="to go" />
          <Statistic
            value={formatNumber(progress.remainingDayCount)}
            label={progress.remainingDayCount === 1 ? 'day left' : 'days left'}
          />
          <Statistic value={formatNumber(progress.neededPerDay)} label="a day" />
        </StatisticRow>
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens the goal editor"
      onPress={onPress}
      style={styles.summary}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.summary}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, padding: spacing.lg, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  description: { flexShrink: 1 },
});
