import { describe, expect, it } from 'vitest';

import { getDailyNoteKey } from '@/models/dailyNotes';
import { getGrowthStage } from '@/models/growth';

import { en } from './en';
import { formatApproximateWeight, getTopicLists } from './guideText';
import { getTranslator } from './translator';

const DAYS = Array.from({ length: 400 }, (_, index) => index + 1);

describe.each(['en', 'cs'])('guide text in %s', (language) => {
  const { t } = getTranslator(language);
  const listUntranslatedDays = (getKey) =>
    DAYS.filter((day) => t(getKey(day)).startsWith('[missing'));

  it('has a note for every day from 1 to 400', () => {
    expect(listUntranslatedDays((day) => `dailyNotes.notes.${getDailyNoteKey(day)}`)).toEqual([]);
  });

  it('has an animal for every day from 1 to 400', () => {
    expect(
      listUntranslatedDays((day) => `growth.animals.${getGrowthStage(day).animal}.size`),
    ).toEqual([]);
  });

  it.each(Object.keys(en.guideTopics))('keeps %s under 200 words', (topic) => {
    const sentences = [
      t(`guideTopics.${topic}.introduction`),
      ...Object.values(getTopicLists(language, topic)).flat(),
    ];

    expect(sentences.join(' ').split(' ').length).toBeLessThan(200);
  });
});

describe('English guide text', () => {
  it('names no due date and calls no mare overdue', () => {
    const text = JSON.stringify([
      en.guideTopics,
      en.dailyNotes,
      en.checklist,
      en.feeding,
      en.growth,
    ]);

    expect(text).not.toMatch(/\b(over)?due\b/i);
  });
});

describe('formatApproximateWeight', () => {
  it.each([
    ['en', 0.2, 'under 1 g'],
    ['en', 130, 'about 130 g'],
    ['en', 1000, 'about 1 kg'],
    ['cs', 2500, 'asi 2,5 kg'],
  ])('in %s formats %d g as "%s"', (language, weightGrams, expectedText) => {
    expect(formatApproximateWeight(getTranslator(language), weightGrams)).toBe(expectedText);
  });
});
