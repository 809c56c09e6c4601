import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { formatList } from '@/domain/formatCount';
import { listChildShelves } from '@/domain/library/queries';
import { useSyncedChildShelves } from '@/features/sharing/shelfHooks';
import { useLibrary } from '@/state/hooks';

/** Tells a signed-in buyer which children a pass would bring no reports for. */
export function UnsyncedChildrenBanner(): ReactElement | null {
  const navigation = useNavigation();
  const syncedShelfIds = useSyncedChildShelves().map(({ shelf }) => shelf.id);
  const names = useLibrary(listChildShelves)
    .filter(({ shelf }) => !syncedShelfIds.includes(shelf.id))
    .map(({ child }) => child.name);
  if (names.length === 0) return null;
  return (
    <Banner
      message={`Reports need a shelf that syncs, so there won’t be any for ${formatList(names)}.`}
      action={{ label: 'Open Sharing', onPress: () => navigation.navigate('Sharing') }}
    />
  );
}
