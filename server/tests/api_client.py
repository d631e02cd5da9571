"""An HTTP test client that validates every response against openapi.yaml."""

import re
from functools import cache
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import yaml
from jsonschema import Draft202012Validator
from rest_framework.test import APIClient

from accounts.sessions import create_session

OPENAPI = yaml.load((Path(__file__).parent.parent / "openapi.yaml").read_text(), yaml.CSafeLoader)


def find_path_template(path):
    if path in OPENAPI["paths"]:
        return path
    return next((key for key in OPENAPI["paths"] if re.fullmatch(re.sub(r"\{\w+\}", "[^/]+", key), path)), None)


@cache
def build_validator(path_template, method, status_code):
    operation = OPENAPI["paths"].get(path_template, {}).get(method)
    if status_code >= 400:
        schema = {"$ref": "#/components/schemas/ErrorBody"}
    else:
        assert operation, f"openapi.yaml has no {method} {path_template}; run npm run generate:api"
        schema = operation["responses"][str(status_code)]["content"]["application/json"]["schema"]
    return Draft202012Validator({**schema, "components": OPENAPI["components"]})


def create_authorization_header(member):
    return {"Authorization": f"Bearer {create_session(member.user).access_token}"}


def build_idempotency_header():
    return {"Idempotency-Key": str(uuid4())}


class ApiClient(APIClient):
    """Sends JSON by default, as member if one is given."""

    default_format = "json"

    def __init__(self, member=None):
        super().__init__()
        self.member = member
        if member:
            self.credentials(HTTP_AUTHORIZATION=create_authorization_header(member)["Authorization"])

    def request(self, **environ):
        response = super().request(**environ)
        method = environ["REQUEST_METHOD"].lower()
        if method != "head" and response.get("Content-Type") == "application/json":
            path_template = find_path_template(urlsplit(environ["PATH_INFO"]).path)
            build_validator(path_template, method, response.status_code).validate(response.json())
        return response

    def post_ok(self, path, body=None, **options):
        """POST a request that must succeed, and return the response's JSON."""
        response = self.post(path, body or {}, **options)
        assert response.status_code in (200, 201), response.content
        return response.json()

    def patch_ok(self, path, body):
        """PATCH a request that must succeed, and return the response's JSON."""
        response = self.patch(path, body)
        assert response.status_code == 200, response.content
        return response.json()

    def delete_ok(self, path):
        response = self.delete(path)
        assert response.status_code == 204, response.content

    def list_ids(self, path, query=None):
        return [record["id"] for record in self.get(path, query).json()["results"]]


def get_error_codes(response):
    """Return a 422 response's first error code by field path."""
    assert response.status_code == 422, response.content
    return {path: errors[0]["code"] for path, errors in response.json()["fields"].items()}


def get_status_and_code(response):
    return response.status_code, response.json()["code"]
