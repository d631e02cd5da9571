import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { MAX_MEASUREMENT_CM, MAX_MEASUREMENT_FIELD_COUNT } from '@/constants/limits';
import { notesSchema, optionalNameSchema } from '@/utils/fieldSchemas';
import { listTemplateKeys } from '@/utils/garments';
import type { MeasurementContent } from '@/utils/measurementEdits';
import {
  convertMeasurement,
  formatMeasurement,
  isMeasurementInRange,
  type MeasurementUnit,
  parseMeasurement,
} from '@/utils/measurements';

const RANGE_MESSAGES: Record<MeasurementUnit, string> = {
  cm: `Enter more than 0 and less than ${MAX_MEASUREMENT_CM} cm.`,
  in: `Enter more than 0 and less than ${MAX_MEASUREMENT_CM} cm (about 118 inches).`,
};

const fieldSchema = z.object({
  key: z.string(),
  text: z.string(),
  /** The text before the last unit switch. Switching back restores it, so rounding cannot change a value. */
  otherUnitText: z.string(),
});

export type MeasurementField = z.input<typeof fieldSchema>;

export const measurementSchema = z
  .object({
    garmentType: optionalNameSchema,
    unit: z.custom<MeasurementUnit>(),
    fields: z.array(fieldSchema),
    notes: notesSchema,
  })
  .transform(({ fields, ...content }, context): MeasurementContent => {
    const addIssue = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path: ['fields', ...path] });
    const entries = fields.flatMap(({ key, text }, index) => {
      if (!text.trim()) return [];
      const value = parseMeasurement(text);
      if (value === null) addIssue('Enter a number, like 14, 14½ or 14.5.', index, 'text');
      else if (!isMeasurementInRange(value, content.unit)) addIssue(RANGE_MESSAGES[content.unit], index, 'text');
      return [[key, value]];
    });
    if (entries.length === 0) addIssue('Enter at least one measurement.');
    if (entries.length > MAX_MEASUREMENT_FIELD_COUNT) {
      addIssue(`A set can have up to ${MAX_MEASUREMENT_FIELD_COUNT} measurements.`);
    }
    return { ...content, values: Object.fromEntries(entries) };
  });

export type MeasurementFormInput = z.input<typeof measurementSchema>;
export type MeasurementForm = UseFormReturn<MeasurementFormInput, unknown, MeasurementContent>;

export function buildField(key: string, text = ''): MeasurementField {
  return { key, text, otherUnitText: '' };
}

/** Returns the garment's template, filled from `fields` and followed by those of `fields` that it lacks. */
export function applyTemplate(garmentType: string, fields: MeasurementField[]): MeasurementField[] {
  const keys = listTemplateKeys(garmentType);
  return [
    ...keys.map((key) => fields.find((field) => field.key === key) ?? buildField(key)),
    ...fields.filter((field) => !keys.includes(field.key)),
  ];
}

export function buildMeasurementFormInput(content: MeasurementContent): MeasurementFormInput {
  const { garmentType, unit, values, notes } = content;
  const fields = Object.entries(values).map(([key, value]) => buildField(key, formatMeasurement(value, unit)));
  return { garmentType, unit, notes, fields: applyTemplate(garmentType, fields) };
}

/** Text that is not a number stays as it is. */
function convertText(text: string, fromUnit: MeasurementUnit, toUnit: MeasurementUnit): string {
  const value = parseMeasurement(text);
  return value === null ? text : formatMeasurement(convertMeasurement(value, fromUnit, toUnit), toUnit);
}

export function convertField(
  { key, text, otherUnitText }: MeasurementField,
  fromUnit: MeasurementUnit,
  toUnit: MeasurementUnit,
): MeasurementField {
  const isUnedited = convertText(otherUnitText, toUnit, fromUnit) === text;
  return { key, text: isUnedited ? otherUnitText : convertText(text, fromUnit, toUnit), otherUnitText: text };
}
