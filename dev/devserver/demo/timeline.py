"""Runs scenarios in date order on a simulated clock, so that numbers and timestamps are chronological."""

import heapq
from collections.abc import Iterable, Iterator
from datetime import datetime, time, timedelta

import time_machine
from django.utils import timezone

# A generator that yields a day offset (0 is today, -1 yesterday) and is resumed on that day.
type Scenario = Iterator[int]

OPENING_DAY = -200
OPENING_TIME = time(10)
STEP_INTERVAL = timedelta(minutes=10)


class Timeline:
    def __init__(self) -> None:
        self.now: datetime = timezone.localtime()

    def get_datetime(self, day_offset: int, time_of_day: time = OPENING_TIME) -> datetime:
        return datetime.combine(self.now.date() + timedelta(days=day_offset), time_of_day, self.now.tzinfo)

    def format_date(self, day_offset: int) -> str:
        return self.get_datetime(day_offset).date().isoformat()

    def run_scenarios(self, scenarios: Iterable[Scenario]) -> None:
        """Start each scenario on OPENING_DAY. Steps of the same day run in the order of scenarios."""
        queue = [(OPENING_DAY, index, scenario) for index, scenario in enumerate(scenarios)]
        step_time = self.get_datetime(OPENING_DAY)
        with time_machine.travel(step_time.timestamp()) as clock:
            while queue:
                day_offset, index, scenario = heapq.heappop(queue)
                step_time = min(max(step_time + STEP_INTERVAL, self.get_datetime(day_offset)), self.now)
                clock.move_to(step_time.timestamp())
                next_day_offset = next(scenario, None)
                if next_day_offset is not None:
                    heapq.heappush(queue, (next_day_offset, index, scenario))
