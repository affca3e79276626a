import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';

import { LANGUAGE_NAMES } from '../shared/LanguageChips';

export function AppRows(): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const tier = useAppState((state) => state.entitlement.tier);

  return (
    <RowGroup title={t('mare.sections.app')}>
      <ListRow
        icon="palette-outline"
        title={t('appearance.title')}
        detail={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Appearance')}
      />
      <ListRow
        icon="bell-cog-outline"
        title={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="cellphone-arrow-down"
        title={t('mare.rows.backup')}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="star-outline"
        title={t('plans.title')}
        detail={t(`plans.tiers.${tier}`)}
        onPress={() => navigation.navigate('Plan')}
      />
      <ListRow
        icon="information-outline"
        title={t('mare.rows.licences')}
        onPress={() => navigation.navigate('Licences')}
      />
    </RowGroup>
  );
}
