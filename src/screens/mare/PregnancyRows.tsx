import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useIsEditable } from '@/hooks/useAppState';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, getOngoingBreedingDate, type Mare } from '@/models/mare';
import { getLastBreedingDate } from '@/models/pregnancy';
import { formatOutcome, formatRisks } from '@/selectors/pregnancySummary';

export function PregnancyRows({ mare }: { readonly mare: Mare }): ReactNode {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const navigation = useNavigation();
  const isEditable = useIsEditable(mare);
  const pregnancy = getCurrentPregnancy(mare);
  const lastDate = getLastBreedingDate(pregnancy);
  const params = { mareId: mare.id };

  return (
    <>
      <RowGroup title={t('pregnancy.title')}>
        <ListRow
          icon="calendar-heart"
          title={t('breedings.title')}
          detail={
            lastDate ? t('breedings.last', { date: formatDate(lastDate) }) : t('breedings.none')
          }
          onPress={() => navigation.navigate('Breedings', params)}
        />
        <ListRow
          icon="horse-variant"
          title={t('mare.sireAndBreed')}
          detail={joinDetails(
            pregnancy.sire ?? t('mare.noSire'),
            t(`mare.breedTypes.${mare.breedType}`),
          )}
          onPress={isEditable ? () => navigation.navigate('MareDetails', params) : undefined}
        />
        <ListRow
          icon="alert-circle-outline"
          tone={pregnancy.risks.length > 0 ? 'danger' : 'primary'}
          title={t('pregnancy.risksTitle')}
          detail={formatRisks(translator, pregnancy)}
          onPress={isEditable ? () => navigation.navigate('Risks', params) : undefined}
        />
        {isEditable && getOngoingBreedingDate(mare) !== undefined && (
          <ListRow
            icon="calendar-remove-outline"
            tone="neutral"
            title={t('pregnancy.end.title')}
            detail={t('pregnancy.end.rowDetail')}
            onPress={() => navigation.navigate('EndPregnancy', params)}
          />
        )}
        {pregnancy.outcome !== 'ongoing' && (
          <ListRow
            icon="clipboard-text-outline"
            title={t('pregnancy.record.title')}
            detail={formatOutcome(translator, pregnancy)}
            onPress={() => navigation.navigate('PregnancyRecord', params)}
          />
        )}
      </RowGroup>
      <RowGroup title={t('vet.title')}>
        <ListRow
          icon="stethoscope"
          title={mare.vetName ?? t('vet.rowTitle')}
          detail={mare.vetPhone ?? t('vet.noPhone')}
          onPress={mare.isArchived ? undefined : () => navigation.navigate('Vet', params)}
        />
      </RowGroup>
    </>
  );
}
