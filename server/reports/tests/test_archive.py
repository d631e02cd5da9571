from django.apps import apps

from accounts.models import Boutique
from billing.tests.factories import issue_invoice
from clients.tests.factories import create_client, create_measurement_set
from core.models import BoutiqueRecord
from orders.tests.factories import create_order, upload_sketch
from reports.archive import ARCHIVE_TABLES
from reports.tests.helpers import create_priced_order, get_archive_files, parse_csv
from tests.populated_boutique import create_record_of_each_model

EXPECTED_ROW_COUNTS = {
    "boutique.csv": 1,
    "members.csv": 1,
    "invites.csv": 1,
    "clients.csv": 1,
    "measurement-sets.csv": 1,
    "appointments.csv": 1,
    "orders.csv": 1,
    "order-lines.csv": 1,
    "sketches.csv": 1,
    "tasks.csv": 5,
    "invoices.csv": 1,
    "payments.csv": 1,
    "items.csv": 2,
    "stock-moves.csv": 3,
    "vendors.csv": 1,
    "purchases.csv": 1,
    "purchase-lines.csv": 1,
    "notifications.csv": 1,
}


def test_archive_has_every_record_of_the_boutique_and_none_of_another(owner, other_owner):
    create_record_of_each_model(owner)
    create_record_of_each_model(other_owner)

    files = get_archive_files(owner)

    row_counts = {path: len(parse_csv(content)) for path, content in files.items() if path.endswith(".csv")}
    assert row_counts == EXPECTED_ROW_COUNTS
    assert sum(path.endswith(".jpg") for path in files) == 1


def test_every_boutique_model_has_an_archive_table():
    boutique_models = {model for model in apps.get_models() if issubclass(model, BoutiqueRecord | Boutique)}

    assert boutique_models - {table.model for table in ARCHIVE_TABLES} == set()


def test_sketch_file_is_named_after_the_id_in_its_row(owner):
    order = upload_sketch(owner, create_order(owner)).json()

    files = get_archive_files(owner)

    [sketch] = parse_csv(files["sketches.csv"])
    assert sketch["order_id"] == order["id"]
    assert files[f"sketches/{sketch['id']}.jpg"] == owner.get(order["sketchUrls"][0]).getvalue()


def test_missing_sketch_file_is_logged_and_leaves_the_archive_readable(owner, media_root, caplog):
    upload_sketch(owner, create_order(owner))
    next(media_root.rglob("*.jpg")).unlink()

    assert set(get_archive_files(owner)) == set(EXPECTED_ROW_COUNTS)
    assert "was left out of the export" in caplog.text


def test_archive_has_no_secrets(owner):
    records = create_record_of_each_model(owner)
    tracking_token = records["order"]["trackingUrl"].rsplit("/")[-1]
    session_id = owner.member.user.sessions.get().id
    secrets = (tracking_token, records["invite"]["code"], owner.member.user.password, session_id)

    content = b"".join(get_archive_files(owner).values())

    assert [secret for secret in secrets if str(secret).encode() in content] == []


def test_archive_keeps_notes_as_text_and_amounts_as_numbers(owner):
    client = create_client(owner, notes="=2+2")
    issue_invoice(owner, create_priced_order(owner, client, "101", designNotes="-1 inch at waist"))

    files = get_archive_files(owner)

    assert parse_csv(files["clients.csv"])[0]["notes"] == "'=2+2"
    assert parse_csv(files["orders.csv"])[0]["design_notes"] == "'-1 inch at waist"
    assert b",-0.06,106.00," in files["invoices.csv"]


def test_measurements_are_exported_as_readable_json(owner):
    create_measurement_set(owner, create_client(owner), values={"कमर": 30.5})

    assert parse_csv(get_archive_files(owner)["measurement-sets.csv"])[0]["values"] == '{"कमर": 30.5}'
