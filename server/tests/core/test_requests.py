import pytest
from sqlalchemy.exc import OperationalError

from ojaiki.core.database import DatabaseSession
from ojaiki.core.middleware import MAX_BODY_BYTES
from tests.factories.users import create_user, sign_in


async def test_response_has_request_id_and_security_headers(client):
    response = await client.get("/reference-data")

    assert {"x-request-id", "x-content-type-options", "strict-transport-security"} <= set(response.headers)


async def test_unknown_route_returns_the_error_body(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "fieldErrors": {}}


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [({}, "required"), ({"password": ""}, "required"), ({"password": 5}, "invalid")],
)
async def test_validation_error_names_the_field(client, body, expected_code):
    response = await client.post("/auth/sign-in", json={"email": "ada@example.com", **body})

    assert response.json()["fieldErrors"] == {"password": expected_code}


async def test_body_above_the_limit_is_refused(client):
    response = await client.post("/auth/sign-in", json={"email": "a" * MAX_BODY_BYTES})

    assert response.status_code == 413


async def test_failed_commit_is_not_reported_as_success(client, db_session, monkeypatch):
    headers = await sign_in(db_session, await create_user(db_session))
    seller = await create_user(db_session)

    async def fail_commit(_self):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(DatabaseSession, "commit", fail_commit)
    response = await client.put(f"/blocks/{seller.id}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")
