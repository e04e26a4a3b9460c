from datetime import timedelta
from uuid import uuid4

import httpx
import time_machine

from dev.seed.users import SeedUsers
from ojaiki.core.clock import get_current_time
from ojaiki.integrations.context import AppContext
from ojaiki.payments.funding import create_funding
from ojaiki.payments.settlement import verify_payment
from ojaiki.users.models import User

FUNDED_MEMBER_COUNT = 12

fakes_client = httpx.AsyncClient(trust_env=False)


async def fund_wallet(
    context: AppContext, user: User, amount_kobo: int, *, age: timedelta = timedelta(), outcome: str = "success"
) -> None:
    """Pay on the fake checkout page and verify the payment, as if `age` ago."""
    payment_id = uuid4()
    checkout_url = f"{context.integrations.paystack.settings.base_url}/checkout/fund-{payment_id.hex}"
    with time_machine.travel(get_current_time() - age):
        async with context.open_session() as db_session:
            await create_funding(db_session, context, user=user, amount_kobo=amount_kobo, payment_id=payment_id)
            await fakes_client.post(checkout_url, data={"outcome": outcome})
            await verify_payment(db_session, context, payment_id=payment_id)


async def seed_funding(context: AppContext, users: SeedUsers) -> None:
    await fund_wallet(context, users.advertiser, 250_000_00, age=timedelta(days=30, hours=3))
    await fund_wallet(context, users.advertiser, 150_000_00, age=timedelta(days=9, minutes=6), outcome="failure")
    await fund_wallet(context, users.advertiser, 150_000_00, age=timedelta(days=9))
    await fund_wallet(context, users.earner, 5_000_00, age=timedelta(days=20, hours=5))
    await fund_wallet(context, users.earner, 15_000_00, age=timedelta(days=6, hours=2))
    for member in users.members[:FUNDED_MEMBER_COUNT]:
        await fund_wallet(context, member, 300_000_00, age=timedelta(days=30))
