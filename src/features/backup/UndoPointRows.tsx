import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';

import { undoPointsDocument } from './backupDocuments';
import { toBackupFailure } from './backupFailure';
import { BackupRow } from './BackupRow';
import { FailureBanner } from './FailureBanner';
import { loadUndoPoint } from './restoreSources';
import { UNDO_RETENTION_DAYS } from './undoPoints';
import { useRestoreSource } from './useRestoreSource';

export function UndoPointRows(): ReactElement | null {
  const { services } = useApp();
  const undoPoints = useDocument(undoPointsDocument);
  const restore = useRestoreSource();
  if (undoPoints.length === 0) return null;

  return (
    <>
      {restore.error && <FailureBanner failure={toBackupFailure(restore.error)} />}
      <ListGroup
        title="Undo a restore"
        footnote={`This phone’s records from just before a restore, kept for ${UNDO_RETENTION_DAYS} days.`}
      >
        {undoPoints.map((undoPoint) => (
          <BackupRow
            key={undoPoint.id}
            icon={Undo2}
            backup={undoPoint}
            onPress={() => restore.loadSource(() => loadUndoPoint(services, undoPoint))}
          />
        ))}
      </ListGroup>
      {restore.sheet}
    </>
  );
}
