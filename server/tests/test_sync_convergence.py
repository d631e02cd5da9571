"""A cache that follows the change log equals a new snapshot, so no write forgets to log a record that it affects."""

import pytest

from sync.tests.polling import read_pages
from tests.routes import ROUTES, SKETCH_UPLOAD, build_bodies, build_path

# The /auth and /me routes and the boutique's deletion can end the reader's session, and a sketch upload is not JSON.
RECORD_WRITES = [
    route
    for route in ROUTES
    if route.method != "GET"
    and route.resource not in ("auth", "me")
    and str(route) not in ("POST /boutique/delete", SKETCH_UPLOAD)
]


def commit_write(populated, route):
    send = getattr(populated.owner, route.method.lower())
    response = send(build_path(populated, route), build_bodies(populated).get(str(route), {}))
    assert response.status_code < 300, response.content


def apply_pages(cache, pages):
    """Return a copy of cache, which maps (resource name, id) to a record, with the pages' changes."""
    cache = dict(cache)
    for page in pages:
        cache |= {(name, record["id"]): record for name, records in page["records"].items() for record in records}
        for name, ids in page["deleted"].items():
            for record_id in ids:
                cache.pop((name, record_id), None)
    return cache


@pytest.mark.parametrize("role", ["owner", "tailor"])
@pytest.mark.parametrize("route", RECORD_WRITES, ids=str)
def test_changes_after_write_update_cache_to_new_snapshot(populated, route, role):
    reader = populated.callers[role]
    snapshot = read_pages(reader)

    commit_write(populated, route)

    changes = read_pages(reader, snapshot[-1]["cursor"])
    assert apply_pages(apply_pages({}, snapshot), changes) == apply_pages({}, read_pages(reader))
