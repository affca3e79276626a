import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/i18n/TranslationContext';
import type { PregnancyParams } from '@/navigation/routes/params';

const LINKS = {
  PregnancyLog: { icon: 'notebook-edit-outline', titleKey: 'common.tabs.Log' },
  Photos: { icon: 'image-multiple-outline', titleKey: 'mare.rows.photos' },
  Names: { icon: 'creation', titleKey: 'mare.rows.foalNames' },
  Share: { icon: 'share-variant-outline', titleKey: 'mare.rows.share' },
} as const;

interface PregnancyLinkRowProps {
  readonly routeName: keyof typeof LINKS;
  readonly params: PregnancyParams;
}

export function PregnancyLinkRow({ routeName, params }: PregnancyLinkRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, titleKey } = LINKS[routeName];
  return (
    <ListRow
      icon={icon}
      title={t(titleKey)}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}
