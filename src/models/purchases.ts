import { type Entitlement, type Tier, TIERS } from './entitlement';

export const PRODUCT_IDS = ['lifetime', 'monthly', 'extraSlot'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  readonly id: ProductId;
  /** Formatted by the store, with its currency. */
  readonly price: string;
}

export interface Transaction {
  readonly id: string;
  readonly productId: ProductId;
}

export interface SlotGrant {
  readonly serial: string;
  readonly slotCount: number;
}

export type SlotCodeResult =
  | ({ readonly status: 'valid' } & SlotGrant)
  | { readonly status: 'noPublicKey' | 'invalidCharacter' | 'invalidLength' | 'invalidSignature' };

export type ProductAvailability = 'available' | 'owned' | 'notNeeded' | 'needsMonthly';

export function getProductAvailability(tier: Tier, productId: ProductId): ProductAvailability {
  if (tier === productId) return 'owned';
  if (tier === 'lifetime') return 'notNeeded';
  return productId === 'extraSlot' && tier === 'free' ? 'needsMonthly' : 'available';
}

export function raiseTier(entitlement: Entitlement, tier: Tier): Entitlement {
  const isHigher = TIERS.indexOf(tier) > TIERS.indexOf(entitlement.tier);
  return isHigher ? { ...entitlement, tier } : entitlement;
}

/** Idempotent, because a store can deliver the same transaction more than once. */
export function applyTransaction(entitlement: Entitlement, transaction: Transaction): Entitlement {
  if (transaction.productId !== 'extraSlot') return raiseTier(entitlement, transaction.productId);
  if (entitlement.slotTransactionIds.includes(transaction.id)) return entitlement;
  return {
    ...entitlement,
    extraSlots: entitlement.extraSlots + 1,
    slotTransactionIds: [...entitlement.slotTransactionIds, transaction.id],
  };
}

export function applySlotGrant(entitlement: Entitlement, grant: SlotGrant): Entitlement {
  return {
    ...entitlement,
    extraSlots: entitlement.extraSlots + grant.slotCount,
    slotCodes: [...entitlement.slotCodes, grant.serial],
  };
}
