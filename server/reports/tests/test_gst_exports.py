from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from billing.tests.factories import issue_invoice
from clients.tests.factories import create_client
from core.gst import GST_RATES
from inventory.tests.factories import create_item
from orders.tests.factories import build_item_line, build_line, create_confirmed_order
from reports.tests.helpers import ALL_DATES, JUNE, get_csv_lines, get_csv_rows
from tests.clock import freeze_clock
from tests.database import roll_back_changes


def create_invoice(api, lines, client=None, **fields):
    return issue_invoice(api, create_confirmed_order(api, client, lines=lines, **fields))


def sum_values(records, key):
    return sum(Decimal(record[key] or 0) for record in records)


@pytest.mark.usefixtures("ledger")
def test_sales_register_lists_void_invoices_without_amounts(accountant):
    assert get_csv_lines(accountant, "sales-register", {"from": "2026-06-01", "to": "2026-07-31"}) == [
        "Invoice number|Invoice date|Status|Buyer|Buyer GSTIN|Place of supply|"
        "GST rate|Taxable value|CGST|SGST/UTGST|IGST|Round off|Invoice total",
        "SB/26-27/0001|2026-06-01|Issued|Ananya Rao||27-Maharashtra|5|1000.00|25.00|25.00|0.00|0.00|1050.00",
        "SB/26-27/0002|2026-06-10|Void|Meera Shah|29AAPFU0939F1ZV|29-Karnataka|||||||",
        "SB/26-27/0003|2026-07-05|Issued|Meera Shah|29AAPFU0939F1ZV|29-Karnataka|"
        "5|2000.00|0.00|0.00|100.00|0.00|2100.00",
    ]


def test_sales_register_has_a_row_per_rate_and_the_total_once(owner):
    create_invoice(owner, [build_line(unitPrice="101"), build_line(unitPrice="200", gstRate=18)])

    rows = get_csv_rows(owner, "sales-register", ALL_DATES)

    assert [(row["GST rate"], row["CGST"], row["Round off"], row["Invoice total"]) for row in rows] == [
        ("5", "2.53", "-0.06", "342.00"),
        ("18", "18.00", "", ""),
    ]


def test_sales_register_keeps_the_buyer_as_invoiced(owner):
    client = create_client(owner, name="Ananya Rao")
    create_invoice(owner, [build_line()], client)
    owner.patch_ok(f"/clients/{client['id']}", {"name": "Ananya Iyer"})

    assert get_csv_rows(owner, "sales-register", ALL_DATES)[0]["Buyer"] == "Ananya Rao"


@pytest.mark.usefixtures("ledger")
def test_hsn_summary_excludes_void_invoices_and_other_months(owner):
    assert get_csv_lines(owner, "hsn-summary", JUNE)[1:] == [
        "Unregistered (B2C)|998822|NA|5|0.000|1000.00|25.00|25.00|0.00|1050.00"
    ]


def test_hsn_summary_groups_by_buyer_type_code_unit_and_rate(owner):
    silk = create_item(owner, unit="m", openingQty="50")
    stole = create_item(owner, name="Silk stole", unit="pc", openingQty="50")
    silk_line = build_item_line(silk, "2.5", unitPrice="400", hsnSac="5007")
    create_invoice(owner, [silk_line, build_item_line(stole, "2", unitPrice="100", hsnSac="5007"), build_line()])
    create_invoice(owner, [silk_line, {**silk_line, "gstRate": 12}, {**silk_line, "clientSupplied": True}])
    create_invoice(owner, [silk_line], create_client(owner, stateCode="29", gstin="29AAPFU0939F1ZV"))

    assert get_csv_lines(owner, "hsn-summary", ALL_DATES) == [
        "Buyer type|HSN/SAC|UQC|GST rate|Quantity|Taxable value|CGST|SGST/UTGST|IGST|Total value",
        "Registered (B2B)|5007|MTR|5|2.500|1000.00|0.00|0.00|50.00|1050.00",
        "Unregistered (B2C)||PCS|5|1.000|1000.00|25.00|25.00|0.00|1050.00",
        "Unregistered (B2C)|5007|MTR|5|5.000|2000.00|50.00|50.00|0.00|2100.00",
        "Unregistered (B2C)|5007|MTR|12|2.500|1000.00|60.00|60.00|0.00|1120.00",
        "Unregistered (B2C)|5007|PCS|5|2.000|200.00|5.00|5.00|0.00|210.00",
    ]


def test_hsn_summary_keeps_the_leading_zero_of_a_code(owner):
    create_invoice(owner, [build_line(hsnSac="0505")])

    assert [row["HSN/SAC"] for row in get_csv_rows(owner, "hsn-summary", ALL_DATES)] == ["'0505"]


def test_hsn_summary_splits_the_invoice_tax_instead_of_taxing_each_line(owner):
    invoice = create_invoice(owner, [build_line(unitPrice="101", hsnSac=code) for code in ("998821", "998822")])

    assert invoice["cgst"] == "5.05"
    assert [row["CGST"] for row in get_csv_rows(owner, "hsn-summary", ALL_DATES)] == ["2.52", "2.53"]


LINES = st.builds(
    build_line,
    qty=st.decimals("1", "20", places=3).map(str),
    unitPrice=st.decimals("1", "5000", places=2).map(str),
    gstRate=st.sampled_from(GST_RATES),
    hsnSac=st.sampled_from(["", "5007", "6204", "998822"]),
)
ORDERS = st.fixed_dictionaries(
    {
        "lines": st.lists(LINES, min_size=1, max_size=8),
        "discount": st.decimals("0", "1", places=2).map(str),
        "pricesIncludeGst": st.booleans(),
    }
)
BUYERS = st.sampled_from([{}, {"stateCode": "29"}, {"gstin": "27AAPFU0939F1ZV"}])


# Each example rolls back its own savepoint, so sharing the owner fixture is safe.
@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=40,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(sales=st.lists(st.tuples(BUYERS, ORDERS), min_size=1, max_size=4))
def test_hsn_summary_and_sales_register_sum_to_the_invoices(owner, sales):
    with roll_back_changes(), freeze_clock(owner, "2026-06-10 12:00") as api:
        invoices = [create_invoice(api, client=create_client(api, **buyer), **order) for buyer, order in sales]
        summary_rows = get_csv_rows(api, "hsn-summary", JUNE)
        register_rows = get_csv_rows(api, "sales-register", JUNE)

    for column, key in {"Taxable value": "taxable", "CGST": "cgst", "SGST/UTGST": "sgst", "IGST": "igst"}.items():
        assert sum_values(summary_rows, column) == sum_values(register_rows, column) == sum_values(invoices, key)
    assert sum_values(register_rows, "Invoice total") == sum_values(invoices, "total")
    round_off = sum_values(register_rows, "Round off")
    assert sum_values(summary_rows, "Total value") + round_off == sum_values(invoices, "total")
