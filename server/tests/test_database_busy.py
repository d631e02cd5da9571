import pytest

from tests.api_client import get_status_and_code

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def locked_database(owner, other_connection):
    other_connection.execute("BEGIN IMMEDIATE")


def test_write_returns_503_with_retry_after_while_the_database_is_locked(owner, locked_database):
    response = owner.post("/vendors", {"name": "Hindmata Silks"})

    assert (*get_status_and_code(response), response["Retry-After"]) == (503, "database_busy", "1")


def test_read_succeeds_while_the_database_is_locked(owner, locked_database):
    assert owner.get("/sync").status_code == 200
