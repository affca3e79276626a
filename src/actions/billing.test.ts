import { describe, expect, it, vi } from 'vitest';

import { createStoreBilling } from '@/adapters/storeBilling';
import { MINUTE_MS } from '@/models/dates';
import { getEditableMares, getMareLimit } from '@/models/entitlement';
import { ENTITLEMENT_KEY } from '@/storage/keys';
import { loadLog } from '@/storage/logStorage';
import { TEST_CODE_FOR_TWO_SLOTS } from '@dev/standIns/testSlotCode';
import { buildLogEntry, buildLogs, buildMare, buildReminder } from '@test/builders';
import { flushPromises, loadContext, reloadContext, startContext } from '@test/loadContext';

import {
  purchaseProduct,
  recordTransaction,
  redeemSlotCode,
  refreshEntitlement,
  restorePurchases,
} from './billing';
import { addBreeding } from './breedings';
import { completeEvent } from './checkEvents';
import { saveMareDetails } from './mares';
import { saveRisks } from './pregnancies';
import { saveReminder } from './reminders';
import { startBackgroundTasks } from './startup';
import { saveWallpaper } from './wallpaper';

const getEntitlement = (context) => context.store.getState().entitlement;

async function switchBillingMode(context, billing) {
  context.services.controls.setState({ billing });
  await flushPromises();
}

async function changeStoreTier(context, tier) {
  context.services.billing.setAccountTier(tier);
  await refreshEntitlement(context);
}

describe('purchaseProduct', () => {
  async function purchaseUntilTimeout(context, productId) {
    const outcome = purchaseProduct(context, productId);
    await flushPromises();
    context.services.clock.advanceBy(MINUTE_MS);
    return outcome;
  }

  it.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
    ['stall', 'timedOut'],
    ['unavailable', 'failed'],
  ])('in mode %s reports %s and leaves the entitlement', async (billing, expectedOutcome) => {
    const context = await startContext({ tier: 'monthly', standIns: { billing } });

    expect(await purchaseUntilTimeout(context, 'lifetime')).toBe(expectedOutcome);
    expect(getEntitlement(context).tier).toBe('monthly');
  });

  it('grants a purchase that succeeds after the timeout', async () => {
    const context = await startContext({ tier: 'monthly', standIns: { billing: 'stall' } });
    await purchaseUntilTimeout(context, 'extraSlot');

    await switchBillingMode(context, 'succeed');

    expect(getEntitlement(context).extraSlots).toBe(1);
  });

  it('grants a pending purchase when it is approved', async () => {
    const context = await startContext({ standIns: { billing: 'pending' } });
    await purchaseProduct(context, 'lifetime');

    await switchBillingMode(context, 'succeed');

    expect(getEntitlement(context).tier).toBe('lifetime');
  });

  it('counts a redelivered transaction once', async () => {
    const context = await loadContext({ tier: 'monthly' });
    const transaction = { id: 'transaction-1', productId: 'extraSlot' };

    await recordTransaction(context, transaction);
    await recordTransaction(context, transaction);

    expect(getEntitlement(context).extraSlots).toBe(1);
  });

  it('grants a slot that could not be saved on the next launch', async () => {
    const context = await loadContext({ tier: 'monthly' });
    context.services.disk.failWrites({ failureCount: 1 });
    await purchaseProduct(context, 'extraSlot');

    const nextContext = await reloadContext(context);
    startBackgroundTasks(nextContext);
    await flushPromises();

    expect(getEntitlement(nextContext).extraSlots).toBe(1);
  });

  it('does not sell a slot on the free tier', async () => {
    expect(await purchaseProduct(await loadContext(), 'extraSlot')).toBe('failed');
  });
});

describe('refreshEntitlement', () => {
  it('ignores an answer that is older than a purchase', async () => {
    const context = await loadContext({ tier: 'monthly' });
    const lateAnswer = flushPromises().then(() => ({ tier: 'free' }));
    vi.spyOn(context.services.billing, 'getEntitlements').mockReturnValue(lateAnswer);

    await Promise.all([refreshEntitlement(context), purchaseProduct(context, 'lifetime')]);

    expect(getEntitlement(context).tier).toBe('lifetime');
  });
});

describe('the production adapter', () => {
  it.each(['free', 'monthly'])('keeps tier %s through every store action', async (tier) => {
    const context = await loadContext({ tier });
    context.services.billing = createStoreBilling(undefined);

    await Promise.allSettled([
      refreshEntitlement(context),
      purchaseProduct(context, 'lifetime'),
      restorePurchases(context),
    ]);

    expect(getEntitlement(context).tier).toBe(tier);
  });
});

describe('restorePurchases after a reinstall', () => {
  async function reinstallAndRestore(context) {
    context.services.keyValueStore.entries.delete(ENTITLEMENT_KEY);
    const nextContext = await reloadContext(context);
    await restorePurchases(nextContext);
    return getEntitlement(nextContext);
  }

  it.each(['monthly', 'lifetime'])('brings back %s', async (tier) => {
    expect(await reinstallAndRestore(await loadContext({ tier }))).toMatchObject({ tier });
  });

  it('does not bring back slots', async () => {
    const context = await loadContext({ tier: 'monthly' });
    await purchaseProduct(context, 'extraSlot');

    expect(await reinstallAndRestore(context)).toMatchObject({ extraSlots: 0 });
  });
});

describe('redeemSlotCode', () => {
  it('adds the slots of a code once', async () => {
    const context = await loadContext({ tier: 'monthly' });

    await redeemSlotCode(context, TEST_CODE_FOR_TWO_SLOTS);
    await Promise.allSettled([redeemSlotCode(context, TEST_CODE_FOR_TWO_SLOTS.toLowerCase())]);

    expect(getMareLimit(getEntitlement(context))).toBe(4);
  });

  it('does not raise the limit of the free tier', async () => {
    const context = await loadContext();

    await redeemSlotCode(context, TEST_CODE_FOR_TWO_SLOTS);

    expect(getMareLimit(getEntitlement(context))).toBe(1);
  });
});

describe('a downgrade with 8 mares', () => {
  const mares = Array.from({ length: 8 }, (_, index) =>
    buildMare({ name: `Mare ${index}`, breedingDate: `2026-05-${20 - index}`, createdAt: index }),
  );
  const [readOnlyMare] = mares;
  const logs = buildLogs(readOnlyMare, [buildLogEntry('2026-08-01T08:00', { note: 'Calm' })]);

  async function loadDowngradedContext() {
    const context = await loadContext({ mares, logs, tier: 'lifetime' });
    await changeStoreTier(context, 'monthly');
    return context;
  }

  it('keeps the mares nearest to foaling editable', async () => {
    const context = await loadDowngradedContext();

    expect(getEditableMares(context.store.getState()).map(({ name }) => name)).toEqual([
      'Mare 7',
      'Mare 6',
    ]);
  });

  it('leaves every record identical after upgrading again', async () => {
    const context = await loadDowngradedContext();

    await purchaseProduct(context, 'lifetime');

    const nextContext = await reloadContext(context);
    await loadLog(nextContext, readOnlyMare.pregnancies[0].id);
    expect(nextContext.store.getState()).toMatchObject({ mares, logs });
  });

  const mareId = readOnlyMare.id;
  const eventId = readOnlyMare.pregnancies[0].events[0].id;

  it.each([
    [addBreeding, mareId, { date: '2026-06-01' }],
    [saveMareDetails, mareId, { name: 'Luna', breedType: 'standard', photo: null }],
    [saveRisks, mareId, { risks: ['twins'] }],
    [saveReminder, mareId, buildReminder()],
    [saveWallpaper, mareId, { wallpaperId: 'dawn', wallpaperPhoto: null }],
    [completeEvent, { mareId, eventId }, { doneDate: '2026-06-01' }],
  ])('makes %o refuse a read-only mare', async (runAction, target, input) => {
    const context = await loadDowngradedContext();

    await expect(runAction(context, target, input)).rejects.toThrow('overLimit');
  });
});
