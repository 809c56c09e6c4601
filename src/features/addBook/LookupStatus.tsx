import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { SkeletonList } from '@/components/SkeletonList';
import { useIsOnline } from '@/state/hooks';

export type LookupProblem = 'loading' | 'notFound' | 'failed';

interface LookupStatusProps {
  status: LookupProblem;
  /** What was looked up, such as "ISBN 9784000000001". */
  subject: string;
  onRetry: () => void;
  onEnterManually: () => void;
}

/** Shown in place of a lookup's result. */
export function LookupStatus({
  status,
  subject,
  onRetry,
  onEnterManually,
}: LookupStatusProps): ReactElement {
  const isOnline = useIsOnline();
  if (status === 'loading') return <SkeletonList label="Looking it up" rowCount={2} />;

  const cause = isOnline ? 'The book search isn’t answering' : 'You’re offline';
  return (
    <Banner
      title="Couldn't find it — enter manually"
      message={
        status === 'failed'
          ? `${cause}, so ${subject} couldn’t be looked up.`
          : `Our catalog has nothing for ${subject} yet.`
      }
      action={{ label: 'Enter its details', onPress: onEnterManually }}
      secondaryAction={status === 'failed' ? { label: 'Try again', onPress: onRetry } : undefined}
    />
  );
}
