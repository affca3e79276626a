import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useTranslation } from '@/i18n/TranslationContext';

export function UnreadableDataBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="danger"
      icon="database-alert-outline"
      title={t('recovery.partial.title')}
      message={t('recovery.bannerMessage')}
      onPress={() => navigation.navigate('Recovery')}
    />
  );
}
