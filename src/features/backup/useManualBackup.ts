import { useState } from 'react';

import { useToast } from '@/components/toast/useToast';
import type { BackupSummary } from '@/services/BackupStore';

import { useBackupController } from './BackupProvider';

export interface ManualBackup {
  backUp: () => void;
  /** Set while the user is asked whether to back up far fewer records than this backup holds. */
  largerBackup: BackupSummary | null;
  confirmBackup: () => void;
  cancelBackup: () => void;
}

export function useManualBackup(): ManualBackup {
  const controller = useBackupController();
  const { showToast } = useToast();
  const [largerBackup, setLargerBackup] = useState<BackupSummary | null>(null);

  async function runBackup(shouldConfirmShrinking: boolean): Promise<void> {
    setLargerBackup(null);
    const outcome = await controller.backUp({ shouldConfirmShrinking });
    if (outcome.status === 'needsConfirmation') setLargerBackup(outcome.largerBackup);
    if (outcome.status === 'uploaded') showToast({ message: 'Backed up to Google Drive' });
    if (outcome.status === 'unchanged') showToast({ message: 'Your backup is up to date' });
  }

  return {
    largerBackup,
    backUp: () => void runBackup(true),
    confirmBackup: () => void runBackup(false),
    cancelBackup: () => setLargerBackup(null),
  };
}
