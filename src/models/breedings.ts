import { findById } from './collections';
import { countDaysBetween, type IsoDate } from './dates';
import { WINDOW_END_DAY } from './gestation';
import { getCurrentPregnancy, type Mare } from './mare';
import { getLastBreedingDate } from './pregnancy';

/** A longer gap between two breedings suggests that the first pregnancy ended. */
const MAX_SAME_PREGNANCY_GAP_DAYS = 60;

export type BreedingDateError = 'future' | 'duplicate' | 'beforePreviousEnd' | 'afterEnd';

/**
 * Validates `date` for `mare`, which is `undefined` for a new mare. `editedBreedingId` identifies
 * the breeding of the current pregnancy that is being changed; otherwise the breeding is new.
 */
export function validateBreedingDate(
  mare: Mare | undefined,
  date: IsoDate,
  today: IsoDate,
  editedBreedingId?: string,
): BreedingDateError | undefined {
  if (date > today) return 'future';
  if (!mare) return undefined;

  const isDuplicate = mare.pregnancies
    .flatMap((pregnancy) => pregnancy.breedings)
    .some((breeding) => breeding.date === date && breeding.id !== editedBreedingId);
  if (isDuplicate) return 'duplicate';

  const pregnancy = getCurrentPregnancy(mare);
  const isEdit = findById(pregnancy.breedings, editedBreedingId) !== undefined;
  if (isEdit && pregnancy.endDate && date > pregnancy.endDate) return 'afterEnd';

  const startsNewPregnancy = !isEdit && pregnancy.outcome !== 'ongoing';
  const previousPregnancy = startsNewPregnancy ? pregnancy : mare.pregnancies.at(-2);
  if (!previousPregnancy) return undefined;

  // Without a birth, `endDate` is the day the end was noticed, which can follow a new breeding.
  const earliestDate = previousPregnancy.foalingSession?.bornAt
    ? previousPregnancy.endDate
    : getLastBreedingDate(previousPregnancy);
  return earliestDate && date < earliestDate ? 'beforePreviousEnd' : undefined;
}

export function needsYearConfirmation(date: IsoDate, today: IsoDate): boolean {
  return countDaysBetween(date, today) > WINDOW_END_DAY;
}

/** Returns whether a new breeding on `date` may belong to another pregnancy than the ongoing one. */
export function needsPregnancyConfirmation(mare: Mare, date: IsoDate): boolean {
  const pregnancy = getCurrentPregnancy(mare);
  const lastDate = getLastBreedingDate(pregnancy);
  return (
    pregnancy.outcome === 'ongoing' &&
    lastDate !== undefined &&
    countDaysBetween(lastDate, date) > MAX_SAME_PREGNANCY_GAP_DAYS
  );
}
