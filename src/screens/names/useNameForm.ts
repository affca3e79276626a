import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { type SchemaForm, useSchemaForm } from '@/components/form/useSchemaForm';
import { useAppState } from '@/hooks/useAppState';
import { useTranslation } from '@/i18n/TranslationContext';
import type { Translate } from '@/i18n/translator';
import {
  getInitial,
  getMaxPrefixLength,
  INITIAL_SOURCES,
  isValidInitial,
  isValidPrefix,
  type NameRequest,
  normalizeInitial,
  normalizeName,
} from '@/models/foalNames';
import { FOAL_SEXES } from '@/models/foals';
import { countCharacters } from '@/models/textLength';

import type { NamingSubject } from './namingSubject';

type NameFormValues = Omit<NameRequest, 'maxLength' | 'breedType'>;

function createNameFormSchema(t: Translate, maxLength: number): v.GenericSchema<NameFormValues> {
  const maxPrefixLength = getMaxPrefixLength(maxLength);
  return v.object({
    prefix: v.pipe(
      v.string(),
      v.transform(normalizeName),
      v.check(isValidPrefix, t('names.errors.prefixCharacters')),
      v.check(
        (prefix) => countCharacters(prefix) <= maxPrefixLength,
        t('names.errors.prefixLength', { maxPrefixLength }),
      ),
    ),
    sex: v.picklist(FOAL_SEXES),
    initialSource: v.picklist(INITIAL_SOURCES),
    initialLetter: v.pipe(
      v.string(),
      v.transform(normalizeInitial),
      v.check(isValidInitial, t('names.errors.initial')),
    ),
  });
}

/** The initial follows the chosen parent's name, and the user can overwrite it. */
export function useNameForm({
  mare,
  pregnancy,
  foals,
  maxLength,
}: NamingSubject): SchemaForm<NameFormValues, NameFormValues> {
  const { t } = useTranslation();
  const studPrefix = useAppState((state) => state.settings.studPrefix);
  const defaultFoal = foals.find((foal) => !foal.name) ?? foals[0];
  const form = useSchemaForm(createNameFormSchema(t, maxLength), {
    prefix: studPrefix ?? '',
    sex: defaultFoal?.sex ?? 'filly',
    initialSource: 'dam',
    initialLetter: getInitial(mare.name),
  });

  const { control, setValue, clearErrors } = form;
  const initialSource = useWatch({ control, name: 'initialSource' });
  const parentInitial = getInitial(initialSource === 'dam' ? mare.name : (pregnancy.sire ?? ''));
  useEffect(() => {
    setValue('initialLetter', parentInitial);
    clearErrors('initialLetter');
  }, [initialSource, parentInitial, setValue, clearErrors]);

  return form;
}
