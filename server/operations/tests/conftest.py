import shutil
from io import StringIO

import pytest
from django.core.management import call_command

from operations.database import get_database_path
from orders.tests.factories import create_confirmed_order, upload_sketch


@pytest.fixture
def sketched_order(owner):
    return upload_sketch(owner, create_confirmed_order(owner)).json()


@pytest.fixture
def archive_path(sketched_order, tmp_path):
    """A backup that holds sketched_order."""
    path = tmp_path / "backup.zip"
    call_command("create_backup", path, stdout=StringIO())
    yield path
    for directory in get_database_path().parent.glob("replaced-*"):
        shutil.rmtree(directory)
