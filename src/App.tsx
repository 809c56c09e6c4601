import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PhotoBackgroundTasks } from '@/features/photos/PhotoBackgroundTasks';
import { SyncProvider } from '@/features/sharing/SyncProvider';
import { AppThemeProvider } from '@/features/shell/AppThemeProvider';
import { ErrorBoundary } from '@/features/shell/ErrorBoundary';
import { useAppQueryClient } from '@/features/shell/useAppQueryClient';
import { useStartup } from '@/features/shell/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/startup/RecoveryScreen';
import type { Services } from '@/services/Services';
import { AppContext } from '@/state/AppContext';
import { ThemeProvider } from '@/theme/ThemeProvider';
import type { ThemePlatform } from '@/theme/tokens';

interface AppProps {
  services: Services;
  /** The variant of the design kit. Defaults to the phone's platform. */
  platform?: ThemePlatform;
}

export function App({ services, platform }: AppProps): ReactElement {
  const { startup, reload } = useStartup(services);
  const queryClient = useAppQueryClient();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {startup.status === 'failed' && (
            <ThemeProvider scheme={systemScheme} accentColor="violet" platform={platform}>
              <RecoveryScreen services={services} failure={startup.failure} onReload={reload} />
            </ThemeProvider>
          )}
          {startup.status === 'ready' && (
            <AppContext value={startup.dependencies}>
              <QueryClientProvider client={queryClient}>
                <AppThemeProvider systemScheme={systemScheme} platform={platform}>
                  <SyncProvider>
                    <PhotoBackgroundTasks />
                    <ErrorBoundary>
                      <RootNavigator opensRestore={startup.opensRestore} />
                    </ErrorBoundary>
                  </SyncProvider>
                </AppThemeProvider>
              </QueryClientProvider>
            </AppContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
