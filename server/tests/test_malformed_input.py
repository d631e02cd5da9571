"""Replaces each input of each route in openapi.yaml with malformed values. No response may be a server error."""

import copy
import json
from base64 import b64encode
from urllib.parse import quote

import pytest

from core.limits import MAX_JSON_BYTES
from tests.api_client import OPENAPI, ApiClient, get_status_and_code
from tests.database import roll_back_changes
from tests.routes import ROUTES, SKETCH_UPLOAD, build_bodies, build_path, get_buffered

BODY_ROUTES = [route for route in ROUTES if route.body_schema]
QUERY_ROUTES = [route for route in ROUTES if route.query_schemas]

NUMBERS = ["-1", "1e308", "1e999999999", "1e-999999999", "9" * 30, "9" * 400, "NaN", "sNaN", "-Infinity", "²"]
# Strings by the schema's format, or else its type.
MALFORMED_STRINGS = {
    "date": ["0001-01-01", "9999-12-31", "2100-12-31", "2027-02-30"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-01T00:00+99:99", "2027-02-30"],
    "decimal": [*NUMBERS, "0", "999999999.99", "99999.999"],
    "email": ["a@" + "b" * 70 + ".com", "a@例え.test", '"a\nb"@example.com'],
    "integer": NUMBERS,
    "number": NUMBERS,
    "string": ["", "9" * 30, "²", "a\r\nb", "x" * 5001],
    "uuid": ["not-a-uuid", "00000000-0000-0000-0000-000000000000"],
}
# JSON source text, because json.dumps() cannot produce all of it.
MALFORMED_JSON_VALUES = ["null", "true", "9" * 30, "1e999", "[[]]", '{"a":{}}', r'"a\u0000b"', r'"a\ud800b"']
MALFORMED_JSON_OBJECTS = [r'{"\ud800":1}', r'{"\u0000":1}', '{"":1}', '{"a":' * 900 + "1" + "}" * 900]
MALFORMED_QUERY_VALUES = ["", "%00", "%FF", "%ED%A0%80", "a,,b"]
CURSOR_CONTENTS = ["p=text", "p=%00", "p=", f"p={'9' * 30}", "r=1&p=9999-12-31 23:59:59-23:59", "o=-1"]

UNPARSABLE_BODIES = [b"{", b'{"a":NaN}', b'{"a":"\xff"}', b"[" * 200_000, b'{"a":' + b"9" * 5000 + b"}"]
NON_OBJECT_BODIES = [b"null", b"[]", b'"text"', b"1"]


@pytest.fixture
def api(populated):
    client = ApiClient(populated.owner.member)
    # A server error becomes a response, so one test reports all of a route's faults.
    client.raise_request_exception = False
    return client


def resolve_schema(schema):
    schema = schema.get("oneOf", [schema])[0]
    return OPENAPI["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]] if "$ref" in schema else schema


def get_malformed_strings(schema):
    return [] if "enum" in schema else MALFORMED_STRINGS.get(schema.get("format", schema["type"]), [])


def list_fields(schema, field_path=()):
    """Yield (field_path, schema) for everything nested in schema, with one element for each array and map."""
    children = {**schema.get("properties", {})}
    if "items" in schema:
        children[0] = schema["items"]
    if extra_schema := schema.get("additionalProperties"):
        children["key"] = {"type": "number"} if extra_schema is True else extra_schema
    for key, child in children.items():
        yield (*field_path, key), resolve_schema(child)
        yield from list_fields(resolve_schema(child), (*field_path, key))


def list_json_values(schema):
    values = MALFORMED_JSON_VALUES + [json.dumps(text) for text in get_malformed_strings(schema)]
    if schema["type"] in ("integer", "number"):
        values += ["-1", "0", "9" * 400]
    return values + MALFORMED_JSON_OBJECTS if schema["type"] == "object" else values


def replace_field(body, field_path, json_value):
    body = parent = copy.deepcopy(body)
    for key in field_path[:-1]:
        parent = parent[key] if isinstance(parent, list) else parent.setdefault(key, {})
    parent[field_path[-1]] = "<placeholder>"
    return json.dumps(body).replace('"<placeholder>"', json_value)


def list_query_values(name, schema):
    strings = get_malformed_strings(resolve_schema(schema))
    if name == "cursor":
        strings = [b64encode(content.encode()).decode() for content in CURSOR_CONTENTS]
    return MALFORMED_QUERY_VALUES + [quote(text) for text in strings]


def send_body(api, route, path, content, content_type="application/json"):
    with roll_back_changes():
        return api.generic(route.method, path, content, content_type)


@pytest.mark.parametrize("route", BODY_ROUTES, ids=str)
def test_malformed_field_causes_no_server_error(populated, api, route):
    path = build_path(populated, route)
    body = build_bodies(populated).get(str(route), {})

    faults = [
        (field_path, value[:40])
        for field_path, schema in list_fields(resolve_schema(route.body_schema))
        for value in list_json_values(schema)
        if send_body(api, route, path, replace_field(body, field_path, value)).status_code >= 500
    ]

    assert faults == []


@pytest.mark.parametrize("route", QUERY_ROUTES, ids=str)
def test_malformed_query_parameter_causes_no_server_error(populated, api, route):
    path = build_path(populated, route)

    faults = [
        (name, value[:40])
        for name, schema in route.query_schemas.items()
        for value in list_query_values(name, schema)
        if get_buffered(api, f"{path}?{name}={value}").status_code >= 500
    ]

    assert faults == []


@pytest.mark.parametrize("route", BODY_ROUTES, ids=str)
@pytest.mark.parametrize(
    ("contents", "expected_error"),
    [
        pytest.param(UNPARSABLE_BODIES, (400, "parse_error"), id="unparsable"),
        pytest.param(NON_OBJECT_BODIES, (422, "validation_failed"), id="not_an_object"),
        pytest.param([b" " * MAX_JSON_BYTES + b"{}"], (413, "body_too_large"), id="oversized"),
    ],
)
def test_malformed_body_returns_its_error_code(populated, api, route, contents, expected_error):
    responses = [send_body(api, route, build_path(populated, route), content) for content in contents]

    assert {get_status_and_code(response) for response in responses} == {expected_error}


@pytest.mark.parametrize(
    ("content_type", "content", "expected_status"),
    [
        ("application/json", b"{}", 415),
        ("multipart/form-data", b"text", 400),
        ("multipart/form-data; boundary=b", b"--b\r\n\xff", 422),
        (
            "multipart/form-data; boundary=b",
            b'--b\r\nContent-Disposition: form-data; name="file"\r\n\r\nx\r\n--b--',
            422,
        ),
    ],
)
def test_malformed_upload_is_refused(populated, api, content_type, content, expected_status):
    route = next(route for route in ROUTES if str(route) == SKETCH_UPLOAD)

    assert send_body(api, route, build_path(populated, route), content, content_type).status_code == expected_status


@pytest.mark.parametrize("charset", ["unknown", "hex", "utf-16", "unicode_escape"])
def test_body_that_its_charset_cannot_decode_returns_400(api, charset):
    response = api.generic("POST", "/vendors", b'{"name":"\\N"}', f"application/json; charset={charset}")

    assert response.status_code == 400


@pytest.mark.parametrize("segment", ["%00", "%FF", "%ED%A0%80", "x" * 5000], ids=["nul", "byte", "surrogate", "long"])
@pytest.mark.parametrize("resource", ["orders", "track"])
def test_malformed_path_parameter_returns_404(api, resource, segment):
    assert api.get(f"/{resource}/{segment}").status_code == 404


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer ÿ:ÿ:ÿ", "Bearer a:b:c", "Basic YTpi"])
def test_malformed_authorization_header_returns_401(anonymous, authorization):
    assert anonymous.get("/me", headers={"Authorization": authorization}).status_code == 401
