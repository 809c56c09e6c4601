import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Library from 'lucide-react-native/icons/library';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/TabBar';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { RankingScreen } from '@/screens/ranking/RankingScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ShelfScreen } from '@/screens/shelf/ShelfScreen';
import { WantToReadScreen } from '@/screens/shelf/WantToReadScreen';

import type { TabRouteParams } from './routes';

const Tabs = createBottomTabNavigator<TabRouteParams>();

const TABS = [
  { key: 'Shelf', label: 'Shelf', icon: Library, screen: ShelfScreen },
  { key: 'WantToRead', label: 'Want to Read', icon: Bookmark, screen: WantToReadScreen },
  { key: 'Ranking', label: 'Ranking', icon: Trophy, screen: RankingScreen },
  { key: 'Goals', label: 'Goals', icon: Target, screen: GoalsScreen },
  { key: 'Settings', label: 'Settings', icon: Settings, screen: SettingsScreen },
] as const;

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  function selectTab(name: string): void {
    // Lists scroll to the top on this event; see `useScrollToTop`.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  const selectedKey = state.routeNames[state.index] ?? 'Shelf';
  return <TabBar tabs={TABS} selectedKey={selectedKey} onSelect={selectTab} />;
}

/**
 * Do not set `freezeOnBlur`. After two quick tab presses, react-native-screens 4.31 freezes a tab
 * before it has deactivated the native screen, which then stays on top.
 */
export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ key, screen }) => (
        <Tabs.Screen key={key} name={key} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
