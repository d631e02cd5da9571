from tests.api_client import build_idempotency_header, get_error_codes

BODY = {"name": "Ananya Rao", "phone": "9820012345"}


def test_replay_returns_original_status_without_writing_again(owner):
    headers = build_idempotency_header()
    owner.post("/clients", BODY, headers=headers)

    replay = owner.post("/clients", BODY, headers=headers)

    assert (replay.status_code, len(owner.list_ids("/clients"))) == (201, 1)


def test_replay_returns_current_record(owner):
    headers = build_idempotency_header()
    client = owner.post_ok("/clients", BODY, headers=headers)
    owner.patch_ok(f"/clients/{client['id']}", {"name": "Ananya Iyer"})

    assert owner.post_ok("/clients", BODY, headers=headers)["name"] == "Ananya Iyer"


def test_key_is_scoped_to_member(owner, manager):
    headers = build_idempotency_header()
    owner.post("/clients", BODY, headers=headers)
    manager.post("/clients", BODY, headers=headers)

    assert len(owner.list_ids("/clients")) == 2


def test_refused_write_does_not_consume_key(owner):
    headers = build_idempotency_header()
    assert owner.post("/clients", {**BODY, "phone": "1"}, headers=headers).status_code == 422

    assert owner.post("/clients", BODY, headers=headers).status_code == 201


def test_key_reused_on_another_route_returns_422(owner):
    headers = build_idempotency_header()
    client = owner.post_ok("/clients", BODY, headers=headers)

    response = owner.patch(f"/clients/{client['id']}", {"name": "Lata"}, headers=headers)

    assert get_error_codes(response) == {"Idempotency-Key": "key_reused"}
