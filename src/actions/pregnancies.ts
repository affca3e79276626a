import type { IsoDate } from '@/models/dates';
import { updateCurrentPregnancy } from '@/models/mare';
import type { EARLY_OUTCOMES, Pregnancy } from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';
import { updateMare } from '@/storage/mareStorage';

import { assertDateNotInFuture } from './dateGuards';
import { editCurrentPregnancy } from './guards';

interface PregnancyEnd {
  readonly outcome: (typeof EARLY_OUTCOMES)[number];
  readonly endDate: IsoDate;
}

export function saveRisks(
  context: AppContext,
  mareId: string,
  { risks, riskNote }: Pick<Pregnancy, 'risks' | 'riskNote'>,
): Promise<void> {
  return editCurrentPregnancy(context, mareId, (pregnancy) => ({ ...pregnancy, risks, riskNote }));
}

export function endPregnancy(
  context: AppContext,
  mareId: string,
  { outcome, endDate }: PregnancyEnd,
): Promise<void> {
  return editCurrentPregnancy(context, mareId, (pregnancy) => {
    assertDateNotInFuture(context, endDate);
    return { ...pregnancy, outcome, endDate };
  });
}

/** Reverts `endPregnancy`. */
export function resumePregnancy(context: AppContext, mareId: string): Promise<void> {
  return editCurrentPregnancy(context, mareId, (pregnancy) => ({
    ...pregnancy,
    outcome: 'ongoing',
    endDate: undefined,
  }));
}

export function dismissPastEventsNote(context: AppContext, mareId: string): Promise<void> {
  return updateMare(context, mareId, (mare) =>
    updateCurrentPregnancy(mare, (pregnancy) => ({
      ...pregnancy,
      isPastEventsNoteDismissed: true,
    })),
  );
}
