import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { StackScreen } from '@/components/StackScreen';
import { toBackupFailure } from '@/features/backup/backupFailure';
import { FailureBanner } from '@/features/backup/FailureBanner';
import { pickBackupFile } from '@/features/backup/restoreSources';
import { UndoPointRows } from '@/features/backup/UndoPointRows';
import { useRestoreSource } from '@/features/backup/useRestoreSource';
import { useApp } from '@/state/AppContext';

export function RestoreScreen(): ReactElement {
  const { services } = useApp();
  const navigation = useNavigation();
  const restore = useRestoreSource();
  return (
    <StackScreen title="Restore my records" onBack={() => navigation.goBack()}>
      <EmptyState
        illustration="download"
        title="Pick up where you left off"
        message="Bring back every book and reading. Where did you keep them?"
      />
      {restore.error && <FailureBanner failure={toBackupFailure(restore.error)} />}
      <ListGroup>
        <SettingsRow
          icon={Cloud}
          label="Google Drive"
          description="If you turned on backup"
          onPress={() => navigation.navigate('DriveBackups')}
        />
        <SettingsRow
          icon={FileUp}
          label="A backup file"
          description="If you saved one from Oncemore"
          isDisabled={restore.isLoading}
          onPress={() => restore.loadSource(() => pickBackupFile(services))}
        />
        <SettingsRow
          icon={KeyRound}
          label="A recovery code"
          description="If you shared with your family"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListGroup>
      <UndoPointRows />
      {restore.sheet}
    </StackScreen>
  );
}
