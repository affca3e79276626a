import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Translator } from '@/i18n/translator';
import { AVERAGE_FOALING_DAY, WINDOW_START_DAY } from '@/models/gestation';
import type { GestationProgress } from '@/selectors/gestationProgress';
import { SPACING } from '@/theme/metrics';

function formatCountdown(
  { t, formatDayOffset }: Translator,
  { phase, gestationDay }: GestationProgress,
): string | undefined {
  if (phase === 'afterWindow') return undefined;
  if (phase === 'beforeWindow') {
    return t('gestation.opens', { when: formatDayOffset(WINDOW_START_DAY - gestationDay) });
  }
  return gestationDay <= AVERAGE_FOALING_DAY
    ? formatDayOffset(AVERAGE_FOALING_DAY - gestationDay)
    : t('gestation.laterIsNormal');
}

interface WindowCardProps {
  readonly progress: GestationProgress;
  readonly onPress?: () => void;
  readonly testID?: string;
}

export function WindowCard({ progress, onPress, testID }: WindowCardProps): ReactNode {
  const translator = useTranslation();
  const { t, formatDate, formatDateRange, formatShortDate } = translator;
  const { foalingWindow, earliestStartDate } = progress;

  const heading = t(`gestation.phases.${progress.phase}`);
  const range = formatDateRange(foalingWindow.startDate, foalingWindow.endDate);
  const averageLine = joinDetails(
    t('gestation.average', { date: formatShortDate(foalingWindow.averageDate) }),
    formatCountdown(translator, progress),
  );
  const detailLines = earliestStartDate
    ? [averageLine, t('gestation.earliestStart', { date: formatDate(earliestStartDate) })]
    : [averageLine];
  const action = onPress && { label: [heading, range, ...detailLines].join(', '), onPress };

  return (
    <Card tone="window" action={action} style={styles.card} testID={testID}>
      <AppText variant="overline" color="windowText" isCentered>
        {heading}
      </AppText>
      <AppText variant="heading" isCentered>
        {range}
      </AppText>
      {detailLines.map((line) => (
        <AppText key={line} variant="detail" color="windowText" isCentered>
          {line}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.md },
});
