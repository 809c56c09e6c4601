import { type ReactElement, useState } from 'react';

import { useToast } from '@/components/toast/useToast';
import { FirstDownloadStep } from '@/features/sharing/FirstDownloadStep';
import { SignInForm } from '@/features/sharing/SignInForm';
import { useAccount } from '@/features/sharing/syncHooks';
import type { ScreenProps } from '@/navigation/routes';
import { useHasChild } from '@/state/hooks';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { showToast } = useToast();
  const account = useAccount();
  const [hadChild] = useState(useHasChild());
  const [isSignedIn, setIsSignedIn] = useState(false);

  function leaveScreen(): void {
    if (account) showToast({ message: `Signed in as ${account.displayName}` });
    if (hadChild || route.params?.isForInvite) navigation.goBack();
    else navigation.popTo('Home');
  }

  if (!isSignedIn) return <SignInForm onSignedIn={() => setIsSignedIn(true)} />;
  return <FirstDownloadStep onDone={leaveScreen} />;
}
