"""Encodes rows as CSV that a spreadsheet opens without evaluating or converting text."""

import codecs
import csv
import io
import json
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from itertools import batched

from django.utils import timezone

Row = Sequence[object]

# Rows held in memory at a time, by both the query and the encoder.
BATCH_SIZE = 500

_FORMULA_PATTERN = re.compile(r"\s*[=+\-@]")
_MONTH = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}"
# Text that a spreadsheet would convert to a number, date, time or boolean: 0402, 1e5, 3/4, 12 Mar, 5 pm, TRUE.
_CONVERTIBLE_PATTERN = re.compile(rf"true|false|(?=\D*\d)(?:[\W\det]|am|pm|{_MONTH})++", re.IGNORECASE)
# A prefix such as MAYA or PM matches _CONVERTIBLE_PATTERN, but the whole number has too many parts for a date.
_INVOICE_NUMBER_PATTERN = re.compile(r"[A-Z0-9]{1,4}/\d\d-\d\d/\d{4,}")


def _escape_text(text: str) -> str:
    is_convertible = _CONVERTIBLE_PATTERN.fullmatch(text) and not _INVOICE_NUMBER_PATTERN.fullmatch(text)
    return f"'{text}" if is_convertible or _FORMULA_PATTERN.match(text) else text


def _format_cell(value: object) -> object:
    if isinstance(value, str):
        return _escape_text(value)
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, datetime):
        return value.astimezone(timezone.get_default_timezone()).strftime("%Y-%m-%d %H:%M:%S")
    if isinstance(value, dict | list):
        return json.dumps(value, ensure_ascii=False)
    return value


def _encode_rows(rows: Iterable[Row]) -> bytes:
    buffer = io.StringIO()
    # Quoting all text keeps it in one cell in spreadsheets that also split on semicolons and tabs.
    csv.writer(buffer, quoting=csv.QUOTE_STRINGS).writerows(map(_format_cell, row) for row in rows)
    return buffer.getvalue().encode()


def stream_csv(header: Sequence[str], rows: Iterable[Row]) -> Iterator[bytes]:
    """Yield the header before reading rows, so that the response starts ahead of a slow query."""
    # Without the byte order mark, Excel decodes the file with the system code page.
    yield codecs.BOM_UTF8 + _encode_rows([header])
    for batch in batched(rows, BATCH_SIZE, strict=False):
        yield _encode_rows(batch)
