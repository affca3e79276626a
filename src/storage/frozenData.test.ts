import { describe, expect, it } from 'vitest';

import { importArchive, readAllData } from '@test/backupArchives';
import { createFrozenServices, FROZEN_DATA, FROZEN_STORE, readFixture } from '@test/frozenData';
import { loadContext, reloadContext } from '@test/loadContext';

describe('a store of schema version 1', () => {
  it('opens with every record and photo', async () => {
    expect(await readAllData({ services: createFrozenServices() })).toMatchObject(FROZEN_DATA);
  });

  it('opens with its plan', async () => {
    const { store } = await reloadContext({ services: createFrozenServices() });

    expect(store.getState().entitlement).toMatchObject(FROZEN_STORE['foalward:entitlement']);
  });
});

describe('a backup of schema version 1', () => {
  it('imports with every record and photo', async () => {
    const context = await loadContext();

    await importArchive(context, readFixture('backup.zip'));

    expect(await readAllData(context)).toMatchObject(FROZEN_DATA);
  });
});
