import { describe, expect, it } from 'vitest';

import { buildPregnancy, toTimestamp } from '@test/builders';

import { getEventStatus, getNextEvent, scheduleEvents } from './eventSchedule';

const pregnancy = buildPregnancy({ breedingDate: '2026-05-14' });
const events = scheduleEvents(pregnancy);
const findEvent = (templateKey) => events.find((event) => event.templateKey === templateKey);

describe('scheduleEvents', () => {
  it('dates the default events from the breeding date', () => {
    expect(events.map((event) => [event.templateKey, event.dueDate])).toEqual([
      ['firstCheck', '2026-05-27'],
      ['secondCheck', '2026-06-27'],
      ['ehvMonth5', '2026-10-10'],
      ['ehvMonth7', '2026-12-09'],
      ['ehvMonth9', '2027-02-07'],
      ['milkTesting', '2027-03-19'],
      ['windowStart', '2027-03-29'],
    ]);
  });

  it('ends the first check on day 16', () => {
    expect(findEvent('firstCheck').lastDate).toBe('2026-05-29');
  });

  it('returns no events without a breeding date', () => {
    expect(scheduleEvents(buildPregnancy({ breedings: [] }))).toEqual([]);
  });
});

describe('getNextEvent', () => {
  it('keeps an event until its last day', () => {
    expect(getNextEvent(events, '2026-05-29').templateKey).toBe('firstCheck');
  });

  it('skips a past event', () => {
    expect(getNextEvent(events, '2026-05-30').templateKey).toBe('secondCheck');
  });

  it('skips a done event', () => {
    const [firstEvent, ...laterEvents] = events;
    const doneEvent = { ...firstEvent, doneDate: '2026-05-27' };

    expect(getNextEvent([doneEvent, ...laterEvents], '2026-05-27').templateKey).toBe('secondCheck');
  });
});

describe('getEventStatus', () => {
  it.each([
    ['2026-10-10', 'upcoming'],
    ['2026-10-11', 'overdue'],
    ['2026-10-24', 'overdue'],
    ['2026-10-25', 'notRecorded'],
  ])('on %s reports a visit due on 2026-10-10 as %s', (today, expectedStatus) => {
    expect(getEventStatus(findEvent('ehvMonth5'), pregnancy, today)).toBe(expectedStatus);
  });

  it('reports a visit that passed before the mare was added as not recorded', () => {
    const addedLate = { ...pregnancy, createdAt: toTimestamp('2026-10-12T08:00') };

    expect(getEventStatus(findEvent('ehvMonth5'), addedLate, '2026-10-12')).toBe('notRecorded');
  });

  it('does not report the window start as overdue', () => {
    expect(getEventStatus(findEvent('windowStart'), pregnancy, '2027-04-01')).toBe('started');
  });
});
