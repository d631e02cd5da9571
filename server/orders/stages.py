"""The stage sequence. The app repeats find_current_stage(); both are tested on cases/current-stage.json."""

from collections.abc import Iterable
from datetime import date, timedelta

from orders.models import Stage, Task, TaskStatus


def sort_by_stage(tasks: Iterable[Task]) -> list[Task]:
    return sorted(tasks, key=lambda task: Stage.values.index(task.stage))


def has_progress(task: Task) -> bool:
    return task.status != TaskStatus.TODO and not task.is_skipped


def find_current_stage(tasks: Iterable[Task]) -> str | None:
    """Return the first stage that is not done, from the furthest one with progress. None means finishing is done."""
    sequence = sort_by_stage(tasks)
    furthest_index = max((index for index, task in enumerate(sequence) if has_progress(task)), default=0)
    return next((task.stage for task in sequence[furthest_index:] if task.status != TaskStatus.DONE), None)


def calculate_due_dates(start_date: date, deadline: date) -> dict[str, date]:
    """Space the stages evenly from start_date, with finishing on deadline. No due date is after deadline."""
    day_count = (deadline - start_date).days
    return {
        stage: min(start_date + timedelta(days=day_count * position // len(Stage.values)), deadline)
        for position, stage in enumerate(Stage.values, start=1)
    }
