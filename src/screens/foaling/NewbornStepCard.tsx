import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { ProgressRing } from '@/components/ProgressRing';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { formatDuration } from '@/i18n/durationText';
import { capitalizeFirstLetter } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { MINUTE_MS, type Timestamp } from '@/models/dates';
import { NEWBORN_PERIOD_MS, type NewbornStep, TIMER_LIMITS_MS } from '@/models/foalingTimers';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

import { getTimerColor } from './timerColor';
import { useVetAlert } from './useVetAlert';

interface NewbornStepCardProps {
  readonly step: NewbornStep;
  readonly position: number;
  readonly bornAt: Timestamp;
  readonly doneAt: Timestamp | undefined;
  readonly onComplete: () => void;
  readonly onUndo: () => void;
}

export function NewbornStepCard({
  step,
  position,
  bornAt,
  doneAt,
  onComplete,
  onUndo,
}: NewbornStepCardProps): ReactNode {
  const { t, formatTime } = useTranslation();
  const { colors } = useTheme();
  const elapsedMs = useElapsedTime(bornAt, MINUTE_MS);
  const limitMs = TIMER_LIMITS_MS[step];
  const isDone = doneAt !== undefined;
  const isRunning = !isDone && elapsedMs < NEWBORN_PERIOD_MS;
  const isOverdue = isRunning && elapsedMs >= limitMs;
  const fraction = isRunning ? elapsedMs / limitMs : 0;

  const title = t(`foaling.timers.${step}`);
  const buttonLabel = t(isDone ? 'common.undo' : 'common.done');
  const prompt = isOverdue ? t(`newborn.prompts.${step}`) : undefined;
  useVetAlert(prompt);

  function formatStatus(): string {
    if (isDone) return t('newborn.after', { duration: formatDuration(t, doneAt - bornAt) });
    if (!isRunning) return t('common.notRecorded');
    const duration = formatDuration(t, Math.abs(limitMs - elapsedMs));
    return t(isOverdue ? 'newborn.overdue' : 'newborn.remaining', { duration });
  }

  return (
    <Card
      tone={isOverdue ? 'danger' : undefined}
      style={[styles.card, isOverdue && { borderColor: colors.danger }]}
    >
      <Row isWrapping>
        <ProgressRing
          size={52}
          strokeWidth={5}
          fraction={isDone ? 1 : fraction}
          color={getTimerColor(fraction)}
        >
          {isDone ? (
            <Icon name="check" color="primary" />
          ) : (
            <AppText variant="heading">{position}</AppText>
          )}
        </ProgressRing>
        <Column accessible minWidth={90}>
          <AppText variant="heading">{title}</AppText>
          <AppText color={isOverdue ? 'danger' : 'text'}>
            {capitalizeFirstLetter(formatStatus())}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {t(isDone ? 'newborn.doneAt' : 'newborn.dueAt', {
              time: formatTime(doneAt ?? bornAt + limitMs),
            })}
          </AppText>
        </Column>
        <Button
          size="tall"
          isFlexible
          variant={isDone ? 'text' : 'primary'}
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel}: ${title}`}
          onPress={isDone ? onUndo : onComplete}
        />
      </Row>
      {prompt ? (
        <AppText role="alert" variant="label" testID="vet-call-prompt">
          {prompt}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: SPACING.md },
});
