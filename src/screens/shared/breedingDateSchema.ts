import * as v from 'valibot';

import type { Translate } from '@/i18n/translator';
import { validateBreedingDate } from '@/models/breedings';
import type { IsoDate } from '@/models/dates';
import type { Mare } from '@/models/mare';

/** `mare` is absent for a new mare, and `editedBreedingId` for a new breeding. */
export function createBreedingDateSchema(
  t: Translate,
  today: IsoDate,
  mare?: Mare,
  editedBreedingId?: string,
): v.GenericSchema<IsoDate> {
  return v.pipe(
    v.string(),
    v.nonEmpty(t('breedings.errors.required')),
    v.rawCheck(({ dataset, addIssue }) => {
      const error =
        dataset.typed && validateBreedingDate(mare, dataset.value, today, editedBreedingId);
      if (error) addIssue({ message: t(`breedings.errors.${error}`) });
    }),
  );
}
