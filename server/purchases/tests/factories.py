from django.utils import timezone

from inventory.tests.factories import create_item


def create_vendor(api, **fields):
    return api.post_ok("/vendors", {"name": "Mangaldas Textiles", **fields})


def build_purchase_line(item, **fields):
    return {"itemId": item["id"], "qty": "10", "unitCost": "100", **fields}


def build_purchase(api, vendor=None, **fields):
    """Return a request body. Without lines, it buys 10 m of a new item at 100 today."""
    lines = fields.pop("lines") if "lines" in fields else [build_purchase_line(create_item(api))]
    vendor_id = (vendor or create_vendor(api))["id"]
    return {"vendorId": vendor_id, "date": timezone.localdate().isoformat(), "lines": lines, **fields}


def create_purchase(api, vendor=None, **fields):
    return api.post_ok("/purchases", build_purchase(api, vendor, **fields))
