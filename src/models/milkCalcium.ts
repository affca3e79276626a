import { HOUR_MS, type Timestamp } from './dates';
import { WINDOW_START_DAY } from './gestation';
import type { LogEntry } from './logEntries';
import type { Risk } from './pregnancy';

/** As calcium carbonate, read in the diluted sample (Ley et al., 1993). */
export const CALCIUM_THRESHOLD_PPM = 200;
const LOW_PH = 6.4;
const FEVER_CELSIUS = 38.6;

const HIGH_READING_VALIDITY_MS = 72 * HOUR_MS;
const LOW_READING_VALIDITY_MS = 24 * HOUR_MS;

export type CalciumReading = LogEntry & { readonly calciumPpm: number };

export type CalciumOutlook =
  'likely' | 'staleHigh' | 'otherSigns' | 'noReading' | 'staleLow' | 'unlikely';

export type VetPromptReason = 'earlySigns' | 'fever';

export function isCalciumReading(entry: LogEntry): entry is CalciumReading {
  return entry.calciumPpm !== undefined;
}

export function hasHighCalcium(entry: LogEntry): boolean {
  return isCalciumReading(entry) && entry.calciumPpm >= CALCIUM_THRESHOLD_PPM;
}

export function hasLowPh({ ph }: LogEntry): boolean {
  return ph !== undefined && ph <= LOW_PH;
}

export function hasFever({ temperatureCelsius }: LogEntry): boolean {
  return temperatureCelsius !== undefined && temperatureCelsius >= FEVER_CELSIUS;
}

function hasFoalingSign(entry: LogEntry): boolean {
  return entry.udder === 'waxing' || hasLowPh(entry) || hasHighCalcium(entry);
}

/** Interprets the log of one pregnancy. The first matching rule wins. */
export function getCalciumOutlook(entries: readonly LogEntry[], now: Timestamp): CalciumOutlook {
  const reading = entries.findLast(isCalciumReading);
  const isRecent = (entry: LogEntry): boolean => now - entry.observedAt <= HIGH_READING_VALIDITY_MS;

  if (reading && hasHighCalcium(reading)) return isRecent(reading) ? 'likely' : 'staleHigh';
  if (entries.some((entry) => isRecent(entry) && hasFoalingSign(entry))) return 'otherSigns';
  if (!reading) return 'noReading';
  return now - reading.observedAt > LOW_READING_VALIDITY_MS ? 'staleLow' : 'unlikely';
}

export function isMilkTestUnreliable(risks: readonly Risk[]): boolean {
  return risks.includes('placentitis') || risks.includes('twins');
}

/** `gestationDay` is that of the entry, or `undefined` when the mare is not in foal. */
export function listVetPromptReasons(
  entry: LogEntry,
  gestationDay: number | undefined,
): VetPromptReason[] {
  const isBeforeWindow = gestationDay !== undefined && gestationDay < WINDOW_START_DAY;
  const hasMilkSign = hasHighCalcium(entry) || entry.udder === 'waxing' || entry.milk === 'white';
  const reasons: VetPromptReason[] = [];
  if (isBeforeWindow && hasMilkSign) reasons.push('earlySigns');
  if (hasFever(entry)) reasons.push('fever');
  return reasons;
}
