import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SkeletonList } from '@/components/SkeletonList';
import type { BackupSummary } from '@/services/BackupStore';
import { useApp } from '@/state/AppContext';

import { describeFailure, toBackupFailure } from './backupFailure';
import { useBackupController } from './BackupProvider';
import { BackupRow } from './BackupRow';
import { useBackupsQuery } from './driveQueries';
import { FailureBanner } from './FailureBanner';
import { downloadBackup } from './restoreSources';
import { TransferProgress } from './TransferProgress';
import { useRestoreSource } from './useRestoreSource';

export function DriveBackupList({ emailAddress }: { emailAddress: string | null }): ReactElement {
  const { services } = useApp();
  const controller = useBackupController();
  const query = useBackupsQuery();
  const restore = useRestoreSource();
  const [downloadedFraction, setDownloadedFraction] = useState(0);
  const accountName = emailAddress ?? 'this Google account';

  function startConnection(): void {
    void controller.startConnection('DriveBackups');
  }

  function openBackup(backup: BackupSummary): void {
    if (restore.isLoading) return;
    setDownloadedFraction(0);
    restore.loadSource(() => downloadBackup(services, backup, setDownloadedFraction));
  }

  if (query.isPending) return <SkeletonList label="Looking for backups" rowCount={3} />;

  if (!query.data) {
    const failure = toBackupFailure(query.error);
    const { title, message, recovery } = describeFailure(failure);
    return (
      <EmptyState
        illustration={failure.reason === 'offline' ? 'offline' : 'error'}
        title={title}
        message={message}
        action={
          recovery === 'connect'
            ? { label: 'Connect again', onPress: startConnection }
            : { label: 'Try again', onPress: () => void query.refetch() }
        }
      />
    );
  }

  if (query.data.length === 0) {
    return (
      <EmptyState
        illustration="noMatches"
        title="No backup found"
        message={`There’s no Oncemore backup in ${accountName}. It may be in another Google account.`}
        action={{ label: 'Use another account', onPress: startConnection }}
      />
    );
  }

  return (
    <>
      {restore.error && (
        <FailureBanner
          failure={toBackupFailure(restore.error)}
          onRetry={restore.retry}
          onConnect={startConnection}
        />
      )}
      <ListGroup
        title="Choose a backup"
        footnote={`From ${accountName}. You’ll see what’s in it before anything changes.`}
      >
        {query.data.map((backup) => (
          <BackupRow
            key={backup.id}
            icon={CloudDownload}
            backup={backup}
            onPress={() => openBackup(backup)}
          />
        ))}
      </ListGroup>
      {restore.isLoading && (
        <TransferProgress label="Downloading the backup" fraction={downloadedFraction} />
      )}
      <Button label="Use another account" variant="plain" onPress={startConnection} />
      {restore.sheet}
    </>
  );
}
