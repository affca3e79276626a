// The birth record works on every plan, also for a mare that a downgrade made read-only.
import { findById, removeById, updateById, upsertById } from '@/models/collections';
import { type Foal, MAX_FOALS_PER_PREGNANCY } from '@/models/foals';
import { getPregnancy, updatePregnancy } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';
import { getStoredMare, updateMare } from '@/storage/mareStorage';
import { updateSettingsOptimistically } from '@/storage/settingsStorage';

import { assertInstantNotInFuture } from './dateGuards';
import { changeSessionTimes } from './foalingSessions';
import { assertBelowLimit, assertNotArchived } from './guards';
import { type ImageDraft, saveWithImage } from './images';

export interface FoalReference {
  readonly mareId: string;
  readonly pregnancyId: string;
  readonly foalId: string;
}

function editBirthRecord(
  context: AppContext,
  { mareId, pregnancyId }: FoalReference,
  update: (pregnancy: Pregnancy) => Pregnancy,
): Promise<void> {
  return updateMare(context, mareId, (mare) => {
    assertNotArchived(mare);
    return updatePregnancy(mare, pregnancyId, update);
  });
}

/** Adds or replaces a foal. The first foal's birth time is also the start of the newborn timers. */
export async function saveFoal(
  context: AppContext,
  reference: FoalReference,
  input: Omit<Foal, 'id' | 'photo'> & { readonly photo: ImageDraft },
): Promise<void> {
  const { mareId, pregnancyId, foalId } = reference;
  assertInstantNotInFuture(context, input.bornAt);
  const storedFoals = getPregnancy(getStoredMare(context, mareId), pregnancyId).foals;
  const replacedImage = findById(storedFoals, foalId)?.photo;

  await saveWithImage(context, { draft: input.photo, replacedImage }, (photo) =>
    editBirthRecord(context, reference, (pregnancy) => {
      assertBelowLimit(removeById(pregnancy.foals, foalId), MAX_FOALS_PER_PREGNANCY);
      const foals = upsertById(pregnancy.foals, { ...input, id: foalId, photo });
      return foals[0]?.id === foalId
        ? changeSessionTimes(context, { ...pregnancy, foals }, { bornAt: input.bornAt })
        : { ...pregnancy, foals };
    }),
  );
}

export function renameFoal(
  context: AppContext,
  reference: FoalReference,
  name: string | undefined,
): Promise<void> {
  return editBirthRecord(context, reference, (pregnancy) => ({
    ...pregnancy,
    foals: updateById(pregnancy.foals, reference.foalId, (foal) => ({ ...foal, name })),
  }));
}

export function deleteFoal(context: AppContext, reference: FoalReference): Promise<void> {
  return editBirthRecord(context, reference, (pregnancy) => ({
    ...pregnancy,
    foals: removeById(pregnancy.foals, reference.foalId),
  }));
}

/** Asks for a store rating, at most once. Never rejects. */
export async function requestReviewOnce(context: AppContext): Promise<void> {
  if (context.store.getState().settings.hasRequestedReview) return;
  await updateSettingsOptimistically(context, { hasRequestedReview: true });
  await context.services.device.requestStoreReview();
}
