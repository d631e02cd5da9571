import pytest

from accounts.models import Boutique
from tests.api_client import get_error_codes


def test_patch_saves_normalized_settings(owner):
    changes = {"address": "12 Hill Road\nMumbai", "pricesIncludeGst": True, "reminderChannel": "whatsapp"}

    boutique = owner.patch_ok("/boutique", {**changes, "phone": "098200 12345", "upiId": " Saanjh@OkHdfc "})

    assert boutique.items() >= {**changes, "phone": "+919820012345", "upiId": "saanjh@okhdfc"}.items()


def test_changed_settings_sync_to_colleagues(owner, manager):
    cursor = manager.get("/sync").json()["cursor"]

    boutique = owner.patch_ok("/boutique", {"reminderChannel": "whatsapp"})

    assert manager.get("/sync", {"since": cursor}).json()["records"]["boutiques"] == [boutique]


def test_blank_value_clears_optional_setting(owner):
    owner.patch_ok("/boutique", {"upiId": "saanjh@okhdfc", "gstin": "27AAPFU0939F1ZV"})

    boutique = owner.patch("/boutique", {"upiId": "", "gstin": " "}).json()

    assert (boutique["upiId"], boutique["gstin"]) == (None, None)


@pytest.mark.parametrize(
    ("key", "value", "expected_code"),
    [
        ("upiId", "9820012345", "invalid_upi_id"),
        ("upiId", "saanjh@okhdfc&am=1", "invalid_upi_id"),
        ("upiId", "saanjh@example.com", "invalid_upi_id"),
        ("reminderLeadHours", 0, "min_value"),
        ("reminderLeadHours", 169, "max_value"),
        ("nextInvoiceNo", 10**30, "invoice_number_too_long"),
    ],
)
def test_patch_rejects_invalid_setting(owner, key, value, expected_code):
    assert get_error_codes(owner.patch("/boutique", {key: value})) == {key: expected_code}


def test_next_invoice_number_can_be_raised(owner):
    assert owner.patch_ok("/boutique", {"nextInvoiceNo": 213})["nextInvoiceNo"] == 213


def test_next_invoice_number_cannot_be_lowered(owner):
    owner.patch_ok("/boutique", {"nextInvoiceNo": 213})

    response = owner.patch("/boutique", {"nextInvoiceNo": 212})

    assert get_error_codes(response) == {"nextInvoiceNo": "invoice_number_lowered"}


@pytest.mark.parametrize(("sequence", "expected_status"), [(99_999, 200), (100_000, 422)])
def test_invoice_number_is_limited_to_16_characters(owner, sequence, expected_status):
    assert owner.patch("/boutique", {"invoicePrefix": "RANI", "nextInvoiceNo": sequence}).status_code == expected_status


def test_longer_prefix_is_refused_when_number_would_exceed_16_characters(owner):
    owner.patch_ok("/boutique", {"nextInvoiceNo": 100_000})

    response = owner.patch("/boutique", {"invoicePrefix": "RANI"})

    assert get_error_codes(response) == {"invoicePrefix": "invoice_number_too_long"}


@pytest.mark.parametrize(("changes", "expected_held"), [({"nextInvoiceNo": 1}, False), ({"name": "Rani"}, True)])
def test_only_next_invoice_number_clears_invoicing_hold(owner, changes, expected_held):
    Boutique.objects.update(is_invoicing_held=True)

    owner.patch_ok("/boutique", changes)

    assert owner.get("/boutique").json()["isInvoicingHeld"] is expected_held
