import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { GestationRing } from '@/components/ring/GestationRing';
import { RowGroup } from '@/components/RowGroup';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import type { GestationProgress } from '@/selectors/gestationProgress';

import { CalciumCard } from './CalciumCard';
import { StageCards } from './StageCards';
import { TodayActions } from './TodayActions';
import { UpcomingEvents } from './UpcomingEvents';
import { CallVetButton } from '../shared/CallVetButton';
import { WindowCard } from '../shared/WindowCard';
import { WatchTeamButton } from '../sharing/WatchTeamButton';

interface OngoingPregnancyProps {
  readonly mare: Mare;
  readonly progress: GestationProgress;
}

export function OngoingPregnancy({ mare, progress }: OngoingPregnancyProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pregnancy = getCurrentPregnancy(mare);
  const { gestationDay, isFoalingNear } = progress;
  const params = { mareId: mare.id };
  const openWindow = (): void => navigation.navigate('FoalingWindow', params);

  return (
    <>
      <GestationRing
        gestationDay={gestationDay}
        eventDays={pregnancy.events.map((event) => event.gestationDay)}
        onPress={openWindow}
      />
      <WindowCard progress={progress} onPress={openWindow} testID="foaling-window" />
      {progress.phase === 'afterWindow' && (
        <Notice
          tone="danger"
          title={t('gestation.pastWindow.title')}
          message={t('gestation.pastWindow.message')}
        >
          <CallVetButton mare={mare} />
          <Disclaimer />
        </Notice>
      )}
      {isFoalingNear && <CalciumCard pregnancy={pregnancy} />}
      {isFoalingNear && !mare.vetPhone && !mare.isArchived && (
        <RowGroup>
          <ListRow
            icon="phone-plus-outline"
            tone="window"
            title={t('vet.request.title')}
            detail={t('vet.request.message')}
            onPress={() => navigation.navigate('Vet', params)}
          />
        </RowGroup>
      )}
      <UpcomingEvents mare={mare} />
      {!isFoalingNear && <TodayActions mare={mare} isFoalingNear={false} />}
      <StageCards mare={mare} gestationDay={gestationDay} />
      <WatchTeamButton mare={mare} variant="row" />
    </>
  );
}
