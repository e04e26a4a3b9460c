import pytest

from tests.factories.marketplace import create_seller
from tests.factories.users import create_user, sign_in


@pytest.fixture
async def seller(db_session):
    return await create_seller(db_session, name="Ngozi Example")


@pytest.fixture
async def seller_headers(db_session, seller):
    return await sign_in(db_session, seller)


@pytest.fixture
async def buyer(db_session):
    return await create_user(db_session)


@pytest.fixture
async def buyer_headers(db_session, buyer):
    return await sign_in(db_session, buyer)


@pytest.fixture
def list_titles(client, buyer_headers):
    """An async function that returns the titles on the buyer's first page of `path`."""

    async def list_titles(path="/products", **params):
        response = await client.get(path, params=params, headers=buyer_headers)
        return [product["title"] for product in response.json()["items"]]

    return list_titles
