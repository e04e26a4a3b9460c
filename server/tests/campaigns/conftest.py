import pytest

from tests.factories.campaigns import create_campaign
from tests.factories.users import create_member, create_user, sign_in


@pytest.fixture
async def advertiser(db_session, audited_ledger):
    return await create_user(db_session, name="Tolu Example")


@pytest.fixture
async def earner(db_session, audited_ledger):
    return await create_member(db_session, name="Musa Example")


@pytest.fixture
async def advertiser_headers(db_session, advertiser):
    return await sign_in(db_session, advertiser)


@pytest.fixture
async def earner_headers(db_session, earner):
    return await sign_in(db_session, earner)


@pytest.fixture
async def campaign(db_session, advertiser):
    """Ten Instagram followers at ₦50. The advertiser paid ₦550 and has nothing left."""
    return await create_campaign(db_session, advertiser)
