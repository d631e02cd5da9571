"""The demo's appointments."""

from datetime import time, timedelta
from typing import NamedTuple

from devserver.demo.clients import DEVANAGARI_NAME, LONG_NAME, NAME_WITHOUT_EMAIL, OUT_OF_STATE_NAME
from devserver.demo.context import DemoContext
from devserver.demo.timeline import Scenario, Timeline


class AppointmentPlan(NamedTuple):
    day_offset: int
    start_time: time
    duration_min: int
    type: str
    client_name: str
    staff_key: str
    # The status once the appointment has ended.
    final_status: str = "completed"


PLANS = (
    AppointmentPlan(-3, time(12), 45, "trial", "Priya Sharma", "owner"),
    AppointmentPlan(-2, time(16), 30, "trial", "Zoya Khan", "secondTailor", "no_show"),
    AppointmentPlan(-1, time(11), 45, "fitting", "Ishita Nair", "owner"),
    AppointmentPlan(0, time(11, 30), 60, "trial", "Ananya Rao", "secondTailor"),
    AppointmentPlan(0, time(12), 30, "trial", "Arjun Malhotra", "tailor"),
    AppointmentPlan(0, time(14), 30, "fitting", "Riya Joshi", "owner"),
    AppointmentPlan(0, time(19), 30, "delivery", "Kavya Patel", "frontdesk"),
    AppointmentPlan(1, time(12, 30), 30, "delivery", OUT_OF_STATE_NAME, "frontdesk"),
    AppointmentPlan(1, time(16), 30, "delivery", DEVANAGARI_NAME, "owner"),
    AppointmentPlan(2, time(11), 45, "trial", "Sneha Kulkarni", "secondTailor"),
    AppointmentPlan(2, time(17), 30, "delivery", "Mitali Bose", "frontdesk"),
    AppointmentPlan(3, time(15), 30, "delivery", "Priya Sharma", "owner"),
    AppointmentPlan(4, time(17, 30), 60, "delivery", "Ananya Rao", "owner"),
    AppointmentPlan(5, time(12), 45, "trial", "Nisha Singh", "tailor"),
    AppointmentPlan(6, time(11, 30), 60, "trial", LONG_NAME, "owner"),
)


def build_due_reminder_plan(timeline: Timeline) -> AppointmentPlan:
    """Return an appointment of the client without email that starts within the next 24 hours."""
    day_offset, start_time = (0, time(17)) if timeline.now.hour < 12 else (1, time(11))
    return AppointmentPlan(day_offset, start_time, 30, "trial", NAME_WITHOUT_EMAIL, "manager")


def run_appointment(demo: DemoContext, plan: AppointmentPlan) -> Scenario:
    yield min(plan.day_offset, 0) - 1
    start = demo.timeline.get_datetime(plan.day_offset, plan.start_time)
    body = {
        "clientId": demo.client_ids[plan.client_name],
        # A fitting precedes the order.
        "orderId": None if plan.type == "fitting" else demo.orders[plan.client_name]["id"],
        "type": plan.type,
        "start": start.isoformat(),
        "durationMin": plan.duration_min,
        "staffId": demo.members[plan.staff_key]["id"],
    }
    appointment = demo.post("frontdesk", "/appointments", body)
    if start + timedelta(minutes=plan.duration_min) < demo.timeline.now:
        yield 0
        demo.patch("frontdesk", f"/appointments/{appointment['id']}", {"status": plan.final_status})
