"""Restores a backup. The archive is unpacked, checked and migrated in staging before any live file moves."""

import sqlite3
import zlib
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory, mkdtemp
from uuid import uuid4
from zipfile import BadZipFile, ZipFile

from django.conf import settings
from django.core.management import call_command
from django.db import DatabaseError, connection
from django.db.migrations.loader import MigrationLoader
from django.utils import timezone

from accounts.models import Boutique, Session
from operations.backup import DATABASE_ENTRY_NAME, BackupError
from operations.database import get_database_path, is_database_in_use, use_database_file
from orders.models import Sketch

SKETCH_DIRECTORY_NAME = "sketches"


def restore_backup(archive_path: Path) -> list[Path]:
    """Replace the database and the sketches, and return the directories that keep the replaced ones."""
    database_path, media_root = get_database_path(), Path(settings.MEDIA_ROOT)
    database_path.parent.mkdir(parents=True, exist_ok=True)
    media_root.mkdir(parents=True, exist_ok=True)
    # Each staging directory is on its destination's file system, so the final moves are renames.
    with (
        TemporaryDirectory(prefix=".restore-", dir=database_path.parent) as database_staging,
        TemporaryDirectory(prefix=".restore-", dir=media_root) as media_staging,
    ):
        staged_database_path = _stage_archive(archive_path, Path(database_staging), Path(media_staging))
        if is_database_in_use(database_path):
            raise BackupError(f"another process has {database_path} open; stop gunicorn and send_reminders first")

        database_files = [Path(f"{database_path}{suffix}") for suffix in ("", "-wal", "-shm", "-journal")]
        sketch_directory = media_root / SKETCH_DIRECTORY_NAME
        replaced_directories = [_preserve_paths(database_files), _preserve_paths([sketch_directory])]
        Path(media_staging, SKETCH_DIRECTORY_NAME).rename(sketch_directory)
        staged_database_path.rename(database_path)
    return [directory for directory in replaced_directories if directory]


def _stage_archive(archive_path: Path, database_staging: Path, media_staging: Path) -> Path:
    (media_staging / SKETCH_DIRECTORY_NAME).mkdir()
    try:
        with ZipFile(archive_path) as archive:
            staged_database_path = Path(archive.extract(DATABASE_ENTRY_NAME, database_staging))
            _check_integrity(staged_database_path)
            with use_database_file(staged_database_path):
                _check_schema()
                call_command("migrate", verbosity=0)
                _invalidate_phone_state()
                for file_name in Sketch.objects.values_list("file", flat=True):
                    archive.extract(file_name, media_staging)
    # ZipFile raises KeyError for a missing entry, and RuntimeError for an encrypted or unsupported one.
    except (BadZipFile, EOFError, KeyError, RuntimeError, zlib.error, sqlite3.Error, DatabaseError) as error:
        raise BackupError(f"{archive_path} is not a usable backup: {error}") from error
    return staged_database_path


def _check_integrity(database_path: Path) -> None:
    with closing(sqlite3.connect(database_path)) as database:
        (integrity_result,) = database.execute("PRAGMA integrity_check(1)").fetchone()
    if integrity_result != "ok":
        raise BackupError(f"the archive's database is damaged: {integrity_result}")


def _check_schema() -> None:
    if Boutique._meta.db_table not in connection.introspection.table_names():
        raise BackupError(f"the archive's database has no {Boutique._meta.db_table} table")
    loader = MigrationLoader(connection)
    if unknown_migrations := sorted(set(loader.applied_migrations) - set(loader.disk_migrations)):
        migration_names = ", ".join(".".join(key) for key in unknown_migrations)
        raise BackupError(f"the archive is from a newer version, with migrations {migration_names}; upgrade first")


def _invalidate_phone_state() -> None:
    """Phones can hold records, cursors and invoice numbers that are newer than the backup."""
    Session.objects.all().delete()
    Boutique.objects.update(sync_generation=uuid4(), is_invoicing_held=True)


def _preserve_paths(paths: list[Path]) -> Path | None:
    """Move those of the sibling paths that exist into a new directory beside them, and return it."""
    existing_paths = [path for path in paths if path.exists()]
    if not existing_paths:
        return None
    directory = Path(mkdtemp(prefix=f"replaced-{timezone.localtime():%Y%m%d-%H%M%S}-", dir=paths[0].parent))
    for path in existing_paths:
        path.rename(directory / path.name)
    return directory
