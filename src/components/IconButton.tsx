import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly background?: 'card' | 'primarySoft';
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  background,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={background === 'primarySoft' ? 'primary' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
