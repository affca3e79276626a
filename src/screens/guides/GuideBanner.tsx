import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuideIllustration } from '@/components/guideArt/GuideIllustration';
import type { GuideKey } from '@/models/guides';
import { RADII } from '@/theme/metrics';

export function GuideBanner({ guideKey }: { readonly guideKey: GuideKey }): ReactNode {
  return (
    <View style={styles.banner}>
      <GuideIllustration guideKey={guideKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 132, borderRadius: RADII.card, overflow: 'hidden' },
});
