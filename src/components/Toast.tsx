import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/theme/metrics';
import { DARK_THEME, LIGHT_THEME, ThemeContext, useTheme } from '@/theme/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import type { LabelledAction } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

/** Clears the tab bar and a footer with the Call vet button. */
const BOTTOM_OFFSET = 120;

interface ToastRequest {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: LabelledAction;
}

const ToastContext = createContext<((toast: ToastRequest) => void) | undefined>(undefined);

export function useToast(): (toast: ToastRequest) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastRequest>();
  const inverseTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timerId = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timerId);
  }, [toast]);

  function runToastAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <ThemeContext value={inverseTheme}>
          <View
            style={[styles.overlay, { bottom }]}
            testID={toast.isError ? 'error-toast' : 'success-toast'}
          >
            <View style={[styles.toast, { backgroundColor: inverseTheme.colors.card }]}>
              <Row gap="sm" style={styles.message}>
                <Icon
                  name={toast.isError ? 'alert' : 'check-circle'}
                  color={toast.isError ? 'danger' : 'primary'}
                />
                <AppText role="alert" style={styles.text}>
                  {toast.message}
                </AppText>
              </Row>
              {toast.action && (
                <Button
                  variant="text"
                  size="small"
                  label={toast.action.label}
                  onPress={runToastAction}
                />
              )}
            </View>
          </View>
        </ThemeContext>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADII.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
