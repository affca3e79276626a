import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AnimalFigure } from '@/components/animals/AnimalFigure';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/i18n/TranslationContext';
import type { GrowthStage } from '@/models/growth';

/** This month's animal, leading to Growth. Without `stage` it is a general link. */
export function SizeRow({ stage }: { readonly stage: GrowthStage | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <IconTile tone="window">
          <AnimalFigure animal={stage?.animal ?? 'honeybee'} size={32} />
        </IconTile>
      }
      title={t(stage ? `growth.animals.${stage.animal}.size` : 'growth.title')}
      detail={stage ? t('growth.sizeDetail', { month: stage.month }) : t('growth.summary')}
      onPress={() => navigation.navigate('Growth')}
    />
  );
}
