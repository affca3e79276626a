import { createContext, useContext } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
