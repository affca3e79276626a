import type { ColorName } from '@/theme/colors';

const WARNING_FRACTION = 2 / 3;

/** Returns the colour of a timer that has used `fraction` of its limit. */
export function getTimerColor(fraction: number): ColorName {
  if (fraction >= 1) return 'danger';
  return fraction >= WARNING_FRACTION ? 'window' : 'primary';
}
