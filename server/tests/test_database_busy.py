import sqlite3
from contextlib import closing

import pytest
from django.db import connection

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def locked_database(owner):
    """Hold the write lock on a second connection, and make the server's connection time out at once."""
    with connection.cursor() as cursor:
        cursor.execute("PRAGMA busy_timeout = 0")
    with closing(sqlite3.connect(connection.settings_dict["NAME"])) as other_connection:
        other_connection.execute("BEGIN IMMEDIATE")
        yield
    # The next connection has the configured timeout again.
    connection.close()


def test_write_returns_503_with_retry_after_while_the_database_is_locked(owner, locked_database):
    response = owner.post("/vendors", {"name": "Hindmata Silks"})

    assert (response.status_code, response.json()["code"], response["Retry-After"]) == (503, "database_busy", "1")


def test_read_succeeds_while_the_database_is_locked(owner, locked_database):
    assert owner.get("/sync").status_code == 200
