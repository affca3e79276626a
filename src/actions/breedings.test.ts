import { describe, expect, it } from 'vitest';

import { scheduleEvents } from '@/models/eventSchedule';
import { buildFoaledPregnancy, buildMare } from '@test/builders';
import { loadContext } from '@test/loadContext';

import { addBreeding, deleteBreeding, updateBreeding } from './breedings';
import { completeEvent, undoEventCompletion } from './checkEvents';

const getPregnancies = (context) => context.store.getState().mares[0].pregnancies;

function listFirstChecks(context) {
  return scheduleEvents(getPregnancies(context).at(-1))
    .filter((event) => event.templateKey === 'firstCheck')
    .map((event) => (event.doneDate ? `done ${event.doneDate}` : `due ${event.dueDate}`));
}

describe('a change of the last breeding date', () => {
  const mare = buildMare({ breedingDate: '2026-05-14' });
  const firstCheck = { mareId: mare.id, eventId: mare.pregnancies[0].events[0].id };
  const loadMare = () => loadContext({ mares: [mare], tier: 'lifetime', now: '2026-06-10T10:00' });

  async function loadRebredMare() {
    const context = await loadMare();
    await completeEvent(context, firstCheck, { doneDate: '2026-05-28' });
    await addBreeding(context, mare.id, { date: '2026-06-04' });
    return context;
  }

  it('moves pending events when a breeding is edited', async () => {
    const context = await loadMare();

    await updateBreeding(context, mare.id, {
      ...mare.pregnancies[0].breedings[0],
      date: '2026-05-16',
    });

    expect(listFirstChecks(context)).toEqual(['due 2026-05-29']);
  });

  it('does not occur when an earlier breeding is added', async () => {
    const context = await loadMare();

    await addBreeding(context, mare.id, { date: '2026-05-12' });

    expect(listFirstChecks(context)).toEqual(['due 2026-05-27']);
  });

  it('keeps a done event and adds a repeat of it', async () => {
    const context = await loadRebredMare();

    expect(listFirstChecks(context)).toEqual(['done 2026-05-28', 'due 2026-06-17']);
  });

  it('adds one repeat for several new breedings', async () => {
    const context = await loadRebredMare();

    await addBreeding(context, mare.id, { date: '2026-06-06' });

    expect(listFirstChecks(context)).toEqual(['done 2026-05-28', 'due 2026-06-19']);
  });

  it('removes the repeat when the later breeding is deleted', async () => {
    const context = await loadRebredMare();

    await deleteBreeding(context, mare.id, getPregnancies(context)[0].breedings[1].id);

    expect(listFirstChecks(context)).toEqual(['done 2026-05-28']);
  });

  it('leaves one pending event when the original is undone', async () => {
    const context = await loadRebredMare();

    await undoEventCompletion(context, firstCheck);

    expect(listFirstChecks(context)).toEqual(['due 2026-06-17']);
  });
});

describe('a breeding 10 days after foaling', () => {
  const foaledPregnancy = buildFoaledPregnancy({
    birthDate: '2027-04-16',
    sire: 'Cassini',
    risks: ['twins'],
    completedChecklistKeys: ['scissors'],
  });
  const mare = buildMare({ pregnancies: [foaledPregnancy] });

  async function loadRebredMare() {
    const context = await loadContext({ mares: [mare], now: '2027-04-26T18:00' });
    await addBreeding(context, mare.id, { date: '2027-04-26', sire: 'Quidam' });
    return context;
  }

  it('schedules new scans and EHV doses', async () => {
    const events = scheduleEvents(getPregnancies(await loadRebredMare())[1]);

    expect(events.slice(0, 5).map((event) => event.dueDate)).toEqual([
      '2027-05-09',
      '2027-06-09',
      '2027-09-22',
      '2027-11-21',
      '2028-01-20',
    ]);
  });

  it('starts with its own sire, risks and checklist', async () => {
    expect(getPregnancies(await loadRebredMare())[1]).toMatchObject({
      sire: 'Quidam',
      risks: [],
      completedChecklistKeys: [],
    });
  });

  it('leaves the earlier pregnancy, with its foal and sire, unchanged', async () => {
    expect(getPregnancies(await loadRebredMare())[0]).toEqual(foaledPregnancy);
  });

  it('is reverted by deleting the breeding', async () => {
    const context = await loadRebredMare();

    await deleteBreeding(context, mare.id, getPregnancies(context)[1].breedings[0].id);

    expect(getPregnancies(context)).toEqual([foaledPregnancy]);
  });
});

describe('addBreeding', () => {
  it('refuses a future date', async () => {
    const mare = buildMare();
    const context = await loadContext({ mares: [mare], now: '2026-06-10T10:00' });

    await expect(addBreeding(context, mare.id, { date: '2026-06-11' })).rejects.toThrow('future');
  });
});
