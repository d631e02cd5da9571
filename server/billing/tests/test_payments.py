import pytest

from billing.tests.factories import build_payment, issue_invoice, record_payment
from orders.tests.factories import build_line, create_confirmed_order, create_order
from tests.api_client import build_idempotency_header, get_error_codes, get_status_and_code
from tests.clock import freeze_clock
from tests.concurrency import run_concurrently


@pytest.fixture
def order(owner):
    """A confirmed order with a total of 1050."""
    return create_confirmed_order(owner)


@pytest.fixture
def cancelled_order(owner, order):
    """A cancelled order with an undecided advance of 500."""
    record_payment(owner, order, 500)
    return owner.post_ok(f"/orders/{order['id']}/cancel")


def post_payment(api, order, amount, **fields):
    return api.post("/payments", build_payment(order, amount, **fields))


def post_void(api, payment):
    return api.post(f"/payments/{payment['id']}/void", {"reason": "Entered twice"})


def get_order(api, order):
    return api.get(f"/orders/{order['id']}").json()


def get_invoice_state(api, invoice):
    stored = api.get(f"/invoices/{invoice['id']}").json()
    return stored["status"], stored["balance"]


def test_payment_on_draft_is_advance(frontdesk):
    draft = create_order(frontdesk)

    payment = record_payment(frontdesk, draft, 500)

    assert (payment["isAdvance"], payment["invoiceId"], payment["recordedBy"]) == (True, None, str(frontdesk.member.id))
    assert get_order(frontdesk, draft)["balance"] == "550.00"


def test_payment_above_balance_is_refused(owner, order):
    record_payment(owner, order, 500)
    invoice = issue_invoice(owner, order)

    response = post_payment(owner, order, 600)

    assert (*get_status_and_code(response), response.json()["balance"]) == (409, "overpayment", "550.00")
    assert get_invoice_state(owner, invoice) == ("partial", "550.00")


def test_payment_of_balance_marks_invoice_paid(owner, order):
    record_payment(owner, order, 500)
    invoice = issue_invoice(owner, order)

    payment = record_payment(owner, order, 550)

    assert (payment["isAdvance"], payment["invoiceId"]) == (False, invoice["id"])
    assert get_invoice_state(owner, invoice) == ("paid", "0.00")


def test_advance_of_rounded_total_pays_invoice_on_issue(owner):
    order = create_confirmed_order(owner, lines=[build_line(unitPrice="1010")])
    record_payment(owner, order, 1061)

    assert issue_invoice(owner, order)["status"] == "paid"
    assert get_status_and_code(post_payment(owner, order, 1)) == (409, "overpayment")


def test_fractional_payments_sum_exactly(owner, order):
    invoice = issue_invoice(owner, order)

    for amount in ("0.10", "0.20", "1049.70"):
        record_payment(owner, order, amount)

    assert get_invoice_state(owner, invoice) == ("paid", "0.00")


def test_retry_with_same_key_records_one_payment(owner, order):
    body, headers = build_payment(order, 500), build_idempotency_header()

    assert owner.post_ok("/payments", body, headers=headers) == owner.post_ok("/payments", body, headers=headers)
    assert get_order(owner, order)["paidTotal"] == "500.00"


def test_equal_payment_with_new_key_is_recorded(owner, order):
    for _ in range(2):
        owner.post_ok("/payments", build_payment(order, 500), headers=build_idempotency_header())

    assert get_order(owner, order)["paidTotal"] == "1000.00"


@pytest.mark.django_db(transaction=True)
def test_concurrent_payments_never_exceed_total(owner, manager, frontdesk, accountant, order):
    calls = [lambda api=api: post_payment(api, order, 400) for api in (owner, manager, frontdesk, accountant)]

    assert sorted(response.status_code for response in run_concurrently(*calls)) == [201, 201, 409, 409]
    assert get_order(owner, order)["paidTotal"] == "800.00"


@pytest.mark.parametrize(
    ("amount", "expected_code"), [("0", "min_value"), ("-5", "min_value"), ("1.005", "max_decimal_places")]
)
def test_invalid_amount_is_refused(owner, order, amount, expected_code):
    assert get_error_codes(post_payment(owner, order, amount)) == {"amount": expected_code}


def test_latest_payment_date_is_today_in_india_time(owner, order):
    with freeze_clock(owner, "2027-01-15 00:30") as api:
        assert post_payment(api, order, 100, at="2027-01-15").status_code == 201
        assert get_error_codes(post_payment(api, order, 100, at="2027-01-16")) == {"at": "future_date"}


def test_refund_reopens_invoice_balance(owner, accountant, order):
    invoice = issue_invoice(owner, order)
    record_payment(owner, order, 1050)

    record_payment(accountant, order, 50, kind="refund")

    assert get_invoice_state(owner, invoice) == ("partial", "50.00")


def test_refund_above_net_paid_is_refused(owner, order):
    record_payment(owner, order, 500)
    record_payment(owner, order, 200, kind="refund")

    response = post_payment(owner, order, 301, kind="refund")

    assert (*get_status_and_code(response), response.json()["balance"]) == (409, "overpayment", "300.00")


def test_frontdesk_cannot_refund(frontdesk, order):
    record_payment(frontdesk, order, 500)

    assert get_status_and_code(post_payment(frontdesk, order, 100, kind="refund")) == (403, "permission_denied")


def test_overpayment_reports_zero_balance_when_refund_is_due(owner, order):
    record_payment(owner, order, 1050)
    assert owner.patch(f"/orders/{order['id']}", {"discount": "200"}).json()["balance"] == "-210.00"

    assert post_payment(owner, order, 1).json()["balance"] == "0.00"


def test_cancelled_order_refuses_payment(owner, cancelled_order):
    assert get_status_and_code(post_payment(owner, cancelled_order, 100)) == (409, "invalid_status")


@pytest.mark.parametrize(("amount", "expected_decision"), [(500, "refunded"), (200, "pending")])
def test_refund_on_cancelled_order_derives_advance_decision(owner, cancelled_order, amount, expected_decision):
    record_payment(owner, cancelled_order, amount, kind="refund")

    assert get_order(owner, cancelled_order)["advanceDecision"] == expected_decision


def test_partial_refund_leaves_kept_advance_kept(owner, cancelled_order):
    owner.patch_ok(f"/orders/{cancelled_order['id']}", {"advanceDecision": "kept"})

    record_payment(owner, cancelled_order, 200, kind="refund")

    assert get_order(owner, cancelled_order)["advanceDecision"] == "kept"


def test_void_of_refund_makes_advance_decision_pending(owner, cancelled_order):
    post_void(owner, record_payment(owner, cancelled_order, 500, kind="refund"))

    assert get_order(owner, cancelled_order)["advanceDecision"] == "pending"


def test_void_of_only_advance_clears_advance_decision(owner, cancelled_order):
    post_void(owner, owner.get("/payments").json()["results"][0])

    assert get_order(owner, cancelled_order)["advanceDecision"] is None


def test_void_payment_restores_invoice_balance(owner, order):
    invoice = issue_invoice(owner, order)

    post_void(owner, record_payment(owner, order, 1050))

    assert get_invoice_state(owner, invoice) == ("unpaid", "1050.00")


def test_void_payment_records_author_and_reason(owner, accountant, order):
    voided = post_void(accountant, record_payment(owner, order, 500)).json()

    assert (voided["voidedBy"], voided["voidReason"]) == (str(accountant.member.id), "Entered twice")


def test_repeated_void_changes_nothing(owner, manager, order):
    payment = record_payment(owner, order, 500)

    assert post_void(owner, payment).json() == post_void(manager, payment).json()
    assert get_order(owner, order)["paidTotal"] == "0.00"


def test_void_of_refunded_payment_is_refused(owner, order):
    payment = record_payment(owner, order, 500)
    record_payment(owner, order, 200, kind="refund")

    assert get_status_and_code(post_void(owner, payment)) == (409, "payment_refunded")


def test_void_of_refund_is_refused_when_it_would_overpay(owner, order):
    record_payment(owner, order, 1050)
    refund = record_payment(owner, order, 200, kind="refund")
    record_payment(owner, order, 200)

    assert get_status_and_code(post_void(owner, refund)) == (409, "overpayment")


def test_payments_of_deleted_client_are_read_only(owner, order):
    payment = record_payment(owner, order, 500)
    owner.post_ok(f"/orders/{order['id']}/deliver")
    owner.delete_ok(f"/clients/{order['clientId']}")

    assert get_status_and_code(post_payment(owner, order, 100)) == (409, "client_deleted")
    assert get_status_and_code(post_void(owner, payment)) == (409, "client_deleted")


class TestList:
    @pytest.fixture
    def payments(self, owner, order):
        return {
            "older": record_payment(owner, order, 100, at="2025-03-31"),
            "newer": record_payment(owner, create_order(owner), 100, at="2025-04-01"),
        }

    @pytest.mark.parametrize(
        ("query", "expected_names"),
        [({}, ["newer", "older"]), ({"to": "2025-03-31"}, ["older"]), ({"from": "2025-04-01"}, ["newer"])],
    )
    def test_list_filters_and_sorts_by_date(self, owner, payments, query, expected_names):
        assert owner.list_ids("/payments", query) == [payments[name]["id"] for name in expected_names]

    def test_list_filters_by_order(self, owner, order, payments):
        assert owner.list_ids("/payments", {"orderId": order["id"]}) == [payments["older"]["id"]]

    def test_list_filters_by_client(self, owner, order, payments):
        assert owner.list_ids("/payments", {"clientId": order["clientId"]}) == [payments["older"]["id"]]
