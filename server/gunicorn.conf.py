"""gunicorn reads this file when it starts in this directory. Command-line options override it."""

import gc

from django.db import connection
from django.urls import get_resolver

bind = "127.0.0.1:8000"
# One request per process. With threads, the holder of SQLite's write lock waits for the GIL after every query, and
# all other writes wait with it. Workers beyond the core count cover requests that wait for SMTP or for that lock.
worker_class = "sync"
workers = 6
# In seconds. It limits a whole request, and a large boutique's full export streams for longer than the default of 30.
timeout = 600
# A bad setting stops the master process with one error, before any worker starts.
preload_app = True
# Paths hold customer-link tokens, and query strings hold search text.
accesslog = None
control_socket_disable = True


def when_ready(server: object) -> None:
    # Importing the views before the fork lets the workers share them. Frozen objects are skipped by the garbage
    # collector, whose full passes over them would pause a request for about 50 ms.
    get_resolver().check()
    gc.freeze()


def post_worker_init(worker: object) -> None:
    # restore_backup detects a running server by its open connections, so an idle worker must hold one too.
    connection.ensure_connection()
