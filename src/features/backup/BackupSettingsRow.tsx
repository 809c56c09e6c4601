import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { SettingsRow } from '@/components/SettingsRow';
import { useApp } from '@/state/AppContext';
import { useDocument, useToday } from '@/state/hooks';

import { driveStatusDocument } from './backupDocuments';

export function BackupSettingsRow(): ReactElement {
  const { dateFormatter } = useApp();
  const navigation = useNavigation();
  const status = useDocument(driveStatusDocument);
  const today = useToday();

  function getValue(): string {
    if (!status) return 'Off';
    if (status.lastFailure) return 'Needs attention';
    if (!status.lastBackupAt) return 'No backup yet';
    return dateFormatter.formatRelativeDate(new Date(status.lastBackupAt), today);
  }

  return (
    <SettingsRow
      icon={Cloud}
      label="Backup"
      value={getValue()}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
