import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { formatCount } from '@/domain/formatCount';
import { useSelectedChildShelf } from '@/state/hooks';

import { DownloadProgressCard } from './DownloadProgressCard';
import { PausedShelfBanner } from './PausedShelfBanner';
import { useSyncStatus } from './syncHooks';
import { SyncNotices } from './SyncNotices';

/** What the Shelf shows about sync. It is empty while nothing needs the user, offline included. */
export function ShelfSyncBanners(): ReactElement {
  const navigation = useNavigation();
  const childShelf = useSelectedChildShelf();
  const isUpdateRequired = useSyncStatus((status) => status.phase === 'updateRequired');
  const rejectedCount = useSyncStatus((status) => status.rejections.length);
  return (
    <>
      <SyncNotices />
      <PausedShelfBanner {...childShelf} />
      {isUpdateRequired && (
        <Banner
          tone="warning"
          title="Update Oncemore to keep sharing"
          message="Keep logging. Your changes are safe here and will send after the update."
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(rejectedCount, 'change')} couldn’t be shared with your family.`}
          action={{ label: 'Review', onPress: () => navigation.navigate('Sharing') }}
        />
      )}
      <DownloadProgressCard />
    </>
  );
}
