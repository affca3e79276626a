import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { MeasuredWidth } from '@/components/MeasuredWidth';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/TranslationContext';
import { findById } from '@/models/collections';
import type { LogEntry } from '@/models/logEntries';
import { CALCIUM_THRESHOLD_PPM, hasHighCalcium, isCalciumReading } from '@/models/milkCalcium';
import { formatChartSummary } from '@/selectors/calciumChart';

import { CalciumChart } from './CalciumChart';

export function CalciumTrendCard({
  entries,
}: {
  readonly entries: readonly LogEntry[];
}): ReactNode {
  const translator = useTranslation();
  const { t, formatDateTime } = translator;
  const [selectedId, setSelectedId] = useState<string>();
  const readings = entries.filter(isCalciumReading);
  const latestReading = readings.at(-1);
  if (!latestReading) return <Notice icon="chart-line" message={t('log.chart.empty')} />;

  const reading = findById(readings, selectedId) ?? latestReading;
  const isHigh = hasHighCalcium(reading);

  return (
    <Card>
      <Row isWrapping gap="xs" justify="space-between">
        <Column>
          <AppText role="heading" variant="overline" color="textMuted">
            {t('calcium.title')}
          </AppText>
          <AppText variant="title">
            {reading.calciumPpm}
            <AppText color="textMuted"> ppm</AppText>
          </AppText>
          <AppText variant="detail" color="textMuted">
            {formatDateTime(reading.observedAt)}
          </AppText>
        </Column>
        <Badge
          tone={isHigh ? 'window' : 'primary'}
          label={t(isHigh ? 'log.chart.high' : 'log.chart.low', {
            threshold: CALCIUM_THRESHOLD_PPM,
          })}
        />
      </Row>
      <MeasuredWidth>
        {(width) => (
          <CalciumChart
            width={width}
            readings={readings}
            label={formatChartSummary(translator, readings, latestReading)}
            selectedId={reading.id}
            onSelect={setSelectedId}
          />
        )}
      </MeasuredWidth>
    </Card>
  );
}
