import type { ReactElement } from 'react';

import { ExportScreen } from '@/screens/csv/ExportScreen';
import { ImportScreen } from '@/screens/csv/ImportScreen';

import { Stack } from './Stack';

export type CsvRouteParams = {
  Import: undefined;
  Export: undefined;
};

/** These screens need a child. */
export function renderCsvScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
    </Stack.Group>
  );
}
