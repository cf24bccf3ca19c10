import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { LibraryScreen } from '@/app/library/LibraryScreen';
import { PracticeScreen } from '@/app/practice/PracticeScreen';
import { TodayScreen } from '@/app/today/TodayScreen';
import { TabRail } from '@/components/navigation/TabRail';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Today', icon: 'sun' },
  { name: 'Practice', icon: 'target' },
  { name: 'Library', icon: 'library' },
] as const;

function renderTabRail({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabRail
      tabs={TABS}
      selectedName={state.routes[state.index].name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabRail} screenOptions={{ headerShown: false, tabBarPosition: 'left' }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
    </Tab.Navigator>
  );
}
