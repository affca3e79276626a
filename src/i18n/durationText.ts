import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/models/dates';

import type { Translate } from './translator';

/** A negative duration, which a change of the phone's clock can cause, counts as zero. */
function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const elapsedMs = Math.max(0, durationMs);
  return {
    hours: Math.floor(elapsedMs / HOUR_MS),
    minutes: Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS),
  };
}

/** `2:06:31`. Under an hour it is `06:31`, unless `hasHours` is set. */
export function formatStopwatch(durationMs: number, hasHours = durationMs >= HOUR_MS): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const text = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hasHours ? `${hours}:${text}` : text;
}

/** `42 min`, `2 h` or `1 h 50 min` */
export function formatDuration(t: Translate, durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  const hourText = t('newborn.hours', { hours });
  const minuteText = t('newborn.minutes', { minutes });
  if (hours === 0) return minuteText;
  return minutes === 0 ? hourText : `${hourText} ${minuteText}`;
}
