import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useTranslation } from '@/i18n/TranslationContext';
import { getCurrentPregnancy, type Mare } from '@/models/mare';
import { getFoalName, listOffspring } from '@/selectors/offspring';

export function RecordRows({ mare }: { readonly mare: Mare }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome } = getCurrentPregnancy(mare);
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
      <ListRow
        icon="image-multiple-outline"
        title={t('mare.rows.photos')}
        onPress={() => navigation.navigate('Photos', params)}
      />
      {(outcome === 'ongoing' || outcome === 'foaled') && (
        <ListRow
          icon="creation"
          title={t('mare.rows.foalNames')}
          onPress={() => navigation.navigate('Names', params)}
        />
      )}
      <ListRow
        icon="share-variant-outline"
        title={t('mare.rows.share')}
        onPress={() => navigation.navigate('Share', params)}
      />
      <ListRow
        icon="history"
        title={t('pregnancy.earlier.title')}
        onPress={() => navigation.navigate('EarlierPregnancies', params)}
      />
    </RowGroup>
  );
}
