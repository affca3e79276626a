import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatGestationAge } from '@/i18n/gestationText';
import { useTranslation } from '@/i18n/TranslationContext';
import { AVERAGE_FOALING_DAY } from '@/models/gestation';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { RING_CENTER_Y, RING_HEIGHT, RING_WIDTH } from './ringGeometry';
import { RingGraphic, type RingGraphicProps } from './RingGraphic';

/** The ring has a fixed size, so its text grows only as far as it fits inside. */
const MAX_FONT_SCALE = 1.15;

interface GestationRingProps extends RingGraphicProps {
  /** Makes the ring a button. Without it the ring is a picture and has no test IDs. */
  readonly onPress?: () => void;
}

export function GestationRing({ onPress, ...graphicProps }: GestationRingProps): ReactNode {
  const { t } = useTranslation();
  const { gestationDay } = graphicProps;
  const age = formatGestationAge(t, gestationDay);
  const average = AVERAGE_FOALING_DAY;

  const label = t('gestation.ringLabel', { day: gestationDay, average, age });

  const content = (
    <>
      <RingGraphic {...graphicProps} />
      <View style={styles.count}>
        <AppText variant="overline" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('gestation.day')}
        </AppText>
        <AppText variant="dayCount" testID={onPress && 'day-count'}>
          {gestationDay}
        </AppText>
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('gestation.ofAverage', { average })}
        </AppText>
      </View>
      <AppText
        variant="caption"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.age}
        testID={onPress && 'pregnancy-age'}
      >
        {age}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.ring}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_WIDTH, height: RING_HEIGHT, alignSelf: 'center' },
  count: { position: 'absolute', top: RING_CENTER_Y - 56, left: 0, right: 0, alignItems: 'center' },
  age: { position: 'absolute', top: RING_CENTER_Y + 83, left: 60, right: 60, fontSize: 13 },
});
