import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { useSharingRefresh } from './sharingQueries';
import { useSyncStatus } from './syncHooks';
import { useSyncDescription } from './useSyncDescription';

const ICONS = {
  current: { icon: CloudCheck, tone: 'accent' },
  active: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: CloudOff, tone: 'warning' },
  problem: { icon: CloudAlert, tone: 'warning' },
} as const;

export function SyncStateCard(): ReactElement {
  const { kind, title, message } = useSyncDescription();
  const hasFailed = useSyncStatus(({ phase }) => phase === 'offline' || phase === 'failed');
  const refreshSharing = useSharingRefresh();
  return (
    <ListGroup title="Sync">
      <ListRow
        title={title}
        subtitle={message}
        leading={<Icon {...ICONS[kind]} />}
        trailing={
          hasFailed &&
          kind === 'problem' && (
            <Button
              label="Retry"
              accessibilityLabel="Retry syncing"
              variant="tinted"
              size="small"
              onPress={() => void refreshSharing()}
            />
          )
        }
      />
    </ListGroup>
  );
}
