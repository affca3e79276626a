import type { FeedingStage } from '@/models/feeding';
import type { GuideKey, GuideTopic } from '@/models/guides';
import type { Language } from '@/models/settings';

import { cs } from './cs';
import { en } from './en';
import type { Translate, Translator } from './translator';

const CATALOGUES = { en, cs };
const GRAMS_PER_KILOGRAM = 1000;

interface GuideHeading {
  readonly title: string;
  readonly summary: string;
}

/** Each list is in the order of its catalogue. `steps` is empty for most topics. */
type TopicLists = Record<'steps' | 'normal' | 'callVet', string[]>;

export function getGuideHeading(t: Translate, guideKey: GuideKey): GuideHeading {
  const scope =
    guideKey === 'checklist' || guideKey === 'feeding'
      ? guideKey
      : (`guideTopics.${guideKey}` as const);
  return { title: t(`${scope}.title`), summary: t(`${scope}.summary`) };
}

export function getTopicLists(language: Language, topic: GuideTopic): TopicLists {
  const messages = CATALOGUES[language].guideTopics[topic];
  return {
    steps: 'steps' in messages ? Object.values(messages.steps) : [],
    normal: Object.values(messages.normal),
    callVet: Object.values(messages.callVet),
  };
}

export function listFeedingAdvice(language: Language, stage: FeedingStage | 'general'): string[] {
  const { general, stages } = CATALOGUES[language].feeding;
  return Object.values(stage === 'general' ? general.advice : stages[stage].advice);
}

export function formatApproximateWeight(
  { t, formatNumber }: Translator,
  weightGrams: number,
): string {
  if (weightGrams < 1) return t('growth.underOneGram');
  return weightGrams < GRAMS_PER_KILOGRAM
    ? t('growth.grams', { value: formatNumber(weightGrams) })
    : t('growth.kilograms', { value: formatNumber(weightGrams / GRAMS_PER_KILOGRAM) });
}
