from ojaiki.core.clock import get_current_time
from tests.factories.jobs import create_job
from tests.factories.marketplace import create_product
from tests.factories.service_profiles import create_service_profile
from tests.factories.users import create_block, create_member, create_user, sign_in


async def test_profile_counts_only_the_members_visible_listings(client, db_session):
    member = await create_member(db_session)
    for columns in ({}, {}, {"status": "sold"}, {"hidden_at": get_current_time()}):
        await create_product(db_session, member, **columns)
    await create_product(db_session)
    await create_job(db_session, member)
    await create_service_profile(db_session, member, is_paused=True)
    headers = await sign_in(db_session, await create_user(db_session))

    profile = (await client.get(f"/members/{member.id}", headers=headers)).json()

    assert (profile["productCount"], profile["jobCount"], profile["serviceProfileCount"]) == (2, 1, 0)


async def test_profile_has_no_contact_details_or_private_fields(client, db_session):
    member = await create_member(db_session, phone_number="+2348030000001")
    headers = await sign_in(db_session, await create_user(db_session))

    profile = (await client.get(f"/members/{member.id}", headers=headers)).json()

    assert {name for name in profile if not name.endswith("Count")} == {"id", "name", "isIdentityVerified", "createdAt"}


async def test_member_who_blocked_the_viewer_is_not_found(client, db_session):
    member, viewer = await create_member(db_session), await create_user(db_session)
    await create_block(db_session, blocker=member, blocked=viewer)

    response = await client.get(f"/members/{member.id}", headers=await sign_in(db_session, viewer))

    assert response.status_code == 404
