import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SheetProvider } from '@/components/sheet/SheetProvider';
import { ToastProvider } from '@/components/toast/ToastProvider';
import { BackupProvider } from '@/features/backup/BackupProvider';
import { Celebrations } from '@/features/goals/Celebrations';
import { PremiumBackgroundTasks } from '@/features/premium/PremiumBackgroundTasks';
import { ReadingSheetProvider } from '@/features/readings/ReadingSheetProvider';
import { InviteLinkListener } from '@/features/sharing/InviteLinkListener';
import { SaveFailureNotice } from '@/features/shell/SaveFailureNotice';
import { useClockRefresh } from '@/features/shell/useClockRefresh';
import { useExportCleanup } from '@/features/shell/useExportCleanup';
import { FirstLaunchScreen } from '@/screens/startup/FirstLaunchScreen';
import { useHasChild } from '@/state/hooks';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { renderBackupScreens } from './backupScreens';
import { renderCsvScreens } from './csvScreens';
import { renderLibraryScreens } from './libraryScreens';
import { MainTabs } from './MainTabs';
import { renderPremiumScreens } from './premiumScreens';
import { renderProgressScreens } from './progressScreens';
import { renderSharingScreens } from './sharingScreens';
import { Stack } from './Stack';

const RESTORE_STATE = { routes: [{ name: 'Home' }, { name: 'Restore' }] };

function HomeScreen(): ReactElement {
  return useHasChild() ? <MainTabs /> : <FirstLaunchScreen />;
}

export function RootNavigator({ opensRestore }: { opensRestore: boolean }): ReactElement {
  const navigationTheme = useNavigationTheme();
  const hasChild = useHasChild();
  useClockRefresh();
  useExportCleanup();

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={opensRestore ? RESTORE_STATE : undefined}
    >
      <PremiumBackgroundTasks />
      <ToastProvider>
        <BackupProvider>
          <SheetProvider>
            <ReadingSheetProvider>
              <SaveFailureNotice>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Home" component={HomeScreen} />
                  {hasChild && renderLibraryScreens()}
                  {hasChild && renderProgressScreens()}
                  {hasChild && renderCsvScreens()}
                  {hasChild && renderPremiumScreens()}
                  {renderSharingScreens()}
                  {renderBackupScreens()}
                </Stack.Navigator>
              </SaveFailureNotice>
            </ReadingSheetProvider>
          </SheetProvider>
        </BackupProvider>
        <Celebrations />
        <InviteLinkListener />
      </ToastProvider>
    </NavigationContainer>
  );
}
