import * as v from 'valibot';

import { checkEventSchema, createDefaultEvents, reconcileEvents } from './checkEvents';
import { compareDates, countDaysBetween, type IsoDate, type Timestamp } from './dates';
import {
  type CreateId,
  idSchema,
  isoDateSchema,
  noteSchema,
  shortTextSchema,
  timestampSchema,
} from './fields';
import { foalingSessionSchema } from './foaling';
import { foalSchema } from './foals';
import { getGestationDay } from './gestation';
import { photoSchema } from './photos';

export const RISKS = ['placentitis', 'twins', 'other'] as const;
export const MAX_BREEDINGS_PER_PREGNANCY = 50;

/** Breeding dates that span more days than this make the conception date uncertain. */
const MAX_SINGLE_CYCLE_SPAN_DAYS = 7;

const breedingSchema = v.object({
  id: idSchema,
  date: isoDateSchema,
  note: v.optional(noteSchema),
});

export const pregnancySchema = v.object({
  id: idSchema,
  createdAt: timestampSchema,
  outcome: v.picklist(['ongoing', 'foaled', 'notInFoal', 'lost', 'stillborn']),
  endDate: v.optional(isoDateSchema),
  sire: v.optional(shortTextSchema),
  risks: v.array(v.picklist(RISKS)),
  riskNote: v.optional(noteSchema),
  /** In ascending order of `date`. */
  breedings: v.array(breedingSchema),
  events: v.array(checkEventSchema),
  foalingSession: v.optional(foalingSessionSchema),
  foals: v.array(foalSchema),
  photos: v.array(photoSchema),
  completedChecklistKeys: v.array(idSchema),
  isPastEventsNoteDismissed: v.boolean(),
});

export type Pregnancy = v.InferOutput<typeof pregnancySchema>;
export type Breeding = v.InferOutput<typeof breedingSchema>;
export type Risk = (typeof RISKS)[number];

/** The outcomes of a pregnancy that ended without a birth. */
export const EARLY_OUTCOMES = ['notInFoal', 'lost'] as const;
export type EndedOutcome = Exclude<Pregnancy['outcome'], 'ongoing'>;

export function createPregnancy(
  breeding: Breeding,
  createdAt: Timestamp,
  createId: CreateId,
): Pregnancy {
  return {
    id: createId(),
    createdAt,
    outcome: 'ongoing',
    risks: [],
    breedings: [breeding],
    events: createDefaultEvents(createId),
    foals: [],
    photos: [],
    completedChecklistKeys: [],
    isPastEventsNoteDismissed: false,
  };
}

export function hasEndedWithoutLiveFoal({ outcome }: Pregnancy): boolean {
  return outcome !== 'ongoing' && outcome !== 'foaled';
}

export function getLastBreedingDate(pregnancy: Pregnancy): IsoDate | undefined {
  return pregnancy.breedings.at(-1)?.date;
}

/** Returns the first breeding date when the dates span more than 7 days, else `undefined`. */
export function getEarlyBreedingDate(pregnancy: Pregnancy): IsoDate | undefined {
  const firstDate = pregnancy.breedings[0]?.date;
  const lastDate = getLastBreedingDate(pregnancy);
  if (!firstDate || !lastDate || firstDate === lastDate) return undefined;
  return countDaysBetween(firstDate, lastDate) > MAX_SINGLE_CYCLE_SPAN_DAYS ? firstDate : undefined;
}

/** Returns the gestation day of `date`, or `undefined` when it is outside the pregnancy. */
export function getPregnancyDay(pregnancy: Pregnancy, date: IsoDate): number | undefined {
  const breedingDate = getLastBreedingDate(pregnancy);
  if (!breedingDate || date < breedingDate || date > (pregnancy.endDate ?? date)) return undefined;
  return getGestationDay(breedingDate, date);
}

/** Returns elapsed days from the last breeding to `endDate`, as vets count gestation length. */
export function getGestationLength(pregnancy: Pregnancy): number | undefined {
  const breedingDate = getLastBreedingDate(pregnancy);
  if (!breedingDate || !pregnancy.endDate) return undefined;
  return countDaysBetween(breedingDate, pregnancy.endDate);
}

/** Replaces the breedings, and reconciles the events when the last breeding date changes. */
export function setBreedings(
  pregnancy: Pregnancy,
  breedings: readonly Breeding[],
  createId: CreateId,
): Pregnancy {
  const sortedBreedings = [...breedings].sort((first, second) =>
    compareDates(first.date, second.date),
  );
  const lastDate = sortedBreedings.at(-1)?.date;
  const hasNewLastDate = lastDate !== undefined && lastDate !== getLastBreedingDate(pregnancy);
  return {
    ...pregnancy,
    breedings: sortedBreedings,
    events: hasNewLastDate
      ? reconcileEvents(pregnancy.events, lastDate, createId)
      : pregnancy.events,
  };
}

/** Returns whether the user has recorded anything besides breedings and log entries. */
export function hasUserRecords(pregnancy: Pregnancy): boolean {
  return (
    pregnancy.foalingSession !== undefined ||
    pregnancy.riskNote !== undefined ||
    pregnancy.risks.length > 0 ||
    pregnancy.foals.length > 0 ||
    pregnancy.photos.length > 0 ||
    pregnancy.completedChecklistKeys.length > 0 ||
    pregnancy.events.some((event) => event.doneDate ?? event.title ?? event.note)
  );
}
