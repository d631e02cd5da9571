"""Takes a demo order from its draft through production to its outcome."""

from decimal import Decimal

from django.core.files.uploadedfile import SimpleUploadedFile

from devserver.demo.context import DemoContext, Record
from devserver.demo.garments import Garment
from devserver.demo.measurements import create_measurement_set
from devserver.demo.order_plans import OrderPlan, Outcome
from devserver.demo.sketches import draw_sketch
from devserver.demo.timeline import Scenario

# Account key by stage, in the sequence of production.
STAGE_ASSIGNEES = {
    "sourcing": "manager",
    "cutting": "tailor",
    "stitching": "tailor",
    "embroidery": "secondTailor",
    "finishing": "secondTailor",
}
PAYMENT_METHODS = ("upi", "cash", "upi", "card", "upi", "bank", "cash")
STITCHING_SAC = "998822"


def run_order(demo: DemoContext, plan: OrderPlan) -> Scenario:
    yield plan.created_day
    order = demo.orders[plan.client_name] = create_draft(demo, plan)
    if plan.outcome is Outcome.DRAFT:
        return
    demo.post("frontdesk", f"/orders/{order['id']}/confirm")
    total = Decimal(order["total"])
    advance = total if plan.advance_percent == 100 else round(total * plan.advance_percent / 100, -2)
    if advance:
        record_payment(demo, order, advance, plan.created_day)

    if plan.outcome is Outcome.CANCELLED_WITH_REFUND:
        yield plan.created_day + 2
        demo.post("manager", f"/orders/{order['id']}/cancel")
        record_payment(demo, order, advance, plan.created_day + 2, kind="refund")
        return

    yield from run_production(demo, plan, order)
    if plan.outcome is not Outcome.OPEN:
        yield from close_order(demo, plan, order, total - advance)


def create_draft(demo: DemoContext, plan: OrderPlan) -> Record:
    garment = plan.garment
    body = {
        "clientId": demo.client_ids[plan.client_name],
        "garmentType": garment.name,
        "measurementSetId": create_measurement_set(demo, plan.client_name, garment.type, plan.created_day)["id"],
        "designNotes": garment.design_notes,
        "deadline": demo.timeline.format_date(plan.deadline_day),
        "lines": build_lines(demo, garment),
    }
    order = demo.post("frontdesk", "/orders", body)
    if plan.is_detailed:
        file = SimpleUploadedFile("sketch.jpg", draw_sketch(garment.type, garment.palette), "image/jpeg")
        demo.post("frontdesk", f"/orders/{order['id']}/sketches", {"file": file}, format="multipart")
    return order


def build_lines(demo: DemoContext, garment: Garment) -> list[Record]:
    prices = {f"{garment.name} stitching": garment.stitching_price, "Hand embroidery": garment.embroidery_price}
    service_lines: list[Record] = [
        {"kind": "service", "description": description, "qty": 1, "unitPrice": price, "hsnSac": STITCHING_SAC}
        for description, price in prices.items()
        if price
    ]
    item_lines: list[Record] = [
        {
            "kind": "item",
            "itemId": demo.item_ids[item.name],
            "description": item.name,
            "qty": str(qty),
            "unitPrice": item.sell_price,
            "hsnSac": item.hsn_sac,
        }
        for item, qty in garment.materials
    ]
    return [{**line, "gstRate": 5} for line in service_lines + item_lines]


def run_production(demo: DemoContext, plan: OrderPlan, order: Record) -> Scenario:
    """Spread the plan's stages over the days up to yesterday, or to the day before an earlier deadline."""
    tasks = demo.get("manager", f"/tasks?orderId={order['id']}")["results"]
    task_paths = {task["stage"]: f"/tasks/{task['id']}" for task in tasks}
    day_count = max(min(plan.deadline_day, 0) - 1 - plan.created_day, 0)
    for index, (stage, assignee) in enumerate(STAGE_ASSIGNEES.items()):
        # The later stages of an order in production stay unassigned.
        if index > plan.done_stage_count + 1:
            return
        path = task_paths[stage]
        is_done = index < plan.done_stage_count
        if is_done:
            yield plan.created_day + day_count * (index + 1) // plan.done_stage_count
        if stage == "embroidery" and not plan.garment.embroidery_price:
            demo.post("manager", f"{path}/skip")
            continue
        if plan.is_detailed:
            demo.patch("manager", path, {"assigneeId": demo.members[assignee]["id"]})
        if is_done:
            demo.post(assignee, f"{path}/complete")
        elif index == plan.done_stage_count and plan.is_next_stage_started:
            demo.post(assignee, f"{path}/start")


def close_order(demo: DemoContext, plan: OrderPlan, order: Record, balance: Decimal) -> Scenario:
    day_offset = min(plan.deadline_day, 0)
    yield day_offset
    if plan.outcome is Outcome.REINVOICED:
        invoice = demo.post("frontdesk", "/invoices", {"orderId": order["id"], "placeOfSupplyState": "24"})
        demo.post("accountant", f"/invoices/{invoice['id']}/void", {"reason": "Wrong place of supply"})
    if plan.outcome is not Outcome.DELIVERED_WITHOUT_INVOICE:
        demo.post("frontdesk", "/invoices", {"orderId": order["id"]})
    if plan.outcome is Outcome.DELIVERED_AND_PAID:
        record_payment(demo, order, balance, day_offset)
    if plan.outcome not in (Outcome.INVOICED, Outcome.REINVOICED):
        demo.post("frontdesk", f"/orders/{order['id']}/deliver")


def record_payment(demo: DemoContext, order: Record, amount: Decimal, day_offset: int, kind: str = "payment") -> None:
    body = {
        "orderId": order["id"],
        "kind": kind,
        "amount": f"{amount:.2f}",
        "method": PAYMENT_METHODS[order["number"] % len(PAYMENT_METHODS)],
        "at": demo.timeline.format_date(day_offset),
    }
    demo.post("owner", "/payments", body)
