import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useIsPremium } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import { getPregnancy } from '@/models/mare';
import { hasEndedWithoutLiveFoal } from '@/models/pregnancy';

import { NameForm } from './NameForm';
import { LockedState } from '../shared/LockedState';
import { type MareScreenProps, withMare } from '../shared/withMare';

function Names({ mare, params }: MareScreenProps<'Names'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const hasFoalToName = !hasEndedWithoutLiveFoal(getPregnancy(mare, params.pregnancyId));
  if (isPremium && hasFoalToName) return <NameForm mare={mare} params={params} />;

  return (
    <Screen title={t('mare.rows.foalNames')} subtitle={mare.name}>
      {hasFoalToName ? (
        <LockedState feature="foalNames" />
      ) : (
        <EmptyState
          figure="mare"
          title={t('names.ended.title')}
          message={t('names.ended.message')}
          action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}

export const NamesScreen = withMare(Names);
