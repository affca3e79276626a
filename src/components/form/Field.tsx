import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type ViewStyle } from 'react-native';

import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { AppText } from '../AppText';
import { Footnote } from '../Footnote';
import { Column } from '../Layout';

export interface FieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

export function FieldError({ message }: { readonly message: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Column accessible role="alert">
      <Footnote icon="alert-circle" color="danger" text={message} />
    </Column>
  );
}

/** A label above a control, with its error and hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <AppText variant="smallLabel">{label}</AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** Returns the style of the outlined box around an input or a picker's value. */
export function useInputBoxStyle(hasError: boolean, isFocused = false): ViewStyle {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.danger : validBorderColor;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor,
    boxShadow: hasError || isFocused ? `0 0 0 1px ${borderColor}` : undefined,
    backgroundColor: colors.card,
  };
}
