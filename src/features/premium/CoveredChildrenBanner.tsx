import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { Entitlement } from '@/api/passes';
import { Banner } from '@/components/Banner';
import { listChildShelves } from '@/domain/library/queries';
import { useLibrary } from '@/state/hooks';

interface CoveredChildrenBannerProps {
  coveredShelves: Entitlement['coveredShelves'];
}

export function CoveredChildrenBanner({
  coveredShelves,
}: CoveredChildrenBannerProps): ReactElement | null {
  const sentences = useLibrary(listChildShelves).flatMap(({ child, shelf }) => {
    const holder = coveredShelves.find(({ shelfId }) => shelfId === shelf.id);
    return holder ? `${holder.displayName}’s pass already covers ${child.name}’s reports.` : [];
  });
  if (sentences.length === 0) return null;
  const message = `${sentences.join(' ')} You don’t need a pass of your own to read them.`;
  return <Banner icon={Users} message={message} />;
}
