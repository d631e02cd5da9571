from uuid import uuid4

from clients.tests.factories import create_client
from tests.api_client import build_idempotency_header, get_error_codes, get_status_and_code

BODY = {"name": "Ananya Rao", "phone": "9820012345"}


def count_clients(api):
    return len(api.get("/clients").json()["results"])


def test_replay_returns_original_status_without_writing_again(owner):
    headers = build_idempotency_header()
    owner.post("/clients", BODY, headers=headers)

    replay = owner.post("/clients", BODY, headers=headers)

    assert (replay.status_code, count_clients(owner)) == (201, 1)


def test_replay_returns_current_record(owner):
    headers = build_idempotency_header()
    client = owner.post_ok("/clients", BODY, headers=headers)
    owner.patch_ok(f"/clients/{client['id']}", {"name": "Ananya Iyer"})

    assert owner.post_ok("/clients", BODY, headers=headers)["name"] == "Ananya Iyer"


def test_key_is_scoped_to_member(owner, manager):
    headers = build_idempotency_header()
    owner.post("/clients", BODY, headers=headers)
    manager.post("/clients", BODY, headers=headers)

    assert count_clients(owner) == 2


def test_refused_write_does_not_consume_key(owner):
    headers = build_idempotency_header()
    owner.post("/clients", {**BODY, "phone": "1"}, headers=headers)

    assert owner.post("/clients", BODY, headers=headers).status_code == 201


def test_key_reused_on_another_route_returns_422(owner):
    headers = build_idempotency_header()
    client = owner.post_ok("/clients", BODY, headers=headers)

    response = owner.patch(f"/clients/{client['id']}", {"name": "Lata"}, headers=headers)

    assert get_error_codes(response) == {"Idempotency-Key": "key_reused"}


def test_supplied_id_never_overwrites_a_record(owner, other_owner):
    client = create_client(owner)

    response = other_owner.post("/clients", {**BODY, "id": client["id"], "name": "Overwritten"})

    assert get_error_codes(response) == {"id": "duplicate_id"}
    assert owner.get(f"/clients/{client['id']}").json() == client


def test_request_for_another_membership_returns_403(owner):
    response = owner.post("/clients", BODY, headers={"Member-Id": str(uuid4())})

    assert get_status_and_code(response) == (403, "no_membership")
