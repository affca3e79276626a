import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useInputBoxStyle } from './Field';

interface PickerBoxProps {
  readonly label: string;
  readonly text: string;
  readonly icon: IconName;
  readonly hasError: boolean;
  readonly isPlaceholder?: boolean;
  readonly onPress: () => void;
}

/** A box that shows a value and opens a picker. */
export function PickerBox({
  label,
  text,
  icon,
  hasError,
  isPlaceholder = false,
  onPress,
}: PickerBoxProps): ReactNode {
  const boxStyle = useInputBoxStyle(hasError);

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable label={`${label}, ${text}`} onPress={openPicker} style={[boxStyle, styles.box]}>
      <AppText variant="reading" color={isPlaceholder ? 'textMuted' : 'text'} style={styles.text}>
        {text}
      </AppText>
      <Icon name={icon} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, paddingHorizontal: SPACING.md, gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
