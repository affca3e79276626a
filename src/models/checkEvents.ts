import * as v from 'valibot';

import { updateById } from './collections';
import type { IsoDate } from './dates';
import { type CreateId, idSchema, isoDateSchema, noteSchema, shortTextSchema } from './fields';
import { WINDOW_START_DAY } from './gestation';

export const NOTIFICATION_OFFSETS = [1, 3, 7, 14] as const;
export const notificationOffsetsSchema = v.array(v.picklist(NOTIFICATION_OFFSETS));
export type NotificationOffset = (typeof NOTIFICATION_OFFSETS)[number];

export const MILK_TESTING_START_DAY = 310;
export const MAX_EVENT_GESTATION_DAY = 450;
export const MAX_EVENTS_PER_PREGNANCY = 100;

const DEFAULT_TEMPLATE_KEYS = [
  'firstCheck',
  'secondCheck',
  'ehvMonth5',
  'ehvMonth7',
  'ehvMonth9',
  'milkTesting',
  'windowStart',
] as const;
export const PRESET_TEMPLATE_KEYS = ['heartbeatScan', 'boosters'] as const;

export const checkEventSchema = v.object({
  id: idSchema,
  /** Absent for an event that the user titled. */
  templateKey: v.optional(v.picklist([...DEFAULT_TEMPLATE_KEYS, ...PRESET_TEMPLATE_KEYS])),
  title: v.optional(shortTextSchema),
  /** The due date is derived from this day, so it follows the last breeding date. */
  gestationDay: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_EVENT_GESTATION_DAY)),
  /** Overrides `Settings.advanceDays` when present. */
  offsets: v.optional(notificationOffsetsSchema),
  /** The event that this one repeats, because it was done before the last breeding. */
  repeatedEventId: v.optional(idSchema),
  doneDate: v.optional(isoDateSchema),
  vaccine: v.optional(shortTextSchema),
  batch: v.optional(shortTextSchema),
  who: v.optional(shortTextSchema),
  note: v.optional(noteSchema),
});

export type CheckEvent = v.InferOutput<typeof checkEventSchema>;
export type EventTemplateKey = NonNullable<CheckEvent['templateKey']>;
export type EventType = 'check' | 'ehv' | 'milkTest' | 'windowStart' | 'custom';

interface EventTemplate {
  readonly type: EventType;
  readonly gestationDay: number;
  readonly durationDays: number;
}

export const EVENT_TEMPLATES: Record<EventTemplateKey, EventTemplate> = {
  firstCheck: { type: 'check', gestationDay: 14, durationDays: 3 },
  heartbeatScan: { type: 'check', gestationDay: 28, durationDays: 1 },
  secondCheck: { type: 'check', gestationDay: 45, durationDays: 1 },
  ehvMonth5: { type: 'ehv', gestationDay: 150, durationDays: 1 },
  ehvMonth7: { type: 'ehv', gestationDay: 210, durationDays: 1 },
  ehvMonth9: { type: 'ehv', gestationDay: 270, durationDays: 1 },
  boosters: { type: 'custom', gestationDay: 305, durationDays: 1 },
  milkTesting: { type: 'milkTest', gestationDay: MILK_TESTING_START_DAY, durationDays: 1 },
  windowStart: { type: 'windowStart', gestationDay: WINDOW_START_DAY, durationDays: 1 },
};

export function getEventType(event: CheckEvent): EventType {
  return event.templateKey ? EVENT_TEMPLATES[event.templateKey].type : 'custom';
}

export function isDefaultEvent(event: CheckEvent): boolean {
  return DEFAULT_TEMPLATE_KEYS.some((templateKey) => templateKey === event.templateKey);
}

/** Returns the template's day, or `event.gestationDay` for an event without a template. */
export function getDefaultGestationDay(event: CheckEvent): number {
  return event.templateKey ? EVENT_TEMPLATES[event.templateKey].gestationDay : event.gestationDay;
}

export function createTemplateEvent(templateKey: EventTemplateKey, id: string): CheckEvent {
  return { id, templateKey, gestationDay: EVENT_TEMPLATES[templateKey].gestationDay };
}

export function createDefaultEvents(createId: CreateId): CheckEvent[] {
  return DEFAULT_TEMPLATE_KEYS.map((templateKey) => createTemplateEvent(templateKey, createId()));
}

/**
 * Adds a repeat of each event that was done on or before `lastBreedingDate`, and removes each
 * pending repeat whose original counts for this breeding again.
 */
export function reconcileEvents(
  events: readonly CheckEvent[],
  lastBreedingDate: IsoDate,
  createId: CreateId,
): CheckEvent[] {
  const outdatedEvents = events.filter(({ doneDate }) => doneDate && doneDate <= lastBreedingDate);
  const outdatedIds = new Set(outdatedEvents.map((event) => event.id));
  const repeatedIds = new Set(events.map((event) => event.repeatedEventId));

  const retainedEvents = events.filter(
    (event) => event.doneDate || !event.repeatedEventId || outdatedIds.has(event.repeatedEventId),
  );
  const addedRepeats = outdatedEvents
    .filter((event) => !repeatedIds.has(event.id))
    .map((event) => ({
      id: createId(),
      templateKey: event.templateKey,
      title: event.title,
      gestationDay: getDefaultGestationDay(event),
      offsets: event.offsets,
      repeatedEventId: event.id,
    }));
  return [...retainedEvents, ...addedRepeats];
}

/** Clears `doneDate` of `eventId` and removes its pending repeat, which would duplicate it. */
export function reopenEvent(events: readonly CheckEvent[], eventId: string): CheckEvent[] {
  return updateById(events, eventId, (event) => ({ ...event, doneDate: undefined })).filter(
    (event) => event.doneDate || event.repeatedEventId !== eventId,
  );
}
