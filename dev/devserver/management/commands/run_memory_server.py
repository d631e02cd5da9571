import signal
import sqlite3
import time
from argparse import ArgumentParser
from contextlib import closing, suppress
from tempfile import TemporaryDirectory
from threading import Thread

from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.core.servers.basehttp import ThreadedWSGIServer, WSGIRequestHandler
from django.core.wsgi import get_wsgi_application
from django.test import override_settings

from devserver.memory_urls import received_mail
from devserver.smtp_sink import start_smtp_sink

# Shorter than the production interval, so that tests need not wait for a reminder.
REMINDER_INTERVAL_SECONDS = 1


class Command(BaseCommand):
    help = "Serve the API with demo data from an in-memory database, with the reminder job and an SMTP sink."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("port", type=int)

    def handle(self, port: int, **options: object) -> None:
        database_name = settings.DATABASES["default"]["NAME"]
        if "vfs=memdb" not in database_name:
            raise CommandError(f"database {database_name} is not in memory; pass --settings devserver.memory_settings")
        # Raises KeyboardInterrupt, so that the temporary directory is removed.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        smtp_port = start_smtp_sink(0, received_mail.append)
        with (
            suppress(KeyboardInterrupt),
            # SQLite discards an in-memory database when its last connection closes.
            closing(sqlite3.connect(database_name, uri=True)),
            TemporaryDirectory(prefix="taanka-media-") as media_root,
            override_settings(EMAIL_PORT=smtp_port, MEDIA_ROOT=media_root, PUBLIC_URL=f"http://127.0.0.1:{port}"),
        ):
            call_command("migrate", verbosity=0)
            call_command("seed_demo")
            start_http_server(port)
            self.stdout.write(f"In-memory server listening on {settings.PUBLIC_URL}")
            self.stdout.flush()
            while True:
                call_command("send_reminders", once=True)
                time.sleep(REMINDER_INTERVAL_SECONDS)


class NoDelayRequestHandler(WSGIRequestHandler):
    # Headers and body are written separately, so Nagle's algorithm would delay each keep-alive response by 40 ms.
    disable_nagle_algorithm = True


def start_http_server(port: int) -> None:
    server = ThreadedWSGIServer(("127.0.0.1", port), NoDelayRequestHandler)
    server.set_app(get_wsgi_application())
    Thread(target=server.serve_forever, daemon=True).start()
