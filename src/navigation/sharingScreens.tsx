import type { ReactElement } from 'react';

import { AcceptInviteScreen } from '@/screens/sharing/AcceptInviteScreen';
import { DeleteAccountScreen } from '@/screens/sharing/DeleteAccountScreen';
import { RecoveryCodeScreen } from '@/screens/sharing/RecoveryCodeScreen';
import { SharingScreen } from '@/screens/sharing/SharingScreen';
import { SignInScreen } from '@/screens/sharing/SignInScreen';
import { TurnOnSharingScreen } from '@/screens/sharing/TurnOnSharingScreen';

import { Stack } from './Stack';

export type SharingRouteParams = {
  TurnOnSharing: undefined;
  /** Ends on the previous screen. A phone that had no child ends on Home, unless `isForInvite`. */
  SignIn: { isForInvite: boolean } | undefined;
  Sharing: undefined;
  AcceptInvite: { code?: string } | undefined;
  RecoveryCode: undefined;
  DeleteAccount: undefined;
};

export function renderSharingScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="TurnOnSharing" component={TurnOnSharingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Sharing" component={SharingScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  );
}
