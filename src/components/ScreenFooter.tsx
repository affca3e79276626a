import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

/** A bar of actions that is fixed above the home indicator. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <View
      {...props}
      style={[styles.footer, { backgroundColor: colors.background, paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
