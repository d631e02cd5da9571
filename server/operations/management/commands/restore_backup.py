from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from operations.backup import BackupError
from operations.restore import restore_backup


class Command(BaseCommand):
    help = "Replace the database and the sketches with a backup. Stop gunicorn and send_reminders first."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("archive", type=Path, help="A file that create_backup wrote.")

    def handle(self, *args: Any, archive: Path, **options: Any) -> None:
        try:
            replaced_directories = restore_backup(archive)
        except (BackupError, OSError) as error:
            raise CommandError(f"the restore failed: {error}") from error
        self.stdout.write(f"Restored {archive}.")
        for directory in replaced_directories:
            self.stdout.write(f"Kept the replaced data in {directory}.")
        self.stdout.write("All sessions have ended. Invoicing is held until each owner confirms the next number.")
