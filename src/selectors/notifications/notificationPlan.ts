import { getTranslator } from '@/i18n/translator';
import type { AppData } from '@/models/appData';
import type { Timestamp } from '@/models/dates';
import {
  MAX_PENDING_NOTIFICATIONS,
  MAX_ROUTINE_NOTIFICATIONS,
  type PlannedNotification,
} from '@/models/notifications';

import { type Candidate, compareByFireTime } from './candidate';
import { listMilkCandidates } from './milkCandidates';
import { listPregnancyCandidates } from './pregnancyCandidates';
import { listReminderCandidates } from './reminderCandidates';
import { listTimerCandidates } from './timerCandidates';

/** One slot for the test notification and one for the "open the app" notice. */
const RESERVED_SLOT_COUNT = 2;

type PlanInput = Pick<AppData, 'mares' | 'settings'>;

function listCandidates({ mares, settings }: PlanInput, now: Timestamp): Candidate[] {
  const activeMares = mares.filter((mare) => !mare.isArchived);
  return [
    ...listTimerCandidates(activeMares, now).filter(({ fireAt }) => fireAt > now),
    ...activeMares.flatMap((mare) => listPregnancyCandidates(mare, settings, now)),
    ...activeMares.flatMap((mare) => listReminderCandidates(mare, now)),
    ...(settings.hasMilkReminder ? listMilkCandidates(activeMares, now) : []),
  ];
}

function createOpenAppNotice(fireAt: Timestamp): Candidate {
  return {
    id: 'open-app',
    fireAt,
    priority: 'later',
    target: { screen: 'today' },
    getText: ({ t }) => ({
      title: t('notifications.openApp.title'),
      body: t('notifications.openApp.body'),
    }),
  };
}

/** Fills the slots by priority, then by time, and adds a notice at the first omitted time. */
function allocateSlots(candidates: readonly Candidate[]): Candidate[] {
  const listByPriority = (priority: Candidate['priority']): Candidate[] =>
    candidates.filter((candidate) => candidate.priority === priority).sort(compareByFireTime);

  const timers = listByPriority('timer');
  const ranked = [...timers, ...listByPriority('next'), ...listByPriority('later')];
  const slotCount =
    Math.min(MAX_PENDING_NOTIFICATIONS, MAX_ROUTINE_NOTIFICATIONS + timers.length) -
    RESERVED_SLOT_COUNT;

  const selected = ranked.slice(0, slotCount);
  const omitted = [...ranked.slice(slotCount), ...listByPriority('beyondHorizon')];
  if (omitted.length === 0) return selected;
  const firstOmittedAt = omitted.reduce((time, { fireAt }) => Math.min(time, fireAt), Infinity);
  return [...selected, createOpenAppNotice(firstOmittedAt)];
}

/** Returns every notification that should be pending at `now`, in order of priority. */
export function buildNotificationPlan(data: PlanInput, now: Timestamp): PlannedNotification[] {
  const translator = getTranslator(data.settings.language);
  return allocateSlots(listCandidates(data, now)).map((candidate) => ({
    id: candidate.id,
    fireAt: candidate.fireAt,
    channel: candidate.priority === 'timer' ? 'foaling' : 'reminders',
    target: candidate.target,
    ...candidate.getText(translator),
  }));
}
