import { I18n } from 'i18n-js';

import type { Language } from '@/models/settings';

import type { MessagePath } from './catalogueTypes';
import { cs } from './cs';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { en } from './en';

export type TranslationKey = MessagePath<typeof en>;

/** `count` also selects the plural form. */
export type TranslationParams = Readonly<Record<string, string | number>>;
export type Translate = (key: TranslationKey, params?: TranslationParams) => string;

export interface Translator extends DateFormatter {
  readonly language: Language;
  readonly t: Translate;
  /** Formats with the language's decimal separator, rounding only if `fractionDigits` is given. */
  readonly formatNumber: (value: number, fractionDigits?: number) => string;
  /** Formats a signed distance from today: "yesterday", "today", "in 3 days". */
  readonly formatDayOffset: (dayOffset: number) => string;
}

function getCzechPluralForms(_i18n: I18n, count: number): string[] {
  if (count === 1) return ['one'];
  return count >= 2 && count <= 4 ? ['few'] : ['other'];
}

/** Substitutes in one pass, so that a placeholder inside a user's text stays text. */
function interpolateMessage(_i18n: I18n, message: string, params: TranslationParams): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(params[name] ?? placeholder),
  );
}

function createTranslator(language: Language): Translator {
  const i18n = new I18n({ [language]: { en, cs }[language] }, { locale: language });
  i18n.pluralization.register('cs', getCzechPluralForms);
  i18n.interpolate = interpolateMessage;
  const t: Translate = (key, params) => i18n.t(key, params);

  return {
    ...createDateFormatter(language),
    language,
    t,

    formatNumber(value, fractionDigits) {
      const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
      return language === 'cs' ? text.replace('.', ',') : text;
    },

    formatDayOffset(dayOffset) {
      if (dayOffset === 0) return t('common.days.today');
      if (dayOffset === 1) return t('common.days.tomorrow');
      if (dayOffset === -1) return t('common.days.yesterday');
      const key = dayOffset > 0 ? 'common.days.future' : 'common.days.past';
      return t(key, { count: Math.abs(dayOffset) });
    },
  };
}

const translatorCache: Partial<Record<Language, Translator>> = {};

export function getTranslator(language: Language): Translator {
  translatorCache[language] ??= createTranslator(language);
  return translatorCache[language];
}
