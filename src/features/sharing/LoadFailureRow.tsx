import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useIsOnline } from '@/state/hooks';

import { useSharingRefresh } from './sharingQueries';

interface LoadFailureRowProps {
  /** Completes "Couldn’t load …". */
  subject: string;
}

export function LoadFailureRow({ subject }: LoadFailureRowProps): ReactElement {
  const refreshSharing = useSharingRefresh();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <ListRow title={`Go online to see ${subject}.`} titleVariant="body" />;
  }
  return (
    <ListRow
      titleVariant="body"
      title={`Couldn’t load ${subject}`}
      trailing={
        <Button
          label="Retry"
          accessibilityLabel={`Retry loading ${subject}`}
          variant="tinted"
          size="small"
          onPress={() => void refreshSharing()}
        />
      }
    />
  );
}
