import { describe, expect, it } from 'vitest';

import { listRunningTimers, listUrgentTimers } from '@/models/foalingTimers';
import { getGestationLength } from '@/models/pregnancy';
import { buildFoal, buildMare, buildReminder, toTimestamp } from '@test/builders';
import { flushPromises, startContext } from '@test/loadContext';

import {
  completeNewbornStep,
  recordBirth,
  recordStageTwo,
  saveFoalingTimes,
  undoBirth,
} from './foaling';
import { saveFoal } from './foals';

const bella = buildMare({
  reminders: [buildReminder({ firstAt: toTimestamp('2027-06-01T07:00') })],
});
const luna = buildMare({ name: 'Luna' });
const foalReference = { mareId: bella.id, pregnancyId: bella.pregnancies[0].id, foalId: 'foal-1' };

const startAt = (now, mares = [bella]) => startContext({ mares, now, tier: 'lifetime' });
const getPregnancy = (context) => context.store.getState().mares[0].pregnancies[0];

async function listPendingTimers(context) {
  await flushPromises();
  return context.services.notifier.listPendingTimers();
}

async function listPendingTitles(context) {
  await flushPromises();
  return context.services.notifier.getPending().map(({ title }) => title);
}

describe('recordStageTwo', () => {
  it('notifies at 10 and 20 minutes', async () => {
    const context = await startAt('2027-04-16T02:47');

    await recordStageTwo(context, bella.id);

    expect(await listPendingTimers(context)).toEqual([
      '02:57 Bella: 10 minutes of stage two',
      '03:07 Bella: call your vet now',
    ]);
  });

  it('names the deadline as a clock time in the 10-minute notice', async () => {
    const context = await startAt('2027-04-16T02:47');

    await recordStageTwo(context, bella.id);
    await flushPromises();

    expect(context.services.notifier.getPending()[0].body).toContain('Call at 03:07');
  });
});

describe('recordBirth', () => {
  it('cancels the other notifications of the pregnancy', async () => {
    const context = await startAt('2027-04-16T03:09');

    await recordBirth(context, bella.id, 'foaled');

    expect(await listPendingTitles(context)).toEqual([
      'Bella: is the foal standing?',
      'Bella: has the foal nursed?',
      'Bella: is the placenta out?',
      'Bella: Farrier',
    ]);
  });

  it('leaves only the placenta timer and custom reminders after a stillbirth', async () => {
    const context = await startAt('2027-04-16T03:09');

    await recordBirth(context, bella.id, 'stillborn');

    expect(await listPendingTitles(context)).toEqual([
      'Bella: is the placenta out?',
      'Bella: Farrier',
    ]);
  });

  it('uses absolute time across the clock change', async () => {
    const context = await startAt('2027-03-28T01:40');

    await recordBirth(context, bella.id, 'foaled');

    expect((await listPendingTimers(context))[0]).toBe('03:40 Bella: is the foal standing?');
  });

  it.each([
    [280, '2027-02-17T03:00', 279],
    [372, '2027-05-20T03:00', 371],
  ])('records a birth on day %i', async (_gestationDay, now, expectedElapsedDays) => {
    const context = await startAt(now);

    await recordBirth(context, bella.id, 'foaled');

    expect(getGestationLength(getPregnancy(context))).toBe(expectedElapsedDays);
  });

  it('keeps the time of the first of two calls', async () => {
    const context = await startAt('2027-04-16T03:09');

    await recordBirth(context, bella.id, 'foaled');
    context.services.clock.advanceBy(200);
    await recordBirth(context, bella.id, 'foaled');

    expect(getPregnancy(context).foalingSession.bornAt).toBe(toTimestamp('2027-04-16T03:09'));
  });

  it('has timers that stop 24 hours after the birth', async () => {
    const context = await startAt('2027-04-16T03:09');

    await recordBirth(context, bella.id, 'foaled');

    expect(
      listRunningTimers(context.store.getState().mares[0], toTimestamp('2027-04-17T03:09')),
    ).toEqual([]);
  });
});

describe('undoBirth', () => {
  it('continues stage two from its original start', async () => {
    const context = await startAt('2027-04-16T02:47');
    await recordStageTwo(context, bella.id);
    context.services.clock.advanceTo('2027-04-16T03:00');
    await recordBirth(context, bella.id, 'foaled');

    await undoBirth(context, bella.id);

    expect(await listPendingTimers(context)).toEqual(['03:07 Bella: call your vet now']);
  });
});

describe('two mares in one night', () => {
  async function startWithFirstBirth() {
    const context = await startAt('2027-04-16T01:00', [bella, luna]);
    await recordBirth(context, bella.id, 'foaled');
    context.services.clock.advanceTo('2027-04-16T03:00');
    return context;
  }

  it('leaves the timers of one when a step of the other is done', async () => {
    const context = await startWithFirstBirth();
    await recordBirth(context, luna.id, 'foaled');

    await completeNewbornStep(context, luna.id, 'placenta');

    expect((await listPendingTimers(context)).sort()).toEqual([
      '04:00 Bella: is the placenta out?',
      '04:00 Luna: is the foal standing?',
      '05:00 Luna: has the foal nursed?',
    ]);
  });

  it('ranks stage two above an overdue newborn step', async () => {
    const context = await startWithFirstBirth();

    await recordStageTwo(context, luna.id);

    const timers = listUrgentTimers(
      context.store.getState().mares,
      context.services.clock.getNow(),
    );
    expect(timers.map(({ mare }) => mare.name)).toEqual(['Luna', 'Bella']);
  });
});

describe('saveFoalingTimes', () => {
  it.each([
    [{ bornAt: '2027-04-16T04:01' }, 'future'],
    [{ bornAt: '2026-05-13T04:00' }, 'beforeBreeding'],
    [{ stageTwoAt: '2027-04-16T03:10', bornAt: '2027-04-16T03:09' }, 'beforeStageTwo'],
    [{ bornAt: '2027-04-16T03:09', standAt: '2027-04-16T03:08' }, 'beforeBirth'],
  ])('refuses %j as %s', async (localTimes, expectedCause) => {
    const context = await startAt('2027-04-16T04:00');
    const times = Object.entries(localTimes).map(([field, time]) => [field, toTimestamp(time)]);

    await expect(saveFoalingTimes(context, bella.id, Object.fromEntries(times))).rejects.toThrow(
      expectedCause,
    );
  });
});

describe('saveFoal', () => {
  const buildInput = (localTime) => ({
    ...buildFoal({ bornAt: toTimestamp(localTime) }),
    photo: null,
  });

  it('moves the timers with the birth time of the first foal only', async () => {
    const context = await startAt('2027-04-16T04:00');
    await recordBirth(context, bella.id, 'foaled');

    await saveFoal(context, foalReference, buildInput('2027-04-16T03:45'));
    await saveFoal(context, { ...foalReference, foalId: 'foal-2' }, buildInput('2027-04-16T03:55'));

    expect((await listPendingTimers(context))[0]).toBe('04:45 Bella: is the foal standing?');
  });
});
