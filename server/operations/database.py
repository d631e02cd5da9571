"""Access to database files other than through the configured connection."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from django.db import connection


def get_database_path() -> Path:
    return Path(connection.settings_dict["NAME"]).resolve()


@contextmanager
def use_database_file(path: Path) -> Iterator[None]:
    """Point the default connection at path, so that the ORM and migrations run on that file."""
    configured_name = connection.settings_dict["NAME"]
    connection.close()
    connection.settings_dict["NAME"] = str(path)
    try:
        yield
    finally:
        # Closing the last connection merges the write-ahead log into the file.
        connection.close()
        connection.settings_dict["NAME"] = configured_name


def is_database_in_use(path: Path) -> bool:
    """Report whether another connection is open. In WAL mode, each one holds a shared lock even while idle."""
    if not path.exists():
        return False
    with closing(sqlite3.connect(path, timeout=0)) as probe:
        try:
            probe.executescript("PRAGMA locking_mode=EXCLUSIVE; BEGIN EXCLUSIVE; ROLLBACK")
        except sqlite3.DatabaseError as error:
            # Any other error means that the file is damaged, which is a reason to restore it.
            return error.sqlite_errorname.startswith("SQLITE_BUSY")
    return False
