import type { ReactElement } from 'react';

import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { ReportScreen } from '@/screens/reports/ReportScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';

import { Stack } from './Stack';

export type PremiumRouteParams = {
  Premium: undefined;
  Reports: undefined;
  Report: { reportId: string };
};

/** These screens need a child. */
export function renderPremiumScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Premium" component={PremiumScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
    </Stack.Group>
  );
}
