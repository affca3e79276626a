import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { type PdfDestination, type PdfFactory, sendPdf } from '@/actions/sharing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useTranslation } from '@/i18n/TranslationContext';

const BUTTONS = [
  { destination: 'printer', variant: 'soft', icon: 'printer-outline', labelKey: 'sharing.print' },
  {
    destination: 'shareSheet',
    variant: 'primary',
    icon: 'share-variant-outline',
    labelKey: 'sharing.sharePdf',
  },
] as const;

/** The footer of a PDF's preview. */
export function PdfActions({ createPdf }: { readonly createPdf: PdfFactory }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isBusy, runExclusiveAction } = useExclusiveAction({ failureKey: 'sharing.errors.pdf' });
  const [activeDestination, setActiveDestination] = useState<PdfDestination>();
  const [photoFraction, setPhotoFraction] = useState<number>();

  function exportPdf(destination: PdfDestination): Promise<void> {
    return runExclusiveAction(async (context) => {
      setActiveDestination(destination);
      const uri = await createPdf(context, setPhotoFraction).finally(() =>
        setPhotoFraction(undefined),
      );
      // The user may have moved on meanwhile, even to a foaling timer.
      if (navigation.isFocused()) await sendPdf(context, uri, destination);
    });
  }

  const progressLabel = t(
    photoFraction === 1 ? 'sharing.pdf.creating' : 'sharing.pdf.preparingPhotos',
  );
  return (
    <>
      {photoFraction !== undefined && (
        <>
          <AppText variant="detail" color="textMuted" isCentered>
            {progressLabel}
          </AppText>
          <ProgressBar label={progressLabel} fraction={photoFraction} />
        </>
      )}
      <Row isWrapping gap="sm">
        {BUTTONS.map(({ destination, labelKey, ...buttonProps }) => (
          <Button
            key={destination}
            {...buttonProps}
            isFlexible
            label={t(labelKey)}
            isBusy={isBusy && activeDestination === destination}
            isDisabled={isBusy}
            onPress={() => exportPdf(destination)}
          />
        ))}
      </Row>
    </>
  );
}
