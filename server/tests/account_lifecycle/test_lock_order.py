"""Each test holds the first lock of a money operation, starts a deletion, and finishes once the deletion waits."""

import asyncio
from uuid import UUID, uuid4

from sqlalchemy import select, text

from ojaiki.account_lifecycle.deletion import delete_account
from ojaiki.core.idempotency import claim_idempotency_key
from ojaiki.payments.funding import credit_funding
from ojaiki.payments.records import lock_payment
from ojaiki.payments.schemas import FundingCreate
from ojaiki.referrals.bonuses import settle_referral
from ojaiki.referrals.models import Referral
from ojaiki.users.models import UserStatus
from ojaiki.users.service import lock_user
from tests.factories.payments import create_wallet_client
from tests.factories.referrals import register_user
from tests.factories.users import create_user
from tests.factories.wallet import fund_wallet, get_balance_kobo

IS_ANY_SESSION_BLOCKED = text(
    "SELECT bool_or(wait_event_type = 'Lock') FROM pg_stat_activity WHERE datname = current_database()"
)


async def start_deletion(context, user):
    """Return the deletion's task once it waits for a lock or has finished."""

    async def delete_and_commit():
        async with context.open_session() as db_session:
            await delete_account(db_session, context, user_id=user.id)
            await db_session.commit()

    deletion_task = asyncio.create_task(delete_and_commit())
    async with context.open_read_session() as db_session:
        while not (deletion_task.done() or await db_session.scalar(IS_ANY_SESSION_BLOCKED)):
            await asyncio.wait([deletion_task], timeout=0.01)
    return deletion_task


async def test_deletion_does_not_deadlock_with_settlement(client, db_session, context):
    wallet = await create_wallet_client(client, db_session, balance_kobo=10_000)
    receipt = await wallet.start_funding(100_000)
    payment = await lock_payment(db_session, payment_id=UUID(receipt["id"]))
    deletion_task = await start_deletion(context, wallet.user)

    await credit_funding(db_session, payment)
    await db_session.commit()
    await deletion_task

    assert await get_balance_kobo(db_session, wallet.user) == 110_000


async def test_deletion_does_not_deadlock_with_referral_bonus(db_session, context):
    referrer = await register_user(db_session)
    invitee = await register_user(db_session, referrer=referrer)
    await fund_wallet(db_session, referrer, 10_000)
    await db_session.execute(select(Referral.id).with_for_update(key_share=True))
    deletion_task = await start_deletion(context, referrer)

    referral = await settle_referral(db_session, invitee=invitee, is_bonus_due=True)
    await db_session.commit()
    await deletion_task

    assert await get_balance_kobo(db_session, referrer) == 10_000 + referral.bonus_kobo


async def test_deletion_does_not_deadlock_with_idempotent_request(db_session, context):
    user = await create_user(db_session)
    body = FundingCreate(amount_kobo=10_000)
    await claim_idempotency_key(db_session, user_id=user.id, key=uuid4(), operation="create_withdrawal", body=body)
    deletion_task = await start_deletion(context, user)

    locked_user = await lock_user(db_session, user_id=user.id)
    await deletion_task

    assert locked_user.status == UserStatus.DELETED
