import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StackScreen } from '@/components/StackScreen';
import { driveStatusDocument } from '@/features/backup/backupDocuments';
import { BackupFileRows } from '@/features/backup/BackupFileRows';
import { useBackupState } from '@/features/backup/BackupProvider';
import { ConnectDriveButton } from '@/features/backup/ConnectDriveButton';
import { ConnectionFailureBanner } from '@/features/backup/ConnectionFailureBanner';
import { DisconnectRow } from '@/features/backup/DisconnectRow';
import { DriveOverview } from '@/features/backup/DriveOverview';
import { LargerBackupSheet } from '@/features/backup/LargerBackupSheet';
import { UndoPointRows } from '@/features/backup/UndoPointRows';
import { useManualBackup } from '@/features/backup/useManualBackup';
import { useDocument } from '@/state/hooks';

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const status = useDocument(driveStatusDocument);
  const isBusy = useBackupState((state) => state.transfer !== null || state.isConnecting);
  const { backUp, largerBackup, confirmBackup, cancelBackup } = useManualBackup();

  const footer = status ? (
    <Button label="Back up now" icon={CloudUpload} isLoading={isBusy} onPress={backUp} />
  ) : (
    <ConnectDriveButton routeName="Backup" />
  );

  return (
    <StackScreen
      title="Backup"
      onBack={() => navigation.goBack()}
      footer={footer}
      scrollResetKey={isBusy}
    >
      <ConnectionFailureBanner />
      {status ? (
        <>
          <DriveOverview status={status} onBackUp={backUp} />
          <ListGroup>
            <SettingsRow
              icon={History}
              label="Restore"
              description="Choose one of your latest backups"
              onPress={() => navigation.navigate('DriveBackups')}
            />
          </ListGroup>
        </>
      ) : (
        <EmptyState
          illustration="cloud"
          title="Keep every story safe"
          message="Back up to your own Google Drive and restore on any phone. Oncemore can’t see your other files."
        />
      )}
      <BackupFileRows />
      <UndoPointRows />
      {status && <DisconnectRow />}
      {largerBackup && (
        <LargerBackupSheet backup={largerBackup} onBackUp={confirmBackup} onClose={cancelBackup} />
      )}
    </StackScreen>
  );
}
