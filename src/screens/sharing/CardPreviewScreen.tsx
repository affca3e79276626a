import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import { shareCardImage } from '@/actions/sharing';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Column } from '@/components/Layout';
import { MeasuredWidth } from '@/components/MeasuredWidth';
import { Screen } from '@/components/Screen';
import { useIsPremium } from '@/hooks/useAppState';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import { getPregnancy } from '@/models/mare';
import { listShareCards } from '@/selectors/keepsakes';

import { getCardPhoto, ShareCardView } from './cards/ShareCardView';
import { LockedState } from '../shared/LockedState';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { type MareScreenProps, withMare } from '../shared/withMare';

function CardPreview({ mare, params }: MareScreenProps<'CardPreview'>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { isBusy, runExclusiveAction } = useExclusiveAction({ failureKey: 'sharing.errors.image' });
  const captureRef = useRef<View>(null);
  const [isPhotoSettled, setIsPhotoSettled] = useState(false);
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const card = findById(listShareCards(mare, pregnancy, useToday()), params.cardId);
  if (!card) return <MissingRecordScreen />;

  const headerProps = { title: t(`documents.titles.${card.kind}`), subtitle: mare.name };
  if (card.kind === 'certificate' && !isPremium) {
    return (
      <Screen {...headerProps}>
        <LockedState feature="certificate" />
      </Screen>
    );
  }

  const shareImage = async (): Promise<void> => {
    const view = captureRef.current;
    if (view) await runExclusiveAction((context) => shareCardImage(context, mare.id, card, view));
  };
  const hasPhoto = getCardPhoto(mare, card) !== undefined;
  const shareButton = (
    <Button
      icon="share-variant-outline"
      label={t('sharing.shareImage')}
      isBusy={isBusy || (hasPhoto && !isPhotoSettled)}
      onPress={shareImage}
    />
  );
  return (
    <Screen {...headerProps} footer={shareButton}>
      <Column gap="md" justify="center" style={styles.content}>
        <MeasuredWidth>
          {(width) => (
            <ShareCardView
              mare={mare}
              pregnancy={pregnancy}
              card={card}
              width={width}
              captureRef={captureRef}
              onPhotoSettled={() => setIsPhotoSettled(true)}
            />
          )}
        </MeasuredWidth>
        {'foal' in card && !hasPhoto && !mare.isArchived && (
          <Footnote icon="camera-outline" text={t('sharing.photoHint')} />
        )}
      </Column>
    </Screen>
  );
}

export const CardPreviewScreen = withMare(CardPreview);

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
