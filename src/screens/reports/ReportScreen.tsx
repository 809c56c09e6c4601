import { useNavigation } from '@react-navigation/native';
import { endOfMonth } from 'date-fns/endOfMonth';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import type { MonthlyReport } from '@/api/reports';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ScreenTitle } from '@/components/ScreenTitle';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { formatAge } from '@/domain/age';
import { formatCount } from '@/domain/formatCount';
import { findChildShelf } from '@/domain/library/queries';
import type { Child } from '@/domain/records';
import { FiguresCard } from '@/features/reports/FiguresCard';
import { HabitSections } from '@/features/reports/HabitSections';
import { ReportBookRow } from '@/features/reports/ReportBookRow';
import { ReportItemGroup } from '@/features/reports/ReportItemGroup';
import { formatMonthName, formatSharedReport, parseMonth } from '@/features/reports/reportText';
import { useReports } from '@/features/reports/useReports';
import { useTextSharing } from '@/features/sharing/useTextSharing';
import { MissingRecordScreen } from '@/features/shell/MissingRecordScreen';
import type { ScreenProps } from '@/navigation/routes';
import { useLibrary } from '@/state/hooks';
import { AccentScope } from '@/theme/AccentScope';

function Report({ report, child }: { report: MonthlyReport; child: Child }): ReactElement {
  const navigation = useNavigation();
  const shareText = useTextSharing();
  const { statistics } = report;
  const month = parseMonth(report.month);
  const age = formatAge(child.birthday, endOfMonth(month));
  const caption = [child.name, age, month.getFullYear()].filter(Boolean).join(' · ');

  function shareReport(): void {
    shareText(formatSharedReport(report, child.name));
  }

  return (
    <StackScreen
      title="Reports"
      onBack={navigation.goBack}
      trailing={<IconButton icon={Share} label="Share report" onPress={shareReport} />}
    >
      <ScreenTitle title={formatMonthName(month)} caption={caption} />
      <FiguresCard report={report} />
      <ReportItemGroup
        title="Highlights"
        icon={Sparkles}
        items={report.highlights}
        statistics={statistics}
      />
      <ReportItemGroup
        title="Try next"
        icon={Lightbulb}
        items={report.suggestions}
        statistics={statistics}
      />
      <ListGroup title="Most read">
        {statistics.favorites.map(({ bookId, title, readingCount }) => (
          <ReportBookRow
            key={bookId}
            bookId={bookId}
            title={title}
            text={formatCount(readingCount, 'time')}
          />
        ))}
      </ListGroup>
      <HabitSections statistics={statistics} />
      <Text variant="secondary" align="center">
        The figures come from your log. The summary, highlights and ideas are written by AI.
      </Text>
    </StackScreen>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { reportId } = route.params;
  const report = useReports(false).reports.find(({ id }) => id === reportId);
  const child = useLibrary((library) => report && findChildShelf(library, report.shelfId)?.child);

  if (report?.status !== 'ready' || !child) {
    return <MissingRecordScreen title="This report is no longer here" />;
  }
  return (
    <AccentScope accentColor={child.accentColor}>
      <Report report={report} child={child} />
    </AccentScope>
  );
}
