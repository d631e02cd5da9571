"""Fixtures named after a role are API clients signed in to the boutique fixture in that role."""

import sqlite3
from contextlib import closing

import pytest
from django.conf import settings as django_settings
from django.db import connection

from tests.api_client import ApiClient
from tests.factories import create_boutique, create_member
from tests.smtp_sink import SmtpSink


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


@pytest.fixture
def smtp_sink(settings):
    sink = SmtpSink()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", sink.port
    settings.EMAIL_HOST_USER, settings.EMAIL_USE_TLS, settings.EMAIL_USE_SSL = "", False, False
    settings.DEFAULT_FROM_EMAIL = "Taanka <reminders@example.com>"
    sink.start()
    yield sink
    sink.stop()


@pytest.fixture
def other_connection(transactional_db):
    """A second connection. While it holds the write lock, the default connection's writes fail without waiting."""
    connection.cursor().execute("PRAGMA busy_timeout=0")
    with closing(sqlite3.connect(connection.settings_dict["NAME"], check_same_thread=False)) as second_connection:
        yield second_connection
    # The next default connection has the configured busy_timeout.
    connection.close()
