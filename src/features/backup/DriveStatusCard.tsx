import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useApp } from '@/state/AppContext';
import { useLibrary, useToday } from '@/state/hooks';
import { spacing } from '@/theme/tokens';

import type { DriveStatus } from './backupDocuments';
import { useBackupState } from './BackupProvider';
import { getSnapshotFingerprint } from './backupSnapshot';
import type { DriveStep } from './driveBackup';
import { TransferProgress } from './TransferProgress';

const STEP_LABELS: Record<DriveStep, string> = {
  uploadingRecords: 'Backing up your records',
  uploadingPhotos: 'Backing up cover photos',
  downloadingPhotos: 'Restoring cover photos',
};

interface DriveStatusCardProps {
  status: DriveStatus;
  /** True while Drive is being asked for the time of its newest backup. */
  isLoading: boolean;
}

export function DriveStatusCard({ status, isLoading }: DriveStatusCardProps): ReactElement {
  const { store, dateFormatter } = useApp();
  const today = useToday();
  const transfer = useBackupState((state) => state.transfer);
  const library = useLibrary((current) => current);
  const fingerprint = useMemo(
    () => getSnapshotFingerprint({ ...store.getState(), library }),
    [store, library],
  );
  const { emailAddress, lastBackupAt, isAutomatic, baseline } = status;
  const isUpToDate = lastBackupAt !== null && baseline?.fingerprint === fingerprint;
  const lastBackupText = lastBackupAt
    ? dateFormatter.formatRelativeDateTime(new Date(lastBackupAt), today)
    : 'No backup yet';

  return (
    <Card>
      <View style={styles.account}>
        <IconTile icon={Cloud} />
        <View style={styles.accountText}>
          <Text variant="rowTitle">Google Drive</Text>
          <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {emailAddress ?? 'Connected'}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={styles.lastBackup}>
        <View style={styles.lastBackupText}>
          <Text variant="caption">Last backup</Text>
          {isLoading && !lastBackupAt ? (
            <Skeleton width={160} height={26} />
          ) : (
            <Text variant="heading">{lastBackupText}</Text>
          )}
        </View>
        {isUpToDate && !transfer && <Badge label="Up to date" icon={Check} />}
      </View>
      {transfer ? (
        <TransferProgress label={STEP_LABELS[transfer.step]} fraction={transfer.fraction} />
      ) : (
        <Text variant="secondary">
          {isAutomatic
            ? 'Oncemore backs up your changes once a day, when you open it.'
            : 'After your first backup or restore, Oncemore backs up by itself.'}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  accountText: { flex: 1 },
  lastBackup: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  lastBackupText: { flexShrink: 1, gap: spacing.xs },
});
