import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGestationFraction, WINDOW_START_DAY } from '@/models/gestation';
import { useTheme } from '@/theme/ThemeContext';

function toPercent(gestationDay: number): `${number}%` {
  return `${getGestationFraction(gestationDay) * 100}%`;
}

/** The ring as a straight bar, for lists. Decorative: the text beside it gives the day. */
export function GestationBar({ gestationDay }: { readonly gestationDay: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.bar, { width: '100%', backgroundColor: colors.track }]} />
      <View
        style={[
          styles.window,
          { left: toPercent(WINDOW_START_DAY), backgroundColor: colors.window },
        ]}
      />
      <View
        style={[styles.bar, { width: toPercent(gestationDay), backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 12 },
  bar: { position: 'absolute', top: 2, height: 8, minWidth: 8, borderRadius: 4 },
  window: { position: 'absolute', right: 0, height: 12, borderRadius: 6 },
});
