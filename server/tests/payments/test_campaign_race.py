import asyncio

from tests.factories.campaigns import build_campaign_body
from tests.factories.payments import create_wallet_client

WALLET_COUNT = 6


async def race_for_whole_balance(wallet):
    responses = await asyncio.gather(
        wallet.request_withdrawal(amountKobo=110_000),
        wallet.send_post("/campaigns", **build_campaign_body(reward_kobo=5_000, quantity=20)),
    )
    return {response.json().get("code") for response in responses}


async def test_withdrawal_racing_campaign_for_whole_balance_admits_one(client, db_session):
    wallets = [await create_wallet_client(client, db_session, balance_kobo=210_000) for _ in range(WALLET_COUNT)]
    for wallet in wallets:
        # Saves the account, so that the racing withdrawal does not first wait for Paystack.
        await wallet.start_withdrawal(amountKobo=100_000)

    outcomes = await asyncio.gather(*map(race_for_whole_balance, wallets))

    assert outcomes == [{None, "insufficient_balance"}] * WALLET_COUNT
