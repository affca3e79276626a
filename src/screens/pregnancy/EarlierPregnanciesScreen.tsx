import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { formatOutcome, formatPregnancyTitle } from '@/selectors/pregnancySummary';

import { type MareScreenProps, withMare } from '../shared/withMare';

function EarlierPregnancies({ mare }: MareScreenProps<'EarlierPregnancies'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const earlierPregnancies = mare.pregnancies.slice(0, -1).toReversed();

  return (
    <Screen title={t('pregnancy.earlier.title')} subtitle={mare.name}>
      {earlierPregnancies.length === 0 ? (
        <EmptyState
          icon="history"
          title={t('pregnancy.earlier.emptyTitle')}
          message={t('pregnancy.earlier.emptyMessage')}
          action={{
            label: t('breedings.title'),
            onPress: () => navigation.navigate('Breedings', { mareId: mare.id }),
          }}
        />
      ) : (
        <RowGroup>
          {earlierPregnancies.map((pregnancy) => (
            <ListRow
              key={pregnancy.id}
              icon={pregnancy.outcome === 'foaled' ? 'horseshoe' : 'calendar-remove-outline'}
              tone={pregnancy.outcome === 'foaled' ? 'primary' : 'neutral'}
              title={formatPregnancyTitle(translator, pregnancy)}
              detail={joinDetails(formatOutcome(translator, pregnancy), pregnancy.sire)}
              onPress={() =>
                navigation.navigate('PregnancyRecord', {
                  mareId: mare.id,
                  pregnancyId: pregnancy.id,
                })
              }
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}

export const EarlierPregnanciesScreen = withMare(EarlierPregnancies);
