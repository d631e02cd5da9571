"""Production tasks. A request for a status that the task has already reached succeeds and changes nothing."""

from typing import Any

from django.utils import timezone

from accounts.models import Member
from core.changes import log_changes, update_record
from core.errors import ConflictError, ForbiddenError
from core.roles import Permission
from orders.models import Order, OrderStatus, Stage, Task, TaskStatus
from orders.services import check_open, touch_order
from orders.stages import calculate_due_dates, find_current_stage, has_progress


def create_tasks(order: Order) -> None:
    due_dates = calculate_due_dates(timezone.localdate(), order.deadline)
    tasks = Task.objects.bulk_create(
        Task(boutique_id=order.boutique_id, order=order, stage=stage, due_date=due_date)
        for stage, due_date in due_dates.items()
    )
    log_changes(*tasks)


def clamp_due_dates(order: Order) -> None:
    """Move the unfinished tasks that are due after the order's deadline to the deadline."""
    for task in order.tasks.filter(due_date__gt=order.deadline).exclude(status=TaskStatus.DONE):
        _save_task(task, {"due_date": order.deadline})


def update_task(task: Task, changes: dict[str, Any]) -> Task:
    check_open(task.order)
    _save_task(task, changes)
    _update_order_progress(task.order)
    return task


def start_task(member: Member, task: Task) -> Task:
    return _advance_task(member, task, TaskStatus.STARTED)


def complete_task(member: Member, task: Task) -> Task:
    return _advance_task(member, task, TaskStatus.DONE)


def skip_task(task: Task) -> Task:
    if task.stage == Stage.FINISHING:
        raise ConflictError("finishing_not_skippable", f"task_id={task.id} is the finishing stage")
    if task.status == TaskStatus.DONE:
        return task
    return update_task(task, {"status": TaskStatus.DONE, "is_skipped": True})


def reopen_task(member: Member, task: Task, fields: dict[str, Any]) -> Task:
    """Return a done task to todo. A ready order needs finishing again, so that task reopens too."""
    _check_can_move(member, task)
    check_open(task.order)
    if task.order.status == OrderStatus.READY and task.stage != Stage.FINISHING:
        _save_task(task.order.tasks.get(stage=Stage.FINISHING), {"status": TaskStatus.TODO})
    status_changes = {"status": TaskStatus.TODO, "is_skipped": False} if task.status == TaskStatus.DONE else {}
    return update_task(task, {**fields, **status_changes})


def _advance_task(member: Member, task: Task, status: str) -> Task:
    _check_can_move(member, task)
    if task.status == TaskStatus.DONE:
        return task
    assignee_id = task.assignee_id if member.has_permission(Permission.TASKS_ASSIGN) else member.id
    if (task.status, task.assignee_id) == (status, assignee_id):
        return task
    return update_task(task, {"status": status, "assignee_id": assignee_id})


def _check_can_move(member: Member, task: Task) -> None:
    if task.assignee_id not in (None, member.id) and not member.has_permission(Permission.TASKS_ASSIGN):
        raise ForbiddenError("task_assigned_to_other", f"task_id={task.id} is assigned to another member")


def _save_task(task: Task, changes: dict[str, Any]) -> None:
    update_record(task, {**changes, "updated_at": timezone.now()})


def _update_order_progress(order: Order) -> None:
    tasks = list(order.tasks.all())
    current_stage = find_current_stage(tasks)
    if current_stage is None:
        status, ready_at = OrderStatus.READY, order.ready_at or timezone.now()
    elif order.status == OrderStatus.CONFIRMED and not any(has_progress(task) for task in tasks):
        status, ready_at = OrderStatus.CONFIRMED, None
    else:
        status, ready_at = OrderStatus.IN_PRODUCTION, None
    touch_order(order, {"status": status, "current_stage": current_stage, "ready_at": ready_at})
