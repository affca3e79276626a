import { getMareAccess, hasFreeSlot, isPremium, type PremiumFeature } from '@/models/entitlement';
import { type Mare, updateCurrentPregnancy } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';
import { updateMare } from '@/storage/mareStorage';

import { ActionError } from './errors';

export function assertPremium({ store }: AppContext, feature: PremiumFeature): void {
  if (!isPremium(store.getState().entitlement)) {
    throw new ActionError(`Feature ${feature} requires a paid tier`, 'common.errors.premiumOnly');
  }
}

export function assertFreeSlot({ store }: AppContext): void {
  const state = store.getState();
  if (!hasFreeSlot(state)) {
    throw new ActionError(
      `Tier ${state.entitlement.tier} has no free mare slot`,
      'common.errors.noFreeSlot',
    );
  }
}

export function assertNotArchived(mare: Mare): void {
  if (mare.isArchived)
    throw new ActionError(`Mare ${mare.id} is archived`, 'common.errors.archived');
}

export function assertEditable({ store }: AppContext, mare: Mare): void {
  assertNotArchived(mare);
  if (getMareAccess(store.getState(), mare) === 'overLimit') {
    throw new ActionError(`Mare ${mare.id} has access overLimit`, 'common.errors.overLimit');
  }
}

/** Refuses to add an item to `items` when the list already holds `limit` items. */
export function assertBelowLimit(items: readonly unknown[], limit: number): void {
  if (items.length >= limit) {
    throw new ActionError(
      `Item count ${items.length} has reached limit ${limit}`,
      'common.errors.listFull',
      { limit },
    );
  }
}

/** Applies `update` to a mare that is neither archived nor over the plan's limit. */
export function editMare(
  context: AppContext,
  mareId: string,
  update: (mare: Mare) => Mare,
): Promise<void> {
  return updateMare(context, mareId, (mare) => {
    assertEditable(context, mare);
    return update(mare);
  });
}

export function editCurrentPregnancy(
  context: AppContext,
  mareId: string,
  update: (pregnancy: Pregnancy) => Pregnancy,
): Promise<void> {
  return editMare(context, mareId, (mare) => updateCurrentPregnancy(mare, update));
}
