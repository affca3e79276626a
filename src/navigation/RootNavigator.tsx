import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAppState } from '@/hooks/useAppState';
import { useTheme } from '@/theme/ThemeContext';

import { backupScreens } from './groups/backupScreens';
import { coreScreens } from './groups/coreScreens';
import { foalingScreens } from './groups/foalingScreens';
import { guideScreens } from './groups/guideScreens';
import { logScreens } from './groups/logScreens';
import { nameScreens } from './groups/nameScreens';
import { planScreens } from './groups/planScreens';
import { sharingScreens } from './groups/sharingScreens';
import type { StackRoutes } from './routes';
import { Stack } from './Stack';
import { useInitialState } from './useInitialState';
import { useNotificationTaps } from './useNotificationTaps';
import { usePendingPhoto } from './usePendingPhoto';

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const initialState = useInitialState();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const hasRecords = useAppState((state) => state.loadStatus === 'ready');
  const canNavigate = isNavigationReady && hasRecords;
  useNotificationTaps(navigation, canNavigate);
  usePendingPhoto(navigation, canNavigate);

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
        {nameScreens}
        {backupScreens}
        {sharingScreens}
        {guideScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
