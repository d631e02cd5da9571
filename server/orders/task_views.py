from uuid import UUID

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from core.endpoints import Endpoint
from core.roles import Permission
from core.views import ResourceViewSet
from orders import serializers, tasks
from orders.models import Task


class TaskViewSet(ResourceViewSet):
    """sync.urls routes the subclass that adds the board's poll."""

    model = Task
    serializer_class = serializers.TaskSerializer
    filter_serializer_class = serializers.TaskFilterSerializer
    read_permission = Permission.TASKS_READ
    ordering = ("-created_at", "id")

    @Endpoint(Permission.TASKS_ASSIGN, request=serializers.TaskPatchSerializer)
    def partial_update(self, request: Request, id: UUID) -> Response:
        return self.commit_write(lambda: tasks.update_task(self.get_record(id), self.parse_body()))

    @action(["post"], detail=True)
    @Endpoint(Permission.TASKS_MOVE)
    def start(self, request: Request, id: UUID) -> Response:
        """Start a task, unless it is done. A tailor becomes the assignee of an unassigned task."""
        return self.commit_write(lambda: tasks.start_task(self.member, self.get_record(id)))

    @action(["post"], detail=True)
    @Endpoint(Permission.TASKS_MOVE)
    def complete(self, request: Request, id: UUID) -> Response:
        """Mark a task done. Completing finishing makes the order ready."""
        return self.commit_write(lambda: tasks.complete_task(self.member, self.get_record(id)))

    @action(["post"], detail=True)
    @Endpoint(Permission.TASKS_ASSIGN)
    def skip(self, request: Request, id: UUID) -> Response:
        """Mark a task done without starting production. Finishing cannot be skipped."""
        return self.commit_write(lambda: tasks.skip_task(self.get_record(id)))

    @action(["post"], detail=True)
    @Endpoint(Permission.TASKS_MOVE, request=serializers.TaskReopenSerializer)
    def reopen(self, request: Request, id: UUID) -> Response:
        """Return a done task to todo. On a ready order, finishing reopens too and production resumes."""
        return self.commit_write(lambda: tasks.reopen_task(self.member, self.get_record(id), self.parse_body()))
