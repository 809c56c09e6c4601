import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegistrationStack } from '../useRegistrationStack';
import { OpenSheetIdsContext, RegisterSheetContext } from './sheetContexts';

/** Hosts the sheets, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, registerSheet] = useRegistrationStack<string>();
  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetIdsContext value={openSheetIds}>
        <BottomSheetModalProvider>
          <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </OpenSheetIdsContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
