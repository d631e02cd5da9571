"""The demo's items, vendors and purchases."""

from typing import NamedTuple

from devserver.demo.context import DemoContext
from devserver.demo.timeline import Scenario


class DemoItem(NamedTuple):
    name: str
    category: str
    unit: str
    hsn_sac: str
    cost_price: int
    sell_price: int
    opening_qty: int
    low_stock_at: int


CHANDERI = DemoItem("Chanderi silk, ivory", "fabric", "m", "5007", 560, 850, 5, 3)
RAW_SILK = DemoItem("Raw silk, maroon", "fabric", "m", "5007", 780, 1200, 24, 5)
BROCADE = DemoItem("Banarasi brocade, gold", "fabric", "m", "5007", 1050, 1600, 14, 4)
GEORGETTE = DemoItem("Georgette, teal", "fabric", "m", "5407", 190, 320, 30, 6)
COTTON = DemoItem("Block-print cotton, indigo", "fabric", "m", "5208", 150, 260, 25, 8)
LINING = DemoItem("Cotton lining, beige", "fabric", "m", "5208", 55, 90, 40, 10)
ZARI = DemoItem("Zari border, gold", "trim", "m", "5808", 85, 140, 30, 8)
ITEMS = (
    *(CHANDERI, RAW_SILK, BROCADE, GEORGETTE, COTTON, LINING, ZARI),
    DemoItem("Organza, blush pink", "fabric", "m", "5407", 240, 420, 18, 4),
    DemoItem("Pearl buttons", "trim", "pc", "9606", 8, 15, 14, 24),
    DemoItem("Latkan tassels, pair", "trim", "pc", "5808", 110, 220, 4, 6),
    DemoItem("Concealed zip, 16 inch", "trim", "pc", "9607", 18, 40, 60, 15),
    DemoItem("Bandhani dupatta", "readymade", "pc", "6214", 650, 1250, 9, 2),
    DemoItem("Garment cover", "other", "pc", "6305", 45, 90, 48, 10),
)

VENDORS = (
    {"name": "Laxmi Silk House", "phone": "+919822045510", "gstin": "27AADFL5102K1ZG", "notes": "30 days' credit."},
    {"name": "Surat Textile Traders", "phone": "+919825077341", "gstin": "24AAHFS6677Q1Z9"},
    {"name": "Ravivar Peth Lace Centre", "phone": "+919890012876", "notes": "Cash only. Closed on Mondays."},
)
# Item and quantity, in the order of VENDORS.
MONTHLY_PURCHASES = (((RAW_SILK, 8), (BROCADE, 3)), ((GEORGETTE, 8), (COTTON, 4), (LINING, 10)), ((ZARI, 9),))
PURCHASE_DAY_OFFSETS = range(-160, 0, 30)


def create_stock(demo: DemoContext) -> Scenario:
    for item in ITEMS:
        body = {
            "name": item.name,
            "category": item.category,
            "unit": item.unit,
            "hsnSac": item.hsn_sac,
            "gstRate": 5,
            "costPrice": item.cost_price,
            "sellPrice": item.sell_price,
            "openingQty": item.opening_qty,
            "lowStockAt": item.low_stock_at,
        }
        demo.item_ids[item.name] = demo.post("manager", "/items", body)["id"]
    vendors = [demo.post("manager", "/vendors", dict(vendor)) for vendor in VENDORS]

    for month_index, first_day_offset in enumerate(PURCHASE_DAY_OFFSETS):
        for vendor_index, (vendor, quantities) in enumerate(zip(vendors, MONTHLY_PURCHASES, strict=True)):
            day_offset = first_day_offset + 4 * vendor_index
            yield day_offset
            gst_rate = 5 if vendor["gstin"] else 0
            lines = [
                {"itemId": demo.item_ids[item.name], "qty": qty, "unitCost": item.cost_price, "gstRate": gst_rate}
                for item, qty in quantities
            ]
            body = {
                "vendorId": vendor["id"],
                "date": demo.timeline.format_date(day_offset),
                "billNumber": f"{vendor['name'][0]}-{410 + 37 * month_index}",
                "lines": lines,
            }
            demo.post("accountant", "/purchases", body)

    yield -1
    adjustment = {"qty": "-1.5", "note": "Water stain on the roll"}
    demo.post("manager", f"/items/{demo.item_ids[LINING.name]}/adjust", adjustment)
