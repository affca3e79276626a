import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface ColumnProps extends ViewProps {
  readonly gap?: keyof typeof SPACING;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  readonly isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  readonly isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[layoutStyle, isFlexible && styles.flexible, style]} />;
}

export function Row({ isWrapping = false, style, ...columnProps }: RowProps): ReactNode {
  return (
    <Column
      gap="md"
      align="center"
      {...columnProps}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
