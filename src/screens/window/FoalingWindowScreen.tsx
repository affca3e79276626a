import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { useToday } from '@/hooks/useNow';
import { useTranslation } from '@/i18n/TranslationContext';
import { AVERAGE_FOALING_DAY, WINDOW_END_DAY, WINDOW_START_DAY } from '@/models/gestation';
import { getGestationProgress } from '@/selectors/gestationProgress';

import { SpreadCard } from './SpreadCard';
import { CallVetButton } from '../shared/CallVetButton';
import { NoBreedingState } from '../shared/NoBreedingState';
import { WindowCard } from '../shared/WindowCard';
import { type MareScreenProps, withMare } from '../shared/withMare';

const WINDOW_DATES = [
  { dateKey: 'startDate', day: WINDOW_START_DAY },
  { dateKey: 'averageDate', day: AVERAGE_FOALING_DAY },
  { dateKey: 'endDate', day: WINDOW_END_DAY },
] as const;
const FACTOR_KEYS = ['season', 'history', 'sex', 'conception'] as const;
const VET_SIGN_KEYS = ['earlySigns', 'unwell', 'late'] as const;

function FoalingWindow({ mare }: MareScreenProps<'FoalingWindow'>): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const progress = getGestationProgress(mare, useToday());
  const headerProps = { title: t('foalingWindow.title'), subtitle: mare.name };

  if (!progress) {
    return (
      <Screen {...headerProps}>
        <NoBreedingState mare={mare} />
      </Screen>
    );
  }

  return (
    <Screen {...headerProps}>
      <WindowCard progress={progress} />
      <SpreadCard gestationDay={progress.gestationDay} />
      <RowGroup>
        {WINDOW_DATES.map(({ dateKey, day }) => (
          <ValueRow
            key={dateKey}
            label={t(`foalingWindow.dates.${dateKey}`, { day })}
            value={formatDate(progress.foalingWindow[dateKey])}
          />
        ))}
        <ListRow
          icon="calendar-heart"
          title={t('foalingWindow.countedFrom', { date: formatDate(progress.breedingDate) })}
          detail={t('foalingWindow.dayOne')}
          onPress={() => navigation.navigate('Breedings', { mareId: mare.id })}
        />
      </RowGroup>
      <Card title={t('foalingWindow.whyTitle')}>
        <AppText variant="reading">{t('foalingWindow.why')}</AppText>
      </Card>
      <Card title={t('foalingWindow.factorsTitle')}>
        <BulletList items={FACTOR_KEYS.map((key) => t(`foalingWindow.factors.${key}`))} />
      </Card>
      <Card title={t('foalingWindow.vetTitle')}>
        <BulletList
          icon="alert-circle-outline"
          color="danger"
          items={VET_SIGN_KEYS.map((key) => t(`foalingWindow.vetSigns.${key}`))}
        />
        <CallVetButton mare={mare} />
      </Card>
      <Disclaimer />
    </Screen>
  );
}

export const FoalingWindowScreen = withMare(FoalingWindow);
