"""gunicorn reads this file when it starts in this directory. Command-line options override it."""

import gc

from django.db import connection
from django.urls import get_resolver

bind = "127.0.0.1:8000"
# SQLite has one writer at a time, so further processes add read capacity only.
workers = 3
# With threads, a request that waits for SMTP or streams an export neither blocks its worker nor times it out.
worker_class = "gthread"
threads = 4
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
