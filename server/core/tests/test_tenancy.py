from uuid import uuid4

from clients.tests.factories import create_client
from tests.api_client import get_error_codes, get_status_and_code


def test_supplied_id_never_overwrites_a_record(owner, other_owner):
    client = create_client(owner)

    response = other_owner.post("/clients", {"id": client["id"], "name": "Overwritten", "phone": "9820012345"})

    assert get_error_codes(response) == {"id": "duplicate_id"}
    assert owner.get(f"/clients/{client['id']}").json() == client


def test_request_for_another_membership_returns_403(owner):
    response = owner.post(
        "/clients", {"name": "Ananya Rao", "phone": "9820012345"}, headers={"Member-Id": str(uuid4())}
    )

    assert get_status_and_code(response) == (403, "no_membership")
