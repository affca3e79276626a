import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n/TranslationContext';

import { ReliabilityNotices } from './ReliabilityNotices';
import { SacCard } from './SacCard';
import { useFoalingActions } from './useFoalingActions';

export function FirstSignsView({ mareId }: { readonly mareId: string }): ReactNode {
  const { t } = useTranslation();
  const actions = useFoalingActions(mareId);
  return (
    <>
      <AppText role="heading" variant="title">
        {t('foaling.question')}
      </AppText>
      <SacCard kind="whiteSac" onPress={() => actions.markStageTwo({ hasWhiteSac: true })} />
      <SacCard kind="redBag" onPress={() => actions.markStageTwo({ hasRedBag: true })} />
      <Button
        size="large"
        icon="timer-outline"
        label={t('foaling.startTimer')}
        onPress={() => actions.markStageTwo()}
        testID="stage-two-start-button"
      />
      <Button
        size="large"
        variant="soft"
        label={t('foaling.foalBorn')}
        onPress={actions.markLiveBirth}
        testID="foal-born-button"
      />
      <ReliabilityNotices />
      <Button
        size="tall"
        variant="text"
        label={t('foaling.alreadyFoaled')}
        onPress={actions.openTimesForm}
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
