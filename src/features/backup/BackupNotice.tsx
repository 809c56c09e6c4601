import { useFocusEffect, useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useCallback, useState } from 'react';

import { Banner } from '@/components/Banner';
import { useApp } from '@/state/AppContext';
import { useDocument, useToday } from '@/state/hooks';

import {
  driveStatusDocument,
  isBackupSuggestionClosedDocument,
  updateDriveStatus,
} from './backupDocuments';
import { isBackupSuggestionDue, isFailureNoticeDue } from './backupSchedule';

/** The Shelf's banner: automatic backup keeps failing, or the one suggestion to back up. */
export function BackupNotice(): ReactElement | null {
  const { store, services } = useApp();
  const navigation = useNavigation();
  const status = useDocument(driveStatusDocument);
  const today = useToday();
  const [isSuggesting, setIsSuggesting] = useState(false);
  // Not on every change: a banner that appears at a "+1" would move the cards under the finger.
  useFocusEffect(
    useCallback(() => setIsSuggesting(isBackupSuggestionDue(store.getState())), [store]),
  );

  function dismissFailure(): void {
    void updateDriveStatus(store, { failureNoticeDismissedAt: services.getNow().toISOString() });
  }

  function closeSuggestion(): void {
    setIsSuggesting(false);
    void store.writeDocument(isBackupSuggestionClosedDocument, () => true);
  }

  function acceptSuggestion(): void {
    closeSuggestion();
    navigation.navigate('Backup');
  }

  if (status && isFailureNoticeDue(status, today)) {
    return (
      <Banner
        tone="warning"
        title="Automatic backup isn’t working"
        message="New readings aren’t reaching Google Drive."
        action={{ label: 'See why', onPress: () => navigation.navigate('Backup') }}
        onDismiss={dismissFailure}
      />
    );
  }
  if (!isSuggesting) return null;
  return (
    <Banner
      icon={CloudUpload}
      title="Keep these readings safe"
      message="They’re only on this phone. A backup brings them back if it’s ever lost."
      action={{ label: 'Set up backup', onPress: acceptSuggestion }}
      onDismiss={closeSuggestion}
    />
  );
}
