import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { driveStatusDocument } from '@/features/backup/backupDocuments';
import { ConnectDriveButton } from '@/features/backup/ConnectDriveButton';
import { ConnectionFailureBanner } from '@/features/backup/ConnectionFailureBanner';
import { DriveBackupList } from '@/features/backup/DriveBackupList';
import { useDocument } from '@/state/hooks';

export function DriveBackupsScreen(): ReactElement {
  const navigation = useNavigation();
  const status = useDocument(driveStatusDocument);
  return (
    <StackScreen
      title="Restore from Drive"
      onBack={() => navigation.goBack()}
      footer={status ? undefined : <ConnectDriveButton routeName="DriveBackups" />}
    >
      <ConnectionFailureBanner />
      {status ? (
        <DriveBackupList emailAddress={status.emailAddress} />
      ) : (
        <EmptyState
          illustration="download"
          title="Find your backups"
          message="Connect the Google account that you backed up to. Oncemore can’t see your other files."
        />
      )}
    </StackScreen>
  );
}
