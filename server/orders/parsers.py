from typing import IO, Any

from rest_framework.parsers import MultiPartParser

from core.limits import MAX_SKETCH_BYTES
from core.parsers import check_content_length

# Covers the boundaries, the part headers and the id field.
MULTIPART_OVERHEAD_BYTES = 4096


class SketchParser(MultiPartParser):
    def parse(self, stream: IO[bytes], media_type: str, parser_context: dict[str, Any]) -> Any:
        check_content_length(parser_context["request"], MAX_SKETCH_BYTES + MULTIPART_OVERHEAD_BYTES)
        return super().parse(stream, media_type, parser_context)
