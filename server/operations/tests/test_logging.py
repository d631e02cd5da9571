import logging
import smtplib

import pytest

from appointments.tests.factories import create_due_appointment
from clients.views import ClientViewSet
from operations.log_formatter import RedactingFormatter
from tests.processes import request_status, run_process, start_gunicorn


@pytest.fixture
def redacted_log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


def test_server_error_is_logged_by_route_without_the_customer_link_token(tmp_path):
    # The database has no tables, so the request fails.
    with start_gunicorn(DATABASE_URL=f"sqlite:///{tmp_path}/empty.sqlite3") as (server, port):
        assert request_status(port, "/track/private-token?search=private-text") == 500
        output = server.read_output()

    assert "ERROR django.request GET /track/<str:token> returned 500" in output
    assert "no such table: orders_order" in output
    assert "private" not in output


@pytest.mark.parametrize(
    ("headers", "expected_line"),
    [
        ({"Host": "example.org"}, "django.security.DisallowedHost GET (unresolved path) returned 400"),
        ({"Authorization Bearer private": "token"}, "gunicorn.error Invalid request"),
    ],
)
def test_refused_request_is_logged_without_its_path_or_headers(tmp_path, headers, expected_line):
    with start_gunicorn(DATABASE_URL=f"sqlite:///{tmp_path}/empty.sqlite3") as (server, port):
        assert request_status(port, "/track/private-token", headers) == 400
        output = server.read_output()

    assert expected_line in output
    assert "private" not in output


def test_exception_messages_and_search_text_are_left_out(owner, redacted_log, monkeypatch):
    def raise_chained_error(self, records, filters):
        raise ValueError(filters["search"]) from KeyError(filters["search"])

    monkeypatch.setattr(ClientViewSet, "filter_records", raise_chained_error)
    owner.raise_request_exception = False

    owner.get("/clients", {"search": "Ananya"})

    for expected in ("GET /clients returned 500", "in raise_chained_error", "\nValueError", "\nKeyError"):
        assert expected in redacted_log.text
    assert "Ananya" not in redacted_log.text


@pytest.mark.parametrize(
    ("error", "expected_line"),
    [
        (smtplib.SMTPDataError(554, b"ananya@example.com is blocked"), "smtplib.SMTPDataError: SMTP 554"),
        (FileNotFoundError(2, "No such file", "ananya.jpg"), "FileNotFoundError: No such file"),
    ],
)
def test_error_code_is_logged_without_the_detail(redacted_log, error, expected_line):
    logging.getLogger(__name__).error("failed", exc_info=error)

    assert redacted_log.text.splitlines()[-1] == expected_line


@pytest.mark.django_db(transaction=True)
def test_rejected_reminder_is_logged_without_the_address(frontdesk, smtp_sink):
    appointment = create_due_appointment(frontdesk)
    smtp_sink.replies_by_recipient["ananya@example.com"] = "550 <ananya@example.com> is unknown"

    _, output = run_process("manage.py", "send_reminders", "--once", EMAIL_URL=smtp_sink.url)

    assert f"appointment_id={appointment['id']} failed" in output
    assert "SMTPRecipientsRefused: SMTP 550" in output
    assert "ananya" not in output.lower()
