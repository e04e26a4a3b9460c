"""What the Google Play and App Store clients have in common."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from ojaiki.core.errors import AppError, ProviderUnavailableError


class Store(StrEnum):
    GOOGLE_PLAY = "google_play"
    APP_STORE = "app_store"


class StorePurchaseState(StrEnum):
    PURCHASED = "purchased"
    PENDING = "pending"
    VOIDED = "voided"


class PurchaseKind(StrEnum):
    ORDINARY = "ordinary"
    TEST = "test"
    PROMOTIONAL = "promotional"


@dataclass(frozen=True)
class StorePurchase:
    store: Store
    # Stable across restores: Google's purchase token, or Apple's original transaction id.
    transaction_id: str
    product_sku: str
    state: StorePurchaseState
    kind: PurchaseKind
    # The user id that the app attached at purchase, if it attached one.
    account_id: str | None
    needs_acknowledgement: bool


class StoreVerifier(Protocol):
    async def fetch_purchase(self, *, product_sku: str, transaction_id: str) -> StorePurchase:
        """Return the store's record, or raise InvalidPurchaseError or StoreUnavailableError."""


class InvalidPurchaseError(AppError):
    status_code = 422
    code = "invalid_purchase"


class StoreUnavailableError(ProviderUnavailableError):
    code = "store_unavailable"
