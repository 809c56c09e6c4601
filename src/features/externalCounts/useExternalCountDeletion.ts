import { deleteExternalCount } from '@/domain/commands/externalCountCommands';
import { formatCount } from '@/domain/formatCount';
import type { ExternalCount } from '@/domain/records';
import { useCommandRunner } from '@/features/shell/useCommandRunner';

/** Returns the action that deletes an external count and offers Undo. */
export function useExternalCountDeletion(): (entry: ExternalCount) => Promise<void> {
  const { runCommand, showUndoToast } = useCommandRunner();
  return async (entry) =>
    showUndoToast(
      await runCommand(deleteExternalCount, entry.id),
      `Removed ${formatCount(entry.readingCount, 'reading')}`,
    );
}
