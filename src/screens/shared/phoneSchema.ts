import * as v from 'valibot';

import { createOptionalTextSchema } from '@/components/form/textSchemas';
import type { Translate } from '@/i18n/translator';
import { MAX_SHORT_TEXT_LENGTH } from '@/models/fields';
import { parsePhoneNumber } from '@/models/phoneNumbers';

/** Keeps the user's spacing, which is easier to read out than bare digits. */
export function createOptionalPhoneSchema(
  t: Translate,
): v.GenericSchema<string, string | undefined> {
  return v.pipe(
    createOptionalTextSchema(t, MAX_SHORT_TEXT_LENGTH),
    v.check(
      (text) => text === undefined || parsePhoneNumber(text) !== undefined,
      t('vet.invalidPhone'),
    ),
  );
}
