import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useApp } from '@/state/AppContext';
import { useLibraryState } from '@/state/hooks';
import { findPhotoLimitNotice, photoLimitDocument } from '@/sync/photos/photoDocuments';

export function PhotoLimitBanner(): ReactElement | null {
  const { store } = useApp();
  const notice = useLibraryState(findPhotoLimitNotice);
  if (notice === null || notice.isDismissed) return null;

  return (
    <Banner
      tone="warning"
      icon={ImageOff}
      title="Some photos stay on this phone"
      message="An account shares up to 500 cover photos, or 5,000 with a pass. Books and readings still reach your family."
      onDismiss={() =>
        void store.writeDocument(photoLimitDocument, () => ({ ...notice, isDismissed: true }))
      }
    />
  );
}
