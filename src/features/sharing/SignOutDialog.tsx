import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { formatCount } from '@/domain/formatCount';
import { useLibraryState } from '@/state/hooks';
import { countPendingChanges } from '@/sync/selectors';

import { RequestDialog } from './RequestDialog';
import { useSync } from './syncHooks';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const sync = useSync();
  const navigation = useNavigation();
  const pendingCount = useLibraryState(countPendingChanges);

  function openRecoveryCode(): void {
    onClose();
    navigation.navigate('RecoveryCode');
  }

  return (
    <RequestDialog
      title="Sign out?"
      message="Your books and readings stay on this phone, but your recovery code doesn’t. You’ll need it to sign back in."
      confirmLabel="Sign out now"
      isDanger
      sendRequest={() => sync.signOut()}
      successMessage="Signed out"
      onClose={onClose}
    >
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(pendingCount, 'change')} won’t reach your family until you sign back in.`}
        />
      )}
      <Button
        label="View recovery code"
        icon={KeyRound}
        variant="tinted"
        onPress={openRecoveryCode}
      />
    </RequestDialog>
  );
}
