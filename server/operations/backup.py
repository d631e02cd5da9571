"""Writes a backup: a ZIP archive of the database, and of each sketch under its path in MEDIA_ROOT."""

import os
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from django.conf import settings
from django.db import connection

from operations.database import get_database_path, use_database_file
from orders.models import Sketch

DATABASE_ENTRY_NAME = "database.sqlite3"


class BackupError(Exception):
    """A backup or restore was refused before it changed anything."""


def create_backup(archive_path: Path) -> list[str]:
    """Write the archive, and return the paths of sketches that the database references but MEDIA_ROOT lacks."""
    if archive_path.exists():
        raise BackupError(f"{archive_path} already exists")
    if not get_database_path().exists():
        raise BackupError(f"the database file {get_database_path()} does not exist; check DATABASE_URL")

    with TemporaryDirectory(prefix=".backup-", dir=archive_path.parent) as staging_directory:
        snapshot_path = Path(staging_directory, DATABASE_ENTRY_NAME)
        staged_archive_path = Path(staging_directory, "archive.zip")
        with connection.cursor() as cursor:
            # One read transaction, so the snapshot is consistent and writers are not blocked.
            cursor.execute("VACUUM INTO %s", [str(snapshot_path)])
        with staged_archive_path.open("wb") as archive_file:
            with ZipFile(archive_file, "w", strict_timestamps=False) as archive:
                with use_database_file(snapshot_path):
                    omitted_ids = _add_sketches(archive)
                archive.write(snapshot_path, DATABASE_ENTRY_NAME, ZIP_DEFLATED)
            archive_file.flush()
            os.fsync(archive_file.fileno())
        staged_archive_path.chmod(0o600)
        staged_archive_path.rename(archive_path)

    # Omitted ids whose rows were deleted after the snapshot are not reported as missing.
    return [sketch.file.name for sketch in Sketch.objects.only("file").in_bulk(omitted_ids).values()]


def _add_sketches(archive: ZipFile) -> list[UUID]:
    """Add the snapshot's sketches. Delete the snapshot's rows that have no file, and return their ids."""
    omitted_ids = []
    for sketch_id, file_name in list(Sketch.objects.values_list("id", "file")):
        try:
            archive.write(Path(settings.MEDIA_ROOT, file_name), file_name, ZIP_STORED)
        except FileNotFoundError:
            Sketch.objects.filter(id=sketch_id).delete()
            omitted_ids.append(sketch_id)
    return omitted_ids
