"""A client for the Paystack calls that Ojaiki makes. It parses only the fields that are used."""

import asyncio
import hmac
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar

import httpx
import structlog
from pydantic import BaseModel, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from ojaiki.core.errors import ProviderUnavailableError
from ojaiki.core.settings import Settings

CURRENCY = "NGN"
BANK_PAGE_SIZE = 100
MAX_BANK_PAGES = 30
LIST_PAGE_SIZE = 100
MAX_LIST_PAGES = 50
# Paystack refused the request itself. Any other error says nothing about the request, or leaves its outcome unknown.
REJECTION_STATUS_CODES = {400, 404, 422}

logger = structlog.get_logger()
DataT = TypeVar("DataT")


class PaystackSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PAYSTACK_", hide_input_in_errors=True)

    secret_key: SecretStr
    base_url: str = "https://api.paystack.co"
    timeout_seconds: float = 15

    @field_validator("secret_key")
    @classmethod
    def check_key_prefix(cls, secret_key: SecretStr) -> SecretStr:
        if not secret_key.get_secret_value().startswith(("sk_test_", "sk_live_")):
            raise ValueError("PAYSTACK_SECRET_KEY must start with sk_test_ or sk_live_")
        return secret_key


class PaystackUnavailableError(ProviderUnavailableError):
    """A timeout, outage, rate limit or unreadable response. The call may have taken effect."""


class PaystackRejectedError(ProviderUnavailableError):
    """Paystack refused the call. Its message can quote an account number, so it is kept out of the error's text."""

    def __init__(self, operation: str, status_code: int, body: "PaystackErrorBody") -> None:
        super().__init__(f"Paystack rejected operation={operation} with status_code={status_code} code={body.code}")
        self.is_not_found = status_code == 404 or "not found" in body.message.lower()
        self.is_duplicate = "duplicate" in f"{body.code} {body.message}".lower()


class PaystackErrorBody(BaseModel):
    message: str
    code: str | None = None


class PageMeta(BaseModel):
    next: str | None = None
    page_count: int | None = Field(default=None, alias="pageCount")


class Envelope(BaseModel, Generic[DataT]):
    data: DataT
    meta: PageMeta | None = None


class Checkout(BaseModel):
    authorization_url: str


class Charge(BaseModel):
    id: int
    status: str
    reference: str
    amount_kobo: int = Field(alias="amount")
    currency: str
    mode: str = Field(alias="domain")
    gateway_response: str | None = None


class Refund(BaseModel):
    id: int
    status: str
    amount_kobo: int = Field(alias="amount")
    charge_id: int = Field(alias="transaction")
    charge_reference: str | None = Field(default=None, alias="transaction_reference")
    dispute_id: int | None = Field(default=None, alias="dispute")


class DisputedCharge(BaseModel):
    id: int
    reference: str


class Dispute(BaseModel):
    id: int
    status: str
    resolution: str | None = None
    refund_kobo: int | None = Field(default=None, alias="refund_amount")
    charge: DisputedCharge = Field(alias="transaction")

    @property
    def is_resolved(self) -> bool:
        return self.status == "resolved" or self.resolution is not None


RowT = TypeVar("RowT", Refund, Dispute)


class PaystackBank(BaseModel):
    name: str
    code: str
    active: bool
    is_deleted: bool | None = None
    supports_transfer: bool | None = None


class ResolvedAccount(BaseModel):
    account_name: str


class Recipient(BaseModel):
    recipient_code: str


class Transfer(BaseModel):
    status: str
    amount_kobo: int = Field(alias="amount")
    gateway_response: str | None = None


def format_timestamp(time: datetime) -> str:
    return time.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ")


class PaystackClient:
    def __init__(self, settings: PaystackSettings, transport: httpx.AsyncBaseTransport | None = None) -> None:
        self.settings = settings
        self._secret_key = settings.secret_key.get_secret_value()
        self.mode = "live" if self._secret_key.startswith("sk_live_") else "test"
        self._http_client = httpx.AsyncClient(
            base_url=settings.base_url,
            headers={"Authorization": f"Bearer {self._secret_key}"},
            # httpx's timeouts apply to each read, so `_request` sets one deadline for the whole call instead.
            timeout=None,
            transport=transport,
        )

    async def _request(
        self, operation: str, method: str, path: str, response_type: type[Envelope[DataT]], **options: Any
    ) -> Envelope[DataT]:
        try:
            async with asyncio.timeout(self.settings.timeout_seconds):
                response = await self._http_client.request(method, path, **options)
            if response.is_success:
                return response_type.model_validate_json(response.content)
            if response.status_code in REJECTION_STATUS_CODES:
                body = PaystackErrorBody.model_validate_json(response.content)
                logger.info("paystack_rejected", operation=operation, status_code=response.status_code, code=body.code)
                raise PaystackRejectedError(operation, response.status_code, body)
            cause = f"status_code={response.status_code}"
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # These errors quote URLs and bodies, which contain account numbers.
            cause = type(error).__name__
        logger.warning("paystack_unavailable", operation=operation, cause=cause)
        raise PaystackUnavailableError(f"Paystack operation={operation} failed: {cause}")

    async def _verify(self, operation: str, path: str, response_type: type[Envelope[DataT]]) -> DataT | None:
        try:
            return (await self._request(operation, "GET", path, response_type)).data
        except PaystackRejectedError as error:
            if error.is_not_found:
                return None
            raise

    async def _list_rows(
        self, operation: str, path: str, response_type: type[Envelope[list[RowT]]], filters: dict[str, str]
    ) -> list[RowT]:
        # A row that is added between two requests moves another row to the next page, which then repeats it.
        rows_by_id: dict[int, RowT] = {}
        for page_number in range(1, MAX_LIST_PAGES + 1):
            params = {**filters, "perPage": LIST_PAGE_SIZE, "page": page_number}
            page = await self._request(operation, "GET", path, response_type, params=params)
            rows_by_id.update((row.id, row) for row in page.data)
            page_count = page.meta.page_count if page.meta else None
            is_last_page = len(page.data) < LIST_PAGE_SIZE if page_count is None else page_number >= page_count
            if is_last_page:
                return list(rows_by_id.values())
        logger.warning("paystack_unavailable", operation=operation, cause="too_many_pages")
        raise PaystackUnavailableError(f"Paystack operation={operation} exceeds MAX_LIST_PAGES={MAX_LIST_PAGES}")

    async def initialize_checkout(self, *, email: str | None, amount_kobo: int, reference: str, return_url: str) -> str:
        """Return the URL of the hosted checkout page."""
        body = {
            "email": email,
            "amount": amount_kobo,
            "currency": CURRENCY,
            "reference": reference,
            "callback_url": return_url,
            "metadata": {"cancel_action": return_url},
        }
        envelope = await self._request("initialize", "POST", "/transaction/initialize", Envelope[Checkout], json=body)
        return envelope.data.authorization_url

    async def verify_charge(self, reference: str) -> Charge | None:
        """Return None if Paystack has no charge with `reference`."""
        return await self._verify("verify_charge", f"/transaction/verify/{reference}", Envelope[Charge])

    async def list_refunds(self, *, start_time: datetime) -> list[Refund]:
        """Return the refunds of all charges since `start_time`. Paystack's OpenAPI file has no filter by charge."""
        filters = {"from": format_timestamp(start_time)}
        return await self._list_rows("list_refunds", "/refund", Envelope[list[Refund]], filters)

    async def list_disputes(self, *, start_time: datetime) -> list[Dispute]:
        filters = {"from": format_timestamp(start_time)}
        return await self._list_rows("list_disputes", "/dispute", Envelope[list[Dispute]], filters)

    async def list_charge_disputes(self, charge_id: int) -> list[Dispute]:
        filters = {"transaction": str(charge_id)}
        return await self._list_rows("list_charge_disputes", "/dispute", Envelope[list[Dispute]], filters)

    async def list_banks(self) -> list[PaystackBank]:
        """Return the banks that accept transfers, one for each code."""
        params = {"country": "nigeria", "currency": CURRENCY, "type": "nuban", "use_cursor": "true"}
        params["perPage"] = str(BANK_PAGE_SIZE)
        banks_by_code: dict[str, PaystackBank] = {}
        for _ in range(MAX_BANK_PAGES):
            page = await self._request("list_banks", "GET", "/bank", Envelope[list[PaystackBank]], params=params)
            for bank in page.data:
                if bank.active and not bank.is_deleted and bank.supports_transfer is not False:
                    banks_by_code.setdefault(bank.code, bank)
            if not (page.meta and page.meta.next):
                return list(banks_by_code.values())
            params["next"] = page.meta.next
        raise PaystackUnavailableError(f"Paystack's bank list exceeds MAX_BANK_PAGES={MAX_BANK_PAGES}")

    async def resolve_account_name(self, *, bank_code: str, account_number: str) -> str:
        params = {"account_number": account_number, "bank_code": bank_code}
        envelope = await self._request("resolve", "GET", "/bank/resolve", Envelope[ResolvedAccount], params=params)
        return envelope.data.account_name

    async def create_recipient(self, *, bank_code: str, account_number: str, account_name: str) -> str:
        """Return the recipient code. Repeating an account returns its existing code."""
        body = {
            "type": "nuban",
            "name": account_name,
            "account_number": account_number,
            "bank_code": bank_code,
            "currency": CURRENCY,
        }
        envelope = await self._request("create_recipient", "POST", "/transferrecipient", Envelope[Recipient], json=body)
        return envelope.data.recipient_code

    async def initiate_transfer(self, *, recipient_code: str | None, amount_kobo: int, reference: str) -> Transfer:
        body = {
            "source": "balance",
            "amount": amount_kobo,
            "currency": CURRENCY,
            "recipient": recipient_code,
            "reference": reference,
            "reason": "Ojaiki withdrawal",
        }
        return (await self._request("transfer", "POST", "/transfer", Envelope[Transfer], json=body)).data

    async def verify_transfer(self, reference: str) -> Transfer | None:
        """Return None if Paystack has no transfer with `reference`."""
        return await self._verify("verify_transfer", f"/transfer/verify/{reference}", Envelope[Transfer])

    def is_signature_valid(self, body: bytes, signature: str) -> bool:
        expected_signature = hmac.new(self._secret_key.encode(), body, "sha512").hexdigest()
        return hmac.compare_digest(expected_signature.encode(), signature.encode())


def build_paystack(settings: Settings) -> PaystackClient:
    return PaystackClient(PaystackSettings())
