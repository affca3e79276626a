import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { Footnote } from '@/components/Footnote';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { useLog } from '@/hooks/useLog';
import { useNow } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Translator } from '@/i18n/translator';
import { toIsoDate } from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';
import {
  type CalciumOutlook,
  getCalciumOutlook,
  isCalciumReading,
  isMilkTestUnreliable,
} from '@/models/milkCalcium';
import type { Pregnancy } from '@/models/pregnancy';
import { formatEntryAge, formatMeasurement } from '@/selectors/logEntryText';

const IMMINENT_OUTLOOKS: readonly CalciumOutlook[] = ['likely', 'staleHigh', 'otherSigns'];

function formatTitle(translator: Translator, entry: LogEntry | undefined): string {
  const { t } = translator;
  if (entry?.calciumPpm !== undefined) return t('calcium.reading', { ppm: entry.calciumPpm });
  if (entry?.ph === undefined) return t('calcium.title');
  return t('calcium.phOnly', { ph: formatMeasurement(translator, entry.ph, 'ph') });
}

export function CalciumCard({ pregnancy }: { readonly pregnancy: Pregnancy }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const { entries } = useLog(pregnancy.id);
  if (!entries) return null;

  const outlook = getCalciumOutlook(entries, now);
  const entry =
    entries.findLast(isCalciumReading) ?? entries.findLast(({ ph }) => ph !== undefined);

  return (
    <Card testID="calcium-card">
      <Row accessible>
        <IconTile icon="water" tone={IMMINENT_OUTLOOKS.includes(outlook) ? 'window' : 'primary'} />
        <Column isFlexible>
          <AppText variant="label">{formatTitle(translator, entry)}</AppText>
          {entry && (
            <AppText variant="detail" color="textMuted">
              {capitalizeFirstLetter(formatEntryAge(translator, entry.observedAt, toIsoDate(now)))}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText>{t(`calcium.outlooks.${outlook}`)}</AppText>
      {isMilkTestUnreliable(pregnancy.risks) && (
        <Footnote icon="alert" color="danger" text={t('calcium.unreliable')} />
      )}
      <Disclaimer />
    </Card>
  );
}
