/** The limits of server/core/limits.py that forms check before a write is queued. */
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_LINE_COUNT = 100;
export const MAX_SKETCH_COUNT = 12;
export const MAX_MEASUREMENT_FIELD_COUNT = 60;
export const MAX_MEASUREMENT_CM = 300;
export const MAX_AMOUNT = '999999999.99';
export const MAX_QUANTITY = '99999.999';
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_REMINDER_LEAD_HOURS = 168;
