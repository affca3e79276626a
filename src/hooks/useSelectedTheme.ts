import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/theme/ThemeContext';

import { useServices } from './useAppContext';
import { useAppState } from './useAppState';

/** Resolves the appearance setting to a theme, and applies it to the system's dialogs too. */
export function useSelectedTheme(): Theme {
  const { device } = useServices();
  const appearance = useAppState((state) => state.settings.appearance);
  const systemColorScheme = useColorScheme();

  useEffect(() => device.setAppearance(appearance), [appearance, device]);

  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
