import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useDocument } from '@/state/hooks';
import { syncNoticesDocument } from '@/sync/notices';

import { DownloadProgressCard } from './DownloadProgressCard';
import { useAccount } from './syncHooks';
import { SyncNotices } from './SyncNotices';

/** A phone without a child has no Settings, so this also leads to its account. */
export function FirstLaunchSyncBanners(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const hasNotice = useDocument(syncNoticesDocument).length > 0;
  return (
    <>
      <SyncNotices />
      {account && !hasNotice && (
        <Banner
          title={`Signed in as ${account.displayName}`}
          message="Shelves that are shared with you appear here when you’re online."
          action={{ label: 'Manage account', onPress: () => navigation.navigate('Sharing') }}
        />
      )}
      <DownloadProgressCard />
    </>
  );
}
