import asyncio
import json
from collections import Counter
from datetime import UTC, date, datetime

import pytest
import time_machine
from sqlalchemy import func, select

from ojaiki.auth.registration import compute_age_years
from ojaiki.reference_data.accounts import TERMS_VERSION
from ojaiki.referrals.models import Referral
from ojaiki.users.models import User
from tests.factories.auth import PASSWORD, build_bearer_headers, build_sign_up_body, create_password_user
from tests.factories.users import create_user


async def post_sign_up(client, **fields):
    return await client.post("/auth/sign-up", json=build_sign_up_body(**fields))


async def test_sign_up_returns_a_working_token_for_an_unconfirmed_account(client):
    token = (await post_sign_up(client)).json()["token"]

    account = (await client.get("/me", headers=build_bearer_headers(token))).json()

    assert (account["email"], account["emailConfirmedAt"]) == ("ada@example.com", None)


async def test_sign_up_records_the_accepted_terms_version(client, db_session):
    await post_sign_up(client)

    assert await db_session.scalar(select(User.terms_version)) == TERMS_VERSION


async def test_under_age_sign_up_stores_nothing(client, db_session):
    with time_machine.travel(datetime(2027, 6, 1, tzinfo=UTC)):
        response = await post_sign_up(client, dateOfBirth="2010-06-01")

    assert response.json()["fieldErrors"] == {"dateOfBirth": "under_age"}
    assert await db_session.scalar(select(func.count(User.id))) == 0


@pytest.mark.parametrize(("utc_hour", "expected_status_code"), [(22, 422), (23, 201)])
async def test_eighteenth_birthday_starts_at_midnight_in_lagos(client, utc_hour, expected_status_code):
    with time_machine.travel(datetime(2027, 5, 31, utc_hour, 30, tzinfo=UTC)):
        response = await post_sign_up(client, dateOfBirth="2009-06-01")

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("today", "expected_age_years"), [(date(2026, 2, 28), 17), (date(2026, 3, 1), 18)])
def test_leap_day_birth_turns_eighteen_on_1_march(today, expected_age_years):
    assert compute_age_years(date(2008, 2, 29), today) == expected_age_years


async def test_email_is_stored_trimmed_and_in_lower_case(client):
    response = await post_sign_up(client, email=" \u202aAda.Example@Example.com ")

    assert response.json()["account"]["email"] == "ada.example@example.com"


@pytest.mark.parametrize("name", ["Ọlá Example-Sample", "Sa'adu Example"])
async def test_name_is_stored_as_typed(client, name):
    assert (await post_sign_up(client, name=name)).json()["account"]["name"] == name


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("name", "", "required"),
        ("name", "12345", "invalid"),
        ("name", "A" * 61, "too_long"),
        ("email", "ada@", "invalid"),
        ("email", "ada@example.com\nBcc: eve@example.com", "invalid"),
        ("password", "short", "too_short"),
        ("password", "ọ" * 25, "too_long"),
        ("password", "has a \0 character", "invalid"),
        ("dateOfBirth", "0001-01-01", "invalid"),
        ("dateOfBirth", "9999-12-31", "under_age"),
        ("termsVersion", "2020-01-01", "terms_outdated"),
        ("referralCode", "ZZZZZZ", "unknown_referral_code"),
    ],
)
async def test_invalid_field_is_named_with_its_cause(client, field_name, value, expected_code):
    assert (await post_sign_up(client, **{field_name: value})).json()["fieldErrors"] == {field_name: expected_code}


async def test_password_with_a_lone_surrogate_is_refused(client):
    content = json.dumps(build_sign_up_body(password="password\ud800"))

    response = await client.post("/auth/sign-up", content=content, headers={"Content-Type": "application/json"})

    assert response.json()["fieldErrors"] == {"password": "invalid"}


@pytest.mark.parametrize(("password", "expected_status_code"), [(" outer spaces ", 200), ("outer spaces", 403)])
async def test_password_is_not_trimmed(client, password, expected_status_code):
    await post_sign_up(client, password=" outer spaces ")

    response = await client.post("/auth/sign-in", json={"email": "ada@example.com", "password": password})

    assert response.status_code == expected_status_code


async def test_sign_in_does_not_truncate_a_password_to_72_bytes(client):
    await post_sign_up(client, password="ọ" * 24)

    response = await client.post("/auth/sign-in", json={"email": "ada@example.com", "password": "ọ" * 24 + "x"})

    assert response.json()["fieldErrors"] == {"password": "too_long"}


async def test_registered_email_is_refused_in_any_case(client):
    await post_sign_up(client)

    assert (await post_sign_up(client, email="ADA@example.com")).json()["fieldErrors"] == {"email": "email_taken"}


async def test_concurrent_sign_ups_with_one_email_create_one_account(client):
    responses = await asyncio.gather(*(post_sign_up(client) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 7}


@pytest.mark.parametrize("code_text", ["ab23 cd", "https://ojaiki.example.com/invite/AB23CD"])
async def test_typed_referral_code_records_the_referral(client, db_session, code_text):
    referrer = await create_user(db_session, referral_code="AB23CD")

    await post_sign_up(client, referralCode=code_text, deviceId="device-1")

    assert await db_session.scalar(select(Referral.referrer_id)) == referrer.id


async def test_sign_up_on_a_used_device_succeeds_without_a_referral(client, db_session):
    referral_code = (await post_sign_up(client, deviceId="device-1")).json()["account"]["referralCode"]

    response = await post_sign_up(client, email="bola@example.com", referralCode=referral_code, deviceId="device-1")

    assert response.status_code == 201
    assert await db_session.scalar(select(Referral)) is None


async def test_device_that_only_signed_in_earns_no_referral(client, db_session):
    referrer = await create_password_user(db_session)
    await client.post("/auth/sign-in", json={"email": referrer.email, "password": PASSWORD, "deviceId": "device-1"})

    response = await post_sign_up(client, referralCode=referrer.referral_code, deviceId="device-1")

    assert response.status_code == 201
    assert await db_session.scalar(select(Referral)) is None
