"""A request can authenticate before its account's deletion commits, and write after it."""

import pytest

from ojaiki.account_lifecycle.deletion import delete_account
from ojaiki.auth.profiles import update_profile
from ojaiki.auth.schemas import ProfileUpdate
from ojaiki.core.errors import UnauthenticatedError
from tests.factories.jobs import create_alert, create_job
from tests.factories.marketplace import create_product, create_seller
from tests.factories.service_profiles import create_service_profile


@pytest.fixture
async def stale_user(db_session, context):
    """A user who was loaded before another transaction deleted the account."""
    user = await create_seller(db_session)
    async with context.open_session() as deletion_session:
        await delete_account(deletion_session, context, user_id=user.id)
        await deletion_session.commit()
    return user


async def test_profile_update_is_refused(db_session, stale_user):
    with pytest.raises(UnauthenticatedError):
        await update_profile(db_session, user=stale_user, fields=ProfileUpdate(name="Ada Example"))


@pytest.mark.parametrize("create_record", [create_job, create_product, create_service_profile, create_alert])
async def test_new_record_is_refused(db_session, stale_user, create_record):
    with pytest.raises(UnauthenticatedError):
        await create_record(db_session, stale_user)
