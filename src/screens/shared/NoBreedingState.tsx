import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useIsEditable } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';

export function NoBreedingState({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = {
    label: t('breedings.add'),
    onPress: () => navigation.navigate('BreedingForm', { mareId: mare.id }),
  };
  return (
    <EmptyState
      figure="mare"
      icon="calendar-heart"
      title={t('breedings.none')}
      message={t('breedings.emptyMessage')}
      action={useIsEditable(mare) ? action : undefined}
    />
  );
}
