import pytest
from django.core.cache import cache


@pytest.fixture(autouse=True)
def clear_throttles(db):
    # The flush after a transactional test skips the cache table, which belongs to no model.
    cache.clear()
