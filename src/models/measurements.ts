import {
  CALCIUM_PPM_RANGE,
  type InclusiveRange,
  PH_RANGE,
  TEMPERATURE_CELSIUS_RANGE,
} from './logEntries';

const PPM_PER_GERMAN_DEGREE = 17.85;

export type Unit = 'ppm' | 'dH' | 'ph' | 'celsius' | 'fahrenheit';

/** A stored value equals `(typedValue - offset) * scale`. */
interface UnitDefinition {
  readonly symbol: string;
  /** Matches the unit when the user types it beside the number. */
  readonly symbolPattern: RegExp;
  readonly scale: number;
  readonly offset: number;
  readonly storedRange: InclusiveRange;
  readonly storedFractionDigits: number;
}

const CALCIUM = { scale: 1, offset: 0, storedRange: CALCIUM_PPM_RANGE, storedFractionDigits: 0 };
const ACIDITY = { scale: 1, offset: 0, storedRange: PH_RANGE, storedFractionDigits: 2 };
const TEMPERATURE = { ...ACIDITY, storedRange: TEMPERATURE_CELSIUS_RANGE };

export const UNITS: Record<Unit, UnitDefinition> = {
  ppm: { ...CALCIUM, symbol: 'ppm', symbolPattern: /ppm$/i },
  dH: { ...CALCIUM, symbol: '°dH', symbolPattern: /°?\s*dh$/i, scale: PPM_PER_GERMAN_DEGREE },
  ph: { ...ACIDITY, symbol: 'pH', symbolPattern: /^ph|ph$/i },
  celsius: { ...TEMPERATURE, symbol: '°C', symbolPattern: /°?\s*c$|°$/i },
  fahrenheit: {
    ...TEMPERATURE,
    symbol: '°F',
    symbolPattern: /°?\s*f$|°$/i,
    scale: 5 / 9,
    offset: 32,
  },
};

type MeasurementError =
  'comparison' | 'interval' | 'multipleSeparators' | 'notNumber' | 'notWhole' | 'outOfRange';

/** `value` is `undefined` for blank input. */
type ParseResult = { readonly value: number | undefined } | { readonly error: MeasurementError };

function roundTo(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Converts a stored ppm or °C value to `unit`. A converted value keeps one decimal. */
export function convertToUnit(storedValue: number, unit: Unit): number {
  const { scale, offset } = UNITS[unit];
  return scale === 1 ? storedValue : roundTo(storedValue / scale + offset, 1);
}

export function getUnitRange(unit: Unit): InclusiveRange {
  const { min, max } = UNITS[unit].storedRange;
  return { min: convertToUnit(min, unit), max: convertToUnit(max, unit) };
}

function findSyntaxError(numberText: string, unit: Unit): MeasurementError | undefined {
  if (/[<>≤≥~]|\+$/.test(numberText)) return 'comparison';
  if (/\d\s*[-–/]\s*\d/.test(numberText)) return 'interval';
  if (/[.,].*[.,]/.test(numberText)) return 'multipleSeparators';
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(numberText)) return 'notNumber';
  // "1,000" would otherwise be stored as 1 ppm.
  if (unit === 'ppm' && /[.,](\d*[1-9]|\d{3})/.test(numberText)) return 'notWhole';
  return undefined;
}

/** Parses `text`, typed in `unit` with a decimal point or comma, into its stored value. */
export function parseMeasurement(text: string, unit: Unit): ParseResult {
  if (text.trim() === '') return { value: undefined };
  const { symbolPattern, scale, offset, storedFractionDigits } = UNITS[unit];
  const numberText = text.trim().replace(symbolPattern, '').trim();

  const error = findSyntaxError(numberText, unit);
  if (error) return { error };

  const typedValue = Number(numberText.replace(',', '.'));
  const { min, max } = getUnitRange(unit);
  if (typedValue < min || typedValue > max) return { error: 'outOfRange' };
  return { value: roundTo((typedValue - offset) * scale, storedFractionDigits) };
}
