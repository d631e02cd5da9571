import codecs

import pytest

from billing.tests.factories import issue_invoice
from clients.models import Client
from clients.tests.factories import create_client
from reports.csv_stream import BATCH_SIZE
from reports.tests.helpers import (
    ALL_DATES,
    JUNE,
    create_priced_order,
    download_export,
    get_csv_lines,
    get_csv_rows,
)
from tests.clock import freeze_clock


def test_clients_export_has_contact_details_and_india_time(owner, accountant):
    with freeze_clock(owner, "2026-06-01 00:10") as api:
        create_client(api, name="प्रिया त्रिवेदी", email="priya@example.com", stateCode="24", address="12 MG Road")

    assert get_csv_lines(accountant, "clients") == [
        "Name|Phone|Email|State|Address|GSTIN|Preferences|Notes|Added",
        "प्रिया त्रिवेदी|'+919820012345|priya@example.com|Gujarat|12 MG Road||||2026-06-01 00:10:00",
    ]


def test_clients_export_omits_deleted_clients(owner):
    owner.delete_ok(f"/clients/{create_client(owner)['id']}")

    assert get_csv_rows(owner, "clients") == []


def test_export_longer_than_one_batch_has_every_row(owner, boutique):
    Client.objects.bulk_create(Client(boutique=boutique, name=f"Client {index}") for index in range(BATCH_SIZE + 1))

    assert len({row["Name"] for row in get_csv_rows(owner, "clients")}) == BATCH_SIZE + 1


def test_payments_export_marks_advances_refunds_and_void_entries(owner, ledger):
    header, *lines = get_csv_lines(owner, "payments", {"from": "2026-06-01", "to": "2026-07-31"})

    assert header == "Date|Status|Type|Advance|Client|Order number|Invoice number|Method|Amount|Void reason"
    assert sorted(lines) == [
        "2026-06-10|Recorded|Payment|Yes|Meera Shah|2|SB/26-27/0003|Bank|500.00|",
        "2026-06-10|Void|Payment|Yes|Meera Shah|2|SB/26-27/0003|Cash||Wrong order",
        "2026-06-15|Recorded|Refund|No|Meera Shah|3||Cash|-300.00|",
        "2026-07-05|Recorded|Payment|No|Ananya Rao|1|SB/26-27/0001|UPI|650.00|",
    ]


@pytest.mark.usefixtures("vendors")
def test_purchases_export_has_vendor_gstin_and_bill_number(owner):
    assert get_csv_lines(owner, "purchases", JUNE) == [
        "Date|Status|Vendor|Vendor GSTIN|Bill number|Cost before GST|GST|Total|Void reason",
        "2026-06-01|Recorded|Mangaldas Textiles|27AAPFU0939F1ZV|MT/114|1000.10|50.01|1050.11|",
        "2026-06-12|Recorded|Bharat Trims|||150.00|0.00|150.00|",
        "2026-06-13|Void|Bharat Trims||||||Entered twice",
        "2026-06-30|Recorded|Mangaldas Textiles|27AAPFU0939F1ZV|'0042|200.20|0.00|200.20|",
    ]


def test_csv_is_an_uncached_utf8_attachment_with_a_byte_order_mark(owner):
    response = owner.get("/exports/payments", JUNE)

    assert response["Content-Type"] == "text/csv; charset=utf-8"
    assert response["Content-Disposition"] == 'attachment; filename="payments-2026-06-01-to-2026-06-30.csv"'
    assert response["Cache-Control"] == "no-store"
    assert response.getvalue().startswith(codecs.BOM_UTF8 + b'"Date"')


def test_header_is_sent_before_the_records_are_queried(owner, django_assert_num_queries):
    response = owner.get("/exports/hsn-summary")

    with django_assert_num_queries(0):
        assert b"HSN/SAC" in next(response.streaming_content)


@pytest.mark.parametrize(
    "notes",
    [
        "=2+2",
        "-1 inch at waist",
        "+1 lining",
        "@home",
        "0402",
        "1e5",
        "3/4",
        "12 Mar",
        "5 pm",
        "10%",
        "₹500",
        "TRUE",
        "2026-06-01T10:00:00",
    ],
)
def test_text_that_a_spreadsheet_would_evaluate_or_convert_gets_an_apostrophe(owner, notes):
    create_client(owner, notes=notes)

    assert get_csv_rows(owner, "clients")[0]["Notes"] == f"'{notes}"


@pytest.mark.parametrize("notes", ["2 blouses", "May", 'Says "loose", not tight;=2+2\nSecond line', "ब्लाउज़ & फ़ॉल <2>"])
def test_other_text_is_exported_as_typed(owner, notes):
    create_client(owner, notes=notes)

    assert get_csv_rows(owner, "clients")[0]["Notes"] == notes


def test_negative_amount_stays_an_unquoted_number(owner):
    issue_invoice(owner, create_priced_order(owner, None, "101"))

    assert download_export(owner, "sales-register", ALL_DATES).endswith(b",5,101.00,2.53,2.53,0.00,-0.06,106.00\r\n")
