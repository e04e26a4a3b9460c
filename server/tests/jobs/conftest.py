import pytest

from tests.factories.jobs import create_job
from tests.factories.users import create_member, create_user, sign_in


@pytest.fixture
async def poster(db_session):
    return await create_member(db_session, name="Tolu Example", phone_number="+2348030000001")


@pytest.fixture
async def poster_headers(db_session, poster):
    return await sign_in(db_session, poster)


@pytest.fixture
async def seeker(db_session):
    return await create_user(db_session)


@pytest.fixture
async def seeker_headers(db_session, seeker):
    return await sign_in(db_session, seeker)


@pytest.fixture
async def job(db_session, poster):
    return await create_job(db_session, poster)


@pytest.fixture
def search_titles(client, seeker_headers):
    """An async function that returns the titles of the first page of a search."""

    async def search_titles(**params):
        response = await client.get("/jobs", params=params, headers=seeker_headers)
        return [item["title"] for item in response.json()["items"]]

    return search_titles
