import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Action } from '@/components/action';
import { useToast } from '@/components/toast/useToast';
import { getBackupCounts } from '@/domain/backup/backupCounts';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { useApp } from '@/state/AppContext';

import type { UndoPoint } from './backupDocuments';
import { useBackupController } from './BackupProvider';
import { listMergedShelfIds, type RestoreMode } from './backupSnapshot';
import { formatBooksAndReadings } from './formatCounts';
import type { RestoreOutcome, RestoreSource } from './restoreBackup';
import { loadUndoPoint } from './restoreSources';

interface RestoreRequest {
  source: RestoreSource;
  mode: RestoreMode;
}

/** Restores a backup, then calls `onRestored`, opens the Shelf and offers Undo. */
export function useRestore(
  onRestored: () => void,
): UseMutationResult<RestoreOutcome, Error, RestoreRequest> {
  const { services, store } = useApp();
  const controller = useBackupController();
  const navigation = useRootNavigation();
  const { showToast } = useToast();

  async function undoRestore(undoPoint: UndoPoint): Promise<void> {
    try {
      const source = await loadUndoPoint(services, undoPoint);
      const keepsSharedShelves = listMergedShelfIds(store.getState(), source.backup).length > 0;
      await controller.restore(source, 'replace');
      showToast({
        message: keepsSharedShelves
          ? 'Undone, except on shared shelves. They stay on this phone.'
          : 'Restore undone',
      });
    } catch {
      showToast({ tone: 'danger', message: 'Couldn’t undo. Try again in Settings, under Backup.' });
    }
  }

  function listActions({ undoPoint, needsSignIn }: RestoreOutcome): Action[] {
    const actions: Action[] = [];
    if (needsSignIn)
      actions.push({ label: 'Sign in', onPress: () => navigation.navigate('SignIn') });
    if (undoPoint) actions.push({ label: 'Undo', onPress: () => void undoRestore(undoPoint) });
    return actions;
  }

  return useMutation({
    mutationFn: ({ source, mode }) => controller.restore(source, mode),
    gcTime: 0,
    onSuccess: (outcome, { source }) => {
      const counts = getBackupCounts(source.backup.library);
      onRestored();
      navigation.popTo('Home', { screen: 'Shelf' });
      services.haptics.playSuccess();
      showToast({
        message: `Restored ${formatBooksAndReadings(counts)}`,
        actions: listActions(outcome),
      });
    },
  });
}
