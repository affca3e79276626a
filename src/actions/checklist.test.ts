import { describe, expect, it } from 'vitest';

import { buildFoaledPregnancy, buildMare, buildPregnancy } from '@test/builders';
import { loadContext } from '@test/loadContext';

import { saveChecklistItem } from './checklist';

const listCompletedKeys = (context) =>
  context.store
    .getState()
    .mares[0].pregnancies.map((pregnancy) => pregnancy.completedChecklistKeys);

describe('saveChecklistItem', () => {
  it('changes only the current pregnancy', async () => {
    const mare = buildMare({
      pregnancies: [buildFoaledPregnancy(), buildPregnancy({ breedingDate: '2027-05-20' })],
    });
    const context = await loadContext({ mares: [mare], now: '2027-06-01T10:00' });

    await saveChecklistItem(context, mare.id, { key: 'straw', isDone: true });

    expect(listCompletedKeys(context)).toEqual([[], ['straw']]);
  });

  it('stores each key of concurrent calls once', async () => {
    const mare = buildMare();
    const context = await loadContext({ mares: [mare] });

    await Promise.all(
      ['straw', 'straw', 'towels'].map((key) =>
        saveChecklistItem(context, mare.id, { key, isDone: true }),
      ),
    );

    expect(listCompletedKeys(context)).toEqual([['straw', 'towels']]);
  });

  it('refuses an archived mare', async () => {
    const mare = buildMare({ isArchived: true });
    const context = await loadContext({ mares: [mare] });

    await expect(
      saveChecklistItem(context, mare.id, { key: 'straw', isDone: true }),
    ).rejects.toThrow('is archived');
  });
});
