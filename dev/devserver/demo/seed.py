from django.core.management import call_command
from django.db import transaction
from django.test import override_settings

from devserver.demo import appointments
from devserver.demo.clients import CLIENT_NAMES, create_client
from devserver.demo.context import DemoContext
from devserver.demo.order_plans import CURRENT_PLANS, build_history_plans
from devserver.demo.orders import run_order
from devserver.demo.stock import create_stock
from devserver.demo.team import create_team, notify_tailor

# A client is created this many days before her first order, or before today if she has none.
CLIENT_LEAD_DAY_COUNT = 3


@override_settings(EMAIL_BACKEND="django.core.mail.backends.dummy.EmailBackend")
@transaction.atomic
def seed_demo_boutique() -> None:
    """Create the demo boutique with six months of history that ends today. A failure leaves no rows."""
    demo = DemoContext()
    order_plans = [*build_history_plans(), *CURRENT_PLANS]
    appointment_plans = [*appointments.PLANS, appointments.build_due_reminder_plan(demo.timeline)]
    first_order_days = {
        name: min((plan.created_day for plan in order_plans if plan.client_name == name), default=0)
        for name in CLIENT_NAMES
    }
    demo.timeline.run_scenarios(
        [
            create_team(demo),
            create_stock(demo),
            *(create_client(demo, name, day - CLIENT_LEAD_DAY_COUNT) for name, day in first_order_days.items()),
            *(run_order(demo, plan) for plan in order_plans),
            *(appointments.run_appointment(demo, plan) for plan in appointment_plans),
            notify_tailor(demo),
        ]
    )
    # Otherwise the first start would print these reminders after the logins.
    call_command("send_reminders", once=True)
