"""Drives funding and withdrawals through the API and the fake Paystack."""

from dataclasses import dataclass
from uuid import UUID

from httpx import AsyncClient

from dev.fakes.paystack.simulator import build_webhook
from ojaiki.payments.records import get_payment
from ojaiki.users.models import User
from tests.factories.users import add_idempotency_key, create_user, sign_in
from tests.factories.wallet import fund_wallet

ACCOUNT_NUMBER = "0000000017"
PIN = "2580"


def build_withdrawal_body(**fields):
    return {"amountKobo": 500_000, "bankCode": "058", "accountNumber": ACCOUNT_NUMBER, "pin": PIN, **fields}


@dataclass
class WalletClient:
    """One signed-in user's calls to the wallet API."""

    client: AsyncClient
    user: User
    headers: dict

    async def get_json(self, path, **params):
        return (await self.client.get(path, params=params, headers=self.headers)).json()

    async def send_post(self, path, **body):
        return await self.client.post(path, json=body, headers=add_idempotency_key(self.headers))

    async def start_funding(self, amount_kobo=100_000):
        response = await self.send_post("/fundings", amountKobo=amount_kobo)
        return response.raise_for_status().json()

    async def request_withdrawal(self, **fields):
        return await self.send_post("/withdrawals", **build_withdrawal_body(**fields))

    async def start_withdrawal(self, **fields):
        return (await self.request_withdrawal(**fields)).raise_for_status().json()

    async def poll_receipt(self, receipt):
        return (await self.send_post(f"/wallet/transactions/{receipt['id']}/verify")).raise_for_status().json()

    async def get_receipt(self, receipt):
        return await self.get_json(f"/wallet/transactions/{receipt['id']}")

    async def get_balances(self):
        """Return `(balance_kobo, held_kobo)`."""
        wallet = await self.get_json("/wallet")
        return wallet["balanceKobo"], wallet["heldKobo"]

    async def list_transaction_types(self, **params):
        return [item["type"] for item in (await self.get_json("/wallet/transactions", **params))["items"]]


async def create_wallet_client(client, db_session, *, balance_kobo=0, **user_columns):
    user = await create_user(db_session, **user_columns)
    if balance_kobo:
        await fund_wallet(db_session, user, balance_kobo)
    return WalletClient(client, user, await sign_in(db_session, user))


async def deliver_webhook(client, webhook):
    return await client.post("/webhooks/paystack", content=webhook.body, headers=webhook.headers)


async def send_event(client, event, **data):
    return await deliver_webhook(client, build_webhook(event, data))


def get_charge(fake_paystack, receipt):
    return fake_paystack.state.charges[receipt["reference"]]


def update_charge(fake_paystack, receipt, **fields):
    for field_name, value in fields.items():
        setattr(get_charge(fake_paystack, receipt), field_name, value)


def set_transfer_status(fake_paystack, receipt, status):
    fake_paystack.set_status(fake_paystack.state.transfers[receipt["reference"]], status)


async def complete_funding(wallet, fake_paystack, amount_kobo=100_000):
    receipt = await wallet.start_funding(amount_kobo)
    update_charge(fake_paystack, receipt, status="success")
    return await wallet.poll_receipt(receipt)


async def get_attention_reason(db_session, receipt):
    return (await get_payment(db_session, payment_id=UUID(receipt["id"]))).attention_reason


def accept_dispute(fake_paystack, charge, refund_amount):
    dispute = fake_paystack.open_dispute(charge)
    fake_paystack.resolve_dispute(dispute, "merchant-accepted", refund_amount=refund_amount)
    return dispute
