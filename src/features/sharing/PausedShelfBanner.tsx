import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { MenuSheet } from '@/components/sheet/MenuSheet';
import type { ChildShelf } from '@/domain/library/queries';
import { useLibraryState } from '@/state/hooks';
import { listPausedShelves } from '@/sync/selectors';

import { RequestDialog } from './RequestDialog';
import { useSync } from './syncHooks';

const REASON_MESSAGES = {
  otherAccount: 'It was shared under another account. Everything is safe on this phone.',
  notMember: 'Your account isn’t on this shelf. Everything is safe on this phone.',
};

/** Renders nothing unless the shelf is paused. */
export function PausedShelfBanner({ child, shelf }: ChildShelf): ReactElement | null {
  const sync = useSync();
  const navigation = useNavigation();
  const reason = useLibraryState(
    (state) => listPausedShelves(state).find((paused) => paused.shelf.id === shelf.id)?.reason,
  );
  const [overlay, setOverlay] = useState<'menu' | 'copyDialog' | null>(null);
  if (!reason) return null;

  const items = [
    {
      label: 'Sign in with a recovery code',
      description: 'For the account that shared this shelf',
      icon: KeyRound,
      onPress: () => navigation.navigate('SignIn'),
    },
    {
      label: 'Use an invite',
      description: 'Ask someone on the shelf to send one',
      icon: Ticket,
      onPress: () => navigation.navigate('AcceptInvite'),
    },
    {
      label: 'Continue with a copy',
      description: 'A separate shelf that you own',
      icon: Copy,
      onPress: () => setOverlay('copyDialog'),
    },
  ];

  return (
    <>
      <Banner
        tone="warning"
        icon={CirclePause}
        title={`Sharing is paused for ${child.name}`}
        message={REASON_MESSAGES[reason]}
        action={{ label: 'Choose what to do', onPress: () => setOverlay('menu') }}
      />
      {overlay === 'menu' && (
        <MenuSheet
          title={`Resume ${child.name}’s shelf`}
          items={items}
          onClose={() => setOverlay((current) => (current === 'menu' ? null : current))}
        />
      )}
      {overlay === 'copyDialog' && (
        <RequestDialog
          title="Continue with a copy?"
          message={`You keep all of ${child.name}’s books and readings on a shelf of your own. It won’t get changes from the old shelf, and you’ll need to invite your family again.`}
          confirmLabel="Make a copy"
          sendRequest={() => sync.continueWithCopy(shelf.id)}
          successMessage={`${child.name}’s shelf is now your own`}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
