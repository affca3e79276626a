import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GuideIllustration } from '@/components/guideArt/GuideIllustration';
import { Column } from '@/components/Layout';
import { getGuideHeading } from '@/i18n/guideText';
import { useTranslation } from '@/i18n/TranslationContext';
import type { GuideKey } from '@/models/guides';
import { SPACING } from '@/theme/metrics';

interface GuideCardProps {
  readonly guideKey: GuideKey;
  /** A `tile` shares the width of a `Row` and omits the summary. */
  readonly layout: 'banner' | 'row' | 'tile';
  /** Replaces the summary, in every layout. */
  readonly status?: string;
}

export function GuideCard({ guideKey, layout, status }: GuideCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, summary } = getGuideHeading(t, guideKey);
  const detail = status ?? (layout === 'tile' ? undefined : summary);
  const layoutStyles = LAYOUT_STYLES[layout];

  function openGuide(): void {
    if (guideKey === 'checklist') navigation.navigate('Checklist');
    else if (guideKey === 'feeding') navigation.navigate('Feeding');
    else navigation.navigate('GuideTopic', { topic: guideKey });
  }

  return (
    <Card
      action={{ label: detail ? `${title}, ${detail}` : title, onPress: openGuide }}
      style={[styles.card, layoutStyles.card]}
    >
      <View style={layoutStyles.illustration}>
        <GuideIllustration guideKey={guideKey} />
      </View>
      <Column style={[styles.text, layoutStyles.text]}>
        <AppText variant={layout === 'banner' ? 'heading' : 'label'}>{title}</AppText>
        {detail ? (
          <AppText variant="detail" color="textMuted">
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  text: { gap: 2, padding: SPACING.md },
});

const LAYOUT_STYLES = {
  banner: StyleSheet.create({
    card: {},
    illustration: { height: 148 },
    text: { paddingHorizontal: SPACING.lg },
  }),
  row: StyleSheet.create({
    card: { flexDirection: 'row' },
    illustration: { width: 96, minHeight: 80 },
    text: { flex: 1, justifyContent: 'center' },
  }),
  tile: StyleSheet.create({
    card: { flex: 1 },
    illustration: { height: 108 },
    text: {},
  }),
};
