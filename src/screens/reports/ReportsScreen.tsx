import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ScreenTitle } from '@/components/ScreenTitle';
import { StackScreen } from '@/components/StackScreen';
import { listChildShelves } from '@/domain/library/queries';
import { ReportList } from '@/features/reports/ReportList';
import { useReportListStatus } from '@/features/reports/useReportListStatus';
import { useReports } from '@/features/reports/useReports';
import { useLibrary, useSelectedChildShelf } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';

export function ReportsScreen(): ReactElement {
  const navigation = useNavigation();
  const childShelves = useLibrary(listChildShelves);
  const selected = useSelectedChildShelf();
  const [shelfId, setShelfId] = useState(selected.shelf.id);
  const { child, shelf } = childShelves.find((entry) => entry.shelf.id === shelfId) ?? selected;
  const { reports, query } = useReports();
  const { status, reload } = useReportListStatus(shelf.id, query);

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
          status={status}
          onRetry={reload}
        />
      </StackScreen>
    </AccentScope>
  );
}
