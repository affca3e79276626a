import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

import { ScreenFooter } from '../ScreenFooter';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '../ScreenFrame';
import type { ScreenHeaderProps } from '../ScreenHeader';

interface KeyboardScreenProps extends ScreenHeaderProps {
  readonly children: ReactNode;
  readonly footer: ReactNode;
}

/** A screen with text inputs. The footer and the focused input stay above the keyboard. */
export function KeyboardScreen({
  children,
  footer,
  ...headerProps
}: KeyboardScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: SPACING.lg },
});
