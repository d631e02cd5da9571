"""Display formats for the documents and the customer page. Decimals arrive as strings from invoice snapshots."""

from decimal import Decimal

import phonenumbers
from django import template
from num2words import num2words

from clients.models import MeasurementUnit
from core.gst import STATE_NAMES
from core.money import format_rupees

register = template.Library()

_EIGHTH_GLYPHS = ("", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞")


@register.filter("rupees")
def format_amount(amount: Decimal | str) -> str:
    return format_rupees(Decimal(amount))


@register.filter("short_rupees")
def format_short_amount(amount: Decimal) -> str:
    return format_rupees(amount).removesuffix(".00")


@register.filter("rupees_in_words")
def format_amount_in_words(total: Decimal) -> str:
    """Spell out total, which is a whole number of rupees."""
    return f"Rupees {num2words(int(total), lang='en_IN').replace(',', '')} only"


@register.filter("decimal")
def format_decimal(value: Decimal | float | str) -> str:
    """Omit trailing zeros: "2.500" becomes "2.5"."""
    return f"{round(Decimal(value), 3).normalize():f}"


@register.filter("half_rate")
def format_half_rate(gst_rate: int) -> str:
    return format_decimal(gst_rate / 2)


@register.filter("measurement")
def format_measurement(value: float, unit: str) -> str:
    """Show inches in eighths where that is exact: 14.5 becomes "14½"."""
    whole_inches, eighths = divmod(value * 8, 8)
    if unit == MeasurementUnit.INCH and eighths.is_integer():
        return f"{int(whole_inches) or ''}{_EIGHTH_GLYPHS[int(eighths)]}"
    return format_decimal(value)


@register.filter("phone")
def format_phone(e164_number: str) -> str:
    return phonenumbers.format_number(phonenumbers.parse(e164_number), phonenumbers.PhoneNumberFormat.INTERNATIONAL)


@register.filter("state")
def format_state(state_code: str) -> str:
    return f"{STATE_NAMES[state_code]} ({state_code})"
