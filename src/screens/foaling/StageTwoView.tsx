import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { VetPrompt } from '@/components/VetPrompt';
import { useHasPassed } from '@/hooks/useElapsedTime';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Timestamp } from '@/models/dates';
import type { FoalingSession } from '@/models/foaling';
import { TIMER_LIMITS_MS } from '@/models/foalingTimers';

import { ReliabilityNotices } from './ReliabilityNotices';
import { StageTwoTimer } from './StageTwoTimer';
import { useFoalingActions } from './useFoalingActions';
import { useVetAlert } from './useVetAlert';

const WARNING_SIGNS = ['nothingShows', 'wrongPosition', 'noProgress'] as const;
const NORMAL_SIGNS = ['position', 'nose', 'cord'] as const;
const MIN_HEIGHT_FOR_RING = 720;

interface StageTwoViewProps {
  readonly mareId: string;
  readonly session: FoalingSession;
  readonly startedAt: Timestamp;
}

export function StageTwoView({ mareId, session, startedAt }: StageTwoViewProps): ReactNode {
  const { t } = useTranslation();
  const actions = useFoalingActions(mareId);
  const { height, fontScale } = useWindowDimensions();
  const isOverdue = useHasPassed(startedAt + TIMER_LIMITS_MS.stageTwo);
  const { hasWhiteSac, hasRedBag } = session;
  const isEmergency = hasRedBag || isOverdue;

  const promptTitle = t('foaling.callNow');
  const promptMessages = [
    ...(hasRedBag ? [t('foaling.redBag.danger'), t('foaling.redBag.firstAid')] : []),
    ...(isOverdue ? [t('foaling.overdue')] : []),
  ];
  useVetAlert(isEmergency ? `${promptTitle}. ${promptMessages.join(' ')}` : undefined);
  const prompt = <VetPrompt title={promptTitle} messages={promptMessages} />;

  return (
    <>
      {hasRedBag && prompt}
      <StageTwoTimer
        startedAt={startedAt}
        isCompact={hasRedBag || height / fontScale < MIN_HEIGHT_FOR_RING}
        onEdit={actions.openTimesForm}
      />
      {isOverdue && !hasRedBag && prompt}
      <Button
        size="large"
        label={t('foaling.foalBorn')}
        onPress={actions.markLiveBirth}
        testID="foal-born-button"
      />
      {!hasRedBag && (
        <Row isWrapping>
          {!hasWhiteSac && (
            <Button
              size="tall"
              variant="soft"
              isFlexible
              label={t('foaling.whiteSac.title')}
              onPress={() => actions.markStageTwo({ hasWhiteSac: true })}
            />
          )}
          <Button
            size="tall"
            variant="danger"
            isFlexible
            icon="alert"
            label={t('foaling.redBag.title')}
            onPress={() => actions.markStageTwo({ hasRedBag: true })}
          />
        </Row>
      )}
      <ReliabilityNotices />
      {hasWhiteSac && !isEmergency && (
        <Notice tone="primary" icon="check" message={t('foaling.whiteSac.guidance')} />
      )}
      {!isEmergency && (
        <Card title={t('foaling.warningTitle')}>
          <BulletList
            icon="alert-circle-outline"
            color="danger"
            items={WARNING_SIGNS.map((sign) => t(`foaling.warningSigns.${sign}`))}
          />
        </Card>
      )}
      <Card title={t('foaling.normalTitle')}>
        <BulletList items={NORMAL_SIGNS.map((sign) => t(`foaling.normalSigns.${sign}`))} />
      </Card>
      <Footnote icon="cellphone" text={t('foaling.keepOpen')} />
      {hasRedBag && (
        <Button
          size="tall"
          variant="muted"
          label={t('foaling.redBag.undo')}
          onPress={() => actions.markStageTwo({ hasRedBag: false })}
        />
      )}
      <Button
        size="tall"
        variant="muted"
        label={t('foaling.falseAlarm.label')}
        onPress={actions.confirmFalseAlarm}
      />
      <Button
        size="tall"
        variant="muted"
        label={t('foaling.stillbirth.label')}
        onPress={actions.confirmStillbirth}
      />
    </>
  );
}
