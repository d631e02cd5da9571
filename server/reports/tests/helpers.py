import csv
import io
from zipfile import ZipFile

from orders.tests.factories import build_line, create_confirmed_order

JUNE = {"from": "2026-06-01", "to": "2026-06-30"}
ALL_DATES = {"from": "2000-01-01", "to": "2100-12-31"}


def create_priced_order(api, client, unit_price, **fields):
    return create_confirmed_order(api, client, lines=[build_line(unitPrice=unit_price, hsnSac="998822")], **fields)


def get_report(api, name, query=None):
    response = api.get(f"/reports/{name}", query)
    assert response.status_code == 200, response.content
    return response.json()


def download_export(api, name, query=None):
    response = api.get(f"/exports/{name}", query)
    assert response.status_code == 200, response.content
    return response.getvalue()


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def get_csv_rows(api, name, query=None):
    return parse_csv(download_export(api, name, query))


def get_csv_lines(api, name, query=None):
    """Return the header and each row as cells joined by "|"."""
    rows = get_csv_rows(api, name, query)
    return ["|".join(cells) for cells in (rows[0], *(row.values() for row in rows))]


def get_archive_files(api):
    with ZipFile(io.BytesIO(download_export(api, "all"))) as archive:
        return {path: archive.read(path) for path in archive.namelist()}
