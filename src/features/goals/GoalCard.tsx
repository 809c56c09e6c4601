import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/illustrations/Illustration';
import { Text } from '@/components/Text';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import type { GoalWithProgress } from '@/domain/goals/goalProgress';
import type { ChildShelf } from '@/domain/library/queries';
import { getShelfTotal } from '@/domain/totals';
import { useLibraryWhileFocused } from '@/features/shell/useLibraryWhileFocused';
import { useCanEditShelf } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';
import { spacing } from '@/theme/tokens';

import { GoalSummary } from './GoalSummary';
import { ReadingCalendarButton } from './ReadingCalendarButton';
import type { GoalSheets } from './useGoalSheets';

interface GoalCardProps {
  childShelf: ChildShelf;
  /** The current goal. */
  progress: GoalWithProgress | undefined;
  isSelected: boolean;
  sheets: GoalSheets;
}

export function GoalCard({
  childShelf,
  progress,
  isSelected,
  sheets,
}: GoalCardProps): ReactElement {
  const { child, shelf } = childShelf;
  const canEdit = useCanEditShelf(shelf.id);
  const shelfTotal = getShelfTotal(useLibraryWhileFocused(), shelf.id);
  const isUnused = !progress && shelfTotal === 0;
  const isShortWindow = useIsShortWindow();
  const hasIntroduction = canEdit && isSelected && isUnused && !isShortWindow;
  const hasCalendar = isSelected && !isUnused;
  const newGoalLabel = progress ? 'Set a new goal' : 'Set a goal';

  return (
    <AccentScope accentColor={child.accentColor}>
      <Card padding="none" style={styles.card}>
        <GoalSummary
          childName={child.name}
          progress={progress}
          shelfTotal={shelfTotal}
          onPress={canEdit ? () => sheets.openGoalSheet(shelf.id, progress?.goal) : undefined}
        />
        {hasIntroduction && (
          <View style={styles.introduction}>
            <Illustration name="goal" />
            <Text tone="secondary" align="center">
              Choose a number and a date, and watch the stories add up.
            </Text>
          </View>
        )}
        {canEdit && progress?.status !== 'active' && (
          <Button
            label={newGoalLabel}
            accessibilityLabel={`${newGoalLabel} for ${child.name}`}
            icon={Target}
            variant={progress ? 'tinted' : 'primary'}
            size="small"
            onPress={() => sheets.openGoalSheet(shelf.id)}
            style={[styles.newGoal, hasCalendar && styles.aboveCalendar]}
          />
        )}
        {hasCalendar && <ReadingCalendarButton />}
        {canEdit ? (
          <Button
            label="Add readings counted elsewhere"
            accessibilityLabel={`Add readings counted elsewhere for ${child.name}`}
            icon={Plus}
            variant="plain"
            size="small"
            onPress={() => sheets.openCountSheet(shelf.id)}
            style={styles.addCount}
          />
        ) : (
          <View style={styles.spacer} />
        )}
      </Card>
    </AccentScope>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  introduction: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  newGoal: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  aboveCalendar: { marginBottom: spacing.md },
  addCount: { justifyContent: 'flex-start', paddingHorizontal: 14, borderRadius: 0 },
  spacer: { height: spacing.sm },
});
