import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useElapsedTime, useHasPassed } from '@/hooks/useElapsedTime';
import { useUrgentTimers } from '@/hooks/useUrgentTimers';
import { formatStopwatch } from '@/i18n/durationText';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { SECOND_MS, type Timestamp } from '@/models/dates';
import type { RunningTimer } from '@/models/foalingTimers';
import { getCurrentPregnancy } from '@/models/mare';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

function ElapsedText({
  startedAt,
  color,
}: {
  readonly startedAt: Timestamp;
  readonly color: ColorName;
}): ReactNode {
  return (
    <AppText variant="label" color={color} style={styles.elapsed}>
      {formatStopwatch(useElapsedTime(startedAt, SECOND_MS))}
    </AppText>
  );
}

function TimerRow({ timer }: { readonly timer: RunningTimer }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hasRedBag =
    timer.kind === 'stageTwo' && getCurrentPregnancy(timer.mare).foalingSession?.hasRedBag;
  const needsVet = useHasPassed(timer.dueAt) || hasRedBag;
  const color = needsVet ? 'emergencyText' : 'primaryText';
  const label = joinDetails(
    timer.mare.name,
    t(`foaling.timers.${timer.kind}`),
    needsVet && t('vet.call'),
  );

  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('Foaling', { mareId: timer.mare.id })}
      style={[styles.row, { backgroundColor: needsVet ? colors.emergency : colors.primary }]}
    >
      <Icon name={needsVet ? 'alert' : 'timer-outline'} color={color} />
      <AppText variant="smallLabel" color={color} style={styles.label}>
        {label}
      </AppText>
      <ElapsedText startedAt={timer.startedAt} color={color} />
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

/** One row for each mare with a running timer, except `excludedMareId`. */
export function TimerStrip({ excludedMareId }: { readonly excludedMareId?: string }): ReactNode {
  const timers = useUrgentTimers().filter(({ mare }) => mare.id !== excludedMareId);
  if (timers.length === 0) return null;
  return (
    <ScrollView bounces={false} style={styles.strip} contentContainerStyle={styles.rows}>
      {timers.map((timer) => (
        <TimerRow key={timer.mare.id} timer={timer} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, maxHeight: 3.5 * MIN_TOUCH_SIZE },
  rows: { gap: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  elapsed: { fontVariant: ['tabular-nums'] },
});
