import type { Tier } from '@/models/entitlement';
import type { Product, ProductId, SlotCodeResult, Transaction } from '@/models/purchases';

type PurchaseResult =
  | { readonly status: 'purchased'; readonly transaction: Transaction }
  | { readonly status: 'cancelled' }
  /** Awaits approval or payment. The transaction listener delivers it when it completes. */
  | { readonly status: 'pending' };

/** Every method that needs the app store rejects when the store cannot be reached. */
export interface Billing {
  readonly getProducts: () => Promise<Product[]>;
  readonly purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** Returns active subscriptions only. */
  readonly restore: () => Promise<(Transaction & { readonly productId: 'monthly' })[]>;
  /** Returns the tier that the store account holds now. The store does not know about slots. */
  readonly getEntitlements: () => Promise<{ readonly tier: Tier }>;
  /** Verifies a code from support without a network. */
  readonly redeemCode: (code: string) => Promise<SlotCodeResult>;
  /** Delivers late and unfinished transactions. Returns an unsubscribe function. */
  readonly addTransactionListener: (listener: (transaction: Transaction) => void) => () => void;
  /** Tells the store that the purchase is recorded, so that it is not delivered or refunded later. */
  readonly finishTransaction: (transactionId: string) => Promise<void>;
}
