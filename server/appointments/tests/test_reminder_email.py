from email.header import decode_header, make_header

import pytest
import time_machine
from django.core.management import call_command

from accounts.models import Boutique
from appointments.tests.factories import create_appointment
from clients.tests.factories import create_client
from orders.tests.factories import create_order


@pytest.fixture
def client_record(frontdesk):
    return create_client(frontdesk, name="प्रिया त्रिवेदी", email="priya@example.com")


@pytest.fixture
def receive_reminder(frontdesk, client_record, smtp_sink):
    """Book a trial that starts just after midnight in India, run the job and return the email."""

    def book_and_receive_reminder(**fields):
        create_appointment(frontdesk, client_record, start="2027-01-13T18:45:00Z", **fields)
        with time_machine.travel("2027-01-13T10:00:00+00:00"):
            call_command("send_reminders", "--once")
        (message,) = smtp_sink.messages
        return message

    return book_and_receive_reminder


def get_part(message, subtype):
    return message.get_body([subtype]).get_content()


def test_headers_name_the_boutique_and_india_time(receive_reminder):
    message = receive_reminder()

    assert message["Subject"] == "Your trial at Saanjh Boutique: Thu, 14 Jan, 12:15 am"
    assert message["From"] == "Saanjh Boutique <reminders@example.com>"


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_parts_give_the_boutique_and_india_time(receive_reminder, subtype):
    Boutique.objects.update(address="14 Hill Road", phone="+919820054321")

    body = get_part(receive_reminder(), subtype)

    for expected in ("Saanjh Boutique", "Thursday, 14 January 2027", "12:15 am", "14 Hill Road", "+91 98200 54321"):
        assert expected in body


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_parts_contain_the_customer_link(frontdesk, client_record, receive_reminder, subtype):
    order = create_order(frontdesk, client_record)

    assert order["trackingUrl"] in get_part(receive_reminder(orderId=order["id"]), subtype)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_parts_omit_staff_notes(frontdesk, client_record, receive_reminder, subtype):
    order = create_order(frontdesk, client_record, designNotes="Often late")

    assert "Often late" not in get_part(receive_reminder(orderId=order["id"], notes="Often late"), subtype)


@pytest.mark.parametrize(
    ("subtype", "expected_garment"), [("plain", "ब्लाउज़ सिलाई & फ़ॉल <2>"), ("html", "ब्लाउज़ सिलाई &amp; फ़ॉल &lt;2&gt;")]
)
def test_user_text_appears_as_typed(frontdesk, client_record, receive_reminder, subtype, expected_garment):
    order = create_order(frontdesk, client_record, garmentType="ब्लाउज़ सिलाई & फ़ॉल <2>")

    body = get_part(receive_reminder(orderId=order["id"]), subtype)

    assert "प्रिया त्रिवेदी" in body
    assert expected_garment in body


@pytest.mark.parametrize(
    "boutique_name", ['Rani\'s "Silk", Zari & Co. <a@example.org>', "साँझ, बुटीक", "Silk, Zari; " * 9 + "Co."]
)
def test_boutique_name_stays_a_display_name(receive_reminder, boutique_name):
    Boutique.objects.update(name=boutique_name)

    message = receive_reminder()

    (sender,) = message["From"].addresses
    assert (sender.display_name, sender.addr_spec) == (boutique_name, "reminders@example.com")
    assert boutique_name in message["Subject"]


def test_devanagari_name_that_spans_several_header_lines_is_decodable(receive_reminder):
    boutique_name = "साँझ बुटीक " * 10 + "मुंबई"
    Boutique.objects.update(name=boutique_name)

    encoded_sender = dict(receive_reminder().raw_items())["From"]

    assert str(make_header(decode_header(encoded_sender))) == f"{boutique_name} <reminders@example.com>"
