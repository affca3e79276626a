import { createContext, useContext } from 'react';

import type { Language } from '@/models/settings';

import { getTranslator, type Translator } from './translator';

export const LanguageContext = createContext<Language>('en');

export function useTranslation(): Translator {
  return getTranslator(useContext(LanguageContext));
}
