import { type ReactElement, useState } from 'react';

import { NewRecoveryCodeStep } from '@/features/sharing/NewRecoveryCodeStep';
import { TurnOnSharingForm } from '@/features/sharing/TurnOnSharingForm';
import type { ScreenProps } from '@/navigation/routes';

export function TurnOnSharingScreen({ navigation }: ScreenProps<'TurnOnSharing'>): ReactElement {
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  if (recoveryCode === null) return <TurnOnSharingForm onAccountCreated={setRecoveryCode} />;
  return <NewRecoveryCodeStep code={recoveryCode} onDone={navigation.goBack} />;
}
