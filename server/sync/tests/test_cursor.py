from uuid import uuid4

import pytest

from orders.tests.factories import create_order
from sync.tests.polling import read_latest_cursor, read_pages


def test_role_change_resets_to_snapshot_of_new_role(manager):
    create_order(manager)
    cursor = read_latest_cursor(manager)
    manager.member.role = "tailor"
    manager.member.save()

    [page] = read_pages(manager, cursor)

    assert (page["reset"], page["records"]["orders"]) == (True, [])
    assert "payments" not in page["records"]


def test_generation_change_resets(owner, boutique):
    cursor = read_latest_cursor(owner)
    boutique.sync_generation = uuid4()
    boutique.save()

    assert read_pages(owner, cursor)[0]["reset"] is True


def test_cursor_of_previous_format_resets(owner, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("sync.cursor.FORMAT_VERSION", 1)
        cursor = read_latest_cursor(owner)

    assert read_pages(owner, cursor)[0]["reset"] is True


def test_cursor_of_other_member_resets(owner, other_owner):
    assert read_pages(owner, read_latest_cursor(other_owner))[0]["reset"] is True


@pytest.mark.parametrize("cursor", ["garbage", "0", "a:b", "2027-01-01T00:00:00Z", "कर्सर:१"])
def test_malformed_cursor_resets(owner, cursor):
    assert read_pages(owner, cursor)[0]["reset"] is True
