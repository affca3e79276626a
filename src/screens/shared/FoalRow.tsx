import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { useImageUri } from '@/hooks/useImageUri';
import { joinDetails } from '@/i18n/text';
import { useTranslation } from '@/i18n/TranslationContext';
import { getFoalName, type Offspring } from '@/selectors/offspring';
import { formatFoalSummary } from '@/selectors/pregnancySummary';

export function FoalRow({
  mareId,
  pregnancy,
  foal,
}: Offspring & { readonly mareId: string }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const photoUri = useImageUri(foal.photo, 'thumbnail');
  const name = getFoalName(translator.t, foal);
  return (
    <ListRow
      leading={<Avatar kind="foal" name={name} photoUri={photoUri} size={44} />}
      title={name}
      detail={joinDetails(formatFoalSummary(translator, foal), pregnancy.sire)}
      onPress={() =>
        navigation.navigate('Foal', { mareId, pregnancyId: pregnancy.id, foalId: foal.id })
      }
    />
  );
}
