import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Celebration } from '@/components/Celebration';
import { listMilestones, type Milestone } from '@/domain/goals/milestones';
import { useApp } from '@/state/AppContext';
import { AccentScope } from '@/theme/AccentScope';
import { spacing } from '@/theme/tokens';

import { MilestoneCard } from './MilestoneCard';

const VISIBLE_DURATION_MS = 4500;

/** Shows the milestones that the user's own commands reach, above the screens. It takes no touches. */
export function Celebrations(): ReactElement | null {
  const { store, services } = useApp();
  const safeAreaStyle = { paddingTop: useSafeAreaInsets().top + spacing.xs };
  const [milestones, setMilestones] = useState<readonly Milestone[]>([]);
  const [isConfettiVisible, setIsConfettiVisible] = useState(false);

  useEffect(
    () =>
      store.subscribeToCommands((command) => {
        const reached = listMilestones(command, store.getState().library);
        if (reached.length > 0) {
          services.haptics.playSuccess();
          setMilestones(reached);
          setIsConfettiVisible(true);
        } else if (command.changes.some(({ record }) => record.deleted)) {
          // Undo deletes the record that reached the milestone.
          setMilestones([]);
        }
      }),
    [store, services],
  );

  useEffect(() => {
    if (milestones.length === 0) return;
    const timer = setTimeout(() => setMilestones([]), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [milestones]);

  if (milestones.length === 0) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, safeAreaStyle]}>
      {isConfettiVisible && <Celebration onFinish={() => setIsConfettiVisible(false)} />}
      {milestones.map((milestone) => (
        <AccentScope key={milestone.child.id} accentColor={milestone.child.accentColor}>
          <MilestoneCard milestone={milestone} />
        </AccentScope>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: spacing.sm, paddingHorizontal: 14, pointerEvents: 'none' },
});
