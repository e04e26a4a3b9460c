import asyncio

import pytest
from sqlalchemy import select

from ojaiki.service_profiles.service import apply_owner_name_change
from ojaiki.service_profiles.user_data import delete_user_data, export_user_data
from ojaiki.uploads.models import Upload
from tests.factories.service_profiles import PROFILE_BODY, create_service_profile
from tests.factories.uploads import create_upload
from tests.factories.users import create_member, create_user, sign_in


@pytest.fixture
async def owner(db_session):
    return await create_member(db_session, phone_number="+2348030000001")


@pytest.fixture
async def headers(db_session, owner):
    return await sign_in(db_session, owner)


@pytest.fixture
def put_profile(client, headers):
    async def put_profile(kind="artisan", headers=headers, **fields):
        return await client.put(f"/service-profiles/mine/{kind}", json=PROFILE_BODY | fields, headers=headers)

    return put_profile


@pytest.fixture
def list_own_profiles(client, headers):
    async def list_own_profiles():
        return (await client.get("/service-profiles/mine", headers=headers)).json()

    return list_own_profiles


async def test_member_has_one_profile_of_each_kind(put_profile, list_own_profiles, owner):
    await put_profile("artisan", title="Emeka Works")
    await put_profile("professional", trade="Architect")

    names_by_kind = {profile["kind"]: profile["name"] for profile in await list_own_profiles()}
    assert names_by_kind == {"artisan": "Emeka Works", "professional": owner.name}


async def test_concurrent_first_saves_create_one_profile(put_profile):
    responses = await asyncio.gather(*(put_profile() for _ in range(4)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_non_member_is_refused(put_profile, db_session):
    headers = await sign_in(db_session, await create_user(db_session, phone_number="+2348030000002"))

    assert (await put_profile(headers=headers)).json()["code"] == "membership_required"


async def test_member_without_contact_method_is_refused(put_profile, db_session):
    headers = await sign_in(db_session, await create_member(db_session))

    assert (await put_profile(headers=headers)).json()["code"] == "contact_required"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("trade", "Accountant", "invalid"),
        ("skills", [], "required"),
        ("skills", ["a" * 41], "too_long"),
        ("experienceYears", 61, "too_large"),
        ("rateText", "a" * 41, "too_long"),
    ],
)
async def test_invalid_field_is_named(put_profile, field_name, value, expected_code):
    assert (await put_profile(**{field_name: value})).json()["fieldErrors"] == {field_name: expected_code}


async def test_request_for_a_fee_sets_the_scam_flag(put_profile):
    assert (await put_profile(bio="Pay a registration fee and send your OTP.")).json()["isScamFlagged"] is True


@pytest.mark.parametrize(
    ("kind", "fields", "is_badge_kept"),
    [
        ("artisan", {"title": "Another Name"}, False),
        ("artisan", {"trade": "Plumber"}, False),
        ("artisan", {"rateText": "₦20k a day", "bio": "We moved."}, True),
        ("professional", {"trade": "Lawyer"}, False),
        ("professional", {"trade": "Accountant", "title": "A new headline"}, True),
    ],
)
async def test_only_a_new_name_or_trade_removes_the_badge(db_session, owner, put_profile, kind, fields, is_badge_kept):
    await create_service_profile(db_session, owner, kind, verification_status="verified")

    assert (await put_profile(kind, **fields)).json()["isVerified"] is is_badge_kept


async def test_new_owner_name_removes_only_the_professional_badge(db_session, owner, list_own_profiles):
    for kind in ("artisan", "professional"):
        await create_service_profile(db_session, owner, kind, verification_status="verified")

    owner.name = "Another Name"
    await apply_owner_name_change(db_session, user=owner)
    await db_session.commit()

    statuses_by_kind = {profile["kind"]: profile["verificationStatus"] for profile in await list_own_profiles()}
    assert statuses_by_kind == {"artisan": "verified", "professional": "none"}


@pytest.mark.parametrize(("is_paused", "expected_count"), [(True, 0), (False, 1)])
async def test_pause_decides_whether_a_profile_is_listed(client, db_session, owner, headers, is_paused, expected_count):
    await create_service_profile(db_session, owner, is_paused=not is_paused)

    await client.put("/service-profiles/mine/artisan/pause", json={"isPaused": is_paused}, headers=headers)

    assert len((await client.get("/service-profiles", headers=headers)).json()["items"]) == expected_count


async def test_resuming_requires_membership(client, db_session):
    user = await create_user(db_session)
    await create_service_profile(db_session, user, is_paused=True)
    headers = await sign_in(db_session, user)

    response = await client.put("/service-profiles/mine/artisan/pause", json={"isPaused": False}, headers=headers)

    assert response.json()["code"] == "membership_required"


async def test_edit_releases_a_dropped_photo(db_session, owner, put_profile):
    photo = await create_upload(db_session, owner, "portfolio_photo")
    await create_service_profile(db_session, owner, photo_ids=[photo.id])

    await put_profile(photoIds=[])

    assert await db_session.scalar(select(Upload.reference_count)) == 0


async def test_deletion_removes_profiles_and_releases_their_photos(db_session, context, owner):
    photo = await create_upload(db_session, owner, "portfolio_photo")
    await create_service_profile(db_session, owner, photo_ids=[photo.id])

    await delete_user_data(db_session, context, user_id=owner.id)

    assert await export_user_data(db_session, user_id=owner.id) == {"service_profiles": []}
    assert await db_session.scalar(select(Upload.reference_count)) == 0


async def test_export_has_own_profiles(db_session, owner):
    await create_service_profile(db_session, owner, title="Emeka Works")
    await create_service_profile(db_session, title="Of another member")

    data = await export_user_data(db_session, user_id=owner.id)

    assert [profile["title"] for profile in data["service_profiles"]] == ["Emeka Works"]
