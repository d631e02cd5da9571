from inventory.tests.factories import create_item
from purchases.tests.factories import build_purchase_line, create_purchase, create_vendor
from tests.api_client import get_error_codes


def test_create_vendor_needs_only_a_name(accountant):
    vendor = create_vendor(accountant, phone="", gstin=" ")

    assert (vendor["phone"], vendor["gstin"], vendor["totalSpent"]) == (None, None, "0.00")


def test_create_vendor_normalizes_phone_and_gstin(owner):
    vendor = create_vendor(owner, phone="098200 12345", gstin=" 27aapfu0939f1zv ")

    assert (vendor["phone"], vendor["gstin"]) == ("+919820012345", "27AAPFU0939F1ZV")


def test_create_vendor_reports_every_invalid_field(owner):
    response = owner.post("/vendors", {"name": " ", "phone": "12345678", "gstin": "27AAPFU"})

    assert get_error_codes(response) == {"name": "blank", "phone": "invalid_phone", "gstin": "invalid_gstin"}


def test_patch_vendor_keeps_omitted_fields(owner):
    vendor = create_vendor(owner, phone="9820012345")

    updated = owner.patch(f"/vendors/{vendor['id']}", {"notes": "Closed on Sundays"}).json()

    assert updated == {**vendor, "notes": "Closed on Sundays"}


def test_vendor_totals_cover_all_dates_and_exclude_void_purchases(owner):
    vendor = create_vendor(owner)
    item = create_item(owner)
    create_purchase(owner, vendor, date="2019-04-01", lines=[build_purchase_line(item, gstRate=5)])
    create_purchase(owner, vendor, lines=[build_purchase_line(item, qty="2.5", unitCost="80.10")])
    voided = create_purchase(owner, vendor, lines=[build_purchase_line(item, gstRate=12)])
    owner.post_ok(f"/purchases/{voided['id']}/void", {"reason": "Entered twice"})
    create_purchase(owner)

    updated = owner.get(f"/vendors/{vendor['id']}").json()

    assert (updated["totalSpent"], updated["totalCost"]) == ("1250.25", "1200.25")
