from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import update

from dev.seed.funding import fakes_client
from dev.seed.users import SeedUsers
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.context import AppContext
from ojaiki.payments.schemas import AccountLookup
from ojaiki.payments.settlement import verify_payment
from ojaiki.payments.withdrawals import create_withdrawal, resolve_destination
from ojaiki.users.models import User
from ojaiki.wallet.models import WalletTransaction

WITHDRAWAL_PIN = "2580"
EARNER_BANK_ACCOUNT = AccountLookup(bank_code="058", account_number="0000000017")
EARNER_MOBILE_ACCOUNT = AccountLookup(bank_code="999992", account_number="8030000001")
ADVERTISER_ACCOUNT = AccountLookup(bank_code="044", account_number="0000000024")
MEMBER_ACCOUNT = AccountLookup(bank_code="033", account_number="0000000031")


async def withdraw_funds(
    context: AppContext, user: User, account: AccountLookup, amount_kobo: int, *, age: timedelta, status: str
) -> None:
    """Withdraw as if `age` ago. The fake transfer stays pending until it is given `status`."""
    control_url = f"{context.integrations.paystack.settings.base_url}/control"
    holder = {"account_number": account.account_number, "account_name": user.name.upper()}
    await fakes_client.post(f"{control_url}/accounts", data=holder)
    switch = {"operation": "transfer", "subject": account.account_number}
    await fakes_client.post(f"{control_url}/outcomes", data={**switch, "outcome": "slow"})
    payment_id = uuid4()
    async with context.open_session() as db_session:
        with time_machine.travel(get_current_time() - age):
            destination = await resolve_destination(db_session, context, user_id=user.id, lookup=account)
            await create_withdrawal(
                db_session,
                context,
                user_id=user.id,
                destination=destination,
                amount_kobo=amount_kobo,
                pin=WITHDRAWAL_PIN,
                payment_id=payment_id,
            )
            await verify_payment(db_session, context, payment_id=payment_id)
            result = {"reference": f"withdrawal-{payment_id.hex}", "status": status}
            await fakes_client.post(f"{control_url}/statuses", data=result)
            await verify_payment(db_session, context, payment_id=payment_id)
            # The fake's webhook can settle the withdrawal first, in the API's process and at the real time.
            await db_session.execute(
                update(WalletTransaction)
                .filter_by(reference=f"reversal-{payment_id.hex}")
                .values(created_at=get_current_time())
            )
            await db_session.commit()
        if status == "pending":
            # At the real time, this finds it overdue.
            await verify_payment(db_session, context, payment_id=payment_id)
    await fakes_client.post(f"{control_url}/outcomes", data=switch)


async def seed_withdrawals(context: AppContext, users: SeedUsers) -> None:
    for user, account, amount_kobo, age, status in [
        (users.earner, EARNER_MOBILE_ACCOUNT, 2_000_00, timedelta(days=5, hours=1), "success"),
        (users.earner, EARNER_BANK_ACCOUNT, 3_500_00, timedelta(days=2, hours=4), "failed"),
        (users.earner, EARNER_BANK_ACCOUNT, 3_500_00, timedelta(days=1), "success"),
        (users.advertiser, ADVERTISER_ACCOUNT, 10_000_00, timedelta(days=3), "success"),
        # Pending for over a day, which puts it in the staff queue.
        (users.members[0], MEMBER_ACCOUNT, 7_500_00, timedelta(hours=30), "pending"),
    ]:
        await withdraw_funds(context, user, account, amount_kobo, age=age, status=status)
