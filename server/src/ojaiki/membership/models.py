from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.models import Record
from ojaiki.integrations.store_purchases import PurchaseKind, Store


class Purchase(Record):
    """A store transaction, verified at `created_at`. It moves to another account only after its owner is deleted."""

    __tablename__ = "purchases"
    __table_args__ = (
        UniqueConstraint("store", "store_transaction_id"),
        Index("ix_purchases_unacknowledged", "id", postgresql_where=text("needs_acknowledgement")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    store: Mapped[Store]
    store_transaction_id: Mapped[str]
    product_sku: Mapped[str]
    kind: Mapped[PurchaseKind]
    needs_acknowledgement: Mapped[bool]
    voided_at: Mapped[datetime | None]
    # The referral whose bonus this purchase paid, which a refund reverses whoever owns the purchase by then.
    referral_id: Mapped[UUID | None] = mapped_column(ForeignKey("referrals.id"), unique=True)
