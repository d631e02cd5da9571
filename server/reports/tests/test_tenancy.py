import pytest

from billing.tests.factories import issue_invoice, record_payment
from orders.tests.factories import create_confirmed_order
from purchases.tests.factories import create_purchase
from reports.tests.helpers import JUNE, download_export, get_report
from tests.clock import freeze_clock


def create_june_records(api):
    with freeze_clock(api, "2026-06-10 12:00") as june_api:
        order = create_confirmed_order(june_api)
        issue_invoice(june_api, order)
        record_payment(june_api, order, 100)
        create_purchase(june_api)


@pytest.mark.parametrize(
    ("read_result", "name"),
    [
        *((get_report, name) for name in ("sales", "pending-payments", "purchase-costs", "production")),
        *((download_export, name) for name in ("clients", "sales-register", "hsn-summary", "payments", "purchases")),
    ],
)
def test_result_changes_only_with_the_boutiques_own_records(owner, other_owner, read_result, name):
    empty_result = read_result(owner, name, JUNE)

    create_june_records(other_owner)
    assert read_result(owner, name, JUNE) == empty_result

    create_june_records(owner)
    assert read_result(owner, name, JUNE) != empty_result
