import { describe, expect, it, vi } from 'vitest';

import { addCalendarDays } from '@/models/dates';
import { getNextEvent, scheduleEvents } from '@/models/eventSchedule';
import { createDefaultSettings } from '@/models/settings';
import {
  buildBreedings,
  buildFoalingSession,
  buildMare,
  buildReminder,
  toLocalTime,
  toTimestamp,
} from '@test/builders';

import { buildNotificationPlan } from './notificationPlan';

const ALL_OFFSETS = { advanceDays: [1, 3, 7, 14] };

function buildPlan(mares, now, settings = {}) {
  const data = { mares, settings: { ...createDefaultSettings('en'), ...settings } };
  return buildNotificationPlan(data, toTimestamp(now));
}

function listTimes(plan, titlePart) {
  return plan
    .filter(({ title }) => title.includes(titlePart))
    .map(({ fireAt }) => toLocalTime(fireAt))
    .sort();
}

/** On 2027-03-25 the first mare is in daily milk testing, and the others were bred later. */
function buildMares(mareCount, overrides = {}) {
  return Array.from({ length: mareCount }, (_, index) =>
    buildMare({
      name: `Mare ${index}`,
      breedingDate: addCalendarDays('2026-05-14', (index * 37) % 300),
      ...overrides,
    }),
  );
}

describe('buildNotificationPlan', () => {
  it('notifies at 09:00 at each offset before an event', () => {
    const plan = buildPlan([buildMare()], '2026-08-22T10:00');

    expect(listTimes(plan, 'Bella: EHV vaccine, month 5')).toEqual([
      '2026-10-03T09:00',
      '2026-10-09T09:00',
    ]);
  });

  it('skips a time that has passed', () => {
    const plan = buildPlan([buildMare()], '2026-10-03T09:00');

    expect(listTimes(plan, 'month 5')).toEqual(['2026-10-09T09:00']);
  });

  it('prefers the offsets of an event to the setting', () => {
    const mare = buildMare();
    mare.pregnancies[0].events[2].offsets = [14];

    expect(listTimes(buildPlan([mare], '2026-08-22T10:00'), 'month 5')).toEqual([
      '2026-09-26T09:00',
    ]);
  });

  it('notes a new month on the day that completes the last one', () => {
    const plan = buildPlan([buildMare()], '2026-08-22T10:00');

    expect(listTimes(plan, 'Bella is 4 months in foal')).toEqual(['2026-09-12T09:00']);
  });

  it('starts the daily milk reminder on day 310', () => {
    const plan = buildPlan([buildMare()], '2027-03-01T10:00');

    expect(listTimes(plan, 'Milk test today')[0]).toBe('2027-03-19T09:00');
  });

  it('ends the daily milk reminder on day 370', () => {
    const plan = buildPlan([buildMare()], '2027-05-01T10:00');

    expect(listTimes(plan, 'Milk test today').at(-1)).toBe('2027-05-18T09:00');
  });

  it('sends one milk reminder a day for all mares', () => {
    const plan = buildPlan([buildMare(), buildMare({ name: 'Luna' })], '2027-05-17T10:00');

    expect(plan.map(({ title }) => title)).toEqual(['Milk test today: Bella, Luna']);
  });

  it('omits monthly notes and milk reminders that are switched off', () => {
    const settings = { hasMonthlyNotes: false, hasMilkReminder: false };

    expect(buildPlan([buildMare()], '2027-04-01T10:00', settings)).toEqual([]);
  });

  it('announces the earliest opening after pasture breeding', () => {
    const mare = buildMare({
      pregnancy: { breedings: buildBreedings('2026-05-01', '2026-06-30') },
    });

    expect(listTimes(buildPlan([mare], '2027-01-09T10:00'), 'could open early')).toEqual([
      '2027-03-09T09:00',
      '2027-03-15T09:00',
    ]);
  });

  it('is empty for an archived mare', () => {
    const mare = buildMare({ isArchived: true, reminders: [buildReminder()] });

    expect(buildPlan([mare], '2026-08-22T10:00')).toEqual([]);
  });

  it('keeps only custom reminders after a loss', () => {
    const mare = buildMare({ pregnancy: { outcome: 'lost' }, reminders: [buildReminder()] });

    expect(buildPlan([mare], '2026-08-22T10:00').map(({ title }) => title)).toEqual([
      'Bella: Farrier',
    ]);
  });

  it('ends a repeating reminder with the notice at its first unscheduled occurrence', () => {
    const reminder = buildReminder({ firstAt: toTimestamp('2026-09-01T07:00'), repeatWeeks: 1 });
    const mare = buildMare({ pregnancy: { outcome: 'lost' }, reminders: [reminder] });

    expect(listTimes(buildPlan([mare], '2026-08-22T10:00'), 'Open the app')).toEqual([
      '2026-11-24T07:00',
    ]);
  });

  it.each(['Europe/Prague', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'stays at 09:00 across the clock changes of %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      const times = listTimes(buildPlan([buildMare()], '2026-05-14T10:00'), '');

      expect([...new Set(times.map((time) => time.slice(-5)))]).toEqual(['09:00']);
    },
  );

  it('gives each of 8 mares her next event while one is in daily milk testing', () => {
    const mares = buildMares(8);
    const nextEventIds = mares.map(
      (mare) => getNextEvent(scheduleEvents(mare.pregnancies[0]), '2027-03-26').id,
    );

    const plan = buildPlan(mares, '2027-03-25T08:00', ALL_OFFSETS);

    expect(plan.map(({ id }) => id.split(':')[1])).toEqual(expect.arrayContaining(nextEventIds));
  });

  it('gives every slot to timers before any other notification', () => {
    const foalingSession = buildFoalingSession({ stageTwoAt: toTimestamp('2027-03-25T08:00') });

    const plan = buildPlan(buildMares(40, { pregnancy: { foalingSession } }), '2027-03-25T08:00');

    expect(plan.map(({ channel }) => channel)).toEqual([...Array(62).fill('foaling'), 'reminders']);
  });
});

describe.each([1, 8, 100])('the plan for %i mares with all four offsets', (mareCount) => {
  const now = '2027-03-25T10:00';
  const mares = buildMares(mareCount);
  const plan = buildPlan(mares, now, ALL_OFFSETS);

  it('leaves one of the 56 routine slots for the test notification', () => {
    expect(plan).toHaveLength(55);
  });

  it('has nothing in the past', () => {
    expect(plan.filter(({ fireAt }) => fireAt <= toTimestamp(now))).toEqual([]);
  });

  it('has no duplicate', () => {
    expect(new Set(plan.map(({ title, fireAt }) => `${title}${fireAt}`)).size).toBe(plan.length);
  });

  it('has the "open the app" notice at the first omitted time', () => {
    const plannedIds = new Set(plan.map(({ id }) => id));
    const uncutPlans = mares.flatMap((mare) => [
      buildPlan([mare], now, { ...ALL_OFFSETS, hasMilkReminder: false }),
      buildPlan([mare], now, { advanceDays: [], hasMonthlyNotes: false }),
    ]);
    const omitted = uncutPlans.flat().filter(({ id }) => !plannedIds.has(id));

    expect(listTimes(plan, 'Open the app')).toEqual([listTimes(omitted, '')[0]]);
  });
});
