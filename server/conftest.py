"""Fixtures named after a role are API clients signed in to the boutique fixture in that role."""

import pytest
from django.conf import settings as django_settings

from tests.api_client import ApiClient
from tests.factories import create_boutique, create_member


@pytest.fixture(scope="session")
def django_db_modify_db_settings(tmp_path_factory):
    # A file has the production locking behaviour, which the concurrency tests depend on.
    django_settings.DATABASES["default"]["TEST"]["NAME"] = str(tmp_path_factory.mktemp("database") / "test.sqlite3")


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def boutique(db):
    return create_boutique()


@pytest.fixture
def owner(boutique):
    return ApiClient(create_member(boutique, "owner"))


@pytest.fixture
def manager(boutique):
    return ApiClient(create_member(boutique, "manager"))


@pytest.fixture
def frontdesk(boutique):
    return ApiClient(create_member(boutique, "frontdesk"))


@pytest.fixture
def accountant(boutique):
    return ApiClient(create_member(boutique, "accountant"))


@pytest.fixture
def tailor(boutique):
    return ApiClient(create_member(boutique, "tailor"))


@pytest.fixture
def other_owner(db):
    return ApiClient(create_member(create_boutique(name="Other Boutique", invoice_prefix="OB"), "owner"))


@pytest.fixture
def anonymous(db):
    return ApiClient()
