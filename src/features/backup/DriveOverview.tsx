import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/state/hooks';

import type { DriveStatus } from './backupDocuments';
import { toBackupFailure } from './backupFailure';
import { useBackupController, useBackupState } from './BackupProvider';
import { useLastBackupQuery } from './driveQueries';
import { DriveStatusCard } from './DriveStatusCard';
import { FailureBanner } from './FailureBanner';

interface DriveOverviewProps {
  status: DriveStatus;
  onBackUp: () => void;
}

/** The status of a connected Drive, under its most important problem. */
export function DriveOverview({ status, onBackUp }: DriveOverviewProps): ReactElement {
  const controller = useBackupController();
  const isOnline = useIsOnline();
  const isTransferring = useBackupState((state) => state.transfer !== null);
  const query = useLastBackupQuery();

  function renderProblem(): ReactElement | null {
    const queryFailure = query.error && toBackupFailure(query.error);
    const failure =
      queryFailure?.reason === 'accessRevoked' ? queryFailure : status.lastFailure?.failure;
    if (failure) {
      const connect = (): void => void controller.startConnection('Backup');
      return <FailureBanner failure={failure} onRetry={onBackUp} onConnect={connect} />;
    }
    if (!isOnline) {
      return <Banner title="You’re offline" message="You can still save or restore a file." />;
    }
    if (status.hasPendingPhotoDownloads) {
      return (
        <Banner
          tone="warning"
          title="Some cover photos aren’t back yet"
          message="Your books and readings are all restored."
          action={{ label: 'Try again', onPress: () => void controller.downloadPendingPhotos() }}
        />
      );
    }
    if (status.hasPendingPhotoUploads) {
      return (
        <Banner
          tone="warning"
          title="Some cover photos aren’t backed up"
          message="Your books and readings are all in the backup."
          action={{ label: 'Try again', onPress: onBackUp }}
        />
      );
    }
    return null;
  }

  return (
    <>
      {!isTransferring && renderProblem()}
      <DriveStatusCard status={status} isLoading={query.isPending} />
    </>
  );
}
