import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/theme/ThemeContext';

import { coreScreens } from './groups/coreScreens';
import { logScreens } from './groups/logScreens';
import { planScreens } from './groups/planScreens';
import type { StackRoutes } from './routes';
import { Stack } from './Stack';
import { useNotificationTaps } from './useNotificationTaps';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const initialRouteName = useAppState(({ loadStatus, mares, unreadableKeys }) => {
    if (loadStatus !== 'ready') return 'Recovery';
    return mares.length > 0 || unreadableKeys.length > 0 ? 'Tabs' : 'Welcome';
  });
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const hasRecords = useAppState((state) => state.loadStatus === 'ready');
  useNotificationTaps(navigation, isNavigationReady && hasRecords);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsNavigationReady(true)}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, ...colors } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        {coreScreens}
        {planScreens}
        {logScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
