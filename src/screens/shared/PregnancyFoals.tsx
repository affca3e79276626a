import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/RowGroup';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Mare } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';

import { FoalRow } from './FoalRow';

interface PregnancyFoalsProps {
  readonly mare: Mare;
  readonly pregnancy: Pregnancy;
}

/** The foals of a live birth, or a button that opens its missing birth record. */
export function PregnancyFoals({ mare, pregnancy }: PregnancyFoalsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (pregnancy.outcome !== 'foaled') return null;

  if (pregnancy.foals.length > 0) {
    return (
      <RowGroup>
        {pregnancy.foals.map((foal) => (
          <FoalRow key={foal.id} mareId={mare.id} pregnancy={pregnancy} foal={foal} />
        ))}
      </RowGroup>
    );
  }
  return (
    !mare.isArchived && (
      <Button
        label={t('foals.addRecord')}
        onPress={() =>
          navigation.navigate('BirthRecord', { mareId: mare.id, pregnancyId: pregnancy.id })
        }
      />
    )
  );
}
