import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useIsEditable } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { formatOutcome } from '@/selectors/pregnancySummary';

/** The rows that Today shows once a pregnancy is over. */
export function NextSteps({ mare }: { readonly mare: Mare }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const isEditable = useIsEditable(mare);
  const pregnancy = getCurrentPregnancy(mare);
  const { outcome, foalingSession } = pregnancy;
  const params = { mareId: mare.id };

  return (
    <RowGroup>
      {(outcome === 'foaled' || outcome === 'stillborn') && foalingSession && !mare.isArchived && (
        <ListRow
          icon="timer-outline"
          title={t(`foaling.titles.${outcome}`)}
          onPress={() => navigation.navigate('Foaling', params)}
        />
      )}
      {isEditable && (
        <ListRow
          icon="notebook-edit-outline"
          title={t('log.quickLog')}
          onPress={() => navigation.navigate('QuickLog', params)}
        />
      )}
      <ListRow
        icon="clipboard-text-outline"
        title={t('pregnancy.record.title')}
        detail={formatOutcome(translator, pregnancy)}
        onPress={() => navigation.navigate('PregnancyRecord', params)}
      />
      {isEditable && (
        <ListRow
          icon="calendar-heart"
          title={t('breedings.add')}
          detail={t('breedings.startsNewPregnancy')}
          onPress={() => navigation.navigate('BreedingForm', params)}
        />
      )}
    </RowGroup>
  );
}
