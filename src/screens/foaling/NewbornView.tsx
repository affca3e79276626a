import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useElapsedTime, useHasPassed } from '@/hooks/useElapsedTime';
import { formatStopwatch } from '@/i18n/durationText';
import { useTranslation } from '@/i18n/TranslationContext';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '@/models/dates';
import { listNewbornSteps, NEWBORN_PERIOD_MS } from '@/models/foalingTimers';
import { getCurrentPregnancy, type Mare } from '@/models/mare';

import { NewbornStepCard } from './NewbornStepCard';
import { ReliabilityNotices } from './ReliabilityNotices';
import { useFoalingActions } from './useFoalingActions';

const FIRST_DAY_TASKS = ['navel', 'dung', 'exam'] as const;
const BREATHING_ADVICE_PERIOD_MS = 10 * MINUTE_MS;

/** The only part of Newborn 1-2-3 that renders every second. */
function BirthTimer({ bornAt }: { readonly bornAt: Timestamp }): ReactNode {
  const { t, formatTime } = useTranslation();
  const elapsedMs = useElapsedTime(bornAt, SECOND_MS);
  return (
    <Column accessible role="timer" align="center">
      <AppText variant="overline" color="textMuted">
        {t('newborn.sinceBirth', { time: formatTime(bornAt) })}
      </AppText>
      <AppText variant="timer" testID="newborn-timer">
        {formatStopwatch(elapsedMs, true)}
      </AppText>
    </Column>
  );
}

interface NewbornViewProps {
  readonly mare: Mare;
  readonly bornAt: Timestamp;
}

function LiveFoalGuidance({ mare, bornAt }: NewbornViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBreathingAdviceOver = useHasPassed(bornAt + BREATHING_ADVICE_PERIOD_MS);
  const { foals, foalingSession } = getCurrentPregnancy(mare);
  return (
    <>
      {!isBreathingAdviceOver && (
        <Notice
          icon="lungs"
          title={t('newborn.breathing.title')}
          message={t('newborn.breathing.message')}
        />
      )}
      {foalingSession?.hasRedBag && <Notice tone="danger" message={t('newborn.afterRedBag')} />}
      <Button
        size="tall"
        variant="soft"
        label={t('foals.birthRecord')}
        onPress={() =>
          navigation.navigate('BirthRecord', { mareId: mare.id, foalId: foals[0]?.id })
        }
      />
      <Card title={t('newborn.firstDayTitle')}>
        <BulletList items={FIRST_DAY_TASKS.map((task) => t(`newborn.firstDay.${task}`))} />
      </Card>
    </>
  );
}

export function NewbornView({ mare, bornAt }: NewbornViewProps): ReactNode {
  const { t, formatDateTime } = useTranslation();
  const actions = useFoalingActions(mare.id);
  const isPeriodOver = useHasPassed(bornAt + NEWBORN_PERIOD_MS);
  const pregnancy = getCurrentPregnancy(mare);
  const isLiveBirth = pregnancy.outcome === 'foaled';

  return (
    <>
      {isPeriodOver ? (
        <Notice title={formatDateTime(bornAt)} message={t('newborn.periodOver')} />
      ) : (
        <BirthTimer bornAt={bornAt} />
      )}
      {listNewbornSteps(pregnancy).map((step, index) => (
        <NewbornStepCard
          key={step}
          step={step}
          position={index + 1}
          bornAt={bornAt}
          doneAt={pregnancy.foalingSession?.[`${step}At`]}
          onComplete={() => actions.completeStep(step)}
          onUndo={() => actions.undoStep(step)}
        />
      ))}
      {!isPeriodOver && <ReliabilityNotices />}
      {isLiveBirth ? (
        <LiveFoalGuidance mare={mare} bornAt={bornAt} />
      ) : (
        <Notice
          icon="heart-outline"
          title={t('pregnancy.ended.stillborn')}
          message={t('pregnancy.ended.lossAdvice')}
        />
      )}
      <Button
        size="tall"
        variant="text"
        label={t('foaling.times.title')}
        onPress={actions.openTimesForm}
      />
      <Button
        size="tall"
        variant="muted"
        label={t('foaling.undoBirth.label')}
        onPress={actions.confirmUndoBirth}
      />
      <Button
        size="tall"
        variant="muted"
        label={t(isLiveBirth ? 'foaling.stillbirth.label' : 'foaling.stillbirth.undo')}
        onPress={isLiveBirth ? actions.confirmStillbirth : actions.markLiveBirth}
      />
    </>
  );
}
