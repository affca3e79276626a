// These actions work on every plan. They change the store before they write, so that timers and
// their notifications run on a full disk. Repeating one changes nothing, so a double tap is safe.
import { type FoalingTimes, revertBirth } from '@/models/birth';
import type { FoalingSession } from '@/models/foaling';
import type { NewbornStep } from '@/models/foalingTimers';
import { updateCurrentPregnancy } from '@/models/mare';
import type { Pregnancy } from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';
import { updateMareOptimistically } from '@/storage/mareStorage';

import { changeSession, changeSessionTimes } from './foalingSessions';
import { assertNotArchived } from './guards';

export type SacObservation = Partial<Pick<FoalingSession, 'hasWhiteSac' | 'hasRedBag'>>;

async function editFoaling(
  context: AppContext,
  mareId: string,
  update: (pregnancy: Pregnancy) => Pregnancy,
): Promise<void> {
  await updateMareOptimistically(context, mareId, (mare) => {
    assertNotArchived(mare);
    return updateCurrentPregnancy(mare, update);
  });
}

/** Records `observation`, and starts the stage-two timer unless it is running. */
export function recordStageTwo(
  context: AppContext,
  mareId: string,
  observation: SacObservation = {},
): Promise<void> {
  return editFoaling(context, mareId, (pregnancy) => {
    const stageTwoAt = pregnancy.foalingSession?.stageTwoAt ?? context.services.clock.getNow();
    return changeSession(context, pregnancy, { ...observation, stageTwoAt });
  });
}

export function recordFalseAlarm(context: AppContext, mareId: string): Promise<void> {
  return editFoaling(context, mareId, (pregnancy) =>
    pregnancy.outcome === 'ongoing' ? { ...pregnancy, foalingSession: undefined } : pregnancy,
  );
}

/** Records the birth at the current time, or changes the outcome of one that is recorded. */
export function recordBirth(
  context: AppContext,
  mareId: string,
  outcome: 'foaled' | 'stillborn',
): Promise<void> {
  return editFoaling(context, mareId, (pregnancy) => {
    const bornAt = pregnancy.foalingSession?.bornAt ?? context.services.clock.getNow();
    return { ...changeSession(context, pregnancy, { bornAt }), outcome };
  });
}

export function undoBirth(context: AppContext, mareId: string): Promise<void> {
  return editFoaling(context, mareId, revertBirth);
}

export function completeNewbornStep(
  context: AppContext,
  mareId: string,
  step: NewbornStep,
): Promise<void> {
  return editFoaling(context, mareId, (pregnancy) => {
    const doneAt = pregnancy.foalingSession?.[`${step}At`] ?? context.services.clock.getNow();
    return changeSession(context, pregnancy, { [`${step}At`]: doneAt });
  });
}

export function undoNewbornStep(
  context: AppContext,
  mareId: string,
  step: NewbornStep,
): Promise<void> {
  return editFoaling(context, mareId, (pregnancy) =>
    changeSession(context, pregnancy, { [`${step}At`]: undefined }),
  );
}

/** Corrects recorded times. A `bornAt` also records a birth that was not witnessed. */
export function saveFoalingTimes(
  context: AppContext,
  mareId: string,
  times: FoalingTimes,
): Promise<void> {
  return editFoaling(context, mareId, (pregnancy) => changeSessionTimes(context, pregnancy, times));
}
