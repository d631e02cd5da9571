import codecs

import pytest

from accounts.models import Boutique
from billing.tests.factories import issue_invoice
from clients.models import Client
from clients.tests.factories import create_client
from orders.tests.factories import create_confirmed_order
from reports.csv_stream import BATCH_SIZE
from reports.tests.helpers import (
    ALL_DATES,
    JUNE,
    create_priced_order,
    download_export,
    get_csv_rows,
)
from tests.clock import freeze_clock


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


def test_export_longer_than_one_batch_has_every_row(owner, boutique):
    Client.objects.bulk_create(Client(boutique=boutique, name=f"Client {index}") for index in range(BATCH_SIZE + 1))

    assert len({row["Name"] for row in get_csv_rows(owner, "clients")}) == BATCH_SIZE + 1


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


@pytest.mark.parametrize("prefix", ["MAYA", "PM", "TE", "12"])
def test_invoice_number_is_not_escaped_when_its_prefix_resembles_a_date_or_number(owner, prefix):
    Boutique.objects.update(invoice_prefix=prefix)
    with freeze_clock(owner, "2026-06-10 12:00") as api:
        issue_invoice(api, create_confirmed_order(api))

    assert get_csv_rows(owner, "sales-register", JUNE)[0]["Invoice number"] == f"{prefix}/26-27/0001"
