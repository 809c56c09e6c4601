import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/toast/useToast';

import { describeRequestError } from './requestErrors';
import { useSharingRefresh } from './sharingQueries';

export interface ConfirmedRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDanger?: boolean;
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

interface RequestDialogProps extends ConfirmedRequest {
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms and sends a request. It stays open after a failure, so that the user can retry. */
export function RequestDialog({
  sendRequest,
  successMessage,
  onClose,
  children,
  ...dialogProps
}: RequestDialogProps): ReactElement {
  const { showToast } = useToast();
  const refreshSharing = useSharingRefresh();
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess: () => {
      onClose();
      showToast({ message: successMessage });
    },
    // A refusal often means that the lists are out of date too.
    onSettled: () => void refreshSharing(),
  });

  function cancelDialog(): void {
    if (!isPending) onClose();
  }

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={isPending}
      onConfirm={() => mutate()}
      onCancel={cancelDialog}
    >
      {children}
      {error && <Banner tone="danger" message={describeRequestError(error)} />}
    </ConfirmDialog>
  );
}
