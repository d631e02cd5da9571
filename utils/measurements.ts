import { MAX_MEASUREMENT_CM } from '@/constants/limits';
import type { MeasurementSet } from '@/types';

import { formatPastDate, getIndiaDate } from './dates';
import { normalizeDigits } from './numbers';

export type MeasurementUnit = MeasurementSet['unit'];

export const MEASUREMENT_UNITS: Record<MeasurementUnit, { label: string }> = {
  in: { label: 'Inches' },
  cm: { label: 'Centimetres' },
};

const CENTIMETRES_PER_INCH = 2.54;
/** Indexed by the number of eighths. */
const FRACTION_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const FRACTION_GLYPH = /[⅛¼⅜½⅝¾⅞]/;
const DECIMAL = /^(\d+[.,]?\d*|\.\d+)$/;
// The numerator has one digit, so "141/2" is refused rather than read as 70.5.
const MIXED_NUMBER = /^(?:(\d+)[\s-]+)?(\d)\s*[/⁄]\s*(\d{1,2})$/;

function roundToStep(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}

/** Reads "14.5", "14 1/2", "14-1/2" or "14½", with or without an inch mark. Returns null for anything else. */
export function parseMeasurement(text: string): number | null {
  const bare = normalizeDigits(text)
    .replace(FRACTION_GLYPH, (glyph) => ` ${FRACTION_GLYPHS.indexOf(glyph)}/8`)
    .replace(/["”″]\s*$/, '')
    .trim();
  if (DECIMAL.test(bare)) return roundToStep(Number(bare.replace(',', '.')), 1000);
  const [, whole = '0', numerator, denominator] = MIXED_NUMBER.exec(bare) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? roundToStep(Number(whole) + fraction, 1000) : null;
}

/** Returns "14½" for inches and "36.8" for centimetres, without the unit. */
export function formatMeasurement(value: number, unit: MeasurementUnit): string {
  const rounded = roundToStep(value, 1000);
  const glyph = unit === 'in' ? FRACTION_GLYPHS[(rounded % 1) * 8] : undefined;
  return glyph ? `${Math.floor(rounded) || ''}${glyph}` : String(rounded);
}

/** Returns "+½" or "−¼", or null if the values are equal. */
export function formatMeasurementChange(value: number, previousValue: number, unit: MeasurementUnit): string | null {
  const change = roundToStep(value - previousValue, 1000);
  return change === 0 ? null : `${change > 0 ? '+' : '−'}${formatMeasurement(Math.abs(change), unit)}`;
}

/** Returns "Upper chest" for "upper chest". */
export function formatFieldName(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}

/** Rounds the result to 0.1 cm or 1/8 in, the resolution of a tape measure. */
export function convertMeasurement(value: number, fromUnit: MeasurementUnit, toUnit: MeasurementUnit): number {
  if (fromUnit === toUnit) return value;
  return toUnit === 'cm' ? roundToStep(value * CENTIMETRES_PER_INCH, 10) : roundToStep(value / CENTIMETRES_PER_INCH, 8);
}

/** Returns the set's values in `unit`. It is a Map because a key is the user's text, which may be "constructor". */
export function convertValues(
  measurementSet: Pick<MeasurementSet, 'unit' | 'values'> | undefined,
  unit: MeasurementUnit,
): Map<string, number> {
  if (!measurementSet) return new Map();
  const entries = Object.entries(measurementSet.values);
  return new Map(entries.map(([key, value]) => [key, convertMeasurement(value, measurementSet.unit, unit)]));
}

export function isMeasurementInRange(value: number, unit: MeasurementUnit): boolean {
  return value > 0 && value * (unit === 'in' ? CENTIMETRES_PER_INCH : 1) < MAX_MEASUREMENT_CM;
}

export function formatSetName(measurementSet: MeasurementSet): string {
  return measurementSet.garmentType || 'General';
}

export function formatSetDate(measurementSet: MeasurementSet, today: string): string {
  return formatPastDate(getIndiaDate(measurementSet.takenAt), today);
}

/**
 * Returns the field's text after a key of the fraction keypad: a digit, ".", a fraction glyph or "backspace".
 *
 * The first digit after a field is entered (`isFirstKey`) replaces its value, while a fraction keeps the whole number.
 */
export function applyKeypadKey(text: string, key: string, isFirstKey: boolean): string {
  if (key === 'backspace') return text.slice(0, -1);
  const whole = /^\d*/.exec(text)?.[0] ?? '';
  if (key === '.' || FRACTION_GLYPH.test(key)) return whole + key;
  return isFirstKey || FRACTION_GLYPH.test(text) ? key : text + key;
}
