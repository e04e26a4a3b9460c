"""Sends every operation of openapi.json requests that Hypothesis generates from its schemas."""

import json
from urllib.parse import quote
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from dev.settings import SERVER_DIRECTORY
from tests.authorization import resources
from tests.authorization.operations import is_staff_operation
from tests.factories.staff import create_staff_client
from tests.factories.users import add_idempotency_key, create_member, sign_in

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
SCHEMAS = DOCUMENT["components"]["schemas"]
OPERATIONS = {
    f"{method.upper()} {path.removeprefix('/api/v1')}": operation
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
}
RESOURCE_FACTORIES = {
    "application_id": resources.create_received_application,
    "alert_id": resources.create_job_alert,
    "campaign_id": resources.create_active_campaign,
    "job_id": resources.create_posted_job,
    "product_id": resources.create_listed_product,
    "profile_id": resources.create_listed_profile,
    "submission_id": resources.create_received_proof,
    "transaction_id": resources.create_transaction,
}
EXTREME_VALUES = [
    *["\x00", "a\x00b", "\ud800", "a" * 20_000, "", " ", "%", "_'&|!:*()\\", "😀", "WyJ4IiwieSJd"],
    *["0001-01-01", "9999-12-31", 0, -1, 2**31, 2**63, 10**400, 1.5, float("inf"), True, None],
    *[[], {}, ["\x00"], ["a"] * 5000, {"a": {"a": []}}],
]


def inline_references(schema):
    if isinstance(schema, list):
        return [inline_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return inline_references(SCHEMAS[schema["$ref"].rsplit("/", 1)[1]])
    return {key: inline_references(value) for key, value in schema.items()}


def get_body_schema(operation):
    return inline_references(
        operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema")
    )


def get_query_schema(operation):
    parameters = [parameter for parameter in operation.get("parameters", []) if parameter["in"] == "query"]
    return {
        "type": "object",
        "properties": {parameter["name"]: inline_references(parameter["schema"]) for parameter in parameters},
        "required": [parameter["name"] for parameter in parameters if parameter["required"]],
    }


def build_object_strategy(schema):
    """Generate objects that satisfy `schema`, and such objects with one extreme value."""
    valid_objects = from_schema({**schema, "additionalProperties": False}, custom_formats={"uuid": st.uuids().map(str)})
    if not schema["properties"]:
        return valid_objects
    overrides = st.dictionaries(
        st.sampled_from(list(schema["properties"])), st.sampled_from(EXTREME_VALUES), max_size=1
    )
    return st.builds(dict.__or__, valid_objects, overrides)


def encode_query(values):
    return "&".join(
        f"{name}={quote(str(item), errors='surrogatepass')}"
        for name, value in values.items()
        for item in (value[:50] if isinstance(value, list) else [value])
        if item is not None
    )


def find_unbounded_fields(schema, name):
    if "anyOf" in schema:
        return [field for option in schema["anyOf"] for field in find_unbounded_fields(option, name)]
    nested_schemas = {f"{name}.{key}": value for key, value in schema.get("properties", {}).items()}
    if "items" in schema:
        nested_schemas[f"{name}[]"] = schema["items"]
    limit_keys = {
        "string": {"maxLength", "enum", "const", "format", "pattern"},
        "integer": {"maximum", "exclusiveMaximum"},
        "array": {"maxItems"},
    }.get(schema.get("type"))
    own_fields = [name] if limit_keys and not limit_keys & schema.keys() else []
    return own_fields + [field for key, value in nested_schemas.items() for field in find_unbounded_fields(value, key)]


@pytest.fixture
async def send_request(client, db_session, operation_name):
    """An async function that calls the operation as a member who owns the resource in its path, or as staff."""
    method, path = operation_name.split()
    is_staff = is_staff_operation(operation_name)
    user = await create_member(db_session, phone_number="+2348030000001")
    for parameter in OPERATIONS[operation_name].get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "path" and name in RESOURCE_FACTORIES and not is_staff:
            path = path.replace(f"{{{name}}}", str(await RESOURCE_FACTORIES[name](db_session, user)))
        elif parameter["in"] == "path":
            path = path.replace(f"{{{name}}}", inline_references(parameter["schema"]).get("enum", [str(uuid4())])[0])
    headers = (await create_staff_client(client, db_session)).headers if is_staff else await sign_in(db_session, user)

    def send_request(*, query="", content=None):
        request_headers = {**add_idempotency_key(headers), "Content-Type": "application/json"}
        return client.request(method, f"{path}?{query}", content=content, headers=request_headers)

    return send_request


@pytest.mark.parametrize("operation_name", OPERATIONS)
@settings(
    max_examples=25,
    derandomize=True,
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
@given(data=st.data())
async def test_generated_request_causes_no_server_error(send_request, operation_name, data):
    body_schema = get_body_schema(OPERATIONS[operation_name])
    query = data.draw(build_object_strategy(get_query_schema(OPERATIONS[operation_name])))
    content = json.dumps(data.draw(build_object_strategy(body_schema))) if body_schema else None

    response = await send_request(query=encode_query(query), content=content)

    assert response.status_code != 500


@pytest.mark.parametrize("operation_name", ["POST /auth/sign-in"])
@pytest.mark.parametrize(
    "content", [b"[" * 50_000, b'{"email":' * 5000, b"\xff\xfe\x00", b"1" * 10_000, b"null"], ids=len
)
async def test_malformed_json_is_refused(send_request, content):
    assert (await send_request(content=content)).is_client_error


def test_every_request_field_has_a_limit():
    unbounded_fields = [
        field
        for name, operation in OPERATIONS.items()
        for schema in filter(None, [get_query_schema(operation), get_body_schema(operation)])
        for field in find_unbounded_fields(schema, name)
    ]

    assert unbounded_fields == []
