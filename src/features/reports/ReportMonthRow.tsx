import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import type { ReportEntry, UnwrittenReport } from '@/api/reports';
import { ListRow } from '@/components/ListRow';
import { bindNumbersToUnits } from '@/domain/formatCount';

import { IconCover, ROW_COVER_SIZE } from './IconCover';
import { ReportCover } from './ReportCover';
import { formatMonthName, formatTotals, parseMonth } from './reportText';

const UNWRITTEN_STATES: Record<UnwrittenReport['status'], { icon: LucideIcon; text: string }> = {
  preparing: { icon: Hourglass, text: 'In preparation' },
  empty: { icon: Moon, text: 'No readings that month' },
  failed: { icon: CircleAlert, text: 'We couldn’t write this report. Your readings are safe.' },
};

export function ReportMonthRow({ report }: { report: ReportEntry }): ReactElement {
  const navigation = useNavigation();
  const month = parseMonth(report.month);
  const monthName = formatMonthName(month);

  if (report.status !== 'ready') {
    const { icon, text } = UNWRITTEN_STATES[report.status];
    return <ListRow title={monthName} subtitle={text} leading={<IconCover icon={icon} />} />;
  }

  const [favorite] = report.statistics.favorites;
  const totals = formatTotals(report.statistics);
  return (
    <ListRow
      title={monthName}
      subtitle={bindNumbersToUnits(totals)}
      leading={
        favorite && (
          <ReportCover bookId={favorite.bookId} title={favorite.title} size={ROW_COVER_SIZE} />
        )
      }
      accessibilityLabel={`${monthName} ${month.getFullYear()}, ${totals}`}
      onPress={() => navigation.navigate('Report', { reportId: report.id })}
      hasChevron
    />
  );
}
