import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Landscape } from '@/components/art/Landscape';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { useTranslation } from '@/i18n/TranslationContext';
import { addPrefix, getMaxPrefixLength, MAX_FOAL_NAME_LENGTHS } from '@/models/foalNames';
import type { Mare } from '@/models/mare';
import { countCharacters } from '@/models/textLength';
import { getLandscapePalette } from '@/theme/landscapes';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

interface NamePreviewProps {
  readonly mare: Mare;
  readonly prefix: string;
  readonly initialLetter: string;
}

/** How every suggestion starts, over one segment for each character that the studbook allows. */
export function NamePreview({ mare, prefix, initialLetter }: NamePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const maxLength = MAX_FOAL_NAME_LENGTHS[mare.breedType];
  const usedLength = countCharacters(addPrefix(initialLetter, prefix));
  const isPrefixTooLong = countCharacters(prefix) > getMaxPrefixLength(maxLength);
  const usedColor = isPrefixTooLong ? colors.danger : colors.primary;

  return (
    <Card>
      <Row>
        <View style={styles.drawing}>
          <Landscape palette={getLandscapePalette('dawn', isDark)} figure="foal" framing="close" />
        </View>
        <Column accessible isFlexible gap="xs">
          <AppText variant="overline" color="textMuted">
            {t('names.preview.title')}
          </AppText>
          <AppText variant={prefix ? 'heading' : 'title'} numberOfLines={2}>
            {addPrefix(initialLetter, prefix)}…
          </AppText>
        </Column>
      </Row>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: maxLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < usedLength ? usedColor : colors.track },
            ]}
          />
        ))}
      </View>
      <AppText variant="detail" color="textMuted">
        {t(`names.preview.limits.${mare.breedType}`, { maxLength })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { width: 92, height: 72, borderRadius: RADII.input, overflow: 'hidden' },
  segments: { flexDirection: 'row', gap: 3, marginTop: SPACING.xs },
  segment: { flex: 1, height: 8, borderRadius: RADII.full },
});
