"""The dates, progress and outcome of each demo order. Days are offsets from today."""

from dataclasses import dataclass
from enum import Enum, auto
from itertools import cycle

from devserver.demo import garments
from devserver.demo.clients import DEVANAGARI_NAME, FEMALE_NAMES, LONG_NAME, MALE_NAMES, OUT_OF_STATE_NAME


class Outcome(Enum):
    DRAFT = auto()
    OPEN = auto()
    CANCELLED_WITH_REFUND = auto()
    INVOICED = auto()
    # The first invoice is voided and a second one is issued.
    REINVOICED = auto()
    DELIVERED_WITHOUT_INVOICE = auto()
    DELIVERED_WITH_BALANCE = auto()
    DELIVERED_AND_PAID = auto()


@dataclass(frozen=True)
class OrderPlan:
    client_name: str
    garment: garments.Garment
    created_day: int
    deadline_day: int
    outcome: Outcome = Outcome.OPEN
    done_stage_count: int = 5
    is_next_stage_started: bool = True
    advance_percent: int = 50
    # False omits the sketch and the task assignments, which shortens seeding.
    is_detailed: bool = True


CURRENT_PLANS = (
    OrderPlan("Divya Reddy", garments.KURTI, -14, -2, done_stage_count=2),
    OrderPlan("Zoya Khan", garments.GOWN, -21, -1, done_stage_count=4),
    OrderPlan("Ananya Rao", garments.BRIDAL_LEHENGA, -24, 4, done_stage_count=3),
    OrderPlan("Sneha Kulkarni", garments.BRIDAL_BLOUSE, -12, 2, done_stage_count=3),
    OrderPlan("Arjun Malhotra", garments.SHERWANI, -15, 5, done_stage_count=2),
    OrderPlan(DEVANAGARI_NAME, garments.SILK_BLOUSE, -9, 1, done_stage_count=4, advance_percent=0),
    OrderPlan("Leela Gupta", garments.SALWAR, -6, 6, done_stage_count=2, is_next_stage_started=False),
    OrderPlan(LONG_NAME, garments.LEHENGA, -7, 11, done_stage_count=1),
    OrderPlan("Nisha Singh", garments.ANARKALI, -5, 9, done_stage_count=1, is_next_stage_started=False),
    OrderPlan("Harleen Kaur", garments.SALWAR, -3, 12, done_stage_count=0),
    OrderPlan("Tanvi Gokhale", garments.GOWN, -4, 16, done_stage_count=0, advance_percent=30),
    OrderPlan(
        "Ishita Nair",
        garments.CHANDERI_ANARKALI,
        -1,
        13,
        done_stage_count=0,
        is_next_stage_started=False,
        advance_percent=100,
    ),
    OrderPlan("Kabir Sethi", garments.SHERWANI, 0, 24, done_stage_count=0, is_next_stage_started=False),
    OrderPlan("Kavya Patel", garments.SILK_BLOUSE, -8, 0, Outcome.INVOICED),
    OrderPlan(OUT_OF_STATE_NAME, garments.ANARKALI, -18, 1, Outcome.INVOICED, advance_percent=0),
    OrderPlan("Priya Sharma", garments.LEHENGA, -20, 3, Outcome.REINVOICED),
    OrderPlan("Mitali Bose", garments.KURTI, -10, 2),
    OrderPlan("Riya Joshi", garments.BRIDAL_LEHENGA, -1, 45, Outcome.DRAFT),
    OrderPlan("Aditi Menon", garments.KURTI, 0, 18, Outcome.DRAFT),
    OrderPlan("Neha Agarwal", garments.GOWN, -11, 8, Outcome.CANCELLED_WITH_REFUND),
    OrderPlan("Gauri Patil", garments.SILK_BLOUSE, -13, -3, Outcome.DELIVERED_WITHOUT_INVOICE),
    OrderPlan("Fatima Merchant", garments.ANARKALI, -36, -19, Outcome.DELIVERED_WITH_BALANCE),
    OrderPlan("Bhavna Shah", garments.BRIDAL_BLOUSE, -12, 0, Outcome.DELIVERED_AND_PAID),
)

HISTORY_DAY_OFFSETS = range(-190, -15, 6)
HISTORY_GARMENTS = (
    *(garments.KURTI, garments.BRIDAL_BLOUSE, garments.ANARKALI, garments.SILK_BLOUSE, garments.LEHENGA),
    *(garments.SALWAR, garments.GOWN, garments.SILK_BLOUSE, garments.BRIDAL_LEHENGA),
)


def build_history_plans() -> list[OrderPlan]:
    """Return six months of delivered and paid orders."""
    orders = [
        *zip(FEMALE_NAMES, cycle(HISTORY_GARMENTS), HISTORY_DAY_OFFSETS, strict=False),
        ("Ananya Rao", garments.SILK_BLOUSE, -32),
        (MALE_NAMES[-1], garments.SHERWANI, -75),
    ]
    return [
        OrderPlan(name, garment, day, day + 14, Outcome.DELIVERED_AND_PAID, is_detailed=day > -45)
        for name, garment, day in orders
    ]
