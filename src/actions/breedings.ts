import { validateBreedingDate } from '@/models/breedings';
import { removeById, upsertById } from '@/models/collections';
import type { IsoDate } from '@/models/dates';
import { getCurrentPregnancy, type Mare, updateCurrentPregnancy } from '@/models/mare';
import {
  type Breeding,
  createPregnancy,
  type EndedOutcome,
  hasUserRecords,
  MAX_BREEDINGS_PER_PREGNANCY,
  setBreedings,
} from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';
import { loadLog } from '@/storage/logStorage';
import { getStoredMare } from '@/storage/mareStorage';

import { getToday } from './dateGuards';
import { ActionError } from './errors';
import { assertBelowLimit, editMare } from './guards';

interface BreedingInput {
  readonly date: IsoDate;
  readonly note?: string;
}

interface NewBreedingInput extends BreedingInput {
  /** Ends the ongoing pregnancy with this outcome, so that the breeding starts a new one. */
  readonly previousOutcome?: EndedOutcome;
  /** The sire of the new pregnancy, if the breeding starts one. */
  readonly sire?: string;
}

function assertValidDate(context: AppContext, mare: Mare, breeding: Breeding): void {
  const error = validateBreedingDate(mare, breeding.date, getToday(context), breeding.id);
  if (error) {
    throw new ActionError(
      `Breeding date ${breeding.date} is invalid: ${error}`,
      `breedings.errors.${error}`,
    );
  }
}

function replaceBreedings(context: AppContext, mare: Mare, breedings: Breeding[]): Mare {
  return updateCurrentPregnancy(mare, (pregnancy) =>
    setBreedings(pregnancy, breedings, context.services.createId),
  );
}

/** Adds a breeding to the ongoing pregnancy, or starts a new pregnancy when there is none. */
export function addBreeding(
  context: AppContext,
  mareId: string,
  { date, note, previousOutcome, sire }: NewBreedingInput,
): Promise<void> {
  const { clock, createId } = context.services;
  const breeding = { id: createId(), date, note };

  return editMare(context, mareId, (mare) => {
    assertValidDate(context, mare, breeding);
    const pregnancy = getCurrentPregnancy(mare);
    const outcome = previousOutcome ?? pregnancy.outcome;
    if (outcome === 'ongoing') {
      assertBelowLimit(pregnancy.breedings, MAX_BREEDINGS_PER_PREGNANCY);
      return replaceBreedings(context, mare, [...pregnancy.breedings, breeding]);
    }
    const newPregnancy = { ...createPregnancy(breeding, clock.getNow(), createId), sire };
    const earlierPregnancies = upsertById(mare.pregnancies, { ...pregnancy, outcome });
    return { ...mare, pregnancies: [...earlierPregnancies, newPregnancy] };
  });
}

export function updateBreeding(
  context: AppContext,
  mareId: string,
  breeding: Breeding,
): Promise<void> {
  return editMare(context, mareId, (mare) => {
    assertValidDate(context, mare, breeding);
    const { breedings } = getCurrentPregnancy(mare);
    return replaceBreedings(context, mare, upsertById(breedings, breeding));
  });
}

/** Deleting the only breeding of a pregnancy without records returns to the previous pregnancy. */
export async function deleteBreeding(
  context: AppContext,
  mareId: string,
  breedingId: string,
): Promise<void> {
  const log = await loadLog(context, getCurrentPregnancy(getStoredMare(context, mareId)).id);
  await editMare(context, mareId, (mare) => {
    const pregnancy = getCurrentPregnancy(mare);
    const breedings = removeById(pregnancy.breedings, breedingId);
    const isEmpty = breedings.length === 0 && log.length === 0 && !hasUserRecords(pregnancy);
    return isEmpty && mare.pregnancies.length > 1
      ? { ...mare, pregnancies: removeById(mare.pregnancies, pregnancy.id) }
      : replaceBreedings(context, mare, breedings);
  });
}
