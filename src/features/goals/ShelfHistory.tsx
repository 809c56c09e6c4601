import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { parseCalendarDate } from '@/domain/calendarDate';
import { formatCount } from '@/domain/formatCount';
import type { GoalWithProgress } from '@/domain/goals/goalProgress';
import type { ChildShelf } from '@/domain/library/queries';
import { ExternalCountList } from '@/features/externalCounts/ExternalCountList';
import { useApp } from '@/state/AppContext';
import { useCanEditShelf } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';
import { spacing } from '@/theme/tokens';

import { GoalBadge } from './GoalBadge';
import { formatGoalCount } from './goalLabels';
import { useGoalDeletion } from './useGoalDeletion';
import type { GoalSheets } from './useGoalSheets';

interface ShelfHistoryProps {
  childShelf: ChildShelf;
  pastGoals: readonly GoalWithProgress[];
  sheets: GoalSheets;
}

/** A child's past goals and the shelf's external counts. Renders nothing without either. */
export function ShelfHistory({
  childShelf: { child, shelf },
  pastGoals,
  sheets,
}: ShelfHistoryProps): ReactElement {
  const { dateFormatter } = useApp();
  const canEdit = useCanEditShelf(shelf.id);
  const deleteGoalWithUndo = useGoalDeletion();

  function renderGoal(progress: GoalWithProgress): ReactElement {
    const { goal, achievedOn } = progress;
    const title = `${formatGoalCount(progress)} of ${formatCount(goal.target, 'reading')}`;
    const dates = [goal.startDate, achievedOn ?? goal.deadline].map((date) =>
      dateFormatter.formatShortDate(parseCalendarDate(date)),
    );
    return (
      <ListRow
        key={goal.id}
        title={title}
        subtitle={dates.join(' – ')}
        trailing={
          canEdit && (
            <IconButton
              icon={Trash}
              label={`Delete the goal of ${formatCount(goal.target, 'reading')}`}
              variant="plain"
              onPress={() => void deleteGoalWithUndo(goal.id)}
            />
          )
        }
      >
        <View style={styles.badge}>
          <GoalBadge progress={progress} />
        </View>
      </ListRow>
    );
  }

  return (
    <AccentScope accentColor={child.accentColor}>
      {pastGoals.length > 0 && (
        <ListGroup title={`${child.name} · Past goals`}>{pastGoals.map(renderGoal)}</ListGroup>
      )}
      <ExternalCountList
        title={`${child.name} · Counted elsewhere`}
        parentId={shelf.id}
        onEdit={canEdit ? (entry) => sheets.openCountSheet(shelf.id, entry) : undefined}
      />
    </AccentScope>
  );
}

const styles = StyleSheet.create({ badge: { paddingTop: spacing.xs } });
