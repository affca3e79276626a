import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { GuidesScreen } from '@/screens/guides/GuidesScreen';
import { LogScreen } from '@/screens/log/LogScreen';
import { MareScreen } from '@/screens/mare/MareScreen';
import { TimerStrip } from '@/screens/shared/TimerStrip';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <TimerStrip />
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Guides" component={GuidesScreen} />
      <Tab.Screen name="Mare" component={MareScreen} />
    </Tab.Navigator>
  );
}
