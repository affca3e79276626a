import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { ColorName } from '@/theme/colors';
import { ICONS } from '@/theme/icons';
import { useTheme } from '@/theme/ThemeContext';

export type IconName = keyof typeof ICONS;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgXml
      aria-hidden
      xml={`<svg viewBox="0 0 24 24">${ICONS[name].body}</svg>`}
      width={size}
      height={size}
      color={colors[color]}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0, pointerEvents: 'none' },
});
