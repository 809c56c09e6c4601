import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

import { useSyncStatus } from './syncHooks';

/** Renders nothing unless a shelf's first download is running. */
export function DownloadProgressCard(): ReactElement | null {
  const fraction = useSyncStatus((status) => status.download?.fraction);
  if (fraction === undefined) return null;
  return (
    <Card padding="compact">
      <Text variant="label">Getting the books · {Math.round(fraction * 100)}%</Text>
      <ProgressBar progress={fraction} label="Download progress" size="thin" />
    </Card>
  );
}
