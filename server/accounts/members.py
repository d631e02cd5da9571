"""Role changes and removals. Call these functions inside a transaction, with a member that was loaded in it."""

from django.utils import timezone

from accounts.models import Member
from core.changes import update_record
from core.errors import ConflictError
from core.roles import Role
from orders.models import OPEN_STATUSES, Task, TaskStatus


def change_role(member: Member, role: str) -> Member:
    if not member.active:
        raise ConflictError("invalid_status", f"member_id={member.id} has been removed")
    if role != Role.OWNER:
        _check_not_last_owner(member)
    update_record(member, {"role": role})
    return member


def remove_member(member: Member) -> None:
    _check_not_last_owner(member)
    update_record(member, {"user": None})
    member.notifications.all().delete()
    for task in Task.objects.filter(assignee=member, order__status__in=OPEN_STATUSES).exclude(status=TaskStatus.DONE):
        update_record(task, {"assignee": None, "updated_at": timezone.now()})


def _check_not_last_owner(member: Member) -> None:
    owners = Member.objects.filter(boutique_id=member.boutique_id, role=Role.OWNER, user__isnull=False)
    if list(owners) == [member]:
        raise ConflictError("last_owner", f"member_id={member.id} is the boutique's only owner")
