import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import type { ChildShelf } from '@/domain/library/queries';
import { useLibraryState } from '@/state/hooks';
import { getShelfRole } from '@/state/sharingDocuments';

import { LeaveShelfDialog } from './LeaveShelfDialog';

/** Renders nothing for the shelf's owner, who cannot leave. */
export function LeaveShelfButton({ child, shelf }: ChildShelf): ReactElement | null {
  const isOwner = useLibraryState((state) => getShelfRole(state, shelf.id) === 'owner');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (isOwner) return null;
  return (
    <>
      <Button
        label="Leave"
        accessibilityLabel={`Leave ${child.name}’s shelf`}
        variant="dangerPlain"
        size="small"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LeaveShelfDialog child={child} shelf={shelf} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
