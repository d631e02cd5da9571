from unittest.mock import patch

import pytest
from django.apps import apps

from accounts.models import PasswordResetCode, Session, User
from orders.models import Order
from tests.api_client import get_error_codes
from tests.database import dump_tables
from tests.populated_boutique import create_record_of_each_model

# Files are deleted on commit.
pytestmark = pytest.mark.django_db(transaction=True)

USER_MODELS = {User, Session, PasswordResetCode}


def dump_boutique_tables():
    tables = dump_tables()
    table_names = [model._meta.db_table for model in apps.get_models() if model not in USER_MODELS]
    return {table_name: tables[table_name] for table_name in table_names}


def delete_boutique(api, name="Saanjh Boutique"):
    return api.post("/boutique/delete", {"name": name})


def test_deletion_removes_every_row_and_file_and_keeps_other_boutique(other_owner, media_root, request, monkeypatch):
    monkeypatch.setattr("accounts.boutiques.DELETION_BATCH_SIZE", 2)
    create_record_of_each_model(other_owner)
    expected_tables, expected_paths = dump_boutique_tables(), set(media_root.rglob("*"))
    assert [table_name for table_name, rows in expected_tables.items() if not rows] == []
    owner = request.getfixturevalue("owner")
    create_record_of_each_model(owner)

    assert delete_boutique(owner).status_code == 204

    assert dump_boutique_tables() == expected_tables
    assert set(media_root.rglob("*")) == expected_paths


def test_users_remain_without_membership(owner, tailor):
    delete_boutique(owner)

    assert [api.get("/me").json()["member"] for api in (owner, tailor)] == [None, None]


def test_typed_name_ignores_case_and_extra_spaces(owner):
    assert delete_boutique(owner, " saanjh  BOUTIQUE ").status_code == 204


def test_wrong_name_deletes_nothing(owner, tailor):
    assert get_error_codes(delete_boutique(owner, "Saanjh")) == {"name": "name_mismatch"}
    assert tailor.get("/boutique").status_code == 200


def test_owner_can_repeat_interrupted_deletion(owner, tailor):
    create_record_of_each_model(owner)
    with patch.object(Order.objects, "filter", side_effect=InterruptedError), pytest.raises(InterruptedError):
        delete_boutique(owner)
    assert tailor.get("/boutique").status_code == 403

    assert delete_boutique(owner).status_code == 204
    assert not any(dump_boutique_tables().values())
