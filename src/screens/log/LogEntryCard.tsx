import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { LogEntry } from '@/models/logEntries';
import type { Unit } from '@/models/measurements';
import { hasFever, hasHighCalcium, hasLowPh } from '@/models/milkCalcium';
import { formatMeasurement, formatObservations } from '@/selectors/logEntryText';
import type { Tone } from '@/theme/colors';

interface LogEntryCardProps {
  readonly entry: LogEntry;
  readonly onPress: (() => void) | undefined;
}

export function LogEntryCard({ entry, onPress }: LogEntryCardProps): ReactNode {
  const translator = useTranslation();
  const temperatureUnit = useAppState((state) => state.settings.temperatureUnit);

  const createBadge = (value: number | undefined, unit: Unit, tone: Tone): BadgeProps[] =>
    value === undefined ? [] : [{ label: formatMeasurement(translator, value, unit), tone }];

  const badges = [
    ...createBadge(entry.calciumPpm, 'ppm', hasHighCalcium(entry) ? 'window' : 'primary'),
    ...createBadge(entry.ph, 'ph', hasLowPh(entry) ? 'window' : 'primary'),
    ...createBadge(
      entry.temperatureCelsius,
      temperatureUnit,
      hasFever(entry) ? 'danger' : 'primary',
    ),
  ];
  const time = translator.formatTime(entry.observedAt);
  const observations = formatObservations(translator, entry);
  const label = [time, ...badges.map((badge) => badge.label), observations, entry.note]
    .filter(Boolean)
    .join(', ');

  return (
    <Card action={onPress && { label, onPress }}>
      <Row gap="sm" align="flex-start">
        <AppText variant="label">{time}</AppText>
        <Row isFlexible isWrapping gap="xs" justify="flex-end">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      </Row>
      {observations ? <AppText>{observations}</AppText> : null}
      {entry.note ? (
        <AppText variant="detail" color="textMuted">
          {entry.note}
        </AppText>
      ) : null}
    </Card>
  );
}
