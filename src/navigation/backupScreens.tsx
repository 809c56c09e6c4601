import type { ReactElement } from 'react';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { DriveBackupsScreen } from '@/screens/backup/DriveBackupsScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';

import { Stack } from './Stack';

export type BackupRouteParams = {
  Backup: undefined;
  /** The choice between Google Drive, a file and a recovery code. */
  Restore: undefined;
  DriveBackups: undefined;
};

export function renderBackupScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="DriveBackups" component={DriveBackupsScreen} />
    </Stack.Group>
  );
}
