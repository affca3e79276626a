import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from './ScreenFrame';
import type { ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  readonly children: ReactNode;
  readonly footer?: ReactNode;
}

/** A header over scrolling content, with an optional fixed footer. */
export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveBar = Boolean(footer) || headerProps.exit === 'none';
  const paddingBottom = SCREEN_CONTENT_STYLE.paddingBottom + (isAboveBar ? 0 : insets.bottom);

  return (
    <ScreenFrame {...headerProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
