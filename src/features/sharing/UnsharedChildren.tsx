import { type ReactElement, useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { ChildShelf } from '@/domain/library/queries';
import { useDocument } from '@/state/hooks';
import { excludedShelfIdsDocument } from '@/state/sharingDocuments';

import { RequestDialog } from './RequestDialog';
import { useUnsharedChildShelves } from './shelfHooks';
import { useSync } from './syncHooks';

/** The children who were left out at sign-in or whose first upload has not started. */
export function UnsharedChildren(): ReactElement {
  const sync = useSync();
  const childShelves = useUnsharedChildShelves();
  const excludedShelfIds = useDocument(excludedShelfIdsDocument);
  const [chosen, setChosen] = useState<ChildShelf | null>(null);

  function renderChild({ child, shelf }: ChildShelf): ReactElement {
    const isExcluded = excludedShelfIds.includes(shelf.id);
    return (
      <ListRow
        key={shelf.id}
        title={child.name}
        subtitle={isExcluded ? 'Not shared' : 'Waiting to upload'}
        leading={<Avatar name={child.name} accentColor={child.accentColor} />}
        trailing={
          isExcluded && (
            <Button
              label="Upload"
              accessibilityLabel={`Upload ${child.name}’s shelf`}
              variant="tinted"
              size="small"
              onPress={() => setChosen({ child, shelf })}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {childShelves.length > 0 && (
        <ListGroup title="Only on this phone">{childShelves.map(renderChild)}</ListGroup>
      )}
      {chosen && (
        <RequestDialog
          title={`Upload ${chosen.child.name}’s shelf?`}
          message="Its records will be stored on the Oncemore server. Only the people you invite can see them."
          confirmLabel="Upload shelf"
          sendRequest={() => sync.uploadShelf(chosen.shelf.id)}
          successMessage={`Uploading ${chosen.child.name}’s shelf`}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}
