import re
from html import unescape

from django.utils.html import strip_tags


def get_page_text(api, path, expected_status=200):
    """Return the text that a reader sees, with each run of whitespace and each cell boundary as one space."""
    response = api.get(path)
    assert (response.status_code, response["Content-Type"]) == (expected_status, "text/html; charset=utf-8")
    body = re.sub(r"</t[dh]>", " ", response.text.partition("<body>")[2].replace("><", "> <"))
    return " ".join(unescape(strip_tags(body)).split())
