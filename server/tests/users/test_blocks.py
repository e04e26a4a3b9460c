import pytest
from sqlalchemy import select

from ojaiki.users.models import User, UserStatus
from ojaiki.users.visibility import build_visibility_filter
from tests.factories.users import create_block, create_user, sign_in


async def list_visible_user_ids(db_session, viewer):
    return set(await db_session.scalars(select(User.id).where(build_visibility_filter(viewer.id, User.id))))


async def test_blocked_user_is_listed(client, db_session):
    headers = await sign_in(db_session, await create_user(db_session))
    seller = await create_user(db_session, name="Musa Example")

    await client.put(f"/blocks/{seller.id}", headers=headers)

    response = await client.get("/blocks", headers=headers)
    assert [member["name"] for member in response.json()["items"]] == ["Musa Example"]


async def test_unblock_removes_user_from_list(client, db_session):
    user, seller = await create_user(db_session), await create_user(db_session)
    await create_block(db_session, blocker=user, blocked=seller)
    headers = await sign_in(db_session, user)

    await client.delete(f"/blocks/{seller.id}", headers=headers)

    assert (await client.get("/blocks", headers=headers)).json()["items"] == []


async def test_block_refuses_own_id(client, db_session):
    user = await create_user(db_session)

    response = await client.put(f"/blocks/{user.id}", headers=await sign_in(db_session, user))

    assert response.json()["code"] == "self_block"


async def test_visibility_filter_applies_block_in_both_directions(db_session):
    blocker, blocked = await create_user(db_session), await create_user(db_session)
    await create_block(db_session, blocker=blocker, blocked=blocked)

    assert await list_visible_user_ids(db_session, blocker) == {blocker.id}
    assert await list_visible_user_ids(db_session, blocked) == {blocked.id}


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.DELETED])
async def test_visibility_filter_excludes_inactive_owner(db_session, status):
    viewer = await create_user(db_session)
    await create_user(db_session, status=status)

    assert await list_visible_user_ids(db_session, viewer) == {viewer.id}
