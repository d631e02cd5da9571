"""Searches every response that a caller can obtain from the routes in openapi.yaml for private values."""

import re
from base64 import b64decode
from io import BytesIO
from urllib.parse import parse_qs, unquote_plus, urlsplit
from zipfile import ZipFile

import pytest

from core.pagination import RecordPagination
from sync.cursor import Cursor, encode_cursor
from tests import populated_boutique as values
from tests.routes import ROUTES, build_path, get_buffered, send_request

# A public route does not know the caller's role; the customer link, which is searched for, is its credential.
MEMBER_ROUTES = [route for route in ROUTES if not route.is_public]
PRICE_OR_CONTACT_KEY = r'(?i)"\w*(price|cost|total|balance|amount|discount|paid|phone|trackingUrl)\w*":'


@pytest.fixture(autouse=True)
def small_pages(monkeypatch):
    monkeypatch.setattr(RecordPagination, "page_size", 1)


def build_digits_pattern(digits):
    return "[, ]?".join(digits)


def build_private_patterns(populated):
    """Return a regular expression by name. Numbers match with any grouping, and amounts without their paise."""
    invoice = populated.get_record("invoices")
    amounts = {
        "service price": values.SERVICE_PRICE,
        "sell price": values.SELL_PRICE,
        "cost price": values.COST_PRICE,
        "discount": values.DISCOUNT,
        "advance": values.ADVANCE,
        "total": invoice["total"],
        "balance": invoice["balance"],
    }
    tokens = [order["trackingUrl"].rsplit("/", 1)[1] for order in populated.records["orders"].values()]
    return {
        **{name: rf"(?<![\w.]){build_digits_pattern(text.split('.')[0])}(?!\w)" for name, text in amounts.items()},
        "client phone": build_digits_pattern(values.CLIENT_PHONE),
        "vendor phone": build_digits_pattern(values.VENDOR_PHONE),
        "client email": re.escape(values.CLIENT_EMAIL),
        "client address": values.CLIENT_ADDRESS,
        "customer link": "|".join(map(re.escape, tokens)),
    }


def decode_response(response):
    content = response.body if response.streaming else response.content
    if response.get("Content-Type") == "application/zip":
        with ZipFile(BytesIO(content)) as archive:
            content = b"".join(archive.read(name) for name in archive.namelist())
    return f"{response.headers} {content.decode(errors='replace')}"


def read_pages(api, url):
    """Yield the text of each page, and of each decoded page cursor."""
    while url:
        response = get_buffered(api, url)
        yield decode_response(response)
        url = response.get("Content-Type") == "application/json" and response.json().get("next")
        if url:
            yield unquote_plus(b64decode(parse_qs(urlsplit(url).query)["cursor"][0]).decode())


def read_route(populated, api, route):
    """Yield the text of the route's responses for every record of its resource, error bodies included."""
    for label in populated.records[route.resource] if "{id}" in route.template else [None]:
        path = build_path(populated, route, label)
        if route.method != "GET":
            yield decode_response(send_request(populated, api, route, label))
            continue
        yield from read_pages(api, path)
        if "since" in route.query_schemas:
            yield from read_pages(api, f"{path}?since={encode_cursor(api.member, Cursor(log_position=0))}")


def find_matches(populated, api, routes, patterns):
    """Return the names of the patterns that occur in the responses of routes."""
    text = "\n".join(page for route in routes for page in read_route(populated, api, route))
    return {name for name, pattern in patterns.items() if re.search(pattern, text)}


def select_routes(*names):
    return [route for route in MEMBER_ROUTES if str(route) in names]


@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=str)
def test_tailor_receives_no_price_contact_detail_or_customer_link(populated, route):
    patterns = {**build_private_patterns(populated), "rupee sign": "₹", "key": PRICE_OR_CONTACT_KEY}

    assert find_matches(populated, populated.tailor, [route], patterns) == set()


@pytest.mark.parametrize("route", MEMBER_ROUTES, ids=str)
def test_owner_of_another_boutique_receives_no_private_value(populated, route):
    patterns = {**build_private_patterns(populated), "client name": populated.get_record("clients")["name"]}

    assert find_matches(populated, populated.callers["other_owner"], [route], patterns) == set()


def test_search_finds_every_private_value_in_the_owners_sync(populated):
    patterns = {**build_private_patterns(populated), "key": PRICE_OR_CONTACT_KEY}

    assert find_matches(populated, populated.owner, select_routes("GET /sync"), patterns) == set(patterns)


@pytest.mark.parametrize("route_name", ["GET /invoices/{id}/document", "GET /exports/all", "POST /orders/{id}/deliver"])
def test_search_finds_amounts_in_the_owners_documents_archives_and_writes(populated, route_name):
    matches = find_matches(populated, populated.owner, select_routes(route_name), build_private_patterns(populated))

    assert {"service price", "advance", "total"} <= matches


def test_search_decodes_page_cursors(populated):
    patterns = {"phone in cursor": rf"p=ananya rao \+91{values.CLIENT_PHONE}"}

    assert find_matches(populated, populated.owner, select_routes("GET /clients"), patterns) == set(patterns)
