import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';

export interface BadgeProps {
  readonly label: string;
  readonly tone?: Tone;
}

export function Badge({ label, tone = 'primary' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant="caption" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADII.input,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
});
