import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { countVisibleRecords } from '@/domain/commands/applyChanges';
import type { BackupSummary } from '@/services/BackupStore';
import { useLibrary } from '@/state/hooks';

import { formatBooksAndReadings } from './formatCounts';

interface LargerBackupDialogProps {
  backup: BackupSummary;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LargerBackupDialog({ backup, ...handlers }: LargerBackupDialogProps): ReactElement {
  const phoneCounts = useLibrary((library) => formatBooksAndReadings(countVisibleRecords(library)));
  return (
    <ConfirmDialog
      {...handlers}
      title="Your last backup has much more"
      message={`It has ${formatBooksAndReadings(backup)}. This phone has ${phoneCounts}. To get those back, cancel and choose Restore. That backup stays in Drive either way.`}
      confirmLabel="Back up anyway"
    />
  );
}
