from rest_framework.request import Request
from rest_framework.response import Response

from core.endpoints import Access, Endpoint
from core.views import ApiView
from orders.task_views import TaskViewSet
from sync.cursor import decode_cursor
from sync.serializers import SyncPageSerializer, SyncQuerySerializer, TaskPollFilterSerializer
from sync.services import read_sync_page


def _build_sync_response(view: ApiView) -> Response:
    cursor = decode_cursor(view.member, view.parse_query().get("since", ""))
    return view.build_response(read_sync_page(view.member, cursor))


class SyncView(ApiView):
    @Endpoint(Access.MEMBER, query=SyncQuerySerializer, response=SyncPageSerializer)
    def get(self, request: Request) -> Response:
        """Return a page of the working set, or of the records that changed since a cursor."""
        return _build_sync_response(self)


class TaskPollViewSet(TaskViewSet):
    filter_serializer_class = TaskPollFilterSerializer

    @Endpoint(Access.RESOURCE_READER, query=SyncQuerySerializer, response=SyncPageSerializer)
    def list(self, request: Request) -> Response:
        """List tasks. With since, return the complete /sync response, so that one cursor serves both routes."""
        return _build_sync_response(self) if "since" in request.query_params else super().list(request)
