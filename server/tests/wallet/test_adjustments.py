import pytest

from ojaiki.core.errors import NotFoundError
from ojaiki.wallet.adjustments import apply_chargeback, is_withdrawal_suspended, move_remaining_balance
from ojaiki.wallet.models import LedgerAccount
from tests.factories.users import create_user
from tests.factories.wallet import fund_wallet, get_balance_kobo

pytestmark = pytest.mark.usefixtures("audited_ledger")


async def commit_chargeback(db_session, user, amount_kobo):
    chargeback = await apply_chargeback(
        db_session,
        user_id=user.id,
        destination=LedgerAccount.PROVIDER,
        amount_kobo=amount_kobo,
        reference="chargeback-1",
        description="Payment reversed",
    )
    await db_session.commit()
    return chargeback


@pytest.mark.parametrize(("amount_kobo", "expected_shortfall_kobo"), [(30_000, 0), (50_000, 20_000)])
async def test_chargeback_debits_as_far_as_balance_allows(db_session, amount_kobo, expected_shortfall_kobo):
    user = await create_user(db_session)
    await fund_wallet(db_session, user, 30_000)

    chargeback = await commit_chargeback(db_session, user, amount_kobo)

    assert (await get_balance_kobo(db_session, user), chargeback.shortfall_kobo) == (0, expected_shortfall_kobo)
    assert await is_withdrawal_suspended(db_session, user_id=user.id) is (expected_shortfall_kobo > 0)


async def test_repeated_chargeback_takes_nothing_from_later_credit(db_session):
    user = await create_user(db_session)
    await commit_chargeback(db_session, user, 50_000)
    await fund_wallet(db_session, user, 30_000)

    await commit_chargeback(db_session, user, 50_000)

    assert await get_balance_kobo(db_session, user) == 30_000


async def test_remaining_balance_moves_once(db_session):
    deleted_user, live_user = await create_user(db_session), await create_user(db_session)
    await fund_wallet(db_session, deleted_user, 30_000)
    user_ids = {"source_user_id": deleted_user.id, "destination_user_id": live_user.id}

    await move_remaining_balance(db_session, **user_ids)
    await db_session.commit()

    assert [await get_balance_kobo(db_session, user) for user in [deleted_user, live_user]] == [0, 30_000]
    with pytest.raises(NotFoundError):
        await move_remaining_balance(db_session, **user_ids)
