import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from '@/components/ScreenFrame';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { SPACING } from '@/theme/metrics';

import packageLicences from './packageLicences.json';

export function PackagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = SCREEN_CONTENT_STYLE.paddingBottom + useSafeAreaInsets().bottom;
  const { packages } = packageLicences;

  return (
    <ScreenFrame
      title={t('licences.software.packages')}
      subtitle={t('licences.software.packageCount', { count: packages.length })}
    >
      <FlatList
        data={packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, { gap: SPACING.sm, paddingBottom }]}
        renderItem={({ item, index }) => (
          <RowGroup>
            <ListRow
              title={item.name}
              detail={joinDetails(item.version, item.licence)}
              onPress={() => navigation.navigate('PackageLicence', { packageIndex: index })}
            />
          </RowGroup>
        )}
      />
    </ScreenFrame>
  );
}
