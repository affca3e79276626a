import { findById } from '@/models/collections';
import { MAX_FOAL_NAME_LENGTHS } from '@/models/foalNames';
import type { Foal } from '@/models/foals';
import { getPregnancy, type Mare } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';
import type { NameRoutes } from '@/navigation/routes/names';

export interface NamingSubject {
  readonly mare: Mare;
  readonly pregnancy: Pregnancy;
  /** The foals that can receive a name. Empty until a birth record is saved. */
  readonly foals: readonly Foal[];
  readonly maxLength: number;
}

export function getNamingSubject(mare: Mare, params: NameRoutes['Names']): NamingSubject {
  const pregnancy = getPregnancy(mare, params.pregnancyId);
  const foal = findById(pregnancy.foals, params.foalId);
  return {
    mare,
    pregnancy,
    foals: foal ? [foal] : pregnancy.foals,
    maxLength: MAX_FOAL_NAME_LENGTHS[mare.breedType],
  };
}
