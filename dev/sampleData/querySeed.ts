import { addCalendarDays, type Timestamp } from '@/models/dates';
import { TIERS } from '@/models/entitlement';
import { type CreateId, isoDateSchema } from '@/models/fields';
import { createMare } from '@/models/mare';
import { RISKS } from '@/models/pregnancy';
import { LANGUAGES } from '@/models/settings';
import * as v from 'valibot';

import type { Seed } from './seed';

const MARE_NAMES = ['Bella', 'Jiskra', 'Willow', 'Luna', 'Hazel', 'Zora', 'Maple', 'Perla'];
const BREEDING_INTERVAL_DAYS = 3;
const MAX_MARE_COUNT = 1000;

const querySchema = v.object({
  breedingDate: isoDateSchema,
  tier: v.optional(v.picklist(TIERS), 'free'),
  language: v.optional(v.picklist(LANGUAGES), 'en'),
  risks: v.pipe(
    v.optional(v.string(), ''),
    v.transform((text) => text.split(',').filter(Boolean)),
    v.array(v.picklist(RISKS)),
  ),
  mareCount: v.pipe(
    v.optional(v.string(), '1'),
    v.transform(Number),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_MARE_COUNT),
  ),
});

/** Builds the seed that the preview's query string describes. Throws on an invalid parameter. */
export function parseQuerySeed(query: URLSearchParams, now: Timestamp, createId: CreateId): Seed {
  const { breedingDate, tier, language, risks, mareCount } = v.parse(
    querySchema,
    Object.fromEntries(query),
  );
  const mares = Array.from({ length: mareCount }, (_, index) => {
    const name = MARE_NAMES[index] ?? `Mare ${index + 1}`;
    const date = addCalendarDays(breedingDate, -BREEDING_INTERVAL_DAYS * index);
    const mare = createMare(name, date, now, createId);
    return { ...mare, pregnancies: mare.pregnancies.map((pregnancy) => ({ ...pregnancy, risks })) };
  });
  return { mares, tier, settings: { language, selectedMareId: mares[0]?.id } };
}
