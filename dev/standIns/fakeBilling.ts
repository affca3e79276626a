import { verifySlotCode } from '@/adapters/slotCodes';
import { type Tier, TIERS } from '@/models/entitlement';
import type { Product, ProductId, Transaction } from '@/models/purchases';
import type { Billing } from '@/services/billing';
import type { Services } from '@/services/services';
import { readValue } from '@/storage/storedValues';
import * as v from 'valibot';

import { STORE_ACCOUNT_KEY } from '../sampleData/seed';
import type { StandInControls, StandInSettings } from '../standInControls';
import { TEST_PUBLIC_KEY } from './testSlotCode';

const PRODUCTS: Product[] = [
  { id: 'lifetime', price: '€39.99' },
  { id: 'monthly', price: '€2.99' },
  { id: 'extraSlot', price: '€4.99' },
];

/** A stalled or pending call continues when `controls.billing` changes to another mode. */
export function createFakeBilling(
  controls: StandInControls,
  { keyValueStore, createId }: Pick<Services, 'keyValueStore' | 'createId'>,
): Billing {
  const unfinishedTransactions = new Map<string, Transaction>();
  let transactionListener: ((transaction: Transaction) => void) | undefined;

  async function waitWhileMode(mode: StandInSettings['billing']): Promise<void> {
    if (controls.getState().billing !== mode) return;
    await new Promise<void>((resolve) => {
      const unsubscribe = controls.subscribe(({ billing }) => {
        if (billing === mode) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function connectToStore(): Promise<void> {
    await waitWhileMode('stall');
    if (controls.getState().billing === 'unavailable') throw new Error('billing is "unavailable"');
  }

  async function readAccountTier(): Promise<Tier> {
    await connectToStore();
    return (await readValue(keyValueStore, STORE_ACCOUNT_KEY, v.picklist(TIERS))) ?? 'free';
  }

  async function chargeAccount(productId: ProductId): Promise<Transaction> {
    if (productId !== 'extraSlot') {
      await keyValueStore.setItem(STORE_ACCOUNT_KEY, JSON.stringify(productId));
    }
    const transaction = { id: createId(), productId };
    unfinishedTransactions.set(transaction.id, transaction);
    return transaction;
  }

  async function completeAfterApproval(productId: ProductId): Promise<void> {
    await waitWhileMode('pending');
    if (controls.getState().billing !== 'succeed') return;
    const transaction = await chargeAccount(productId);
    transactionListener?.(transaction);
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },

    async purchase(productId) {
      await connectToStore();
      switch (controls.getState().billing) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'fail':
          throw new Error(`Purchase of ${productId} failed: billing is "fail"`);
        case 'pending':
          void completeAfterApproval(productId);
          return { status: 'pending' };
        default:
          return { status: 'purchased', transaction: await chargeAccount(productId) };
      }
    },

    restore: async () =>
      (await readAccountTier()) === 'monthly' ? [{ id: createId(), productId: 'monthly' }] : [],
    getEntitlements: async () => ({ tier: await readAccountTier() }),
    redeemCode: async (code) => verifySlotCode(code, TEST_PUBLIC_KEY),

    addTransactionListener(listener) {
      transactionListener = listener;
      unfinishedTransactions.forEach((transaction) => listener(transaction));
      return () => {
        transactionListener = undefined;
      };
    },

    finishTransaction: async (transactionId) => void unfinishedTransactions.delete(transactionId),
  };
}
