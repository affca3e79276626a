import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { addCalendarDays, HOUR_MS } from '@/models/dates';
import { getCurrentPregnancy } from '@/models/mare';
import { buildNotificationPlan } from '@/selectors/notifications/notificationPlan';
import { buildFoalingSession, buildMare, buildReminder, toTimestamp } from '@test/builders';
import { flushPromises, loadContext, startContext } from '@test/loadContext';

import { addBreeding, updateBreeding } from './breedings';
import { completeEvent } from './checkEvents';
import { ActionError } from './errors';
import { addMare, archiveMare, deleteMare, saveMareDetails, unarchiveMare } from './mares';
import { sendTestNotification, toggleAdvanceDay } from './notificationSettings';
import { endPregnancy, resumePregnancy } from './pregnancies';
import { saveReminder } from './reminders';
import { changeSettings } from './settings';
import { syncNotifications } from './syncNotifications';

const TODAY = '2026-08-22';

const sortById = (items) => [...items].sort((first, second) => first.id.localeCompare(second.id));
const getPending = (context) => sortById(context.services.notifier.getPending());
const getPlan = (context) =>
  sortById(buildNotificationPlan(context.store.getState(), context.services.clock.getNow()));

const OPERATIONS = {
  addMare: (context, _mare, number) =>
    addMare(context, {
      name: `Mare ${number}`,
      breedingDate: addCalendarDays(TODAY, -number),
      photo: null,
    }),
  renameMare: (context, mare, number) =>
    saveMareDetails(context, mare.id, {
      name: `Name ${number}`,
      breedType: 'standard',
      photo: null,
    }),
  addBreeding: (context, mare, number) =>
    addBreeding(context, mare.id, { date: addCalendarDays(TODAY, -number) }),
  editBreeding: (context, mare, number) =>
    updateBreeding(context, mare.id, {
      ...getCurrentPregnancy(mare).breedings.at(-1),
      date: addCalendarDays(TODAY, -number),
    }),
  completeEvent: (context, mare, number) =>
    completeEvent(
      context,
      { mareId: mare.id, eventId: getCurrentPregnancy(mare).events[number % 7].id },
      { doneDate: TODAY },
    ),
  addReminder: (context, mare) => saveReminder(context, mare.id, buildReminder({ repeatWeeks: 4 })),
  endPregnancy: (context, mare) =>
    endPregnancy(context, mare.id, { outcome: 'lost', endDate: TODAY }),
  resumePregnancy: (context, mare) => resumePregnancy(context, mare.id),
  archiveMare: (context, mare) => archiveMare(context, mare.id),
  unarchiveMare: (context, mare) => unarchiveMare(context, mare.id),
  deleteMare: (context, mare) => deleteMare(context, mare.id),
  toggleOffset: (context, _mare, number) => toggleAdvanceDay(context, [1, 3, 7, 14][number % 4]),
  changeLanguage: (context, _mare, number) =>
    changeSettings(context, { language: number % 2 ? 'cs' : 'en' }),
  async returnLater(context, _mare, number) {
    context.services.clock.advanceBy(number * HOUR_MS);
    context.services.device.emitForeground();
  },
};

/** Applies the operation to one of the mares. A refusal, such as for an archived mare, is valid. */
async function applyOperation(context, [operationName, number]) {
  const { mares } = context.store.getState();
  const runOperation = OPERATIONS[mares.length > 0 ? operationName : 'addMare'];
  await runOperation(context, mares[number % mares.length], number).catch((error) => {
    if (!(error instanceof ActionError)) throw error;
  });
  await flushPromises();
}

describe('syncNotifications', () => {
  it('keeps the pending list equal to the plan after any sequence of operations', async () => {
    const operation = fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.nat(360));
    const property = fc.asyncProperty(
      fc.array(operation, { minLength: 5, maxLength: 15 }),
      async (operations) => {
        const context = await startContext({ tier: 'lifetime', now: `${TODAY}T10:00` });
        for (const nextOperation of operations) {
          await applyOperation(context, nextOperation);

          expect(getPending(context)).toEqual(getPlan(context));
        }
      },
    );
    await fc.assert(property, { seed: 64, numRuns: 50 });
  });

  async function syncWithOneFailure() {
    const context = await loadContext({ mares: [buildMare()] });
    vi.spyOn(context.services.notifier, 'schedule').mockRejectedValueOnce(new Error('Injected'));
    await syncNotifications(context, 'all');
    return context;
  }

  it('schedules the others when one call fails', async () => {
    const context = await syncWithOneFailure();

    expect(getPending(context)).toHaveLength(getPlan(context).length - 1);
  });

  it('repeats a failed call in the next sync', async () => {
    const context = await syncWithOneFailure();

    await syncNotifications(context, 'changed');

    expect(getPending(context)).toEqual(getPlan(context));
  });

  it('does not fail the write that triggered it', async () => {
    const mare = buildMare();
    const context = await startContext({ mares: [mare] });
    vi.spyOn(context.services.notifier, 'schedule').mockRejectedValue(new Error('Injected'));

    await saveReminder(context, mare.id, buildReminder());

    expect(context.store.getState().mares[0].reminders).toHaveLength(1);
  });

  it('schedules everything again on return to the foreground', async () => {
    const context = await startContext({ mares: [buildMare()] });
    await context.services.notifier.cancelAll();

    context.services.device.emitForeground();
    await flushPromises();

    expect(getPending(context)).toEqual(getPlan(context));
  });

  it('does not cancel the test notification', async () => {
    const context = await startContext({ mares: [buildMare()] });
    await sendTestNotification(context);

    await syncNotifications(context, 'all');

    expect(await context.services.notifier.getPendingIds()).toContain('test');
  });

  it('does not cancel the delayed notification of an overdue timer', async () => {
    const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-04-16T02:00') });
    const context = await startContext({
      mares: [buildMare({ pregnancy: { foalingSession } })],
      now: '2027-04-16T02:00',
    });
    const { notifier, clock } = context.services;
    const undeliveredIds = await notifier.getPendingIds();
    vi.spyOn(notifier, 'getPendingIds').mockResolvedValue(undeliveredIds);
    const cancelSpy = vi.spyOn(notifier, 'cancel');

    clock.advanceTo('2027-04-16T02:25');
    await syncNotifications(context, 'all');

    expect(cancelSpy).not.toHaveBeenCalled();
  });
});
