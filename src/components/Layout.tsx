import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/theme/metrics';

interface ColumnProps extends ViewProps {
  readonly gap?: keyof typeof SPACING;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  readonly isFlexible?: boolean;
  /** In a wrapping `Row`, takes the remaining width and wraps its siblings rather than go below this. */
  readonly minWidth?: number;
}

interface RowProps extends ColumnProps {
  readonly isWrapping?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible = false,
  minWidth,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...viewProps}
      style={[
        layoutStyle,
        isFlexible && styles.flexible,
        minWidth !== undefined && [styles.dominant, { flexBasis: minWidth }],
        style,
      ]}
    />
  );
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
  // Outweighs a flexible sibling, which then grows only on a line of its own.
  dominant: { flexGrow: 1000, flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
