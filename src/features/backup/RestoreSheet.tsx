import { type ReactElement, useRef, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { formatList } from '@/domain/formatCount';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';

import { toBackupFailure } from './backupFailure';
import { CountsCard } from './CountsCard';
import { describeRestore } from './describeRestore';
import { FailureBanner } from './FailureBanner';
import type { RestoreSource } from './restoreBackup';
import { UNDO_RETENTION_DAYS } from './undoPoints';
import { useRestore } from './useRestore';

interface RestoreSheetProps {
  source: RestoreSource;
  onClose: () => void;
}

export function RestoreSheet({ source, onClose }: RestoreSheetProps): ReactElement {
  const { store, dateFormatter } = useApp();
  const today = useToday();
  const restore = useRestore(onClose);
  const isStartedRef = useRef(false);
  const [isMerging, setIsMerging] = useState(false);
  // Computed once, so that the phone's counts do not change while the restore finishes.
  const [description] = useState(() => describeRestore(store.getState(), source.backup));
  const { childNames, backupCounts, phoneCounts, isRemovingRecords, hasSharedShelves } =
    description;
  const isReplacing = isRemovingRecords && !isMerging;

  function startRestore(): void {
    // A second tap can arrive before the button is disabled, and would make Undo restore the backup.
    if (isStartedRef.current) return;
    isStartedRef.current = true;
    const mode = isMerging ? 'merge' : 'replace';
    restore.mutate({ source, mode }, { onError: () => (isStartedRef.current = false) });
  }

  return (
    <Sheet
      title={source.origin === 'undo' ? 'Go back to these records?' : 'Restore this backup?'}
      subtitle={dateFormatter.formatRelativeDateTime(new Date(source.backup.createdAt), today)}
      onClose={onClose}
      footer={
        <Button
          label={isReplacing ? 'Replace my records' : 'Restore records'}
          variant={isReplacing ? 'danger' : 'primary'}
          isLoading={restore.isPending}
          onPress={startRestore}
        />
      }
    >
      {restore.error && <FailureBanner failure={toBackupFailure(restore.error)} />}
      <CountsCard
        caption={`Backup · ${formatList(childNames)}`}
        counts={backupCounts}
        isHighlighted
      />
      {phoneCounts && <CountsCard caption="On this phone now" counts={phoneCounts} />}
      {isRemovingRecords && (
        <ListGroup>
          <CheckboxRow
            label="Keep this phone’s records too"
            description="Some of them aren’t in the backup."
            isChecked={isMerging}
            onChange={setIsMerging}
          />
        </ListGroup>
      )}
      {hasSharedShelves && (
        <Banner
          message={`On shared shelves, your family’s newer changes and deletions still apply.${isReplacing ? '' : ' Changes you haven’t sent yet are kept.'}`}
        />
      )}
      {phoneCounts && (
        <Text variant="secondary">
          {isMerging
            ? 'The backup is added to what’s on this phone.'
            : 'The backup replaces what’s on this phone.'}{' '}
          You can undo this for {UNDO_RETENTION_DAYS} days
          {hasSharedShelves ? ', except on shared shelves.' : '.'}
        </Text>
      )}
    </Sheet>
  );
}
