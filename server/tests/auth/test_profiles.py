import pytest

from ojaiki.service_profiles.models import VerificationStatus
from tests.factories.service_profiles import create_service_profile
from tests.factories.users import create_member, create_user, sign_in

PROFILE = {
    "name": "Ada Example",
    "phoneNumber": "+2348030000001",
    "whatsappNumber": "+2348030000002",
    "contactEmail": "shop@example.com",
    "state": "Lagos",
    "city": "Ikeja",
}


async def put_profile(client, db_session, user, body):
    return await client.put("/me/profile", json=body, headers=await sign_in(db_session, user))


async def test_update_stores_every_field(client, db_session):
    user = await create_user(db_session, name="Previous Name")

    await put_profile(client, db_session, user, PROFILE)

    account = (await client.get("/me", headers=await sign_in(db_session, user))).json()
    assert account.items() >= PROFILE.items()


async def test_omitted_contact_details_are_unpublished(client, db_session):
    user = await create_user(db_session, phone_number="+2348030000001")

    assert (await put_profile(client, db_session, user, {"name": user.name})).json()["phoneNumber"] is None


async def test_update_ignores_fields_outside_the_profile(client, db_session):
    user = await create_user(db_session)

    body = {**PROFILE, "email": "other@example.com", "isIdentityVerified": True}
    account = (await put_profile(client, db_session, user, body)).json()

    assert (account["email"], account["isIdentityVerified"]) == (user.email, False)


@pytest.mark.parametrize(("name", "keeps_badge"), [(" Ada  Example ", True), ("Bola Example", False)])
async def test_only_a_changed_name_removes_the_identity_badge(client, db_session, name, keeps_badge):
    user = await create_user(db_session, is_identity_verified=True)

    response = await put_profile(client, db_session, user, {**PROFILE, "name": name})

    assert response.json()["isIdentityVerified"] == keeps_badge


async def test_changed_name_removes_the_professional_badge(client, db_session):
    user = await create_member(db_session)
    profile = await create_service_profile(
        db_session, user=user, kind="professional", verification_status=VerificationStatus.VERIFIED
    )

    await put_profile(client, db_session, user, {"name": "Bola Example"})

    await db_session.refresh(profile)
    assert profile.verification_status == VerificationStatus.NONE


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"phoneNumber": "0803"}, {"phoneNumber": "invalid"}),
        ({"contactEmail": "shop"}, {"contactEmail": "invalid"}),
        ({"state": "Atlantis"}, {"state": "invalid"}),
        ({"state": None}, {"state": "required"}),
    ],
)
async def test_invalid_field_is_named(client, db_session, fields, expected_errors):
    response = await put_profile(client, db_session, await create_user(db_session), {**PROFILE, **fields})

    assert response.json()["fieldErrors"] == expected_errors
