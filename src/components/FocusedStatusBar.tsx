import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeContext';

/** Applies the nearest theme to the status bar. Covered screens stay mounted, so focus decides. */
export function FocusedStatusBar(): ReactNode {
  const { isDark } = useTheme();
  return useIsFocused() ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}
