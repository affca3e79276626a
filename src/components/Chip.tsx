import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly icon?: IconName;
  readonly isSelected?: boolean;
}

export function Chip({ label, onPress, role = 'button', icon, isSelected }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'primaryText' : 'text';

  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.outline },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant={isSelected ? 'smallLabel' : 'body'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADII.card,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
