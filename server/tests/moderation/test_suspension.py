import pytest

from ojaiki.campaigns.models import CampaignStatus
from ojaiki.moderation.errors import UserStatusConflictError
from ojaiki.moderation.suspension import restore_user, suspend_user
from ojaiki.users.models import UserStatus
from tests.factories.campaigns import create_campaign
from tests.factories.marketplace import create_product
from tests.factories.users import create_member, create_user, sign_in


@pytest.fixture
async def user(db_session):
    return await create_member(db_session)


async def commit_suspension(db_session, user):
    await suspend_user(db_session, user_id=user.id, reason="You asked buyers for deposits.")
    await db_session.commit()


async def count_visible_products(client, db_session):
    response = await client.get("/products", headers=await sign_in(db_session, await create_user(db_session)))
    return len(response.json()["items"])


async def test_suspended_user_sees_reason(client, db_session, user):
    await commit_suspension(db_session, user)

    response = await client.get("/me", headers=await sign_in(db_session, user))

    assert response.json()["suspensionReason"] == "You asked buyers for deposits."


async def test_suspension_is_mailed(db_session, user, mailer, run_queued_tasks):
    await commit_suspension(db_session, user)

    await run_queued_tasks()

    assert mailer.list_subjects(user.email) == ["Your account is suspended"]


async def test_suspension_pauses_campaigns(db_session, user):
    campaign = await create_campaign(db_session, user)

    await commit_suspension(db_session, user)

    await db_session.refresh(campaign)
    assert campaign.status == CampaignStatus.PAUSED


async def test_listings_are_hidden_until_restoration(client, db_session, user):
    await create_product(db_session, user)
    await commit_suspension(db_session, user)
    assert await count_visible_products(client, db_session) == 0

    await restore_user(db_session, user_id=user.id)
    await db_session.commit()

    assert await count_visible_products(client, db_session) == 1


async def test_deleted_account_cannot_be_restored(db_session):
    user = await create_user(db_session, status=UserStatus.DELETED)

    with pytest.raises(UserStatusConflictError):
        await restore_user(db_session, user_id=user.id)
