import pytest

from billing.tests.factories import issue_invoice, record_payment
from orders.tests.factories import create_confirmed_order
from purchases.tests.factories import create_purchase
from reports.tests.helpers import JUNE, download_export, get_report
from tests.clock import freeze_clock


def record_business(api):
    with freeze_clock(api, "2026-06-10 12:00") as june_api:
        order = create_confirmed_order(june_api)
        issue_invoice(june_api, order)
        record_payment(june_api, order, 100)
        create_purchase(june_api)


@pytest.mark.parametrize(
    ("read", "name"),
    [
        *((get_report, name) for name in ("sales", "pending-payments", "purchase-costs", "production")),
        *((download_export, name) for name in ("clients", "sales-register", "hsn-summary", "payments", "purchases")),
    ],
)
def test_result_changes_only_with_the_boutiques_own_records(owner, other_owner, read, name):
    empty_result = read(owner, name, JUNE)

    record_business(other_owner)
    assert read(owner, name, JUNE) == empty_result

    record_business(owner)
    assert read(owner, name, JUNE) != empty_result
