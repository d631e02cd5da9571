"""Order and invoice totals. utils/totals.ts is the offline counterpart; both are tested on cases/totals.json."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Protocol

from core.money import ZERO, round_to_paise, round_to_rupee


class PricedLine(Protocol):
    qty: Decimal
    unit_price: Decimal
    gst_rate: int
    client_supplied: bool


@dataclass(frozen=True)
class RateTax:
    gst_rate: int
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal


@dataclass(frozen=True)
class Totals:
    # The sum of the line values before the discount.
    subtotal: Decimal
    # One value per input line.
    line_taxables: list[Decimal]
    rate_taxes: list[RateTax]
    taxable: Decimal
    cgst: Decimal
    sgst: Decimal
    igst: Decimal
    round_off: Decimal
    total: Decimal


def calculate_line_value(line: PricedLine) -> Decimal:
    return ZERO if line.client_supplied else round_to_paise(line.qty * line.unit_price)


def allocate_amount(amount: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split amount in proportion to weights, for 0 <= amount <= sum(weights).

    The largest weight takes the rounding remainder. A share stays within 0 and its weight, so what the largest
    cannot take passes to the next.
    """
    if not amount:
        return [ZERO for _ in weights]
    weight_total = sum(weights)
    shares = [round_to_paise(amount * weight / weight_total) for weight in weights]
    remainder = amount - sum(shares)
    for index in sorted(range(len(weights)), key=lambda index: -weights[index]):
        share = min(max(shares[index] + remainder, ZERO), weights[index])
        remainder -= share - shares[index]
        shares[index] = share
    return shares


def calculate_totals(
    lines: Sequence[PricedLine], *, discount: Decimal, prices_include_gst: bool, is_interstate: bool
) -> Totals:
    """Calculate the totals of lines. The caller checks that discount does not exceed the line values."""
    values = [calculate_line_value(line) for line in lines]
    subtotal = sum(values, ZERO)
    line_taxables = [
        round_to_paise((value - share) * 100 / (100 + line.gst_rate)) if prices_include_gst else value - share
        for line, value, share in zip(lines, values, allocate_amount(discount, values), strict=True)
    ]

    taxable_by_rate: dict[int, Decimal] = {}
    for line, line_taxable in zip(lines, line_taxables, strict=True):
        if not line.client_supplied:
            taxable_by_rate[line.gst_rate] = taxable_by_rate.get(line.gst_rate, ZERO) + line_taxable
    rate_taxes = [_calculate_tax(rate, taxable, is_interstate) for rate, taxable in sorted(taxable_by_rate.items())]

    taxable = sum(line_taxables, ZERO)
    cgst = sum((tax.cgst for tax in rate_taxes), ZERO)
    igst = sum((tax.igst for tax in rate_taxes), ZERO)
    unrounded_total = taxable + 2 * cgst + igst
    total = round_to_rupee(subtotal - discount if prices_include_gst else unrounded_total)
    return Totals(subtotal, line_taxables, rate_taxes, taxable, cgst, cgst, igst, total - unrounded_total, total)


def _calculate_tax(gst_rate: int, taxable: Decimal, is_interstate: bool) -> RateTax:
    if is_interstate:
        return RateTax(gst_rate, taxable, ZERO, ZERO, round_to_paise(taxable * gst_rate / 100))
    half_tax = round_to_paise(taxable * gst_rate / 200)
    return RateTax(gst_rate, taxable, half_tax, half_tax, ZERO)
