import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { hasEndedWithoutLiveFoal } from '@/models/pregnancy';
import { getFoalName, listOffspring } from '@/selectors/offspring';

import { PregnancyLinkRow } from '../shared/PregnancyLinkRow';

export function RecordRows({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { mareId: mare.id };

  return (
    <RowGroup title={t('mare.sections.records')}>
      <ListRow
        icon="horseshoe"
        title={t('foals.offspring')}
        detail={listOffspring(mare)
          .map(({ foal }) => getFoalName(t, foal))
          .join(', ')}
        onPress={() => navigation.navigate('Offspring', params)}
      />
      <PregnancyLinkRow routeName="Photos" params={params} />
      {!hasEndedWithoutLiveFoal(getCurrentPregnancy(mare)) && (
        <PregnancyLinkRow routeName="Names" params={params} />
      )}
      <PregnancyLinkRow routeName="Share" params={params} />
      <ListRow
        icon="history"
        title={t('pregnancy.earlier.title')}
        onPress={() => navigation.navigate('EarlierPregnancies', params)}
      />
    </RowGroup>
  );
}
