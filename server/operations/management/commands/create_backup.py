from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.db import DatabaseError

from operations.backup import BackupError, create_backup


class Command(BaseCommand):
    help = "Write the database and the sketches to a new ZIP archive. The server can keep running."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("archive", type=Path, help="The file to create.")

    def handle(self, *args: Any, archive: Path, **options: Any) -> None:
        try:
            missing_files = create_backup(archive)
        except (BackupError, DatabaseError, OSError) as error:
            raise CommandError(f"the backup failed: {error}") from error
        if missing_files:
            raise CommandError(
                f"wrote {archive} without {len(missing_files)} sketch file(s) that MEDIA_ROOT lacks, "
                f"such as {missing_files[0]}"
            )
        self.stdout.write(f"Wrote {archive}.")
