import shutil
import sqlite3
from contextlib import closing
from zipfile import ZipFile

import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from accounts.tests.factories import build_api_client, post_login
from billing.tests.factories import issue_invoice
from clients.models import Client
from clients.tests.factories import create_client
from operations.database import get_database_path, use_database_file
from orders.models import Sketch
from orders.tests.factories import upload_sketch
from tests.api_client import get_status_and_code
from tests.processes import start_gunicorn, start_process, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


def sign_in(member):
    return build_api_client(post_login(member.email).json())


def repack_archive(archive_path, edit_directory):
    """Replace the archive with its own files, as edit_directory(path) leaves them."""
    directory = archive_path.with_suffix("")
    shutil.unpack_archive(archive_path, directory)
    edit_directory(directory)
    shutil.make_archive(directory, "zip", directory)


def execute_sql(database_path, sql):
    with closing(sqlite3.connect(database_path, autocommit=True)) as database:
        return database.execute(sql).fetchall()


def truncate_archive(archive_path):
    archive_path.write_bytes(archive_path.read_bytes()[:-100])


def corrupt_sketch(archive_path):
    archive_path.write_bytes(archive_path.read_bytes().replace(b"JFIF", b"XXXX", 1))


def remove_sketches(archive_path):
    repack_archive(archive_path, lambda directory: shutil.rmtree(directory / "sketches"))


def replace_database_with_text(archive_path):
    repack_archive(archive_path, lambda directory: (directory / "database.sqlite3").write_text("text " * 100))


def replace_database_with_empty_file(archive_path):
    repack_archive(archive_path, lambda directory: (directory / "database.sqlite3").write_text(""))


def violate_check_constraint(archive_path):
    def edit_directory(directory):
        with closing(sqlite3.connect(directory / "database.sqlite3")) as database:
            database.executescript("PRAGMA ignore_check_constraints=ON; UPDATE orders_orderline SET qty = 0")

    repack_archive(archive_path, edit_directory)


def replace_with_unrelated_zip(archive_path):
    with ZipFile(archive_path, "w") as archive:
        archive.writestr("clients.csv", "name")


def add_unknown_migration(archive_path):
    sql = "INSERT INTO django_migrations (app, name, applied) VALUES ('orders', '9999_future', '2030-01-01')"
    repack_archive(archive_path, lambda directory: execute_sql(directory / "database.sqlite3", sql))


class TestRestoreAfterNewerWrites:
    @pytest.fixture(autouse=True)
    def cursor(self, owner, sketched_order, archive_path):
        """Add a client and an invoice after the backup, sync, restore, and return the phone's cursor."""
        create_client(owner, name="Meera Shah")
        issue_invoice(owner, sketched_order)
        cursor = owner.get("/sync").json()["cursor"]
        call_command("restore_backup", archive_path)
        return cursor

    def test_session_has_ended(self, owner, cursor):
        assert owner.get("/sync", {"since": cursor}).status_code == 401

    def test_sync_resets_to_the_backups_records(self, owner, cursor):
        page = sign_in(owner.member).get("/sync", {"since": cursor}).json()

        assert page["reset"] is True
        assert [client["name"] for client in page["records"]["clients"]] == ["Ananya Rao"]
        assert page["records"]["boutiques"][0]["isInvoicingHeld"] is True

    def test_invoicing_is_held_until_the_next_number_is_confirmed(self, owner, sketched_order):
        api = sign_in(owner.member)
        response = api.post("/invoices", {"orderId": sketched_order["id"]})
        assert get_status_and_code(response) == (409, "invoicing_held")

        api.patch_ok("/boutique", {"nextInvoiceNo": 2})

        assert issue_invoice(api, sketched_order)["number"].endswith("/0002")


def test_restore_keeps_the_replaced_data(owner, sketched_order, archive_path, media_root):
    create_client(owner, name="Meera Shah")
    upload_sketch(owner, sketched_order)

    call_command("restore_backup", archive_path)

    (replaced_database_path,) = get_database_path().parent.glob("replaced-*/test.sqlite3")
    assert execute_sql(replaced_database_path, "SELECT COUNT(*) FROM clients_client") == [(2,)]
    assert len(list(media_root.glob("replaced-*/sketches/*/*.jpg"))) == 2
    assert len(list(media_root.glob("sketches/*/*.jpg"))) == 1


def test_restore_creates_a_missing_database_and_media_root(archive_path, media_root, tmp_path):
    sketch_path = media_root / Sketch.objects.get().file.name
    expected_content = sketch_path.read_bytes()
    shutil.rmtree(media_root)

    with use_database_file(tmp_path / "new" / "db.sqlite3"):
        call_command("restore_backup", archive_path)

        assert Client.objects.get().name == "Ananya Rao"
    assert sketch_path.read_bytes() == expected_content


def test_restore_replaces_a_damaged_database(archive_path, tmp_path):
    damaged_path = tmp_path / "db.sqlite3"
    damaged_path.write_text("text " * 100)

    with use_database_file(damaged_path):
        call_command("restore_backup", archive_path)

        assert Client.objects.get().name == "Ananya Rao"


def test_restore_migrates_an_older_backup(archive_path):
    def unapply_migrations(directory):
        with use_database_file(directory / "database.sqlite3"):
            call_command("migrate", "appointments", "zero", verbosity=0)

    repack_archive(archive_path, unapply_migrations)

    call_command("restore_backup", archive_path)

    executor = MigrationExecutor(connection)
    assert executor.migration_plan(executor.loader.graph.leaf_nodes()) == []


@pytest.mark.parametrize(
    ("damage_archive", "expected_message"),
    [
        (lambda path: path.unlink(), "No such file"),
        (truncate_archive, "not a zip file"),
        (corrupt_sketch, "Bad CRC-32"),
        (remove_sketches, "no item named 'sketches/"),
        (replace_with_unrelated_zip, "no item named 'database.sqlite3'"),
        (replace_database_with_text, "not a database"),
        (replace_database_with_empty_file, "no accounts_boutique table"),
        (violate_check_constraint, "database is damaged"),
        (add_unknown_migration, "newer version"),
    ],
)
def test_invalid_archive_is_refused_and_changes_nothing(
    owner, archive_path, media_root, damage_archive, expected_message
):
    create_client(owner, name="Meera Shah")
    damage_archive(archive_path)

    with pytest.raises(CommandError, match=expected_message):
        call_command("restore_backup", archive_path)

    assert len(owner.get("/clients").json()["results"]) == 2
    assert [path.name for path in media_root.iterdir()] == ["sketches"]
    assert [path for path in get_database_path().parent.iterdir() if path.is_dir()] == []


def test_restore_is_refused_while_gunicorn_runs(owner, archive_path):
    with start_gunicorn(), pytest.raises(CommandError, match="stop gunicorn"):
        call_command("restore_backup", archive_path)

    assert owner.get("/clients").status_code == 200


def test_restore_is_refused_while_the_reminder_job_runs(archive_path):
    connection.close()
    with start_process("manage.py", "send_reminders"):
        # The job's first query creates the write-ahead log.
        wait_until(get_database_path().with_suffix(".sqlite3-wal").exists)

        with pytest.raises(CommandError, match="send_reminders first"):
            call_command("restore_backup", archive_path)
