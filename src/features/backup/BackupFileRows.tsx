import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useToast } from '@/components/toast/useToast';
import { RuleError } from '@/domain/RuleError';
import { useApp } from '@/state/AppContext';

import { toBackupFailure } from './backupFailure';
import { FailureBanner } from './FailureBanner';
import { pickBackupFile } from './restoreSources';
import { shareBackupFile } from './shareBackupFile';
import { useRestoreSource } from './useRestoreSource';

export function BackupFileRows(): ReactElement {
  const app = useApp();
  const { showToast } = useToast();
  const restore = useRestoreSource();
  const share = useMutation({
    mutationFn: () => shareBackupFile(app),
    gcTime: 0,
    onError: (error) => {
      const message =
        error instanceof RuleError ? error.message : 'Couldn’t save the file. Please try again.';
      showToast({ tone: 'danger', message });
    },
  });
  const isBusy = share.isPending || restore.isLoading;

  return (
    <>
      {restore.error && <FailureBanner failure={toBackupFailure(restore.error)} />}
      <ListGroup title="Backup file" footnote="A file holds every record, but not cover photos.">
        <SettingsRow
          icon={Share}
          label="Save to a file"
          isDisabled={isBusy}
          onPress={() => share.mutate()}
        />
        <SettingsRow
          icon={FileUp}
          label="Restore from a file"
          isDisabled={isBusy}
          onPress={() => restore.loadSource(() => pickBackupFile(app.services))}
        />
      </ListGroup>
      {restore.sheet}
    </>
  );
}
