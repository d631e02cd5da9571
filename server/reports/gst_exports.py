"""The CSV exports from which an accountant prepares the GSTR-1 return. Both read only the invoice snapshots."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import astuple, dataclass
from decimal import Decimal
from typing import Any

from django.db.models import QuerySet

from accounts.models import Member
from billing.models import Invoice
from core.gst import STATE_NAMES
from core.money import ZERO
from core.totals import allocate_amount
from inventory.models import ItemUnit
from reports.csv_stream import BATCH_SIZE, Row
from reports.date_range import DateRange

SALES_REGISTER_HEADER = (
    *("Invoice number", "Invoice date", "Status", "Buyer", "Buyer GSTIN", "Place of supply"),
    *("GST rate", "Taxable value", "CGST", "SGST/UTGST", "IGST", "Round off", "Invoice total"),
)
HSN_SUMMARY_HEADER = (
    *("Buyer type", "HSN/SAC", "UQC", "GST rate"),
    *("Quantity", "Taxable value", "CGST", "SGST/UTGST", "IGST", "Total value"),
)

# GST's unit quantity codes (UQC).
UNIT_CODES: dict[object, str] = {ItemUnit.METRE: "MTR", ItemUnit.PIECE: "PCS"}
# GSTR-1 takes a service (a code in chapter 99) with the unit NA and no quantity.
SERVICE_CHAPTER = "99"
SERVICE_UNIT_CODE = "NA"

_TAX_NAMES = ("cgst", "sgst", "igst")


@dataclass
class _HsnTotals:
    qty: Decimal = Decimal("0.000")
    taxable: Decimal = ZERO
    cgst: Decimal = ZERO
    sgst: Decimal = ZERO
    igst: Decimal = ZERO


def _query_invoices(member: Member, date_range: DateRange) -> QuerySet:
    return Invoice.objects.filter(date_range.build_date_filter("issued_on"), boutique_id=member.boutique_id)


def generate_sales_register_rows(member: Member, date_range: DateRange) -> Iterator[Row]:
    """Yield one row per invoice and rate. Only an invoice's first row has its round off and total, so columns sum."""
    invoices = (
        _query_invoices(member, date_range)
        .order_by("issued_on", "sequence")
        .values("number", "issued_on", "voided_at", "buyer", "place_of_supply_state", "taxes", "round_off", "total")
    )
    for invoice in invoices.iterator(BATCH_SIZE):
        state_code = invoice["place_of_supply_state"]
        invoice_cells = (
            invoice["number"],
            invoice["issued_on"],
            "Void" if invoice["voided_at"] else "Issued",
            invoice["buyer"]["name"],
            invoice["buyer"]["gstin"],
            f"{state_code}-{STATE_NAMES[state_code]}",
        )
        if invoice["voided_at"]:
            yield (*invoice_cells, *[None] * (len(SALES_REGISTER_HEADER) - len(invoice_cells)))
            continue
        for index, tax in enumerate(invoice["taxes"]):
            amounts = (Decimal(tax[name]) for name in ("taxable", *_TAX_NAMES))
            total_cells = (invoice["round_off"], invoice["total"]) if index == 0 else (None, None)
            yield (*invoice_cells, tax["gst_rate"], *amounts, *total_cells)


def generate_hsn_summary_rows(member: Member, date_range: DateRange) -> Iterator[Row]:
    """Yield one row per buyer type, code, unit and rate."""
    totals_by_key: dict[tuple[str, str, str, int], _HsnTotals] = defaultdict(_HsnTotals)
    invoices = _query_invoices(member, date_range).filter(voided_at=None).values_list("buyer", "lines", "taxes")
    for buyer, lines, taxes in invoices.iterator(BATCH_SIZE):
        buyer_type = "Registered (B2B)" if buyer["gstin"] else "Unregistered (B2C)"
        for line, cgst, sgst, igst in _allocate_taxes(lines, taxes):
            is_service = line["hsn_sac"].startswith(SERVICE_CHAPTER)
            unit_code = SERVICE_UNIT_CODE if is_service else UNIT_CODES[line["unit"]]
            totals = totals_by_key[buyer_type, line["hsn_sac"], unit_code, line["gst_rate"]]
            totals.qty += 0 if is_service else Decimal(line["qty"])
            totals.taxable += Decimal(line["taxable"])
            totals.cgst += cgst
            totals.sgst += sgst
            totals.igst += igst
    for (buyer_type, hsn_sac, unit_code, gst_rate), totals in sorted(totals_by_key.items()):
        total_value = totals.taxable + totals.cgst + totals.sgst + totals.igst
        yield (buyer_type, _build_code_cell(hsn_sac), unit_code, gst_rate, *astuple(totals), total_value)


def _build_code_cell(hsn_sac: str) -> int | str:
    """A number can be pasted into the return as it is. Only a code with a leading zero needs to be escaped text."""
    return int(hsn_sac) if hsn_sac and not hsn_sac.startswith("0") else hsn_sac


def _allocate_taxes(
    lines: list[dict[str, Any]], taxes: list[dict[str, Any]]
) -> Iterator[tuple[dict[str, Any], Decimal, Decimal, Decimal]]:
    """Yield (line, cgst, sgst, igst). An invoice rounds tax once per rate, so taxing each line would not sum to it."""
    for tax in taxes:
        rate_lines = [line for line in lines if line["gst_rate"] == tax["gst_rate"]]
        taxables = [Decimal(line["taxable"]) for line in rate_lines]
        cgst, sgst, igst = (allocate_amount(Decimal(tax[name]), taxables) for name in _TAX_NAMES)
        yield from zip(rate_lines, cgst, sgst, igst, strict=True)
