import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useInputBoxStyle } from './Field';

interface PickerBoxProps extends FieldProps {
  readonly text: string;
  readonly icon: IconName;
  readonly isPlaceholder?: boolean;
  readonly onPress: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerBox({
  text,
  icon,
  isPlaceholder = false,
  onPress,
  ...fieldProps
}: PickerBoxProps): ReactNode {
  const boxStyle = useInputBoxStyle(fieldProps.error !== undefined);

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${text}`}
        onPress={openPicker}
        style={[boxStyle, styles.box]}
      >
        <AppText variant="reading" color={isPlaceholder ? 'textMuted' : 'text'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={icon} color="primary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: SPACING.md, gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
