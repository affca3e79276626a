import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Landscape } from '@/components/art/Landscape';
import { fitFontSize } from '@/documents/fontFitting';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Foal } from '@/models/foals';
import { LIGHT_COLORS } from '@/theme/colors';
import { getLandscapePalette } from '@/theme/landscapes';

import { CanvasOverline, CanvasText, CanvasView } from '../Canvas';
import { type CardProps, ParentRow, Wordmark } from './cardParts';

export function AnnouncementCard({
  mare,
  pregnancy,
  photo,
  foal,
}: CardProps & { readonly foal: Foal }): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const title = foal.name ?? t('documents.card.welcome');
  const details = joinDetails(formatDateTime(foal.bornAt), foal.colour);

  return (
    <>
      {/* The picture takes the height that the text leaves, so a long name is never cut. */}
      <CanvasView style={styles.picture}>
        <Landscape
          palette={getLandscapePalette('dawn', false)}
          figure="mareAndFoal"
          framing="close"
        />
        {photo}
      </CanvasView>
      <CanvasView style={styles.body}>
        <CanvasView style={styles.headline}>
          <CanvasOverline size={11} color="primaryText">
            {t(`documents.card.headlines.${foal.sex}`)}
          </CanvasOverline>
        </CanvasView>
        <CanvasView>
          <CanvasText font="heading" size={fitFontSize(title, 40, 9)}>
            {title}
          </CanvasText>
          <CanvasText size={fitFontSize(details, 13, 50)} color="textMuted">
            {details}
          </CanvasText>
        </CanvasView>
        <ParentRow mare={mare} pregnancy={pregnancy} />
        <Wordmark />
      </CanvasView>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  body: {
    gap: 12,
    marginTop: -24,
    paddingHorizontal: 20,
    paddingBottom: 12,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: LIGHT_COLORS.background,
  },
  headline: {
    alignSelf: 'center',
    marginTop: -14,
    marginBottom: -6,
    paddingHorizontal: 18,
    paddingVertical: 7,
    borderRadius: 14,
    backgroundColor: LIGHT_COLORS.primary,
  },
});
