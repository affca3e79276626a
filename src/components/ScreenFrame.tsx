import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const SCREEN_CONTENT_STYLE = {
  ...CONTENT_COLUMN,
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xl,
} as const;

interface ScreenFrameProps extends ScreenHeaderProps {
  readonly children: ReactNode;
}

/** The background, status bar, safe area and header. Use it directly around a virtualised list. */
export function ScreenFrame({ children, ...headerProps }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.frame, insetStyle, { backgroundColor: colors.background }]}>
      <FocusedStatusBar />
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
