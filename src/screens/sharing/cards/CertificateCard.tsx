import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Polygon, Svg } from 'react-native-svg';

import { Horses } from '@/components/art/Horses';
import { Landscape } from '@/components/art/Landscape';
import { fitFontSize } from '@/documents/fontFitting';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { toIsoDate } from '@/models/dates';
import type { Foal } from '@/models/foals';
import { getGestationLength } from '@/models/pregnancy';
import { omitEmptyFacts } from '@/selectors/labelledValues';
import { LIGHT_COLORS } from '@/theme/colors';
import { getLandscapePalette } from '@/theme/landscapes';

import { CanvasText, CanvasView } from '../Canvas';
import { type CardProps, FactRow, ParentRow, Wordmark } from './cardParts';

const SEAL_VERTEX_COUNT = 56;
const SEAL_POINTS = Array.from({ length: SEAL_VERTEX_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / SEAL_VERTEX_COUNT;
  const radius = index % 2 === 0 ? 50 : 45;
  return `${50 + radius * Math.cos(angle)},${50 + radius * Math.sin(angle)}`;
}).join(' ');

function Seal(): ReactNode {
  return (
    <CanvasView style={styles.seal}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Polygon points={SEAL_POINTS} fill={LIGHT_COLORS.window} />
        <Circle
          cx={50}
          cy={50}
          r={39}
          fill="none"
          stroke={LIGHT_COLORS.background}
          strokeWidth={1.2}
        />
        <Horses
          figure="foal"
          color={LIGHT_COLORS.windowText}
          centerX={49}
          groundY={75}
          scale={0.19}
        />
      </Svg>
    </CanvasView>
  );
}

export function CertificateCard({
  mare,
  pregnancy,
  photo,
  foal,
}: CardProps & { readonly foal: Foal }): ReactNode {
  const { t, formatDate, formatTime } = useTranslation();
  const name = foal.name ?? t(`documents.card.unnamed.${foal.sex}`);
  const description = joinDetails(
    foal.name && t(`foals.sexes.${foal.sex}`),
    foal.colour,
    foal.markings,
  );
  const gestationLength = getGestationLength(pregnancy);
  const birthFacts = omitEmptyFacts([
    { label: t('documents.certificate.date'), value: formatDate(toIsoDate(foal.bornAt)) },
    { label: t('common.time'), value: formatTime(foal.bornAt) },
    {
      label: t('pregnancy.gestationLength'),
      value: gestationLength !== undefined && t('common.dayCount', { count: gestationLength }),
    },
  ]);

  return (
    <CanvasView style={styles.outerBorder}>
      <CanvasView style={styles.innerBorder}>
        <CanvasText font="heading" size={28} color="primary">
          {t('documents.titles.certificate')}
        </CanvasText>
        {/* The picture takes the height that the text leaves, so a long name is never cut. */}
        <CanvasView style={styles.picture}>
          <Landscape
            palette={getLandscapePalette('meadow', false)}
            figure="mareAndFoal"
            framing="close"
          />
          {photo}
        </CanvasView>
        <CanvasView>
          <CanvasText size={10.5} color="textMuted">
            {t('documents.certificate.introduction')}
          </CanvasText>
          <CanvasText font="heading" size={fitFontSize(name, 38, 12)}>
            {name}
          </CanvasText>
          <CanvasText size={fitFontSize(description, 11, 160)}>{description}</CanvasText>
        </CanvasView>
        <CanvasView style={styles.parents}>
          <ParentRow mare={mare} pregnancy={pregnancy} />
        </CanvasView>
        <FactRow facts={birthFacts} valueSize={13} />
        <CanvasView style={styles.footer}>
          <CanvasView style={styles.signature}>
            <CanvasText size={7.5} color="textMuted">
              {t('documents.certificate.breeder')}
            </CanvasText>
          </CanvasView>
          <Seal />
          <CanvasView style={styles.imprint}>
            <Wordmark />
            <CanvasText size={7.5} color="textMuted">
              {t('documents.certificate.keepsake')}
            </CanvasText>
          </CanvasView>
        </CanvasView>
      </CanvasView>
    </CanvasView>
  );
}

const styles = StyleSheet.create({
  outerBorder: {
    flex: 1,
    margin: 14,
    padding: 3,
    borderWidth: 2,
    borderColor: LIGHT_COLORS.primary,
  },
  innerBorder: {
    flex: 1,
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 16,
    borderWidth: 1,
    borderColor: LIGHT_COLORS.window,
  },
  picture: {
    flex: 1,
    alignSelf: 'center',
    width: 260,
    borderRadius: 8,
    borderTopLeftRadius: 130,
    borderTopRightRadius: 130,
    overflow: 'hidden',
  },
  parents: {
    marginHorizontal: 10,
    paddingVertical: 9,
    borderRadius: 10,
    backgroundColor: LIGHT_COLORS.windowSoft,
  },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: 18, marginHorizontal: 10 },
  signature: { flex: 1, paddingTop: 4, borderTopWidth: 0.75, borderColor: LIGHT_COLORS.outline },
  seal: { width: 54, height: 54 },
  imprint: { flex: 1 },
});
