import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

import type { ConsentRouteName } from './backupDocuments';
import { useBackupController, useBackupState } from './BackupProvider';

export function ConnectDriveButton({ routeName }: { routeName: ConsentRouteName }): ReactElement {
  const controller = useBackupController();
  const isConnecting = useBackupState((state) => state.isConnecting);
  return (
    <Button
      label="Connect Google Drive"
      icon={Cloud}
      isLoading={isConnecting}
      onPress={() => void controller.startConnection(routeName)}
    />
  );
}
