import type { IsoDate } from '@/models/dates';
import { createMare, type Mare, updateCurrentPregnancy } from '@/models/mare';
import type { AppContext } from '@/storage/appContext';
import {
  getStoredMare,
  insertMare,
  removeMare,
  updateMare,
  updateMareOptimistically,
} from '@/storage/mareStorage';

import { assertDateNotInFuture } from './dateGuards';
import { assertFreeSlot, assertNotArchived, editMare } from './guards';
import { type ImageDraft, saveWithImage } from './images';

interface NewMare {
  readonly name: string;
  readonly breedingDate: IsoDate;
  readonly photo: ImageDraft;
}

interface MareDetails extends Pick<Mare, 'name' | 'breedType'> {
  readonly sire?: string;
  readonly photo: ImageDraft;
}

/** Adds a mare. She starts with the vet of the newest mare that has one. */
export async function addMare(context: AppContext, input: NewMare): Promise<Mare> {
  const { clock, createId } = context.services;
  assertDateNotInFuture(context, input.breedingDate);

  return saveWithImage(context, { draft: input.photo }, (photo) =>
    insertMare(context, () => {
      assertFreeSlot(context);
      const mareWithVet = context.store.getState().mares.findLast(({ vetPhone }) => vetPhone);
      return {
        ...createMare(input.name, input.breedingDate, clock.getNow(), createId),
        photo,
        vetName: mareWithVet?.vetName,
        vetPhone: mareWithVet?.vetPhone,
      };
    }),
  );
}

export async function saveMareDetails(
  context: AppContext,
  mareId: string,
  { name, breedType, sire, photo: draft }: MareDetails,
): Promise<void> {
  const replacedImage = getStoredMare(context, mareId).photo;
  await saveWithImage(context, { draft, replacedImage }, (photo) =>
    editMare(context, mareId, (mare) => ({
      ...updateCurrentPregnancy(mare, (current) => ({ ...current, sire })),
      name,
      breedType,
      photo,
    })),
  );
}

/** Allowed after a downgrade too, because Call vet must reach the right number on every plan. */
export function saveVet(
  context: AppContext,
  mareId: string,
  { vetName, vetPhone }: Pick<Mare, 'vetName' | 'vetPhone'>,
): Promise<void> {
  return updateMare(context, mareId, (mare) => {
    assertNotArchived(mare);
    return { ...mare, vetName, vetPhone };
  });
}

/** Saves a number typed during an emergency. A storage failure does not delay the call. */
export function saveEmergencyVetPhone(
  context: AppContext,
  mareId: string,
  vetPhone: string,
): Promise<void> {
  return updateMareOptimistically(context, mareId, (mare) => ({ ...mare, vetPhone }));
}

export function archiveMare(context: AppContext, mareId: string): Promise<void> {
  return updateMare(context, mareId, (mare) => ({ ...mare, isArchived: true }));
}

export function unarchiveMare(context: AppContext, mareId: string): Promise<void> {
  return updateMare(context, mareId, (mare) => {
    if (mare.isArchived) assertFreeSlot(context);
    return { ...mare, isArchived: false };
  });
}

/** Deletes the mare with all her records and photos, on any plan. */
export function deleteMare(context: AppContext, mareId: string): Promise<void> {
  return removeMare(context, mareId);
}
