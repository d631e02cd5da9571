import sqlite3
import stat
from contextlib import closing
from zipfile import ZipFile

import pytest
from django.core.management import CommandError, call_command

from operations import backup
from operations.database import get_database_path
from orders.models import Sketch
from tests.processes import run_process, start_gunicorn

pytestmark = pytest.mark.django_db(transaction=True)


def query_archive(archive_path, sql):
    with ZipFile(archive_path) as archive:
        database_path = archive.extract("database.sqlite3", archive_path.parent)
    with closing(sqlite3.connect(database_path)) as database:
        return database.execute(sql).fetchall()


def test_archive_contains_the_sketches_and_the_database(archive_path):
    with ZipFile(archive_path) as archive:
        assert archive.namelist() == [Sketch.objects.get().file.name, "database.sqlite3"]


def test_archive_is_readable_only_by_its_owner(archive_path):
    assert stat.S_IMODE(archive_path.stat().st_mode) == 0o600


def test_backup_while_the_server_runs_omits_an_uncommitted_write(sketched_order, tmp_path):
    with start_gunicorn(), closing(sqlite3.connect(get_database_path())) as writer:
        writer.execute("UPDATE clients_client SET name = 'Uncommitted'")

        exit_status, output = run_process("manage.py", "create_backup", tmp_path / "live.zip")

    assert exit_status == 0, output
    assert query_archive(tmp_path / "live.zip", "SELECT name FROM clients_client") == [("Ananya Rao",)]


def test_existing_archive_is_not_overwritten(archive_path):
    with pytest.raises(CommandError, match="already exists"):
        call_command("create_backup", archive_path)


def test_missing_output_directory_is_reported(tmp_path):
    with pytest.raises(CommandError, match="No such file or directory"):
        call_command("create_backup", tmp_path / "absent" / "backup.zip")


def test_missing_database_is_reported(tmp_path):
    exit_status, output = run_process(
        "manage.py", "create_backup", tmp_path / "backup.zip", DATABASE_URL=f"sqlite:///{tmp_path}/absent.sqlite3"
    )

    assert exit_status == 1
    assert "check DATABASE_URL" in output


def test_missing_sketch_file_fails_the_command_but_leaves_a_consistent_archive(sketched_order, tmp_path):
    Sketch.objects.get().file.delete(save=False)

    with pytest.raises(CommandError, match="without 1 sketch file"):
        call_command("create_backup", tmp_path / "backup.zip")

    assert query_archive(tmp_path / "backup.zip", "SELECT COUNT(*) FROM orders_sketch") == [(0,)]
    assert Sketch.objects.count() == 1


def test_sketch_deleted_after_the_snapshot_is_left_out_without_an_error(owner, sketched_order, tmp_path, monkeypatch):
    use_database_file = backup.use_database_file

    def delete_sketch_then_use_database_file(path):
        owner.delete_ok(sketched_order["sketchUrls"][0])
        return use_database_file(path)

    monkeypatch.setattr(backup, "use_database_file", delete_sketch_then_use_database_file)

    call_command("create_backup", tmp_path / "backup.zip")

    assert query_archive(tmp_path / "backup.zip", "SELECT COUNT(*) FROM orders_sketch") == [(0,)]
