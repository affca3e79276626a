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
import { foalingScreens } from './groups/foalingScreens';
import { logScreens } from './groups/logScreens';
import { planScreens } from './groups/planScreens';
import type { StackRoutes } from './routes';
import { Stack } from './Stack';
import { useInitialState } from './useInitialState';
import { useNotificationTaps } from './useNotificationTaps';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const initialState = useInitialState();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const hasRecords = useAppState((state) => state.loadStatus === 'ready');
  useNotificationTaps(navigation, isNavigationReady && hasRecords);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      onReady={() => setIsNavigationReady(true)}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, ...colors } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {coreScreens}
        {planScreens}
        {logScreens}
        {foalingScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
