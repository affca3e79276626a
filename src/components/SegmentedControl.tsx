import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  readonly options: readonly Value[];
  readonly getLabel: (option: Value) => string;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  getLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          label={getLabel(option)}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View style={[styles.thumb, option === value && { backgroundColor: colors.card }]}>
            <AppText
              variant={option === value ? 'smallLabel' : 'body'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              style={styles.label}
            >
              {getLabel(option)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.card },
  segment: { flexGrow: 1, flexShrink: 1, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.sm,
  },
  label: { fontSize: 14, textAlign: 'center' },
});
