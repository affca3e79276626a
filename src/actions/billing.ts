import { MINUTE_MS, SECOND_MS } from '@/models/dates';
import {
  applySlotGrant,
  applyTransaction,
  getProductAvailability,
  type Product,
  type ProductId,
  raiseTier,
  type Transaction,
} from '@/models/purchases';
import type { AppContext } from '@/storage/appContext';
import { updateEntitlement } from '@/storage/entitlementStorage';

import { ActionError } from './errors';
import { applyTimeout, TimeoutError } from './timeout';

const STORE_QUERY_TIMEOUT_MS = 10 * SECOND_MS;

/** A purchase or a restore can include signing in to the store. */
const STORE_DIALOG_TIMEOUT_MS = MINUTE_MS;

export type PurchaseOutcome =
  'purchased' | 'cancelled' | 'pending' | 'failed' | 'timedOut' | 'notSaved';

export function loadProducts({ services: { billing, clock } }: AppContext): Promise<Product[]> {
  return applyTimeout(clock, STORE_QUERY_TIMEOUT_MS, billing.getProducts());
}

/** Finishes `transaction` only after it is stored, so that the store redelivers an unsaved one. */
export async function recordTransaction(
  context: AppContext,
  transaction: Transaction,
): Promise<'purchased' | 'notSaved'> {
  try {
    await updateEntitlement(context, (entitlement) => applyTransaction(entitlement, transaction));
  } catch {
    return 'notSaved';
  }
  await Promise.allSettled([context.services.billing.finishTransaction(transaction.id)]);
  return 'purchased';
}

/** Never rejects. A purchase that completes after the timeout is still recorded. */
export async function purchaseProduct(
  context: AppContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const { billing, clock } = context.services;
  const { tier } = context.store.getState().entitlement;
  if (getProductAvailability(tier, productId) !== 'available') return 'failed';

  const outcome = billing
    .purchase(productId)
    .then<PurchaseOutcome>((result) =>
      result.status === 'purchased'
        ? recordTransaction(context, result.transaction)
        : result.status,
    );
  try {
    return await applyTimeout(clock, STORE_DIALOG_TIMEOUT_MS, outcome);
  } catch (error) {
    return error instanceof TimeoutError ? 'timedOut' : 'failed';
  }
}

/** Adopts the store's tier. Only an answer can lower the tier, never an error or a stall. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const entitlementAtRequest = context.store.getState().entitlement;
  const { tier } = await context.services.billing.getEntitlements();
  if (tier === entitlementAtRequest.tier) return;
  // A purchase that was recorded during the request is newer than this answer.
  await updateEntitlement(context, (entitlement) =>
    entitlement === entitlementAtRequest ? { ...entitlement, tier } : entitlement,
  );
}

/** Restores a subscription, then a lifetime plan. Slots come back only by code. */
export async function restorePurchases(context: AppContext): Promise<void> {
  const { billing, clock } = context.services;
  const subscriptions = await applyTimeout(clock, STORE_DIALOG_TIMEOUT_MS, billing.restore());
  const { tier } = await applyTimeout(clock, STORE_QUERY_TIMEOUT_MS, billing.getEntitlements());
  if (subscriptions.length === 0 && tier === 'free') {
    throw new ActionError('The store account has tier free', 'plans.restore.nothingFound');
  }
  await updateEntitlement(context, (entitlement) =>
    subscriptions.reduce(applyTransaction, raiseTier(entitlement, tier)),
  );
}

export async function redeemSlotCode(context: AppContext, code: string): Promise<void> {
  const result = await context.services.billing.redeemCode(code);
  if (result.status !== 'valid') {
    throw new ActionError(
      `Slot code status is ${result.status}`,
      `plans.code.errors.${result.status}`,
    );
  }
  await updateEntitlement(context, (entitlement) => {
    if (entitlement.slotCodes.includes(result.serial)) {
      throw new ActionError(`Serial ${result.serial} is redeemed`, 'plans.code.errors.redeemed');
    }
    return applySlotGrant(entitlement, result);
  });
}
