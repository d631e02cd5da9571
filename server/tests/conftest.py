import shutil

import pytest
from django.test import override_settings

from tests.database import roll_back_changes
from tests.populated_boutique import PopulatedBoutique


@pytest.fixture(scope="module")
def populated_media_root(tmp_path_factory):
    return tmp_path_factory.mktemp("populated-media")


@pytest.fixture(scope="module")
def module_boutique(django_db_setup, django_db_blocker, populated_media_root):
    """Populate once per module, in a transaction that each test nests a savepoint in."""
    with django_db_blocker.unblock(), roll_back_changes():
        with override_settings(MEDIA_ROOT=populated_media_root):
            boutique = PopulatedBoutique()
        yield boutique


@pytest.fixture
def populated(db, module_boutique, populated_media_root, media_root):
    """The module's PopulatedBoutique. It holds the write lock, so the module cannot have transactional tests."""
    shutil.copytree(populated_media_root, media_root)
    return module_boutique
