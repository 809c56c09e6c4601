import type { ReactElement } from 'react';

import { SignInScreen } from '@/screens/sharing/SignInScreen';
import { TurnOnSharingScreen } from '@/screens/sharing/TurnOnSharingScreen';

import { Stack } from './Stack';

export type SharingRouteParams = {
  TurnOnSharing: undefined;
  /** Ends on the previous screen. A phone that had no child ends on Home, unless `isForInvite`. */
  SignIn: { isForInvite: boolean } | undefined;
};

export function renderSharingScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="TurnOnSharing" component={TurnOnSharingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Group>
  );
}
