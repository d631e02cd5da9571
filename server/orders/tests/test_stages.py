import json
from datetime import date

import pytest
from django.conf import settings

from orders.models import Task
from orders.stages import calculate_due_dates, find_current_stage

CASES = json.loads((settings.BASE_DIR.parent / "cases" / "current-stage.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_find_current_stage_matches_shared_case(case):
    tasks = [
        Task(stage=stage, status="done" if state == "skipped" else state, is_skipped=state == "skipped")
        for stage, state in sorted(case["tasks"].items())
    ]

    assert find_current_stage(tasks) == case["expected"]


@pytest.mark.parametrize(
    ("deadline_day", "expected_days"),
    [(20, [12, 14, 16, 18, 20]), (12, [10, 10, 11, 11, 12]), (10, [10, 10, 10, 10, 10]), (3, [3, 3, 3, 3, 3])],
)
def test_calculate_due_dates_ends_on_deadline(deadline_day, expected_days):
    due_dates = calculate_due_dates(date(2027, 3, 10), date(2027, 3, deadline_day))

    assert [due_date.day for due_date in due_dates.values()] == expected_days
