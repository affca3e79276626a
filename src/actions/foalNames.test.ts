import { describe, expect, it, vi } from 'vitest';

import { flushPromises, loadContext } from '@test/loadContext';
import { buildNameRequest } from '@test/nameBuilders';

import { suggestNames, toggleShortlistedName } from './foalNames';

const FULL_SHORTLIST = Array.from({ length: 50 }, (_, index) => `Name ${index}`);

describe('suggestNames', () => {
  it('refuses the free plan', async () => {
    const context = await loadContext({ tier: 'free' });

    await expect(suggestNames(context, buildNameRequest())).rejects.toThrow('requires a paid tier');
  });

  it('suggests names when the prefix cannot be saved', async () => {
    const context = await loadContext({ tier: 'lifetime' });
    context.services.disk.failWrites();

    const names = await suggestNames(context, buildNameRequest({ prefix: 'Willow Brook' }));

    expect(names).toEqual(['Willow Brook Bessa']);
  });

  it('rejects after 8 seconds when the service never settles', async () => {
    const context = await loadContext({ tier: 'lifetime' });
    vi.spyOn(context.services.nameService, 'suggestNames').mockReturnValue(new Promise(() => {}));
    const result = suggestNames(context, buildNameRequest());
    await flushPromises();

    context.services.clock.advanceBy(8000);

    await expect(result).rejects.toThrow('timeoutMs 8000');
  });
});

describe('toggleShortlistedName', () => {
  it('refuses a 51st name', async () => {
    const context = await loadContext({
      tier: 'lifetime',
      settings: { shortlistedNames: FULL_SHORTLIST },
    });

    await expect(toggleShortlistedName(context, 'Bonita')).rejects.toThrow('limit 50');
  });

  it('removes a name from a full shortlist', async () => {
    const context = await loadContext({
      tier: 'lifetime',
      settings: { shortlistedNames: FULL_SHORTLIST },
    });

    await toggleShortlistedName(context, 'Name 0');

    expect(context.store.getState().settings.shortlistedNames).toHaveLength(49);
  });
});
