from contextlib import contextmanager
from datetime import datetime

import time_machine

from tests.api_client import ApiClient


@contextmanager
def freeze_clock(api, india_time):
    """Set the clock to india_time, and yield a client for api's member whose access token is valid at that time."""
    with time_machine.travel(datetime.fromisoformat(f"{india_time}+05:30").timestamp(), tick=False):
        yield ApiClient(api.member)
