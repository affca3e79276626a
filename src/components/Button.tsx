import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'soft' | 'text' | 'muted' | 'danger' | 'dangerText' | 'emergency';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'primaryText' },
  soft: { background: 'primarySoft', foreground: 'primary' },
  text: { foreground: 'primary' },
  muted: { foreground: 'textMuted' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  dangerText: { foreground: 'danger' },
  emergency: { background: 'emergency', foreground: 'emergencyText' },
};

const SIZES = {
  small: { minHeight: 44, textVariant: 'smallLabel', iconSize: 20 },
  regular: { minHeight: 52, textVariant: 'label', iconSize: 22 },
  tall: { minHeight: 64, textVariant: 'label', iconSize: 22 },
  large: { minHeight: 68, textVariant: 'largeLabel', iconSize: 26 },
} as const;

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** A second, smaller line. */
  readonly detail?: string;
  /** Replaces the spoken label where `label` alone is ambiguous. */
  readonly accessibilityLabel?: string;
  readonly icon?: IconName;
  readonly variant?: ButtonVariant;
  readonly size?: keyof typeof SIZES;
  /** Shares the width of a wrapping `Row` with its siblings. */
  readonly isFlexible?: boolean;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly testID?: string;
}

export function Button({
  label,
  onPress,
  detail,
  accessibilityLabel = detail ? `${label}, ${detail}` : label,
  icon,
  variant = 'primary',
  size = 'regular',
  isFlexible = false,
  isDisabled = false,
  isBusy = false,
  testID,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      testID={testID}
      style={[
        styles.button,
        { minHeight, borderRadius: minHeight / 2 },
        background && { backgroundColor: colors[background] },
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={foreground} />}
      <View style={styles.text}>
        <AppText variant={textVariant} color={foreground} isCentered>
          {label}
        </AppText>
        {detail ? (
          <AppText color={foreground} isCentered>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  flexible: { flexGrow: 1 },
  text: { flexShrink: 1 },
});
