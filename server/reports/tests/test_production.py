from orders.tests.factories import create_confirmed_order, create_order, move_task
from reports.tests.helpers import JUNE, get_report
from tests.clock import freeze_clock


def test_stages_count_current_open_orders_whatever_the_range(owner):
    create_order(owner)
    create_confirmed_order(owner)
    move_task(owner, create_confirmed_order(owner), "stitching", "start")
    move_task(owner, create_confirmed_order(owner), "stitching", "start")
    move_task(owner, create_confirmed_order(owner), "finishing", "complete")
    owner.post_ok(f"/orders/{create_confirmed_order(owner)['id']}/deliver")
    owner.post_ok(f"/orders/{create_confirmed_order(owner)['id']}/cancel")

    report = get_report(owner, "production", {"from": "2001-01-01", "to": "2001-01-31"})

    assert [(row["stage"], row["orderCount"]) for row in report["stages"]] == [
        ("sourcing", 1),
        ("cutting", 0),
        ("stitching", 2),
        ("embroidery", 0),
        ("finishing", 0),
    ]
    assert report["readyCount"] == 1


def test_late_orders_are_unfinished_past_their_deadline_in_india_oldest_first(owner):
    with freeze_clock(owner, "2026-06-01 12:00") as api:
        create_confirmed_order(api, deadline="2026-06-09")
        oldest = create_confirmed_order(api, deadline="2026-06-05", garmentType="Lehenga")
        move_task(api, oldest, "cutting", "start")
        create_confirmed_order(api, deadline="2026-06-10")
        move_task(api, create_confirmed_order(api, deadline="2026-06-05"), "finishing", "complete")
        api.post_ok(f"/orders/{create_confirmed_order(api, deadline='2026-06-05')['id']}/cancel")

    with freeze_clock(owner, "2026-06-10 00:10") as api:
        late_orders = get_report(api, "production")["lateOrders"]

    assert [order["number"] for order in late_orders] == [2, 1]
    assert late_orders[0] == {
        "id": oldest["id"],
        "number": 2,
        "clientName": "Ananya Rao",
        "garmentType": "Lehenga",
        "deadline": "2026-06-05",
        "currentStage": "cutting",
    }


def test_range_counts_confirmations_and_deliveries_by_india_date(owner):
    with freeze_clock(owner, "2026-05-31 23:59") as api:
        may_order = create_confirmed_order(api)
    with freeze_clock(owner, "2026-06-01 00:00") as api:
        june_order = create_confirmed_order(api)
    with freeze_clock(owner, "2026-06-30 23:59") as api:
        create_confirmed_order(api)
        api.post_ok(f"/orders/{may_order['id']}/deliver")
    with freeze_clock(owner, "2026-07-01 00:00") as api:
        api.post_ok(f"/orders/{june_order['id']}/deliver")

    report = get_report(owner, "production", JUNE)

    assert (report["confirmedCount"], report["deliveredCount"]) == (2, 1)


def test_order_is_on_time_until_the_end_of_its_deadline_in_india(owner):
    with freeze_clock(owner, "2026-06-01 12:00") as api:
        orders = [create_confirmed_order(api, deadline="2026-06-10") for _ in range(4)]
    ready_times = ("2026-06-02 12:00", "2026-06-10 23:59", "2026-06-11 00:10", "2026-07-01 00:10")
    for order, ready_time in zip(orders, ready_times, strict=True):
        with freeze_clock(owner, ready_time) as api:
            move_task(api, order, "finishing", "complete")

    report = get_report(owner, "production", JUNE)

    assert (report["readyOnTimeCount"], report["readyLateCount"]) == (2, 1)
