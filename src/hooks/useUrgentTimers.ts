import { listUrgentTimers, type RunningTimer } from '@/models/foalingTimers';

import { useAppState } from './useAppState';
import { useNow } from './useNow';

/** Returns the next-due timer of each mare that is foaling or has just foaled. */
export function useUrgentTimers(): RunningTimer[] {
  const mares = useAppState((state) => state.mares);
  return listUrgentTimers(mares, useNow());
}
