from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base, ModerationMixin, Record
from ojaiki.reference_data.marketplace import ProductCategory

IS_LISTED = text("status = 'active' AND hidden_at IS NULL")


class ProductCondition(StrEnum):
    NEW = "new"
    USED = "used"


class ProductStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    # Deleted by the seller. The row stays because reports refer to it.
    REMOVED = "removed"


class Product(ModerationMixin, Record):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price_kobo > 0", name="positive_price"),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "category", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "state", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "state", "category", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "state", "city", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "price_kobo", "id", postgresql_where=IS_LISTED),
        Index(None, "category", "price_kobo", "id", postgresql_where=IS_LISTED),
        Index(None, "state", "price_kobo", "id", postgresql_where=IS_LISTED),
    )

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str]
    price_kobo: Mapped[int]
    category: Mapped[ProductCategory]
    condition: Mapped[ProductCondition]
    # The first photo is the cover.
    photo_keys: Mapped[list[str]]
    state: Mapped[str]
    city: Mapped[str]
    status: Mapped[ProductStatus] = mapped_column(default=ProductStatus.ACTIVE)


class SavedProduct(Base):
    __tablename__ = "saved_products"
    __table_args__ = (Index(None, "user_id", "created_at", "product_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
