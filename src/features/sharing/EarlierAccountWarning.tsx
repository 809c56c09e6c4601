import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useDocument, useLibrary } from '@/state/hooks';
import { shelfConnectionsDocument } from '@/state/sharingDocuments';

import { formatShelfNames, listChildNames } from './describeInvite';
import { useAccount } from './syncHooks';

/** For a form that creates an account, which pauses the shelves of an earlier one. */
export function EarlierAccountWarning({ onSignIn }: { onSignIn: () => void }): ReactElement | null {
  const account = useAccount();
  const library = useLibrary((current) => current);
  const childNames = listChildNames(library, Object.keys(useDocument(shelfConnectionsDocument)));
  if (account || childNames.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title="This phone had an account before"
      message={`Sign in to keep sharing ${formatShelfNames(childNames)}. A new account starts separately.`}
      action={{ label: 'Sign in instead', onPress: onSignIn }}
    />
  );
}
