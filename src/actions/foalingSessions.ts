import { type FoalingTimes, setFoalingSession, validateFoalingTimes } from '@/models/birth';
import type { FoalingSession } from '@/models/foaling';
import type { Pregnancy } from '@/models/pregnancy';
import type { AppContext } from '@/storage/appContext';

import { ActionError } from './errors';

/** Returns `pregnancy` with `changes` applied to its session, which is created on first use. */
export function changeSession(
  { services }: AppContext,
  pregnancy: Pregnancy,
  changes: Partial<FoalingSession>,
): Pregnancy {
  const session = pregnancy.foalingSession ?? {
    id: services.createId(),
    startedAt: services.clock.getNow(),
    hasWhiteSac: false,
    hasRedBag: false,
  };
  return setFoalingSession(pregnancy, { ...session, ...changes });
}

/** Like `changeSession`, for times that the user entered. Throws when one is invalid. */
export function changeSessionTimes(
  context: AppContext,
  pregnancy: Pregnancy,
  times: FoalingTimes,
): Pregnancy {
  const allTimes = { ...pregnancy.foalingSession, ...times };
  const error = validateFoalingTimes(pregnancy, allTimes, context.services.clock.getNow());
  if (error) {
    throw new ActionError(
      `${error.field} ${allTimes[error.field]} is invalid: ${error.cause}`,
      `foaling.times.errors.${error.cause}`,
    );
  }
  return changeSession(context, pregnancy, times);
}
