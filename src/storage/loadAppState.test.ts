import { describe, expect, it } from 'vitest';

import { SEED_GENERATION } from '@dev/sampleData/seed';
import { buildFoaledPregnancy, buildMare, buildPregnancy } from '@test/builders';
import { createFakeServices } from '@test/fakes/fakeServices';
import { loadContext, reloadContext } from '@test/loadContext';

import { getLogKey, getMareKey, getSettingsKey, MANIFEST_KEY } from './keys';
import { updateLog } from './logStorage';
import { updateSettings } from './settingsStorage';

const bella = buildMare({ name: 'Bella' });
const luna = buildMare({ name: 'Luna' });

function loadWithValue(key, value) {
  const services = createFakeServices({ mares: [bella, luna] });
  if (value === undefined) services.keyValueStore.entries.delete(key);
  else services.keyValueStore.entries.set(key, value);
  return reloadContext({ services });
}

describe('loadAppState', () => {
  it.each(['{"id":', '{"id":"x"}', 'null', ''])(
    'opens the other mares when the value of one is "%s"',
    async (corruptValue) => {
      const context = await loadWithValue(getMareKey(SEED_GENERATION, bella.id), corruptValue);

      expect(context.store.getState()).toMatchObject({
        mares: [luna],
        unreadableKeys: [getMareKey(SEED_GENERATION, bella.id)],
      });
    },
  );

  it('does not overwrite unreadable settings', async () => {
    const context = await loadWithValue(getSettingsKey(SEED_GENERATION), '{');

    await expect(updateSettings(context, () => ({ language: 'cs' }))).rejects.toThrow('refused');
  });

  it('does not overwrite an unreadable log', async () => {
    const pregnancyId = bella.pregnancies[0].id;
    const context = await loadWithValue(getLogKey(SEED_GENERATION, pregnancyId), '[{');

    await expect(updateLog(context, pregnancyId, () => [])).rejects.toThrow('unreadable');
  });

  it.each([
    ['corrupt', '{', 'unreadable'],
    ['missing beside records', undefined, 'unreadable'],
    ['from a newer version', '{"schemaVersion":2,"generation":"seed"}', 'newerSchema'],
  ])('reports a manifest that is %s', async (_description, value, expectedStatus) => {
    const context = await loadWithValue(MANIFEST_KEY, value);

    expect(context.store.getState().loadStatus).toBe(expectedStatus);
  });

  it('reads no log', async () => {
    const ongoingPregnancy = buildPregnancy({ breedingDate: '2027-05-01' });
    const mare = buildMare({ pregnancies: [buildFoaledPregnancy(), ongoingPregnancy] });

    const { services } = await loadContext({ mares: [mare] });

    expect(services.keyValueStore.readKeys.filter((key) => key.includes(':log:'))).toEqual([]);
  });
});
