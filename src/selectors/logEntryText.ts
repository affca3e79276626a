import { capitalizeFirstLetter, joinDetails } from '@/i18n/text';
import type { Translator } from '@/i18n/translator';
import { countDaysBetween, type IsoDate, type Timestamp, toIsoDate } from '@/models/dates';
import type { LogEntry } from '@/models/logEntries';
import { convertToUnit, type Unit, UNITS } from '@/models/measurements';
import { hasFever } from '@/models/milkCalcium';

/** `250 ppm`, `pH 7.0` or `100.4 °F`, from a stored value. */
export function formatMeasurement(
  { formatNumber }: Translator,
  storedValue: number,
  unit: Unit,
): string {
  const value = convertToUnit(storedValue, unit);
  const numberText = formatNumber(value, unit !== 'ppm' && Number.isInteger(value) ? 1 : undefined);
  const { symbol } = UNITS[unit];
  return unit === 'ph' ? `${symbol} ${numberText}` : `${numberText} ${symbol}`;
}

/** `Cloudy milk · udder full`, or an empty string. */
export function formatObservations({ t }: Translator, entry: LogEntry): string {
  const { milk, udder } = entry;
  return capitalizeFirstLetter(
    joinDetails(
      milk && t(`log.milkSummaries.${milk}`),
      udder && t(`log.udderSummaries.${udder}`),
      hasFever(entry) && t('log.fever'),
    ),
  );
}

/** `today, 06:40` or `2 days ago, 19:10` */
export function formatEntryAge(
  { formatDayOffset, formatTime }: Translator,
  observedAt: Timestamp,
  today: IsoDate,
): string {
  const dayOffset = countDaysBetween(today, toIsoDate(observedAt));
  return `${formatDayOffset(dayOffset)}, ${formatTime(observedAt)}`;
}
