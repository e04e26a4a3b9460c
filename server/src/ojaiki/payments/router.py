from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response

from ojaiki.core.context import DbSession
from ojaiki.core.errors import ProviderUnavailableError
from ojaiki.core.idempotency import IdempotencyKey, claim_idempotency_key, release_idempotency_key
from ojaiki.integrations.context import Context
from ojaiki.payments import banks, funding, pins, records, settlement, webhooks, withdrawals
from ojaiki.payments.errors import PinError
from ojaiki.payments.schemas import (
    AccountHolder,
    AccountLookup,
    Bank,
    FundingCreate,
    PinReset,
    Receipt,
    WithdrawalCreate,
    WithdrawalOptions,
)
from ojaiki.users.dependencies import ActiveUser, CurrentUser, CurrentUserId

router = APIRouter(tags=["payments"])


@router.post("/fundings", status_code=201)
async def create_funding(
    body: FundingCreate, key: IdempotencyKey, user: CurrentUser, db_session: DbSession, context: Context
) -> Receipt:
    claim = await claim_idempotency_key(db_session, user_id=user.id, key=key, operation="create_funding", body=body)
    if claim.is_new:
        try:
            await funding.create_funding(
                db_session, context, user=user, amount_kobo=body.amount_kobo, payment_id=claim.resource_id
            )
        except ProviderUnavailableError:
            await release_idempotency_key(db_session, user_id=user.id, key=key)
            await db_session.commit()
            raise
    return await records.get_receipt(db_session, user_id=user.id, transaction_id=claim.resource_id)


@router.post("/withdrawals", status_code=201)
async def create_withdrawal(
    body: WithdrawalCreate, key: IdempotencyKey, user_id: CurrentUserId, db_session: DbSession, context: Context
) -> Receipt:
    """Hold the amount and return a pending receipt. The transfer follows."""
    destination = await withdrawals.resolve_destination(db_session, context, user_id=user_id, lookup=body)
    claim = await claim_idempotency_key(
        db_session, user_id=user_id, key=key, operation="create_withdrawal", body=body, excluded_fields={"pin"}
    )
    if claim.is_new:
        try:
            await withdrawals.create_withdrawal(
                db_session,
                context,
                user_id=user_id,
                destination=destination,
                amount_kobo=body.amount_kobo,
                pin=body.pin,
                payment_id=claim.resource_id,
            )
        except PinError:
            # Keeps the failed attempt, and lets the corrected request use the same key.
            await release_idempotency_key(db_session, user_id=user_id, key=key)
            await db_session.commit()
            raise
    return await records.get_receipt(db_session, user_id=user_id, transaction_id=claim.resource_id)


@router.get("/withdrawal-options")
async def get_withdrawal_options(user: CurrentUser, db_session: DbSession) -> WithdrawalOptions:
    return await withdrawals.get_withdrawal_options(db_session, user=user)


@router.get("/wallet/transactions/{transaction_id}")
async def get_receipt(transaction_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> Receipt:
    return await records.get_receipt(db_session, user_id=user_id, transaction_id=transaction_id)


@router.post("/wallet/transactions/{transaction_id}/verify")
async def verify_transaction(
    transaction_id: UUID, user_id: CurrentUserId, db_session: DbSession, context: Context
) -> Receipt:
    """Verify the transaction with Paystack if it is unsettled. During an outage it is returned unchanged."""
    await settlement.verify_open_payments(db_session, context, user_id=user_id, payment_id=transaction_id)
    return await records.get_receipt(db_session, user_id=user_id, transaction_id=transaction_id)


@router.post("/wallet/verify", status_code=204)
async def verify_open_payments(user_id: CurrentUserId, db_session: DbSession, context: Context) -> None:
    await settlement.verify_open_payments(db_session, context, user_id=user_id)


@router.get("/banks", response_model=list[Bank])
async def list_banks(_user_id: CurrentUserId, db_session: DbSession, context: Context) -> Response:
    # Releases the connection before a call to Paystack.
    await db_session.commit()
    return Response(await banks.load_bank_list_json(context), media_type="application/json")


@router.post("/bank-accounts/resolve")
async def resolve_bank_account(
    body: AccountLookup, user: ActiveUser, db_session: DbSession, context: Context
) -> AccountHolder:
    """A POST, so that the account number stays out of URLs and proxy logs."""
    await db_session.commit()
    return await banks.resolve_account(context, user=user, lookup=body)


@router.delete("/bank-accounts/{account_id}", status_code=204)
async def delete_bank_account(account_id: UUID, user_id: CurrentUserId, db_session: DbSession) -> None:
    await banks.delete_saved_account(db_session, user_id=user_id, account_id=account_id)


@router.post("/withdrawal-pin/reset-code", status_code=204)
async def request_pin_reset_code(user: CurrentUser, db_session: DbSession, context: Context) -> None:
    await pins.send_reset_code(db_session, context, user=user)


@router.post("/withdrawal-pin/reset", status_code=204)
async def reset_withdrawal_pin(body: PinReset, user_id: CurrentUserId, db_session: DbSession, context: Context) -> None:
    await pins.reset_pin(db_session, context, user_id=user_id, code=body.code, pin=body.pin)


@router.post("/webhooks/paystack", include_in_schema=False)
async def receive_paystack_webhook(
    request: Request, db_session: DbSession, context: Context, x_paystack_signature: Annotated[str, Header()] = ""
) -> Response:
    await webhooks.handle_webhook(db_session, context, body=await request.body(), signature=x_paystack_signature)
    return Response()
