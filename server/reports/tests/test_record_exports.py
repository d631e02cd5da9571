import pytest

from clients.tests.factories import create_client
from reports.tests.helpers import (
    JUNE,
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
