import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { RecoveryCodeCard } from '@/features/sharing/RecoveryCodeCard';
import { RequestDialog } from '@/features/sharing/RequestDialog';
import { useSync } from '@/features/sharing/syncHooks';
import { useRecoveryCode } from '@/features/sharing/useRecoveryCode';
import type { ScreenProps } from '@/navigation/routes';
import { radius } from '@/theme/tokens';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>): ReactElement {
  const sync = useSync();
  const { data: code, isPending, refetch } = useRecoveryCode();
  const [isReplacing, setIsReplacing] = useState(false);

  return (
    <StackScreen title="Recovery code" onBack={navigation.goBack}>
      <Text tone="secondary">
        This code signs you in on a new phone. Keep a copy on paper or in a password manager.
      </Text>
      {isPending && <Skeleton height={220} borderRadius={radius.card} />}
      {code && <RecoveryCodeCard code={code} />}
      {!isPending && !code && (
        <Banner
          tone="warning"
          message="This phone can’t show your code. Replace it to get a new one."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      <ListGroup footnote="Replace it if you lost a phone or someone else has seen the code.">
        <SettingsRow icon={RefreshCw} label="Replace code" onPress={() => setIsReplacing(true)} />
      </ListGroup>
      {isReplacing && (
        <RequestDialog
          title="Replace your recovery code?"
          message="The old code stops working, and your other phones are signed out until you enter the new one."
          confirmLabel="Replace"
          isDanger
          sendRequest={() => sync.replaceRecoveryCode()}
          successMessage="Replaced. Save the new code."
          onClose={() => setIsReplacing(false)}
        />
      )}
    </StackScreen>
  );
}
