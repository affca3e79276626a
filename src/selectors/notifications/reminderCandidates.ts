import type { Timestamp } from '@/models/dates';
import type { Mare } from '@/models/mare';
import { listOccurrences } from '@/models/reminders';

import { formatRepeat } from '../reminders';
import type { Candidate } from './candidate';

/** The system has no every-N-weeks trigger, so this many occurrences are scheduled one by one. */
const SCHEDULED_OCCURRENCE_COUNT = 12;

function getPriority(occurrenceIndex: number): Candidate['priority'] {
  if (occurrenceIndex === 0) return 'next';
  return occurrenceIndex < SCHEDULED_OCCURRENCE_COUNT ? 'later' : 'beyondHorizon';
}

export function listReminderCandidates(mare: Mare, now: Timestamp): Candidate[] {
  return mare.reminders.flatMap((reminder) =>
    listOccurrences(reminder, now, SCHEDULED_OCCURRENCE_COUNT + 1).map(
      (fireAt, index): Candidate => ({
        id: `reminder:${reminder.id}:${fireAt}`,
        fireAt,
        priority: getPriority(index),
        target: { screen: 'reminders', mareId: mare.id },
        getText: ({ t }) => ({
          title: `${mare.name}: ${reminder.title}`,
          body: t('notifications.reminderBody', { repeat: formatRepeat(t, reminder.repeatWeeks) }),
        }),
      }),
    ),
  );
}
