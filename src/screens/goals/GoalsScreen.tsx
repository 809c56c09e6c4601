import Hash from 'lucide-react-native/icons/hash';
import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuSheet } from '@/components/sheet/MenuSheet';
import { TabScreen } from '@/components/TabScreen';
import { formatCount } from '@/domain/formatCount';
import { listGoalsWithProgress } from '@/domain/goals/goalProgress';
import { listChildShelves } from '@/domain/library/queries';
import { ChildSwitcher } from '@/features/children/ChildSwitcher';
import { GoalCard } from '@/features/goals/GoalCard';
import { ShelfHistory } from '@/features/goals/ShelfHistory';
import { useGoalSheets } from '@/features/goals/useGoalSheets';
import { useLibraryWhileFocused } from '@/features/shell/useLibraryWhileFocused';
import { useCanEditShelf, useSelectedChildShelf, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

export function GoalsScreen(): ReactElement {
  const selected = useSelectedChildShelf();
  const selectedShelfId = selected.shelf.id;
  const canEditSelected = useCanEditShelf(selectedShelfId);
  const library = useLibraryWhileFocused();
  const today = useToday();
  const { sheets, openSheet } = useGoalSheets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const shelves = useMemo(() => {
    const others = listChildShelves(library).filter(({ shelf }) => shelf.id !== selectedShelfId);
    return [selected, ...others].map((childShelf) => ({
      childShelf,
      goals: listGoalsWithProgress(library, childShelf.shelf.id, today),
    }));
  }, [library, selected, selectedShelfId, today]);
  const activeGoal = shelves[0]?.goals.find(({ status }) => status === 'active')?.goal;

  return (
    <TabScreen
      title="Goals"
      caption={
        shelves.length > 1
          ? formatCount(shelves.length, 'child', 'children')
          : 'One story at a time'
      }
      leading={<ChildSwitcher />}
      primaryAction={
        canEditSelected
          ? { label: 'Add a goal or a count', onPress: () => setIsMenuOpen(true) }
          : undefined
      }
    >
      {shelves.map(({ childShelf, goals }) => (
        <GoalCard
          key={childShelf.shelf.id}
          childShelf={childShelf}
          progress={goals[0]}
          isSelected={childShelf === selected}
          sheets={sheets}
        />
      ))}
      <View style={styles.history}>
        {shelves.map(({ childShelf, goals }) => (
          <ShelfHistory
            key={childShelf.shelf.id}
            childShelf={childShelf}
            pastGoals={goals.slice(1)}
            sheets={sheets}
          />
        ))}
      </View>
      <MenuSheet
        title={`For ${selected.child.name}`}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: activeGoal ? 'Edit the goal' : 'New goal',
            description: activeGoal && 'A new goal can start when this one ends.',
            icon: Target,
            onPress: () => sheets.openGoalSheet(selectedShelfId, activeGoal),
          },
          {
            label: 'Readings counted elsewhere',
            icon: Hash,
            onPress: () => sheets.openCountSheet(selectedShelfId),
          },
        ]}
      />
      {openSheet}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ history: { gap: spacing.xl, paddingTop: spacing.md } });
