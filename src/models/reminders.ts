import { addWeeks } from 'date-fns/addWeeks';
import * as v from 'valibot';

import { HOUR_MS, type Timestamp } from './dates';
import { idSchema, shortTextSchema, timestampSchema } from './fields';

export const REPEAT_WEEK_COUNTS = [1, 4, 6, 8] as const;
export const MAX_REMINDERS_PER_MARE = 100;

const WEEK_MS = 7 * 24 * HOUR_MS;

export const reminderSchema = v.object({
  id: idSchema,
  title: v.pipe(shortTextSchema, v.nonEmpty()),
  firstAt: timestampSchema,
  repeatWeeks: v.optional(v.picklist(REPEAT_WEEK_COUNTS)),
  isActive: v.boolean(),
});

export type Reminder = v.InferOutput<typeof reminderSchema>;

/** Returns whether `reminder` is a one-off whose time is not after `now`. */
export function isExpiredReminder(
  reminder: Pick<Reminder, 'firstAt' | 'repeatWeeks'>,
  now: Timestamp,
): boolean {
  return reminder.repeatWeeks === undefined && reminder.firstAt <= now;
}

/** Returns up to `maxCount` occurrences after `startAt`. Repeats keep their local wall-clock time. */
export function listOccurrences(
  reminder: Reminder,
  startAt: Timestamp,
  maxCount: number,
): Timestamp[] {
  const { firstAt, repeatWeeks } = reminder;
  if (!reminder.isActive || isExpiredReminder(reminder, startAt)) return [];
  if (repeatWeeks === undefined) return [firstAt];

  const elapsedRepeatCount = Math.floor((startAt - firstAt) / (repeatWeeks * WEEK_MS));
  const occurrences: Timestamp[] = [];
  for (let index = Math.max(0, elapsedRepeatCount); occurrences.length < maxCount; index += 1) {
    const occursAt = addWeeks(firstAt, index * repeatWeeks).getTime();
    if (occursAt > startAt) occurrences.push(occursAt);
  }
  return occurrences;
}
