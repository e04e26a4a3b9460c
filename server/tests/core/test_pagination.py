import pytest

from ojaiki.core.pagination import encode_cursor
from tests.factories.users import create_block, create_user, sign_in


async def test_pages_return_each_row_once_newest_first(client, db_session):
    user = await create_user(db_session)
    for name in ["A", "B", "C"]:
        await create_block(db_session, blocker=user, blocked=await create_user(db_session, name=name))
    headers = await sign_in(db_session, user)

    first_page = (await client.get("/blocks", params={"limit": 2}, headers=headers)).json()
    last_page = (await client.get("/blocks", params={"cursor": first_page["nextCursor"]}, headers=headers)).json()

    assert [item["name"] for item in first_page["items"] + last_page["items"]] == ["C", "B", "A"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["%%%", "ọ", encode_cursor([1]), encode_cursor(["0001-01-01T00:00:00+23:00", "x"])])
async def test_invalid_cursor_is_refused(client, db_session, cursor):
    headers = await sign_in(db_session, await create_user(db_session))

    response = await client.get("/blocks", params={"cursor": cursor}, headers=headers)

    assert response.json()["fieldErrors"] == {"cursor": "invalid_cursor"}
