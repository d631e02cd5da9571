import pytest

from clients.tests.factories import create_client, create_measurement_set
from tests.api_client import get_error_codes, get_status_and_code

BASE = {"unit": "in", "values": {"bust": 36.5, "waist": 30}, "notes": ""}


@pytest.fixture
def set_path(owner):
    return f"/measurement-sets/{create_measurement_set(owner, create_client(owner))['id']}"


@pytest.mark.parametrize(("unit", "value"), [("cm", 0), ("cm", 300), ("in", 118.2), ("in", "NaN")])
def test_create_returns_422_for_value_outside_0_to_300_cm(owner, unit, value):
    body = {"clientId": create_client(owner)["id"], "unit": unit, "values": {"length": value}}

    assert list(get_error_codes(owner.post("/measurement-sets", body))) == ["values.length"]


def test_create_keeps_measurement_keys_as_typed(owner):
    measurement_set = create_measurement_set(owner, create_client(owner), values={"sleeve_opening": 9, "छाती": 36})

    assert measurement_set["values"] == {"sleeve_opening": 9, "छाती": 36}


def test_create_returns_422_for_61_values(owner):
    body = {"clientId": create_client(owner)["id"], "unit": "in", "values": {f"f{index}": 1 for index in range(61)}}

    assert get_error_codes(owner.post("/measurement-sets", body)) == {"values": "max_length"}


def test_create_returns_422_for_client_of_another_boutique(owner, other_owner):
    body = {"clientId": create_client(other_owner)["id"], "unit": "in", "values": {"bust": 36}}

    assert get_error_codes(owner.post("/measurement-sets", body)) == {"clientId": "does_not_exist"}


def test_patch_merges_values_by_key_and_removes_null(owner, set_path):
    response = owner.patch(set_path, {"values": {"waist": None, "hip": 38}})

    assert response.json()["values"] == {"bust": 36.5, "hip": 38}


def test_concurrent_edits_to_different_keys_merge(owner, set_path):
    owner.patch_ok(set_path, {"values": {"bust": 37}, "base": BASE})

    response = owner.patch(set_path, {"values": {"waist": 31}, "base": BASE})

    assert response.json()["values"] == {"bust": 37, "waist": 31}


@pytest.mark.parametrize(
    ("first_patch", "second_patch"),
    [
        ({"values": {"bust": 37}}, {"values": {"bust": 38}}),
        ({"values": {"bust": None}}, {"values": {"bust": 38}}),
        ({"notes": "Loose fit"}, {"notes": "Snug fit"}),
        ({"unit": "cm", "values": {"bust": 92.7, "waist": 76.2}}, {"values": {"hip": 38}}),
        ({"values": {"hip": 38}}, {"unit": "cm", "values": {"bust": 92.7, "waist": 76.2}}),
    ],
)
def test_patch_returns_409_when_it_would_overwrite_a_concurrent_edit(owner, set_path, first_patch, second_patch):
    owner.patch_ok(set_path, {**first_patch, "base": BASE})

    response = owner.patch(set_path, {**second_patch, "base": BASE})

    assert get_status_and_code(response) == (409, "stale_version")


def test_tailor_cannot_read_set_without_visible_order(tailor, set_path):
    assert tailor.get(set_path).status_code == 404
