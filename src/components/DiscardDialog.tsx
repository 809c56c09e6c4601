import type { ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Asks before a form with unsaved edits is closed. */
export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      isDanger
      title="Discard changes?"
      message="What you entered here won’t be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
