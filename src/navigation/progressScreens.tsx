import type { ReactElement } from 'react';

import type { DateRange } from '@/domain/dateRange';
import { ReadingListScreen } from '@/screens/readingList/ReadingListScreen';

import { Stack } from './Stack';

export type ProgressRouteParams = {
  /** The selected child's readings. Defaults to all dates. */
  ReadingList: { dateRange: DateRange } | undefined;
};

/** These screens need a child. */
export function renderProgressScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="ReadingList" component={ReadingListScreen} />
    </Stack.Group>
  );
}
