from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from core.errors import PayloadTooLargeError
from core.limits import MAX_JSON_BYTES


def check_content_length(request: Request, max_bytes: int) -> None:
    """Refuse an oversized body before it is read."""
    content_length = int(request.META["CONTENT_LENGTH"])
    if content_length > max_bytes:
        raise PayloadTooLargeError("body_too_large", f"body of {content_length} bytes exceeds {max_bytes} bytes")


class BoundedJSONParser(JSONParser):
    def parse(self, stream: IO[bytes], media_type: str, parser_context: dict[str, Any]) -> Any:
        check_content_length(parser_context["request"], MAX_JSON_BYTES)
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("JSON nesting exceeds the parser's depth limit") from error


class SingleRendererNegotiation(DefaultContentNegotiation):
    """Ignores the Accept header: each route has one media type, and errors are always JSON."""

    def select_renderer(
        self, request: Request, renderers: list[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        return renderers[0], renderers[0].media_type
