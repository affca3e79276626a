import type { Translate } from '@/i18n/translator';
import type { Timestamp } from '@/models/dates';
import { listOccurrences, type Reminder } from '@/models/reminders';

export interface ReminderItem {
  readonly reminder: Reminder;
  /** `undefined` when the reminder is switched off, or was a one-off that has passed. */
  readonly nextAt: Timestamp | undefined;
}

/** Sorts `reminders` by their next occurrence; those without one come last. */
export function listReminderItems(reminders: readonly Reminder[], now: Timestamp): ReminderItem[] {
  const getSortKey = (item: ReminderItem): number => item.nextAt ?? Number.MAX_SAFE_INTEGER;
  return reminders
    .map((reminder) => ({ reminder, nextAt: listOccurrences(reminder, now, 1)[0] }))
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** A `repeatWeeks` of 0 or `undefined` means once. */
export function formatRepeat(t: Translate, repeatWeeks: number | undefined): string {
  if (!repeatWeeks) return t('reminders.once');
  return repeatWeeks === 1
    ? t('reminders.weekly')
    : t('reminders.everyWeeks', { count: repeatWeeks });
}
