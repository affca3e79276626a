import type { ReactNode } from 'react';

import { createRecordPdf } from '@/actions/sharing';
import { Footnote } from '@/components/Footnote';
import { LoadingState } from '@/components/LoadingState';
import { MeasuredWidth } from '@/components/MeasuredWidth';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAppState, useIsPremium } from '@/hooks/useAppState';
import { useLog } from '@/hooks/useLog';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { getPregnancy } from '@/models/mare';

import { PdfActions } from './PdfActions';
import { RecordPage } from './RecordPage';
import { LockedState } from '../shared/LockedState';
import { type MareScreenProps, withMare } from '../shared/withMare';

function RecordPreview({ mare, params }: MareScreenProps<'RecordPreview'>): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const today = useToday();
  const temperatureUnit = useAppState((state) => state.settings.temperatureUnit);
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const { entries, isUnreadable } = useLog(pregnancy.id);

  function renderScreen(content: ReactNode, footer?: ReactNode): ReactNode {
    return (
      <Screen title={t('documents.titles.pregnancyRecord')} subtitle={mare.name} footer={footer}>
        {content}
      </Screen>
    );
  }

  if (!isPremium) return renderScreen(<LockedState feature="pregnancyRecord" />);
  if (isUnreadable) {
    return renderScreen(<Notice tone="danger" message={t('sharing.errors.unreadableLog')} />);
  }
  if (!entries) return renderScreen(<LoadingState message={t('common.loading')} />);

  const input = { mare, pregnancy, entries, today, temperatureUnit };
  return renderScreen(
    <>
      <Footnote text={t('sharing.pdf.previewHint')} />
      <MeasuredWidth>{(width) => <RecordPage input={input} width={width} />}</MeasuredWidth>
    </>,
    <PdfActions createPdf={(context) => createRecordPdf(context, input)} />,
  );
}

export const RecordPreviewScreen = withMare(RecordPreview);
