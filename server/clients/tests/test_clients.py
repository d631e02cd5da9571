import pytest

from clients.tests.factories import create_client
from tests.api_client import get_error_codes


def search_names(api, query):
    return [client["name"] for client in api.get("/clients", {"search": query}).json()["results"]]


@pytest.mark.parametrize(
    ("input_phone", "expected_phone"),
    [
        ("098200 12345", "+919820012345"),
        ("91 98200 12345", "+919820012345"),
        ("९८२००१२३४५", "+919820012345"),
        ("9123456780", "+919123456780"),
        ("+44 7400 123456", "+447400123456"),
    ],
)
def test_create_client_normalizes_phone_to_e164(owner, input_phone, expected_phone):
    assert create_client(owner, phone=input_phone)["phone"] == expected_phone


def test_create_client_returns_422_for_invalid_phone(owner):
    response = owner.post("/clients", {"name": "Ananya Rao", "phone": "12345678"})

    assert get_error_codes(response) == {"phone": "invalid_phone"}


def test_create_client_allows_repeated_phone(owner):
    create_client(owner, name="Ananya Rao")
    create_client(owner, name="Lata Rao")

    assert search_names(owner, "9820012345") == ["Ananya Rao", "Lata Rao"]


def test_create_client_stores_blank_optional_fields_as_null(owner):
    client = create_client(owner, email=" ", gstin="", stateCode="")

    assert (client["email"], client["gstin"], client["stateCode"]) == (None, None, None)


def test_create_client_normalizes_gstin(owner):
    assert create_client(owner, gstin=" 27aapfu0939f1zv ")["gstin"] == "27AAPFU0939F1ZV"


def test_update_client_changes_only_sent_fields(owner):
    client = create_client(owner, notes="Prefers mornings")

    updated = owner.patch(f"/clients/{client['id']}", {"name": "Ananya Iyer"}).json()

    assert updated == {**client, "name": "Ananya Iyer"}


def test_search_finds_client_by_updated_name(owner):
    client = create_client(owner)
    owner.patch_ok(f"/clients/{client['id']}", {"name": "Ananya Iyer"})

    assert search_names(owner, "iyer") == ["Ananya Iyer"]


@pytest.mark.parametrize("query", ["RENEE", "souza ren", "d’souza", "200 123", "098200", "+91 98200 12345", "९८२००"])
def test_search_ignores_case_accents_word_order_and_spaces(owner, query):
    create_client(owner, name="Renée D'Souza")
    create_client(owner, name="Kavya Patel", phone="9123456780")

    assert search_names(owner, query) == ["Renée D'Souza"]


def test_search_matches_devanagari(owner):
    create_client(owner, name="प्रिया त्रिवेदी")

    assert search_names(owner, "त्रिवेदी") == ["प्रिया त्रिवेदी"]


def test_search_treats_percent_sign_as_text(owner):
    create_client(owner)

    assert search_names(owner, "%") == []


def test_tailor_reads_only_client_names(owner, tailor):
    client = create_client(owner, email="ananya@example.com")

    assert set(tailor.get(f"/clients/{client['id']}").json()) == {"id", "createdAt", "name"}


def test_tailor_search_does_not_match_phone_digits(owner, tailor):
    create_client(owner, phone="98200 12345")

    assert search_names(tailor, "98200") == search_names(tailor, "77777")


def test_list_pages_through_all_clients(owner):
    for index in range(51):
        create_client(owner, name=f"Client {index:02}")

    first_page = owner.get("/clients").json()
    second_page = owner.get(first_page["next"]).json()

    assert len(first_page["results"]) == 50
    assert ([client["name"] for client in second_page["results"]], second_page["next"]) == (["Client 50"], None)
