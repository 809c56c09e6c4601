import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { SkeletonList } from '@/components/SkeletonList';
import { useAreReportsOffered } from '@/features/premium/useTierList';

import type { ReportListStatus } from './useReportListStatus';

interface NoReportsProps {
  status: ReportListStatus;
  onRetry: () => void;
}

export function NoReports({ status, onRetry }: NoReportsProps): ReactElement {
  const navigation = useNavigation();
  const areReportsOffered = useAreReportsOffered();

  switch (status) {
    case 'loading':
      return <SkeletonList label="Loading reports" />;
    case 'offline':
      return (
        <EmptyState
          illustration="offline"
          title="You’re offline"
          message="Once a report has loaded, it stays readable without a connection."
        />
      );
    case 'failed':
      return (
        <EmptyState
          illustration="error"
          title="Couldn’t load the reports"
          message="Oncemore isn’t answering right now."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'notSynced':
      return (
        <EmptyState
          illustration="cloud"
          title="This shelf isn’t syncing"
          message="Reports are written from the readings on the Oncemore server."
          action={{ label: 'Open Sharing', onPress: () => navigation.navigate('Sharing') }}
        />
      );
    case 'passEnding':
    case 'covered':
      return (
        <EmptyState
          illustration="report"
          title="A report is on its way"
          message="The first one appears here soon."
          action={{ label: 'Check again', onPress: onRetry }}
        />
      );
    case 'noPass':
      return areReportsOffered ? (
        <EmptyState
          illustration="report"
          title="A look back at every month"
          message="A Gold pass brings you the month’s favorites and what to read next."
          action={{ label: 'See passes', onPress: () => navigation.navigate('Premium') }}
        />
      ) : (
        <EmptyState
          illustration="report"
          title="Reports aren’t available"
          message="Ranking still shows each month’s favorites."
        />
      );
  }
}
