import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider } from '@/components/sheet/SheetProvider';
import { ToastProvider } from '@/components/toast/ToastProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

function KitProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider scheme="light" accentColor="violet">
        <ToastProvider>
          <SheetProvider>{children}</SheetProvider>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function renderWithKit(element: ReactElement): void {
  render(element, { wrapper: KitProviders });
}
