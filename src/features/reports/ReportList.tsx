import { useNavigation } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ReportEntry } from '@/api/reports';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { useApp } from '@/state/AppContext';
import { useToday } from '@/state/hooks';

import { NoReports } from './NoReports';
import { ReportMonthRow } from './ReportMonthRow';
import { formatMonthName, getNextReportDate } from './reportText';
import type { ReportListStatus } from './useReportListStatus';

interface ReportListProps {
  /** One child's reports, latest month first. */
  reports: readonly ReportEntry[];
  status: ReportListStatus;
  onRetry: () => void;
}

function StatusNotice({ status, onRetry }: Omit<ReportListProps, 'reports'>): ReactElement {
  const navigation = useNavigation();
  const { dateFormatter } = useApp();
  const today = useToday();
  const nextDate = dateFormatter.formatMonthAndDay(getNextReportDate(today), today);

  switch (status) {
    case 'loading':
      return <Text tone="secondary">Checking for new reports…</Text>;
    case 'offline':
      return (
        <Banner icon={WifiOff} message="You’re offline. These reports are saved on this phone." />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          message="Couldn’t check for new reports."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'noPass':
      return (
        <Banner
          message="New reports need a Gold pass. The ones you have are yours to keep."
          action={{ label: 'See passes', onPress: () => navigation.navigate('Premium') }}
        />
      );
    case 'notSynced':
      return (
        <Banner
          message="This shelf isn’t syncing, so it gets no new reports."
          action={{ label: 'Open Sharing', onPress: () => navigation.navigate('Sharing') }}
        />
      );
    case 'passEnding':
      return (
        <Banner
          message={`Your pass ends before ${formatMonthName(today)}’s report is written on ${nextDate}.`}
          action={{ label: 'See your pass', onPress: () => navigation.navigate('Premium') }}
        />
      );
    case 'covered':
      return (
        <Text tone="secondary">
          {formatMonthName(today)}’s report arrives {nextDate}.
        </Text>
      );
  }
}

export function ReportList({ reports, status, onRetry }: ReportListProps): ReactElement {
  if (reports.length === 0) return <NoReports status={status} onRetry={onRetry} />;

  const years = [...new Set(reports.map(({ month }) => month.slice(0, 'YYYY'.length)))];
  return (
    <>
      <StatusNotice status={status} onRetry={onRetry} />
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
