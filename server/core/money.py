"""Decimal rounding and display. SQLite calculates in floating point, so round every SQL sum with round_to_paise()."""

import re
from decimal import ROUND_HALF_UP, Decimal

ZERO = Decimal("0.00")


def round_to_paise(amount: Decimal) -> Decimal:
    # Adding ZERO turns a negative zero into 0.00.
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP) + ZERO


def round_to_rupee(amount: Decimal) -> Decimal:
    return amount.quantize(Decimal(1), ROUND_HALF_UP) + ZERO


def format_rupees(amount: Decimal) -> str:
    """Format with Indian digit grouping: 125050 becomes "₹1,25,050.00"."""
    grouped = re.sub(r"(\d)(?=(\d\d)*\d{3}\.)", r"\1,", f"{abs(round_to_paise(amount))}")
    return f"−₹{grouped}" if amount < 0 else f"₹{grouped}"
