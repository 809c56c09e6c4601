import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useApp } from '@/state/AppContext';
import { useDocument } from '@/state/hooks';
import { dismissNotice, type ShelfNotice, syncNoticesDocument } from '@/sync/notices';

import { describeNotice } from './describeNotice';
import { useTextSharing } from './useTextSharing';

function ShelfNoticeBanner({ notice }: { notice: ShelfNotice }): ReactElement {
  const { store } = useApp();
  const shareText = useTextSharing();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasReadings = notice.droppedReadingCount > 0;
  const removeNotice = (): void => void dismissNotice(store, notice.id);
  const shareAction = {
    label: 'Share as text',
    onPress: () => shareText(`Readings with ${notice.childName}\n${notice.droppedReadingsText}`),
  };

  return (
    <>
      <Banner
        {...describeNotice(notice)}
        tone={hasReadings ? 'warning' : 'info'}
        action={hasReadings ? shareAction : undefined}
        onDismiss={hasReadings ? () => setIsConfirming(true) : removeNotice}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard the unsent readings?"
          message="This notice holds the only copy, unless you shared them as text."
          confirmLabel="Discard"
          cancelLabel="Keep"
          isDanger
          onConfirm={removeNotice}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** One banner for each change that sync made without the user asking. */
export function SyncNotices(): ReactElement[] {
  const { store } = useApp();
  const navigation = useNavigation();
  return useDocument(syncNoticesDocument).map((notice) =>
    notice.kind === 'signedOut' ? (
      <Banner
        key={notice.id}
        tone="warning"
        title="You were signed out of sharing"
        message="Everything is still on this phone. Sign in to send your changes and see your family’s."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        onDismiss={() => void dismissNotice(store, notice.id)}
      />
    ) : (
      <ShelfNoticeBanner key={notice.id} notice={notice} />
    ),
  );
}
