import {
  type CheckEvent,
  createTemplateEvent,
  type EventTemplateKey,
  getDefaultGestationDay,
  isDefaultEvent,
  MAX_EVENT_GESTATION_DAY,
  MAX_EVENTS_PER_PREGNANCY,
  type NotificationOffset,
  reopenEvent,
} from '@/models/checkEvents';
import { toggleValue, updateById } from '@/models/collections';
import type { IsoDate } from '@/models/dates';
import { getGestationDay } from '@/models/gestation';
import { getLastBreedingDate, type Pregnancy } from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';

import { assertDateNotInFuture } from './dateGuards';
import { ActionError } from './errors';
import { assertBelowLimit, assertPremium, editCurrentPregnancy } from './guards';

export interface EventReference {
  readonly mareId: string;
  readonly eventId: string;
}

interface EventPlan {
  readonly title?: string;
  readonly dueDate: IsoDate;
}

interface EventRecord extends Pick<CheckEvent, 'vaccine' | 'batch' | 'who' | 'note'> {
  readonly doneDate: IsoDate;
}

function editEvents(
  context: AppContext,
  mareId: string,
  getEvents: (pregnancy: Pregnancy) => CheckEvent[],
): Promise<void> {
  return editCurrentPregnancy(context, mareId, (pregnancy) => {
    assertPremium(context, 'timeline');
    return { ...pregnancy, events: getEvents(pregnancy) };
  });
}

function editEvent(
  context: AppContext,
  { mareId, eventId }: EventReference,
  getChanges: (event: CheckEvent, pregnancy: Pregnancy) => Partial<CheckEvent>,
): Promise<void> {
  return editEvents(context, mareId, (pregnancy) =>
    updateById(pregnancy.events, eventId, (event) => ({
      ...event,
      ...getChanges(event, pregnancy),
    })),
  );
}

function appendEvent(pregnancy: Pregnancy, event: CheckEvent): CheckEvent[] {
  assertBelowLimit(pregnancy.events, MAX_EVENTS_PER_PREGNANCY);
  return [...pregnancy.events, event];
}

function toEventDay(pregnancy: Pregnancy, dueDate: IsoDate): number {
  const breedingDate = getLastBreedingDate(pregnancy);
  const gestationDay = breedingDate ? getGestationDay(breedingDate, dueDate) : 0;
  if (gestationDay < 1 || gestationDay > MAX_EVENT_GESTATION_DAY) {
    throw new ActionError(
      `dueDate ${dueDate} is outside gestation days 1 to ${MAX_EVENT_GESTATION_DAY}`,
      'events.errors.outsidePregnancy',
      { maxDay: MAX_EVENT_GESTATION_DAY },
    );
  }
  return gestationDay;
}

export function addCustomEvent(
  context: AppContext,
  mareId: string,
  { title, dueDate }: EventPlan,
): Promise<void> {
  const id = context.services.createId();
  return editEvents(context, mareId, (pregnancy) =>
    appendEvent(pregnancy, { id, title, gestationDay: toEventDay(pregnancy, dueDate) }),
  );
}

/** Does nothing when the pregnancy already has an event with `templateKey`. */
export function addPresetEvent(
  context: AppContext,
  mareId: string,
  templateKey: EventTemplateKey,
): Promise<void> {
  const presetEvent = createTemplateEvent(templateKey, context.services.createId());
  return editEvents(context, mareId, (pregnancy) =>
    pregnancy.events.some((event) => event.templateKey === templateKey)
      ? pregnancy.events
      : appendEvent(pregnancy, presetEvent),
  );
}

/** Moves the event to `dueDate`, and renames it when `title` is given. */
export function rescheduleEvent(
  context: AppContext,
  reference: EventReference,
  { title, dueDate }: EventPlan,
): Promise<void> {
  return editEvent(context, reference, (event, pregnancy) => ({
    title: title ?? event.title,
    gestationDay: toEventDay(pregnancy, dueDate),
  }));
}

export function resetEventDate(context: AppContext, reference: EventReference): Promise<void> {
  return editEvent(context, reference, (event) => ({
    gestationDay: getDefaultGestationDay(event),
  }));
}

export function completeEvent(
  context: AppContext,
  reference: EventReference,
  record: EventRecord,
): Promise<void> {
  return editEvent(context, reference, () => {
    assertDateNotInFuture(context, record.doneDate);
    return record;
  });
}

/** Keeps the typed details, so that completing the event again restores the record. */
export function undoEventCompletion(
  context: AppContext,
  { mareId, eventId }: EventReference,
): Promise<void> {
  return editEvents(context, mareId, (pregnancy) => reopenEvent(pregnancy.events, eventId));
}

export function toggleEventOffset(
  context: AppContext,
  reference: EventReference,
  offset: NotificationOffset,
): Promise<void> {
  return editEvent(context, reference, (event) => ({
    offsets: toggleValue(event.offsets ?? context.store.getState().settings.advanceDays, offset),
  }));
}

export function resetEventOffsets(context: AppContext, reference: EventReference): Promise<void> {
  return editEvent(context, reference, () => ({ offsets: undefined }));
}

/** Default events cannot be deleted. */
export function deleteEvent(
  context: AppContext,
  { mareId, eventId }: EventReference,
): Promise<void> {
  return editEvents(context, mareId, (pregnancy) =>
    pregnancy.events.filter((event) => event.id !== eventId || isDefaultEvent(event)),
  );
}
