import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useIsEditable } from '@/hooks/useAppState';
import { useToday } from '@/hooks/useNow';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy } from '@/models/mare';
import { getGestationProgress } from '@/selectors/gestationProgress';

import { NoBreedingState } from '../shared/NoBreedingState';
import { ReadOnlyNotice } from '../shared/ReadOnlyNotice';
import { WindowCard } from '../shared/WindowCard';
import { type MareScreenProps, withMare } from '../shared/withMare';

function Breedings({ mare }: MareScreenProps<'Breedings'>): ReactNode {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const isEditable = useIsEditable(mare);
  const progress = getGestationProgress(mare, useToday());
  const breedings = getCurrentPregnancy(mare).breedings.toReversed();

  function openForm(breedingId?: string): void {
    navigation.navigate('BreedingForm', { mareId: mare.id, breedingId });
  }

  const addButton = isEditable && breedings.length > 0 && (
    <Button icon="plus" label={t('breedings.add')} onPress={() => openForm()} />
  );

  return (
    <Screen title={t('breedings.title')} subtitle={mare.name} footer={addButton}>
      <ReadOnlyNotice mare={mare} />
      {progress && <WindowCard progress={progress} />}
      {breedings.length === 0 ? (
        <NoBreedingState mare={mare} />
      ) : (
        <>
          <RowGroup>
            {breedings.map((breeding, index) => (
              <ListRow
                key={breeding.id}
                icon="calendar-heart"
                tone={index === 0 ? 'primary' : 'neutral'}
                title={formatDate(breeding.date)}
                detail={joinDetails(index === 0 && t('breedings.countsFrom'), breeding.note)}
                onPress={isEditable ? () => openForm(breeding.id) : undefined}
              />
            ))}
          </RowGroup>
          <Footnote text={t('breedings.explanation')} />
        </>
      )}
    </Screen>
  );
}

export const BreedingsScreen = withMare(Breedings);
