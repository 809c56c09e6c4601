import { type ReactElement, useState } from 'react';

import { useToast } from '@/components/toast/useToast';
import { listChildShelves } from '@/domain/library/queries';
import { type Acceptance, AcceptInviteForm } from '@/features/sharing/AcceptInviteForm';
import { formatShelfNames, listChildNames } from '@/features/sharing/describeInvite';
import { FirstDownloadStep } from '@/features/sharing/FirstDownloadStep';
import { NewRecoveryCodeStep } from '@/features/sharing/NewRecoveryCodeStep';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/state/AppContext';
import { selectShelf } from '@/state/shelfActions';

export function AcceptInviteScreen({
  route,
  navigation,
}: ScreenProps<'AcceptInvite'>): ReactElement {
  const linkCode = route.params?.code;
  const { store } = useApp();
  const { showToast } = useToast();
  const [acceptance, setAcceptance] = useState<Acceptance | null>(null);
  const [isRecoveryCodeSaved, setIsRecoveryCodeSaved] = useState(false);

  function openSharedShelf(shelfIds: string[]): void {
    const { library } = store.getState();
    const [first] = listChildShelves(library).filter(({ shelf }) => shelfIds.includes(shelf.id));
    const childNames = listChildNames(library, shelfIds);
    if (first) {
      void selectShelf(store, first.shelf.id);
      showToast({ message: `You’re on ${formatShelfNames(childNames)}` });
    }
    navigation.popTo('Home', { screen: 'Shelf' });
  }

  if (!acceptance) {
    return <AcceptInviteForm key={linkCode} linkCode={linkCode} onAccepted={setAcceptance} />;
  }
  if (acceptance.recoveryCode !== null && !isRecoveryCodeSaved) {
    return (
      <NewRecoveryCodeStep
        code={acceptance.recoveryCode}
        onDone={() => setIsRecoveryCodeSaved(true)}
      />
    );
  }
  return <FirstDownloadStep onDone={() => openSharedShelf(acceptance.shelfIds)} />;
}
