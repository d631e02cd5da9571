from tests.api_client import ApiClient
from tests.factories import PASSWORD

BOUTIQUE_FIELDS = {"name": "Rangoli Studio", "stateCode": "27", "invoicePrefix": "RS"}


def post_signup(**fields):
    membership = {} if "inviteCode" in fields else {"boutique": BOUTIQUE_FIELDS}
    body = {"name": "Meera Shah", "email": "meera@example.com", "password": PASSWORD, **membership, **fields}
    return ApiClient().post("/auth/signup", body)


def post_login(email, password=PASSWORD, **options):
    return ApiClient().post("/auth/login", {"email": email, "password": password}, **options)


def build_api_client(tokens):
    api = ApiClient()
    api.credentials(HTTP_AUTHORIZATION=f"Bearer {tokens['accessToken']}")
    return api


def create_invite(api, **fields):
    return api.post_ok("/invites", {"email": "meera@example.com", "role": "tailor", **fields})


def delete_account(api, password=PASSWORD):
    return api.post("/me/delete", {"password": password})
