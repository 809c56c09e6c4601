import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { getBackupCounts } from '@/domain/backup/backupCounts';
import type { BackupSummary } from '@/services/BackupStore';
import { useApp } from '@/state/AppContext';

import { CountsCard } from './CountsCard';

interface LargerBackupSheetProps {
  backup: BackupSummary;
  onBackUp: () => void;
  onClose: () => void;
}

export function LargerBackupSheet({
  backup,
  onBackUp,
  onClose,
}: LargerBackupSheetProps): ReactElement {
  const { store } = useApp();
  const navigation = useNavigation();
  const [phoneCounts] = useState(() => getBackupCounts(store.getState().library));

  function openBackups(): void {
    onClose();
    navigation.navigate('DriveBackups');
  }

  return (
    <Sheet
      title="Your last backup has more"
      subtitle="Did you mean to restore it?"
      onClose={onClose}
      footer={
        <>
          <Button label="Restore instead" onPress={openBackups} />
          <Button label="Back up anyway" variant="plain" onPress={onBackUp} />
        </>
      }
    >
      <CountsCard caption="Last backup" counts={backup} isHighlighted />
      <CountsCard caption="On this phone now" counts={phoneCounts} />
      <Text variant="secondary">
        If you back up anyway, you can still restore that backup later.
      </Text>
    </Sheet>
  );
}
