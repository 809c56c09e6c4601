import { deleteGoal } from '@/domain/commands/goalCommands';
import { useCommandRunner } from '@/features/shell/useCommandRunner';

/** Returns a function that deletes a goal and offers Undo. */
export function useGoalDeletion(): (goalId: string) => Promise<void> {
  const { runCommand, showUndoToast } = useCommandRunner();
  return async (goalId) => showUndoToast(await runCommand(deleteGoal, goalId), 'Goal deleted');
}
