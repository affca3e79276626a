import { MINUTE_MS, type Timestamp, toIsoDate } from './dates';
import type { FoalingSession } from './foaling';
import { getLastBreedingDate, type Pregnancy } from './pregnancy';

export const FOALING_TIME_FIELDS = [
  'stageTwoAt',
  'bornAt',
  'standAt',
  'nurseAt',
  'placentaAt',
] as const;

type FoalingTimeField = (typeof FOALING_TIME_FIELDS)[number];
export type FoalingTimes = Pick<FoalingSession, FoalingTimeField>;

interface FoalingTimeError {
  readonly field: FoalingTimeField;
  readonly cause: 'future' | 'beforeBreeding' | 'beforeStageTwo' | 'beforeBirth';
}

function findErrorCause(
  pregnancy: Pregnancy,
  times: FoalingTimes,
  field: FoalingTimeField,
  now: Timestamp,
): FoalingTimeError['cause'] | undefined {
  const time = times[field];
  if (time === undefined) return undefined;
  if (time > now) return 'future';
  if (toIsoDate(time) < (getLastBreedingDate(pregnancy) ?? '')) return 'beforeBreeding';
  if (field === 'stageTwoAt') return undefined;
  if (field === 'bornAt')
    return isEarlierMinute(time, times.stageTwoAt) ? 'beforeStageTwo' : undefined;
  return isEarlierMinute(time, times.bornAt) ? 'beforeBirth' : undefined;
}

/** Compares whole minutes, because a picked time has no seconds and a tapped one has. */
function isEarlierMinute(time: Timestamp, otherTime: Timestamp | undefined): boolean {
  return (
    otherTime !== undefined && Math.floor(time / MINUTE_MS) < Math.floor(otherTime / MINUTE_MS)
  );
}

/** Returns the first of `times` that is in the future or out of order. */
export function validateFoalingTimes(
  pregnancy: Pregnancy,
  times: FoalingTimes,
  now: Timestamp,
): FoalingTimeError | undefined {
  for (const field of FOALING_TIME_FIELDS) {
    const cause = findErrorCause(pregnancy, times, field, now);
    if (cause) return { field, cause };
  }
  return undefined;
}

/** Sets `session`, and keeps the outcome, the end date and the first foal's birth time in step. */
export function setFoalingSession(pregnancy: Pregnancy, session: FoalingSession): Pregnancy {
  const { bornAt } = session;
  if (bornAt === undefined) return { ...pregnancy, foalingSession: session };
  return {
    ...pregnancy,
    foalingSession: session,
    outcome: pregnancy.outcome === 'stillborn' ? 'stillborn' : 'foaled',
    endDate: toIsoDate(bornAt),
    foals: pregnancy.foals.map((foal, index) => (index === 0 ? { ...foal, bornAt } : foal)),
  };
}

/** Returns the pregnancy as it was before the birth. A stage-two timer continues from its start. */
export function revertBirth(pregnancy: Pregnancy): Pregnancy {
  const session = pregnancy.foalingSession;
  const clearedTimes = {
    bornAt: undefined,
    standAt: undefined,
    nurseAt: undefined,
    placentaAt: undefined,
  };
  return {
    ...pregnancy,
    outcome: 'ongoing',
    endDate: undefined,
    foals: [],
    foalingSession: session?.stageTwoAt === undefined ? undefined : { ...session, ...clearedTimes },
  };
}
