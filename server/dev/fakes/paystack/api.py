"""Paystack's REST endpoints."""

import asyncio
import re
from collections.abc import Callable, Coroutine
from datetime import datetime
from math import ceil
from typing import Annotated, Any

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from pydantic import BaseModel, Field

from dev.fakes.paystack.banks import ACCOUNT_NAMES, BANKS, MAX_BANK_PAGE_SIZE, UNKNOWN_ACCOUNT_SUFFIX
from dev.fakes.paystack.simulator import SECRET_KEY, FakePaystack, build_dispute_data
from dev.fakes.paystack.state import ALL_SUBJECTS, FakeCharge, FakeChargeRecord, FakeRefund, FakeTransfer, Operation

# Longer than the development client's timeout.
HANG_SECONDS = 7
GATEWAY_RESPONSES = {"success": "Successful", "failed": "Insufficient funds"}
# The status that a new transfer takes for each outcome, and the one that follows it.
TRANSFER_STATUSES = {
    "success": ("success", None),
    "failure": ("failed", None),
    "slow": ("pending", "success"),
    "timeout_after_paying": ("success", None),
    "reversal": ("success", "reversed"),
}


class PaystackApiError(Exception):
    def __init__(self, status_code: int, message: str, **fields: str) -> None:
        self.response = JSONResponse({"status": False, "message": message, **fields}, status_code=status_code)


class PaystackRoute(APIRoute):
    """Checks the secret key, and answers errors in Paystack's envelope."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                if request.headers.get("authorization") != f"Bearer {SECRET_KEY}":
                    raise PaystackApiError(401, "Invalid key")
                return await handle_route(request)
            except PaystackApiError as error:
                return error.response

        return handle_request


class InitializeRequest(BaseModel):
    email: str
    amount: int
    reference: str
    callback_url: str
    metadata: dict[str, str]


class RecipientRequest(BaseModel):
    type: str
    name: str
    account_number: str
    bank_code: str


class TransferRequest(BaseModel):
    source: str
    amount: int
    recipient: str
    reference: str


class ListQuery(BaseModel):
    page: int = 1
    page_size: int = Field(default=50, alias="perPage")
    start_time: datetime | None = Field(default=None, alias="from")

    def includes_record(self, record: FakeChargeRecord) -> bool:
        return self.start_time is None or record.created_at >= self.start_time


class DisputeListQuery(ListQuery):
    # Paystack's OpenAPI file has no such filter for refunds.
    transaction: int | None = None


def build_envelope(data: object, **fields: object) -> dict[str, object]:
    return {"status": True, "message": "Request successful", "data": data, **fields}


def build_page(rows: list[dict[str, Any]], query: ListQuery) -> dict[str, object]:
    """Return one page of `rows`, newest first."""
    offset = (query.page - 1) * query.page_size
    meta = {"total": len(rows), "skipped": offset, "page": query.page, "pageCount": ceil(len(rows) / query.page_size)}
    return build_envelope(rows[::-1][offset : offset + query.page_size], meta=meta)


def build_refund_data(refund: FakeRefund, charge: FakeCharge) -> dict[str, Any]:
    return {
        **refund.model_dump(include={"id", "amount", "status"}),
        "currency": charge.currency,
        "dispute": refund.dispute_id,
        "transaction": charge.id,
        "transaction_reference": charge.reference,
    }


def create_api_router(fake: FakePaystack) -> APIRouter:
    router = APIRouter(route_class=PaystackRoute)
    state = fake.state

    def apply_outcome(operation: Operation, subject: str) -> str:
        """Raise for an outcome that fails any operation in the same way, and return the others."""
        outcome = fake.get_outcome(operation, subject)
        if outcome == "outage":
            raise PaystackApiError(503, "Service unavailable")
        if outcome == "rate_limited":
            raise PaystackApiError(429, "Rate limit exceeded", code="rate_limited")
        return outcome

    @router.post("/transaction/initialize")
    async def initialize_transaction(body: InitializeRequest) -> dict[str, object]:
        if apply_outcome("initialize", body.email) == "failure" or not re.fullmatch(r"[\w.=-]+", body.reference):
            raise PaystackApiError(400, "Invalid transaction", type="validation_error")
        if body.reference in state.charges:
            raise PaystackApiError(400, "Duplicate Transaction Reference", code="duplicate_reference")
        state.charges[body.reference] = FakeCharge(
            **body.model_dump(), status="abandoned", cancel_url=body.metadata["cancel_action"]
        )
        fake.save_state()
        checkout_url = f"{fake.base_url}/checkout/{body.reference}"
        return build_envelope({"authorization_url": checkout_url, "access_code": "dev", "reference": body.reference})

    @router.get("/transaction/verify/{reference}")
    async def verify_transaction(reference: str) -> dict[str, object]:
        charge = state.charges.get(reference)
        apply_outcome("verify", charge.email if charge else "")
        if charge is None:
            raise PaystackApiError(400, "Transaction reference not found.", code="transaction_not_found")
        fake.apply_due_status(charge)
        data = charge.model_dump(include={"id", "reference", "status", "amount", "currency", "domain"})
        return build_envelope({**data, "gateway_response": GATEWAY_RESPONSES.get(charge.status), "metadata": ""})

    @router.get("/refund")
    async def list_refunds(query: Annotated[ListQuery, Query()]) -> dict[str, object]:
        apply_outcome("list", ALL_SUBJECTS)
        refunds = filter(query.includes_record, state.refunds)
        rows = [build_refund_data(refund, state.charges[refund.charge_reference]) for refund in refunds]
        return build_page(rows, query)

    @router.get("/dispute")
    async def list_disputes(query: Annotated[DisputeListQuery, Query()]) -> dict[str, object]:
        apply_outcome("list", ALL_SUBJECTS)
        disputes = filter(query.includes_record, state.disputes)
        rows = [build_dispute_data(dispute, state.charges[dispute.charge_reference]) for dispute in disputes]
        return build_page([row for row in rows if query.transaction in (None, row["transaction"]["id"])], query)

    @router.get("/bank")
    async def list_banks(offset: Annotated[int, Query(alias="next")] = 0) -> dict[str, object]:
        end = offset + MAX_BANK_PAGE_SIZE
        return build_envelope(BANKS[offset:end], meta={"next": str(end) if end < len(BANKS) else None})

    @router.get("/bank/resolve")
    async def resolve_account(account_number: str, bank_code: str) -> dict[str, object]:
        if apply_outcome("resolve", account_number) == "failure" or account_number.endswith(UNKNOWN_ACCOUNT_SUFFIX):
            raise PaystackApiError(422, "Could not resolve account name. Check parameters or try again.")
        default_name = ACCOUNT_NAMES[int(account_number) % len(ACCOUNT_NAMES)]
        account_name = state.account_names.get(account_number, default_name)
        return build_envelope({"account_number": account_number, "account_name": account_name})

    @router.post("/transferrecipient")
    async def create_recipient(body: RecipientRequest) -> dict[str, object]:
        recipient_code = f"RCP_{body.bank_code}_{int(body.account_number):x}"
        state.account_numbers_by_recipient_code[recipient_code] = body.account_number
        fake.save_state()
        return build_envelope({"recipient_code": recipient_code, "active": True})

    @router.post("/transfer")
    async def initiate_transfer(body: TransferRequest) -> dict[str, object]:
        account_number = state.account_numbers_by_recipient_code.get(body.recipient)
        if account_number is None or not re.fullmatch(r"[a-z0-9_-]{16,50}", body.reference):
            raise PaystackApiError(400, "Invalid recipient or reference", code="invalid_transfer_recipient")
        outcome = apply_outcome("transfer", account_number)
        if body.reference in state.transfers:
            raise PaystackApiError(400, "Reference already exists", code="duplicate_transfer_reference")
        if outcome == "rejection":
            raise PaystackApiError(400, "Your balance is not enough to fulfil this request")
        transfer = FakeTransfer(**body.model_dump(), status="pending", account_number=account_number)
        state.transfers[body.reference] = transfer
        status, next_status = TRANSFER_STATUSES[outcome]
        fake.set_status(transfer, status, next_status=next_status)
        if outcome == "timeout_after_paying":
            await asyncio.sleep(HANG_SECONDS)
        return build_envelope({**transfer.model_dump(include={"reference", "status", "amount"}), "recipient": 1})

    @router.get("/transfer/verify/{reference}")
    async def verify_transfer(reference: str) -> dict[str, object]:
        transfer = state.transfers.get(reference)
        apply_outcome("verify", transfer.account_number if transfer else "")
        if transfer is None:
            raise PaystackApiError(404, "Transfer not found")
        fake.apply_due_status(transfer)
        data = transfer.model_dump(include={"reference", "status", "amount"})
        return build_envelope({**data, "currency": "NGN", "recipient": {"email": None}, "gateway_response": None})

    return router
