import pytest

from billing.tests.factories import issue_invoice, record_payment
from clients.tests.factories import create_client
from inventory.tests.factories import create_item
from orders.tests.factories import create_order
from purchases.tests.factories import build_purchase_line, create_purchase, create_vendor
from reports.tests.helpers import create_priced_order
from tests.clock import freeze_clock


@pytest.fixture
def ledger(owner):
    """Record three months of business, and return the orders and clients by name."""
    with freeze_clock(owner, "2026-05-20 12:00") as api:
        ananya = create_client(api, name="Ananya Rao")
        meera = create_client(api, name="Meera Shah", stateCode="29", gstin="29AAPFU0939F1ZV")
        # Total 1,050, with an advance.
        blouse = create_priced_order(api, ananya, "1000", garmentType="Blouse")
        record_payment(api, blouse, 400, method="upi")
        # Total 2,100. Its invoice is later voided.
        kurti = create_priced_order(api, meera, "2000", garmentType="Kurti")
        # Total 4,200. It is later cancelled, with part of the advance refunded.
        gown = create_priced_order(api, meera, "4000", garmentType="Gown")
        record_payment(api, gown, 1000)
        record_payment(api, create_order(api, ananya, garmentType="Draft"), 50, method="card")
    # This is still 31 May in UTC.
    with freeze_clock(owner, "2026-06-01 00:10") as api:
        issue_invoice(api, blouse)
    with freeze_clock(owner, "2026-06-10 12:00") as api:
        api.post_ok(f"/invoices/{issue_invoice(api, kurti)['id']}/void", {"reason": "Wrong buyer"})
        api.post_ok(f"/payments/{record_payment(api, kurti, 700)['id']}/void", {"reason": "Wrong order"})
        record_payment(api, kurti, 500, method="bank")
    with freeze_clock(owner, "2026-06-15 12:00") as api:
        api.post_ok(f"/orders/{gown['id']}/cancel")
        record_payment(api, gown, 300, kind="refund")
    with freeze_clock(owner, "2026-07-05 12:00") as api:
        record_payment(api, blouse, 650, method="upi")
        issue_invoice(api, kurti)
        # Total 525.
        create_priced_order(api, ananya, "500", garmentType="Salwar")
    return {"ananya": ananya, "meera": meera, "blouse": blouse, "kurti": kurti, "gown": gown}


@pytest.fixture
def vendors(owner):
    """Record purchases around June 2026, and return the vendors by name."""
    with freeze_clock(owner, "2026-07-05 12:00") as api:
        item = create_item(api)
        textiles = create_vendor(api, name="Mangaldas Textiles", gstin="27AAPFU0939F1ZV")
        trims = create_vendor(api, name="Bharat Trims")

        def record_purchase(vendor, date, unit_cost, gst_rate=0, **fields):
            line = build_purchase_line(item, qty="1", unitCost=unit_cost, gstRate=gst_rate)
            return create_purchase(api, vendor, date=date, lines=[line], **fields)

        record_purchase(trims, "2026-05-31", "900")
        record_purchase(textiles, "2026-06-01", "1000.10", 5, billNumber="MT/114")
        record_purchase(trims, "2026-06-12", "150")
        voided_purchase = record_purchase(trims, "2026-06-13", "8000")
        api.post_ok(f"/purchases/{voided_purchase['id']}/void", {"reason": "Entered twice"})
        record_purchase(textiles, "2026-06-30", "200.20", billNumber="0042")
        record_purchase(trims, "2026-07-01", "900")
    return {"textiles": textiles, "trims": trims}
