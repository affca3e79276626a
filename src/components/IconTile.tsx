import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  readonly icon?: IconName;
  readonly tone?: Tone;
  /** A drawing to show instead of `icon`. */
  readonly children?: ReactNode;
}

export function IconTile({ icon, tone = 'primary', children }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} color={foreground} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
