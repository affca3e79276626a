import type { ReactNode } from 'react';

import { changeSettings } from '@/actions/settings';
import { ChipGroup } from '@/components/form/ChipGroup';
import { useRunAction } from '@/hooks/useRunAction';
import { useTranslation } from '@/i18n/TranslationContext';
import { type Language, LANGUAGES } from '@/models/settings';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', cs: 'Čeština' };

export function LanguageChips(): ReactNode {
  const translator = useTranslation();
  const runAction = useRunAction();
  return (
    <ChipGroup
      role="radio"
      label={translator.t('appearance.language')}
      options={LANGUAGES}
      getLabel={(language) => LANGUAGE_NAMES[language]}
      selectedOptions={[translator.language]}
      onPress={(language) => runAction((context) => changeSettings(context, { language }))}
    />
  );
}
