"""Input limits. constants/limits.ts repeats the ones that the app's forms check."""

from decimal import Decimal

MAX_JSON_BYTES = 1024 * 1024
MAX_NAME_LENGTH = 120
MAX_NOTES_LENGTH = 5000
MAX_LINE_COUNT = 100
MAX_MEASUREMENT_FIELD_COUNT = 60
MAX_MEASUREMENT_CM = 300
MAX_AMOUNT = Decimal("999999999.99")
MAX_QUANTITY = Decimal("99999.999")
MIN_YEAR = 2000
MAX_YEAR = 2100
