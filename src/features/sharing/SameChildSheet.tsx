import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { useToast } from '@/components/toast/useToast';
import { findChildShelf } from '@/domain/library/queries';
import { useDocument, useLibrary } from '@/state/hooks';
import { shelfConnectionsDocument } from '@/state/sharingDocuments';
import type { SameChildCandidate } from '@/sync/selectors';

import { describeShelfSize } from './ChildrenField';
import { describeRequestError } from './requestErrors';
import { useSync } from './syncHooks';

interface SameChildSheetProps {
  candidate: SameChildCandidate;
  onDecline: () => void;
  onClose: () => void;
}

export function SameChildSheet({
  candidate,
  onDecline,
  onClose,
}: SameChildSheetProps): ReactElement {
  const { childName, ownShelfId, sharedShelfId } = candidate;
  const sync = useSync();
  const { showToast } = useToast();
  const library = useLibrary((current) => current);
  const isOwnShelfShared = ownShelfId in useDocument(shelfConnectionsDocument);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => sync.joinSameChild(candidate),
    onSuccess: () => showToast({ message: `${childName} now has one shelf` }),
  });

  function renderShelf(title: string, shelfId: string): ReactElement {
    const accentColor = findChildShelf(library, shelfId)?.child.accentColor;
    return (
      <ListRow
        title={title}
        subtitle={describeShelfSize(library, shelfId)}
        leading={<Avatar name={childName} accentColor={accentColor} />}
      />
    );
  }

  return (
    <Sheet
      title="Same child?"
      subtitle={`You already have a shelf for ${childName}.`}
      onClose={onClose}
      footer={
        <>
          {error && <Banner tone="danger" message={describeRequestError(error)} />}
          <Button label="Yes, join the shelves" isLoading={isPending} onPress={mutate} />
          <Button
            label="No, keep both"
            variant="plain"
            isDisabled={isPending}
            onPress={onDecline}
          />
        </>
      }
    >
      <ListGroup>
        {renderShelf('Your shelf', ownShelfId)}
        {renderShelf('The shared shelf', sharedShelfId)}
      </ListGroup>
      <Text tone="secondary">
        Joining moves your books and readings into the shared shelf, which keeps its own goals. It
        can’t be undone.
        {isOwnShelfShared && ' Anyone you invited to your shelf will need a new invite.'}
      </Text>
    </Sheet>
  );
}
