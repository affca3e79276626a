import { removeById, updateById, upsertById } from '@/models/collections';
import { isExpiredReminder, MAX_REMINDERS_PER_MARE, type Reminder } from '@/models/reminders';
import type { AppContext } from '@/storage/appContext';

import { ActionError } from './errors';
import { assertBelowLimit, editMare } from './guards';

function editReminders(
  context: AppContext,
  mareId: string,
  update: (reminders: Reminder[]) => Reminder[],
): Promise<void> {
  return editMare(context, mareId, (mare) => ({ ...mare, reminders: update(mare.reminders) }));
}

/** Adds the reminder, or replaces the one that has `input.id`. */
export function saveReminder(
  context: AppContext,
  mareId: string,
  input: Omit<Reminder, 'id'> & { readonly id?: string },
): Promise<void> {
  const reminder = { ...input, id: input.id ?? context.services.createId() };
  return editReminders(context, mareId, (reminders) => {
    if (reminder.isActive && isExpiredReminder(reminder, context.services.clock.getNow())) {
      throw new ActionError(`firstAt ${reminder.firstAt} is in the past`, 'reminders.errors.past');
    }
    assertBelowLimit(removeById(reminders, reminder.id), MAX_REMINDERS_PER_MARE);
    return upsertById(reminders, reminder);
  });
}

export function setReminderActive(
  context: AppContext,
  mareId: string,
  reminderId: string,
  isActive: boolean,
): Promise<void> {
  return editReminders(context, mareId, (reminders) =>
    updateById(reminders, reminderId, (reminder) => ({ ...reminder, isActive })),
  );
}

export function deleteReminder(
  context: AppContext,
  mareId: string,
  reminderId: string,
): Promise<void> {
  return editReminders(context, mareId, (reminders) => removeById(reminders, reminderId));
}
