import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { applyExpiry } from '@/features/premium/tiers';
import { entitlementDocument } from '@/features/premium/useEntitlement';
import { useApp } from '@/state/AppContext';
import { useDocument, useLibraryState, useNow } from '@/state/hooks';
import { findPhotoLimitNotice, photoLimitDocument } from '@/sync/photos/photoDocuments';

export function PhotoLimitBanner(): ReactElement | null {
  const { store } = useApp();
  const navigation = useNavigation();
  const now = useNow();
  const entitlement = useDocument(entitlementDocument);
  const notice = useLibraryState(findPhotoLimitNotice);
  if (notice === null || notice.isDismissed) return null;

  const hasPass =
    entitlement?.userId === notice.accountId && applyExpiry(entitlement, now).tier !== 'none';
  const passAction = { label: 'See passes', onPress: () => navigation.navigate('Premium') };
  return (
    <Banner
      tone="warning"
      icon={ImageOff}
      title="Some photos stay on this phone"
      message="An account shares up to 500 cover photos, or 5,000 with a pass. Books and readings still reach your family."
      action={hasPass ? undefined : passAction}
      onDismiss={() =>
        void store.writeDocument(photoLimitDocument, () => ({ ...notice, isDismissed: true }))
      }
    />
  );
}
