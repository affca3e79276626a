import type { Billing } from '@/services/billing';

import { verifySlotCode } from './slotCodes';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('This build has no app store connection'));
}

/**
 * The production adapter. It has no store connection: it reports the store as unavailable, so the
 * stored entitlement stays in force and nothing is granted. Slot codes work without a store.
 */
export function createStoreBilling(slotCodePublicKey: string | undefined): Billing {
  return {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getEntitlements: rejectAsUnavailable,
    finishTransaction: rejectAsUnavailable,
    addTransactionListener: () => () => undefined,
    redeemCode: async (code) => verifySlotCode(code, slotCodePublicKey),
  };
}
