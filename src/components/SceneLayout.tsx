import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { SCREEN_CONTENT_STYLE } from './ScreenFrame';

interface SceneLayoutProps {
  readonly scene: ReactNode;
  readonly children: ReactNode;
}

/** A scrolling illustration with a rounded panel of content that overlaps its lower edge. */
export function SceneLayout({ scene, children }: SceneLayoutProps): ReactNode {
  const backgroundColor = useTheme().colors.background;
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor }}
      contentContainerStyle={styles.scrollContent}
    >
      {scene}
      <View style={[styles.panel, { backgroundColor }]}>
        <View style={SCREEN_CONTENT_STYLE}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  panel: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
