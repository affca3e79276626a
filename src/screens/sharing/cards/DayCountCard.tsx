import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';

import { Landscape } from '@/components/art/Landscape';
import { RING_CENTER_Y, RING_HEIGHT, RING_WIDTH } from '@/components/ring/ringGeometry';
import { RingGraphic } from '@/components/ring/RingGraphic';
import { fitFontSize } from '@/documents/fontFitting';
import { formatGestationAge } from '@/i18n/gestationText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { AVERAGE_FOALING_DAY, getGestationDate } from '@/models/gestation';
import type { GestationProgress } from '@/selectors/gestationProgress';
import { LIGHT_COLORS } from '@/theme/colors';
import { getLandscapePalette } from '@/theme/landscapes';

import { CanvasOverline, CanvasText, CanvasView } from '../Canvas';
import { type CardProps, Wordmark } from './cardParts';

export function DayCountCard({
  mare,
  pregnancy,
  photo,
  progress,
}: CardProps & { readonly progress: GestationProgress }): ReactNode {
  const { t, formatDate, formatDateRange } = useTranslation();
  const { breedingDate, gestationDay, foalingWindow } = progress;
  const palette = getLandscapePalette(mare.wallpaperId, false);
  const headingColor = palette.isDark ? 'background' : 'text';
  const { sire } = pregnancy;
  const caption = joinDetails(
    formatDate(getGestationDate(breedingDate, gestationDay)),
    sire && t('documents.card.inFoalTo', { sire }),
  );

  return (
    <>
      <CanvasView style={styles.scene}>
        <Landscape palette={palette} figure={photo ? undefined : 'mareInFoal'} />
        <CanvasView style={styles.heading}>
          <CanvasText
            font="heading"
            size={fitFontSize(mare.name, 32, 10)}
            color={headingColor}
            align="left"
          >
            {mare.name}
          </CanvasText>
        </CanvasView>
        {photo ? (
          <CanvasView style={styles.portrait}>
            <Landscape palette={palette} figure="mareInFoal" framing="close" />
            {photo}
          </CanvasView>
        ) : null}
      </CanvasView>
      <CanvasView style={styles.body}>
        <CanvasView style={styles.ring}>
          {/* The outer viewBox redraws the ring at the card's resolution; a transform would blur it. */}
          <Svg width="100%" height="100%" viewBox={`0 0 ${RING_WIDTH} ${RING_HEIGHT}`}>
            <RingGraphic
              gestationDay={gestationDay}
              eventDays={pregnancy.events.map((event) => event.gestationDay)}
              isAnimated={false}
            />
          </Svg>
          <CanvasView style={styles.count}>
            <CanvasOverline size={12} color="textMuted">
              {t('gestation.day')}
            </CanvasOverline>
            <CanvasText font="heading" size={60}>
              {gestationDay}
            </CanvasText>
            <CanvasText size={15} color="textMuted">
              {t('gestation.ofAverage', { average: AVERAGE_FOALING_DAY })}
            </CanvasText>
          </CanvasView>
          <CanvasText font="semibold" size={12} style={styles.age}>
            {formatGestationAge(t, gestationDay)}
          </CanvasText>
        </CanvasView>
        <CanvasView style={styles.window}>
          <CanvasOverline size={9}>{t('gestation.phases.beforeWindow')}</CanvasOverline>
          <CanvasText font="heading" size={19}>
            {formatDateRange(foalingWindow.startDate, foalingWindow.endDate)}
          </CanvasText>
        </CanvasView>
        <CanvasView style={styles.footer}>
          <CanvasText
            size={fitFontSize(caption, 11, 55)}
            color="textMuted"
            align="left"
            style={styles.caption}
          >
            {caption}
          </CanvasText>
          <Wordmark />
        </CanvasView>
      </CanvasView>
    </>
  );
}

const styles = StyleSheet.create({
  scene: { height: 158 },
  heading: { width: 192, marginTop: 11, marginLeft: 22 },
  portrait: {
    position: 'absolute',
    top: 12,
    right: 39,
    width: 102,
    height: 102,
    borderRadius: 51,
    borderWidth: 3,
    borderColor: LIGHT_COLORS.card,
    overflow: 'hidden',
  },
  body: {
    flex: 1,
    justifyContent: 'space-between',
    marginTop: -34,
    paddingHorizontal: 22,
    paddingVertical: 10,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: LIGHT_COLORS.background,
  },
  ring: { width: RING_WIDTH, height: RING_HEIGHT, alignSelf: 'center' },
  count: { position: 'absolute', top: RING_CENTER_Y - 60, left: 0, right: 0 },
  age: { position: 'absolute', top: RING_CENTER_Y + 80, left: 0, right: 0 },
  window: { padding: 9, gap: 1, borderRadius: 18, backgroundColor: LIGHT_COLORS.windowSoft },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
  },
  caption: { flex: 1 },
});
