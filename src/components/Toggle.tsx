import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { LIGHT_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';

import { Touchable } from './Touchable';

interface ToggleProps {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly isDisabled?: boolean;
}

/** The system switch inside a full-size touch target; the switch alone is about 31 points high. */
export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.control}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.primary }}
          ios_backgroundColor={colors.outline}
          thumbColor={LIGHT_COLORS.card}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  control: { pointerEvents: 'none' },
});
