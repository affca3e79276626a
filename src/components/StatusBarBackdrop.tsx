import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from './FocusedStatusBar';

/** Keeps the status bar readable on a screen whose content scrolls under it. */
export function StatusBarBackdrop({ color }: { readonly color: string }): ReactNode {
  const height = useSafeAreaInsets().top;
  return (
    <View style={[styles.backdrop, { height, backgroundColor: color }]}>
      <FocusedStatusBar />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
