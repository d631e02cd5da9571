import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from sync.cursor import Cursor, encode_cursor
from tests.routes import ROUTES, get_buffered

# Lists, sync, reports and exports: every read without a path parameter.
COLLECTION_ROUTES = [route for route in ROUTES if route.method == "GET" and "{" not in route.template]


def count_queries_by_url(api):
    since = encode_cursor(api.member, Cursor(log_position=0))
    urls = [route.template for route in COLLECTION_ROUTES]
    urls += [f"{route.template}?since={since}" for route in COLLECTION_ROUTES if "since" in route.query_schemas]
    query_counts = {}
    for url in urls:
        with CaptureQueriesContext(connection) as queries:
            get_buffered(api, url)
        query_counts[url] = len(queries)
    return query_counts


def count_rows_by_path(api):
    paths = [route.template for route in COLLECTION_ROUTES if "cursor" in route.query_schemas]
    return {path: len(api.get(path).json()["results"]) for path in paths}


@pytest.mark.parametrize("role", ["owner", "tailor"])
def test_query_counts_do_not_grow_with_rows(populated, role):
    api = populated.callers[role]
    expected_counts = count_queries_by_url(api)

    populated.add_records(batch_index=1)

    assert count_queries_by_url(api) == expected_counts


def test_second_batch_lengthens_the_first_page_of_every_list(populated):
    """Otherwise the test above would pass for a list that runs one query per row."""
    initial_counts = count_rows_by_path(populated.owner)

    populated.add_records(batch_index=1)

    assert [path for path, count in count_rows_by_path(populated.owner).items() if count <= initial_counts[path]] == []
