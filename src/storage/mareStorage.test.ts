import { describe, expect, it } from 'vitest';

import { buildMare, buildReminder } from '@test/builders';
import { loadContext, reloadContext } from '@test/loadContext';

import { updateMare, updateMareOptimistically } from './mareStorage';

const mare = buildMare({ name: 'Bella' });
const renameMare = (current) => ({ ...current, name: 'Luna' });
const getMare = (context) => context.store.getState().mares[0];

async function loadWithFullDisk() {
  const context = await loadContext({ mares: [mare] });
  context.services.disk.failWrites();
  return context;
}

describe('updateMare', () => {
  it('leaves the store unchanged when the write fails', async () => {
    const context = await loadWithFullDisk();

    await Promise.allSettled([updateMare(context, mare.id, renameMare)]);

    expect(getMare(context).name).toBe('Bella');
  });

  it('refuses a record that would fail validation on the next start', async () => {
    const context = await loadContext({ mares: [mare] });

    await expect(updateMare(context, mare.id, () => ({ ...mare, name: '' }))).rejects.toThrow(
      'length',
    );
  });

  it('refuses a record that Android could not read back', async () => {
    const context = await loadContext({ mares: [mare] });
    const reminders = Array(10_000).fill(buildReminder({ title: 'ž'.repeat(80) }));

    await expect(updateMare(context, mare.id, () => ({ ...mare, reminders }))).rejects.toThrow(
      'exceeds 1900000 bytes',
    );
  });
});

describe('updateMareOptimistically', () => {
  it('changes the store although the write fails', async () => {
    const context = await loadWithFullDisk();

    await updateMareOptimistically(context, mare.id, renameMare);

    expect(context.store.getState()).toMatchObject({
      mares: [{ name: 'Luna' }],
      unsavedMareIds: [mare.id],
    });
  });

  it('retries until the write succeeds', async () => {
    const context = await loadWithFullDisk();
    await updateMareOptimistically(context, mare.id, renameMare);

    context.services.disk.allowWrites();
    context.services.clock.advanceBy(5000);
    await context.enqueueWrite(async () => {});

    expect(getMare(await reloadContext(context)).name).toBe('Luna');
  });

  it('keeps both changes when it overtakes a write in progress', async () => {
    const context = await loadContext({ mares: [mare] });
    const slowWrite = updateMare(context, mare.id, renameMare);
    await Promise.resolve();

    await updateMareOptimistically(context, mare.id, (current) => ({
      ...current,
      vetPhone: '601',
    }));
    await slowWrite;

    expect(getMare(await reloadContext(context))).toMatchObject({ name: 'Luna', vetPhone: '601' });
  });
});
