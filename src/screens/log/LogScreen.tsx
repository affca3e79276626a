import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useAppState, useIsEditable } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getGestationProgress } from '@/selectors/gestationProgress';
import { getSelectedMare } from '@/selectors/mares';

import { LogHistory } from './LogHistory';
import { NoMareState } from '../shared/NoMareState';
import { WatchTeamButton } from '../sharing/WatchTeamButton';

function MareLog({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useIsEditable(mare);
  const progress = getGestationProgress(mare, useToday());
  const dayText = progress && t('gestation.dayNumber', { day: progress.gestationDay });

  const headerButtons = (
    <>
      {progress && <WatchTeamButton mare={mare} variant="icon" />}
      {isEditable && (
        <Button
          size="small"
          icon="plus"
          label={t('common.add')}
          onPress={() => navigation.navigate('QuickLog', { mareId: mare.id })}
        />
      )}
    </>
  );

  return (
    <ScreenFrame
      exit="none"
      title={t('common.tabs.Log')}
      subtitle={joinDetails(mare.name, dayText)}
      headerAccessory={headerButtons}
    >
      <LogHistory mare={mare} pregnancy={getCurrentPregnancy(mare)} />
    </ScreenFrame>
  );
}

export function LogScreen(): ReactNode {
  const { t } = useTranslation();
  const mare = useAppState(getSelectedMare);
  if (mare) return <MareLog key={mare.id} mare={mare} />;
  return (
    <Screen exit="none" title={t('common.tabs.Log')}>
      <NoMareState />
    </Screen>
  );
}
