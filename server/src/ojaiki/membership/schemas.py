from datetime import datetime
from typing import Annotated

from pydantic import Field

from ojaiki.campaigns.task_schemas import OpenTaskTotals
from ojaiki.core.schemas import ApiModel
from ojaiki.integrations.store_purchases import PurchaseKind, Store

MAX_TRANSACTION_ID_LENGTH = 1024


class PurchaseReceipt(ApiModel):
    store: Store
    # Becomes a path segment of the request to the store, so it admits no separator and cannot be "..".
    transaction_id: Annotated[
        str,
        Field(
            max_length=MAX_TRANSACTION_ID_LENGTH,
            pattern=r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$",
            description="Google Play's purchase token, or the App Store's transaction id",
        ),
    ]


class MembershipOffer(ApiModel):
    product_sku: str
    available_stores: list[Store]
    open_tasks: OpenTaskTotals


class PurchaseRecord(ApiModel):
    store: Store
    product_sku: str
    kind: PurchaseKind
    created_at: datetime
    voided_at: datetime | None
