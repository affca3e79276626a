import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useTranslation } from '@/i18n/TranslationContext';

export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        figure="mare"
        title={t('common.missingRecord.title')}
        message={t('common.missingRecord.message')}
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
