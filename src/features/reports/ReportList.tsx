import { useNavigation } from '@react-navigation/native';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ReportEntry } from '@/api/reports';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';

import { ReportMonthRow } from './ReportMonthRow';
import { formatMonthName } from './reportText';

export type LoadStatus = 'loading' | 'offline' | 'failed' | 'current';

interface ReportListProps {
  /** One child's reports, latest month first. */
  reports: readonly ReportEntry[];
  isCovered: boolean;
  loadStatus: LoadStatus;
  onRetry: () => void;
}

function NoReports({ isCovered, loadStatus, onRetry }: ReportListProps): ReactElement {
  const navigation = useNavigation();
  if (loadStatus === 'loading') return <SkeletonList label="Loading reports" />;
  if (loadStatus === 'offline') {
    const message = 'Once a report has loaded, it stays readable without a connection.';
    return <EmptyState illustration="offline" title="You’re offline" message={message} />;
  }
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        illustration="error"
        title="Couldn’t load the reports"
        message="Oncemore isn’t answering right now."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return isCovered ? (
    <EmptyState
      illustration="report"
      title="The first report is on its way"
      message="It appears here soon after this shelf has reached Oncemore."
      action={{ label: 'Check again', onPress: onRetry }}
    />
  ) : (
    <EmptyState
      illustration="report"
      title="A look back at every month"
      message="With a Gold pass you get the month’s favorites, your reading days and what to try next."
      action={{ label: 'See passes', onPress: () => navigation.navigate('Premium') }}
    />
  );
}

function StatusNotice({ isCovered, loadStatus, onRetry }: ReportListProps): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useApp();
  const today = useToday();

  if (loadStatus === 'offline') {
    return (
      <Banner icon={WifiOff} message="You’re offline. These reports are saved on this phone." />
    );
  }
  if (loadStatus === 'failed') {
    const action = { label: 'Try again', onPress: onRetry };
    return <Banner tone="warning" message="Couldn’t check for new reports." action={action} />;
  }
  if (!isCovered) {
    return (
      <Banner
        message="New reports need a Gold pass. The ones you have are yours to keep."
        action={{ label: 'See passes', onPress: () => navigation.navigate('Premium') }}
      />
    );
  }
  const nextDate = dateFormatter.formatMonthAndDay(startOfMonth(addMonths(today, 1)), today);
  return (
    <Text tone="secondary">
      {formatMonthName(today)}’s report arrives {nextDate}.
    </Text>
  );
}

export function ReportList(props: ReportListProps): ReactElement {
  const { reports } = props;
  if (reports.length === 0) return <NoReports {...props} />;

  const years = [...new Set(reports.map(({ month }) => month.slice(0, 'YYYY'.length)))];
  return (
    <>
      <StatusNotice {...props} />
      {years.map((year) => (
        <ListGroup key={year} title={year}>
          {reports
            .filter(({ month }) => month.startsWith(year))
            .map((report) => (
              <ReportMonthRow key={report.id} report={report} />
            ))}
        </ListGroup>
      ))}
    </>
  );
}
