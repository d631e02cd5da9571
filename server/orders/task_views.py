from core.roles import Permission
from core.views import ResourceViewSet
from orders import serializers
from orders.models import Task


class TaskViewSet(ResourceViewSet):
    """sync.urls routes the subclass that adds the board's poll."""

    model = Task
    serializer_class = serializers.TaskSerializer
    filter_serializer_class = serializers.TaskFilterSerializer
    read_permission = Permission.TASKS_READ
    ordering = ("-created_at", "id")
