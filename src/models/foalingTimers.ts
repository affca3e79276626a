import { HOUR_MS, MINUTE_MS, type Timestamp } from './dates';
import { getCurrentPregnancy, type Mare } from './mare';
import type { Pregnancy } from './pregnancy';

const NEWBORN_STEPS = ['stand', 'nurse', 'placenta'] as const;
export type NewbornStep = (typeof NEWBORN_STEPS)[number];
type TimerKind = 'stageTwo' | NewbornStep;

export const TIMER_LIMITS_MS: Record<TimerKind, number> = {
  stageTwo: 20 * MINUTE_MS,
  stand: HOUR_MS,
  nurse: 2 * HOUR_MS,
  placenta: 3 * HOUR_MS,
};

/** After this time from the birth, a step that was never ticked counts as not recorded. */
export const NEWBORN_PERIOD_MS = 24 * HOUR_MS;

export interface RunningTimer {
  readonly mare: Mare;
  readonly kind: TimerKind;
  readonly startedAt: Timestamp;
  readonly dueAt: Timestamp;
}

export function listNewbornSteps(pregnancy: Pregnancy): readonly NewbornStep[] {
  return pregnancy.outcome === 'stillborn' ? ['placenta'] : NEWBORN_STEPS;
}

function createTimer(mare: Mare, kind: TimerKind, startedAt: Timestamp): RunningTimer {
  return { mare, kind, startedAt, dueAt: startedAt + TIMER_LIMITS_MS[kind] };
}

/** Returns the timers of `mare` that run at `now`, earliest deadline first. */
export function listRunningTimers(mare: Mare, now: Timestamp): RunningTimer[] {
  const pregnancy = getCurrentPregnancy(mare);
  const session = pregnancy.foalingSession;
  if (!session || mare.isArchived) return [];

  const { stageTwoAt, bornAt } = session;
  if (bornAt === undefined) {
    const isInStageTwo = stageTwoAt !== undefined && pregnancy.outcome === 'ongoing';
    return isInStageTwo ? [createTimer(mare, 'stageTwo', stageTwoAt)] : [];
  }
  if (now - bornAt >= NEWBORN_PERIOD_MS) return [];
  return listNewbornSteps(pregnancy)
    .filter((step) => session[`${step}At`] === undefined)
    .map((step) => createTimer(mare, step, bornAt));
}

/** An unborn foal comes before any newborn step; within each group the earlier deadline wins. */
function compareByUrgency(first: RunningTimer, second: RunningTimer): number {
  const stageOrder = Number(second.kind === 'stageTwo') - Number(first.kind === 'stageTwo');
  return stageOrder || first.dueAt - second.dueAt;
}

/** Returns the next-due timer of each mare that has one, most urgent first. */
export function listUrgentTimers(mares: readonly Mare[], now: Timestamp): RunningTimer[] {
  return mares.flatMap((mare) => listRunningTimers(mare, now).slice(0, 1)).sort(compareByUrgency);
}
