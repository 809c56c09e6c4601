import type { ReactElement } from 'react';

import type { ChildShelf } from '@/domain/library/queries';
import { useLibraryState } from '@/state/hooks';
import { isShelfSynced } from '@/state/sharingDocuments';

import { RequestDialog } from './RequestDialog';
import { useSync } from './syncHooks';

interface LeaveShelfDialogProps extends ChildShelf {
  onClose: () => void;
}

export function LeaveShelfDialog({ child, shelf, onClose }: LeaveShelfDialogProps): ReactElement {
  const sync = useSync();
  const isSynced = useLibraryState((state) => isShelfSynced(state, shelf.id));
  return (
    <RequestDialog
      title={`Leave ${child.name}’s shelf?`}
      message={
        isSynced
          ? 'It’s removed from this phone, and you’ll need a new invite to come back. The family keeps everything, including any readings you logged.'
          : 'This phone isn’t signed in to the shelf, so it’s only removed from here. The family keeps everything.'
      }
      confirmLabel="Leave shelf"
      isDanger
      sendRequest={() => sync.leaveShelf(shelf.id)}
      successMessage={`You left ${child.name}’s shelf`}
      onClose={onClose}
    />
  );
}
