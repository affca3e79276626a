import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { FONT_FAMILIES, getMaxFontScale } from '@/theme/typography';

import { useInputBoxStyle } from './Field';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly hasError?: boolean;
  /** Shown inside the box, after the text. */
  readonly accessory?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hasError = false,
  accessory,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={useInputBoxStyle(hasError, isFocused)}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale('reading')}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // The surrounding box draws the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
