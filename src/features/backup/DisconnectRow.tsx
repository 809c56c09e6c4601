import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useToast } from '@/components/toast/useToast';
import { useApp } from '@/state/AppContext';

import { disconnectDrive } from './driveConnection';

export function DisconnectRow(): ReactElement {
  const app = useApp();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDisconnection(): void {
    setIsConfirming(false);
    disconnectDrive(app).then(
      () => showToast({ message: 'Google Drive disconnected' }),
      () => showToast({ tone: 'danger', message: 'Couldn’t disconnect. Please try again.' }),
    );
  }

  return (
    <>
      <ListGroup>
        <SettingsRow
          icon={CloudOff}
          label="Disconnect Google Drive"
          isDanger
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Disconnect Google Drive?"
        message="This phone stops backing up. Your records stay here, and your backups stay in Drive."
        confirmLabel="Disconnect"
        isDanger
        onConfirm={confirmDisconnection}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
