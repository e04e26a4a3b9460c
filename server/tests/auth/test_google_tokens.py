from datetime import timedelta

import jwt
import pytest
import time_machine

from dev.fakes.google import KEY_MAX_AGE_SECONDS, FakeGoogleIssuer
from ojaiki.core.clock import get_current_time
from tests.factories.auth import build_registration

EMAIL = "ada@example.com"


@pytest.fixture(scope="module")
def other_issuer():
    return FakeGoogleIssuer()


async def post_token(client, id_token):
    return await client.post("/auth/google/sign-in", json={"idToken": id_token})


def assert_refused(response):
    assert (response.status_code, response.json()["code"]) == (403, "invalid_google_token")


@pytest.mark.parametrize("claims", [{}, {"iss": "accounts.google.com"}, {"aud": "web-client-id"}])
async def test_both_issuers_and_each_client_id_are_accepted(client, google_issuer, claims):
    assert (await post_token(client, google_issuer.issue_id_token(EMAIL, **claims))).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app.apps.googleusercontent.com"},
        {"iss": "https://accounts.example.com"},
        {"email_verified": False},
        {"email": "not an address"},
    ],
)
async def test_token_with_a_wrong_claim_is_refused(client, google_issuer, claims):
    assert_refused(await post_token(client, google_issuer.issue_id_token(**{"email": EMAIL, **claims})))


@pytest.mark.parametrize("claim_name", ["aud", "iss", "exp", "sub", "email", "email_verified"])
async def test_token_without_a_required_claim_is_refused(client, google_issuer, claim_name):
    claims = google_issuer.build_claims(EMAIL)
    del claims[claim_name]

    id_token = jwt.encode(claims, google_issuer.signing_key, "RS256", {"kid": google_issuer.key_id})

    assert_refused(await post_token(client, id_token))


async def test_expired_token_is_refused(client, google_issuer):
    id_token = google_issuer.issue_id_token(EMAIL, exp=get_current_time() - timedelta(seconds=301))

    assert_refused(await post_token(client, id_token))


@pytest.mark.parametrize("path", ["sign-in", "sign-up", "link/code", "link"])
async def test_token_signed_by_another_key_is_refused(client, google_issuer, other_issuer, path):
    claims = google_issuer.build_claims(EMAIL)
    id_token = jwt.encode(claims, other_issuer.signing_key, "RS256", {"kid": google_issuer.key_id})

    body = build_registration(idToken=id_token, code="123456")

    assert_refused(await client.post(f"/auth/google/{path}", json=body))


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("s" * 32, "HS256"))])
async def test_token_with_another_algorithm_is_refused(client, google_issuer, algorithm, key):
    id_token = jwt.encode(google_issuer.build_claims(EMAIL), key, algorithm, {"kid": google_issuer.key_id})

    assert_refused(await post_token(client, id_token))


async def test_malformed_token_is_refused(client):
    assert_refused(await post_token(client, "not.a.token"))


async def test_keys_are_cached_until_their_max_age(client, google_issuer, google_key_endpoint):
    request_counts = []

    for elapsed_seconds in [0, KEY_MAX_AGE_SECONDS - 60, KEY_MAX_AGE_SECONDS + 60]:
        with time_machine.travel(get_current_time() + timedelta(seconds=elapsed_seconds)):
            await post_token(client, google_issuer.issue_id_token(EMAIL))
        request_counts.append(google_key_endpoint.request_count)

    assert request_counts == [1, 1, 2]


async def test_unknown_key_ids_do_not_each_cause_a_fetch(client, other_issuer, google_key_endpoint):
    for _ in range(3):
        assert_refused(await post_token(client, other_issuer.issue_id_token(EMAIL)))

    assert google_key_endpoint.request_count == 1


async def test_rotated_key_is_fetched_before_the_cache_expires(
    client, google_issuer, other_issuer, google_key_endpoint
):
    await post_token(client, google_issuer.issue_id_token(EMAIL))
    google_key_endpoint.issuer = other_issuer

    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        response = await post_token(client, other_issuer.issue_id_token(EMAIL))

    assert response.status_code == 200


async def test_key_outage_is_not_reported_as_an_invalid_token(client, google_issuer, google_key_endpoint):
    google_key_endpoint.status_code = 500

    assert (await post_token(client, google_issuer.issue_id_token(EMAIL))).json()["code"] == "provider_unavailable"
