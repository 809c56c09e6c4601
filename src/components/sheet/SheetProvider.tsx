import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegistrationStack } from '../useRegistrationStack';
import { RegisterSheetContext, TopSheetIdContext } from './sheetContexts';

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [topSheetId, registerSheet] = useRegistrationStack<string>();
  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={topSheetId}>
        <BottomSheetModalProvider>
          <View aria-hidden={topSheetId !== undefined} collapsable={false} style={styles.content}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
