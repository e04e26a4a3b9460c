import pytest

from ojaiki.account_lifecycle.deletion import delete_account
from ojaiki.account_lifecycle.errors import NoMatchingAccountError, UnpaidChargebackError
from ojaiki.account_lifecycle.remainders import find_deleted_user_ids, return_remainder
from ojaiki.core.clock import get_current_time
from ojaiki.wallet.adjustments import apply_chargeback
from ojaiki.wallet.models import LedgerAccount
from tests.factories.users import create_user
from tests.factories.wallet import fund_wallet, get_balance_kobo

EMAIL = "ada@example.com"

pytestmark = pytest.mark.usefixtures("audited_ledger")


@pytest.fixture
async def deleted_user(db_session, context):
    user = await create_user(db_session, email=EMAIL)
    await fund_wallet(db_session, user, 45_000)
    await delete_account(db_session, context, user_id=user.id)
    await db_session.commit()
    return user


async def test_remainder_moves_to_account_with_same_confirmed_email(db_session, settings, deleted_user):
    new_user = await create_user(db_session, email=EMAIL, email_confirmed_at=get_current_time())

    await return_remainder(db_session, settings, deleted_user_id=deleted_user.id)
    await db_session.commit()

    assert [await get_balance_kobo(db_session, user) for user in (deleted_user, new_user)] == [0, 45_000]


@pytest.mark.parametrize(("email", "is_confirmed"), [(EMAIL, False), ("other@example.com", True)])
async def test_remainder_is_refused_to_other_accounts(db_session, settings, deleted_user, email, is_confirmed):
    await create_user(db_session, email=email, email_confirmed_at=get_current_time() if is_confirmed else None)

    with pytest.raises(NoMatchingAccountError):
        await return_remainder(db_session, settings, deleted_user_id=deleted_user.id)


async def test_deleted_account_is_found_by_its_email(db_session, settings, deleted_user):
    assert await find_deleted_user_ids(db_session, settings, email=" Ada@Example.com") == [deleted_user.id]


async def test_remainder_is_refused_while_a_chargeback_is_unpaid(db_session, context, settings):
    user = await create_user(db_session, email=EMAIL)
    await apply_chargeback(
        db_session,
        user_id=user.id,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=45_000,
        reference="chargeback",
        description="Payment reversed",
    )
    await delete_account(db_session, context, user_id=user.id)
    await fund_wallet(db_session, user, 45_000)
    await create_user(db_session, email=EMAIL, email_confirmed_at=get_current_time())

    with pytest.raises(UnpaidChargebackError):
        await return_remainder(db_session, settings, deleted_user_id=user.id)
