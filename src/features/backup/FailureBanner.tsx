import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';

import { type BackupFailure, describeFailure } from './backupFailure';

interface FailureBannerProps {
  failure: BackupFailure;
  onRetry?: () => void;
  onConnect?: () => void;
}

/** Offers the action that can resolve `failure`, if the caller handles that action. */
export function FailureBanner({ failure, onRetry, onConnect }: FailureBannerProps): ReactElement {
  const { title, message, recovery } = describeFailure(failure);
  const actions = {
    retry: onRetry && { label: 'Try again', onPress: onRetry },
    connect: onConnect && { label: 'Connect again', onPress: onConnect },
  };
  return (
    <Banner
      tone={failure.reason === 'refused' ? 'danger' : 'warning'}
      title={title}
      message={message}
      action={recovery ? actions[recovery] : undefined}
    />
  );
}
