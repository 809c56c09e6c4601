import { deleteReading } from '@/domain/commands/readingCommands';
import { useCommandRunner } from '@/features/shell/useCommandRunner';

/** Returns the action that deletes a reading and offers Undo. */
export function useReadingDeletion(): (readingId: string) => Promise<void> {
  const { runCommand, showUndoToast } = useCommandRunner();
  return async (readingId) =>
    showUndoToast(await runCommand(deleteReading, readingId), 'Reading deleted');
}
