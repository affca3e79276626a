import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/theme/ThemeContext';

import { coreScreens } from './groups/coreScreens';
import { Stack } from './Stack';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const initialRouteName = useAppState(({ loadStatus, mares, unreadableKeys }) => {
    if (loadStatus !== 'ready') return 'Recovery';
    return mares.length > 0 || unreadableKeys.length > 0 ? 'Tabs' : 'Welcome';
  });
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, ...colors } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        {coreScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
