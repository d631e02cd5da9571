from decimal import ROUND_HALF_UP, Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from billing.tests.factories import issue_invoice
from clients.tests.factories import create_client
from core.gst import GST_RATES
from orders.tests.factories import build_line, create_confirmed_order

LINES = st.tuples(st.decimals("0.001", "50", places=3), st.decimals("0", "99999", places=2), st.sampled_from(GST_RATES))


def sum_amounts(records, key):
    return sum(Decimal(record[key]) for record in records)


# Each example creates its own client and order, so the examples can share the owner fixture.
@settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    lines=st.lists(LINES, min_size=1, max_size=8),
    discount_percent=st.integers(0, 100),
    prices_include_gst=st.booleans(),
    client_state=st.sampled_from(["27", "29"]),
)
def test_invoice_figures_reconcile_to_the_paisa(owner, lines, discount_percent, prices_include_gst, client_state):
    subtotal = sum((qty * price).quantize(Decimal("0.01"), ROUND_HALF_UP) for qty, price, _ in lines)
    discount = round(subtotal * discount_percent / 100, 2)
    order = create_confirmed_order(
        owner,
        create_client(owner, stateCode=client_state),
        lines=[build_line(qty=str(qty), unitPrice=str(price), gstRate=rate) for qty, price, rate in lines],
        discount=str(discount),
        pricesIncludeGst=prices_include_gst,
    )

    invoice = issue_invoice(owner, order)

    total = Decimal(invoice["total"])
    assert sum(Decimal(invoice[key]) for key in ("taxable", "cgst", "sgst", "igst", "roundOff")) == total
    assert invoice["cgst"] == invoice["sgst"]
    assert invoice["total"] == order["total"]
    assert sum_amounts(invoice["lines"], "taxable") == Decimal(invoice["taxable"])
    for key in ("taxable", "cgst", "sgst", "igst"):
        assert sum_amounts(invoice["taxes"], key) == Decimal(invoice[key])
    if prices_include_gst:
        assert total == (subtotal - discount).quantize(Decimal(1), ROUND_HALF_UP)
