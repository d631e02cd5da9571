import logging
import signal
import time
from argparse import ArgumentParser
from types import FrameType
from typing import Any

from django.core.management.base import BaseCommand
from django.db import OperationalError

from appointments.reminders import get_due_appointments, send_reminder
from core.error_responses import is_database_busy

PASS_INTERVAL_SECONDS = 15
STOP_POLL_SECONDS = 0.2

logger = logging.getLogger(__name__)


class Command(BaseCommand):
    help = f"Email due appointment reminders every {PASS_INTERVAL_SECONDS} s, until SIGTERM or SIGINT."
    is_stopping = False

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--once", action="store_true", help="Run one pass and exit.")

    def handle(self, *args: Any, once: bool, **options: Any) -> None:
        if once:
            self.run_pass()
            return
        signal.signal(signal.SIGTERM, self.request_stop)
        signal.signal(signal.SIGINT, self.request_stop)
        logger.info("checking for due reminders every %d s", PASS_INTERVAL_SECONDS)
        while not self.is_stopping:
            self.run_pass()
            self.wait_for_next_pass()

    def request_stop(self, signal_number: int, frame: FrameType | None) -> None:
        """Stop after the current email, so that an accepted email is always recorded."""
        self.is_stopping = True

    def run_pass(self) -> None:
        try:
            for appointment_id in list(get_due_appointments().values_list("id", flat=True)):
                if self.is_stopping:
                    return
                send_reminder(appointment_id)
        except OperationalError as error:
            if not is_database_busy(error):
                raise
            logger.warning("the database is busy; the remaining reminders wait for the next pass")

    def wait_for_next_pass(self) -> None:
        # time.sleep() resumes after a signal handler returns, so it sleeps in short steps.
        deadline = time.monotonic() + PASS_INTERVAL_SECONDS
        while not self.is_stopping and time.monotonic() < deadline:
            time.sleep(STOP_POLL_SECONDS)
