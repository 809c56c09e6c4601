import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ScreenTitle } from '@/components/ScreenTitle';
import { StackScreen } from '@/components/StackScreen';
import { listChildShelves } from '@/domain/library/queries';
import { isShelfCovered } from '@/features/premium/tiers';
import { useEntitlement } from '@/features/premium/useEntitlement';
import { type LoadStatus, ReportList } from '@/features/reports/ReportList';
import { useReports } from '@/features/reports/useReports';
import { useAccount } from '@/features/sharing/syncHooks';
import { useIsOnline, useLibrary, useSelectedChildShelf } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSignedIn = useAccount() !== null;
  const childShelves = useLibrary(listChildShelves);
  const selected = useSelectedChildShelf();
  const [shelfId, setShelfId] = useState(selected.shelf.id);
  const { child, shelf } = childShelves.find((entry) => entry.shelf.id === shelfId) ?? selected;
  const { entitlement, query: entitlementQuery } = useEntitlement();
  const { reports, query } = useReports();

  function getLoadStatus(): LoadStatus {
    if (!isSignedIn) return 'current';
    if (!isOnline) return 'offline';
    if (query.isLoading || entitlementQuery.isLoading) return 'loading';
    return query.isError ? 'failed' : 'current';
  }

  function reload(): void {
    void query.refetch();
    void entitlementQuery.refetch();
  }

  return (
    <AccentScope accentColor={child.accentColor}>
      <StackScreen onBack={navigation.goBack}>
        <ScreenTitle title="Reports" caption={`${child.name} · month by month`} />
        {childShelves.length > 1 && (
          <ChipRow layout="scroll">
            {childShelves.map((entry) => (
              <Chip
                key={entry.shelf.id}
                role="radio"
                label={entry.child.name}
                isSelected={entry.shelf.id === shelf.id}
                onPress={() => setShelfId(entry.shelf.id)}
              />
            ))}
          </ChipRow>
        )}
        <ReportList
          reports={reports.filter((report) => report.shelfId === shelf.id)}
          isCovered={isShelfCovered(entitlement, shelf.id)}
          loadStatus={getLoadStatus()}
          onRetry={reload}
        />
      </StackScreen>
    </AccentScope>
  );
}
