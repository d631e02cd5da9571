import pytest

from billing.tests.factories import issue_invoice
from clients.tests.factories import create_client, create_measurement_set
from orders.tests.factories import create_confirmed_order, create_order
from tests.api_client import get_error_codes
from tests.query_plans import capture_queries, explain_query

RECORD_ID = "00000000-0000-4000-8000-000000000001"


def list_numbers(api, query=""):
    return [order["number"] for order in api.get(f"/orders?{query}").json()["results"]]


@pytest.fixture
def orders(owner):
    """Number 1 is a draft, 2 is confirmed, and 3 is invoiced and delivered."""
    draft = create_order(owner, deadline="2099-01-02")
    confirmed = create_confirmed_order(owner, deadline="2099-01-03")
    delivered = create_confirmed_order(owner, deadline="2099-01-01")
    issue_invoice(owner, delivered)
    return draft, confirmed, owner.post_ok(f"/orders/{delivered['id']}/deliver")


@pytest.mark.usefixtures("orders")
@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ("", [3, 1, 2]),
        ("newestFirst=true", [3, 2, 1]),
        ("status=draft", [1]),
        ("status=confirmed,delivered", [3, 2]),
        ("number=2", [2]),
        ("hasInvoice=true", [3]),
        ("hasInvoice=false", [1, 2]),
    ],
)
def test_list_filters_and_sorts(owner, query, expected_numbers):
    assert list_numbers(owner, query) == expected_numbers


def test_list_filters_by_client(owner, orders):
    assert list_numbers(owner, f"clientId={orders[1]['clientId']}") == [2]


@pytest.mark.usefixtures("orders")
def test_list_ignores_has_invoice_for_tailor(tailor):
    assert list_numbers(tailor, "hasInvoice=true") == [3, 2]


def test_list_returns_422_for_unknown_status(owner):
    assert get_error_codes(owner.get("/orders?status=ready,late")) == {"status": "invalid_choice"}


def test_cancelled_draft_and_its_measurements_stay_hidden_from_tailor(owner, tailor):
    client = create_client(owner)
    draft = create_order(owner, client, measurementSetId=create_measurement_set(owner, client)["id"])
    for order in (draft, create_confirmed_order(owner)):
        owner.post_ok(f"/orders/{order['id']}/cancel")

    assert list_numbers(tailor) == [2]
    assert tailor.get("/measurement-sets").json()["results"] == []


@pytest.mark.parametrize(
    ("path", "expected_term"),
    [
        (f"/orders?clientId={RECORD_ID}", "client_id=?"),
        (f"/orders?clientId={RECORD_ID}&newestFirst=true", "client_id=?"),
        (f"/orders?clientId={RECORD_ID}&status=delivered&newestFirst=true", "client_id=?"),
        ("/orders?number=142", "number=?"),
        ("/orders?status=ready", "status=?"),
        (f"/tasks?orderId={RECORD_ID}", "order_id=?"),
    ],
)
def test_filter_uses_selective_index(owner, path, expected_term):
    assert expected_term in explain_query(capture_queries(owner, path)[-1])
