import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { ProgressRing } from '@/components/ProgressRing';
import { Touchable } from '@/components/Touchable';
import { useElapsedTime } from '@/hooks/useElapsedTime';
import { formatStopwatch } from '@/i18n/durationText';
import { useTranslation } from '@/i18n/TranslationContext';
import { SECOND_MS, type Timestamp } from '@/models/dates';
import { TIMER_LIMITS_MS } from '@/models/foalingTimers';

import { getTimerColor } from './timerColor';

interface StageTwoTimerProps {
  readonly startedAt: Timestamp;
  /** Omits the ring, to leave room for a vet prompt and Foal born. */
  readonly isCompact: boolean;
  readonly onEdit: () => void;
}

/** The only part of Foaling mode that renders every second. */
export function StageTwoTimer({ startedAt, isCompact, onEdit }: StageTwoTimerProps): ReactNode {
  const { t, formatTime } = useTranslation();
  const elapsedMs = useElapsedTime(startedAt, SECOND_MS);
  const fraction = elapsedMs / TIMER_LIMITS_MS.stageTwo;
  const startText = t('foaling.started', { time: formatTime(startedAt) });

  const readout = (
    <Column align="center" style={styles.readout}>
      <AppText variant="overline" color="textMuted" maxFontSizeMultiplier={1.2}>
        {t('foaling.timers.stageTwo')}
      </AppText>
      <AppText role="timer" variant="timer" testID="stage-two-timer">
        {formatStopwatch(elapsedMs)}
      </AppText>
      <Touchable label={`${startText}, ${t('common.edit')}`} onPress={onEdit} hitSlop={10}>
        <AppText color="textMuted" maxFontSizeMultiplier={1.1}>
          {`${startText} · `}
          <AppText variant="smallLabel" color="primary" maxFontSizeMultiplier={1.1}>
            {t('common.edit')}
          </AppText>
        </AppText>
      </Touchable>
    </Column>
  );

  if (isCompact) return readout;
  return (
    <ProgressRing size={248} strokeWidth={13} fraction={fraction} color={getTimerColor(fraction)}>
      {readout}
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  // Offsets the empty lower half of the edit button's touch target.
  readout: { marginBottom: -16 },
});
