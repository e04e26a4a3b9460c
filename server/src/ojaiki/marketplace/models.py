from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Uuid, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base, ModerationMixin
from ojaiki.core.search_index import AmountRange, SearchIndex
from ojaiki.core.search_models import SearchableRecord, SearchSection
from ojaiki.reference_data.marketplace import ProductCategory

LISTED_ROWS = text("status = 'active' AND hidden_at IS NULL")


class ProductCondition(StrEnum):
    NEW = "new"
    USED = "used"


class ProductStatus(StrEnum):
    ACTIVE = "active"
    SOLD = "sold"
    # Deleted by the seller. The row stays because reports refer to it.
    REMOVED = "removed"


class Product(SearchableRecord, ModerationMixin):
    __tablename__ = "products"
    search_index = SearchIndex(
        LISTED_ROWS,
        filter_columns={
            "owner_id": "seller_id",
            "category": "category",
            "condition": "condition",
            "state": "state",
            "city": "city",
        },
        amount_range=AmountRange("price_kobo", "min_price_kobo", "max_price_kobo"),
    )
    __table_args__ = (
        CheckConstraint("price_kobo > 0", name="positive_price"),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "category", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "state", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "state", "category", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "state", "city", "created_at", "id", postgresql_where=LISTED_ROWS),
        Index(None, "price_kobo", "id", postgresql_where=LISTED_ROWS),
        Index(None, "category", "price_kobo", "id", postgresql_where=LISTED_ROWS),
        Index(None, "state", "price_kobo", "id", postgresql_where=LISTED_ROWS),
        search_index.build_index("ix_products_period_vector"),
        # For searches that are ordered by price.
        Index(None, "search_vector", "category", "state", postgresql_using="gin", postgresql_where=LISTED_ROWS),
    )
    search_section = SearchSection.MARKETPLACE

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str]
    price_kobo: Mapped[int]
    category: Mapped[ProductCategory]
    condition: Mapped[ProductCondition]
    # The first photo is the cover.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    state: Mapped[str]
    city: Mapped[str]
    status: Mapped[ProductStatus] = mapped_column(default=ProductStatus.ACTIVE)


class SavedProduct(Base):
    __tablename__ = "saved_products"
    __table_args__ = (Index(None, "user_id", "created_at", "product_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    product_id: Mapped[UUID] = mapped_column(
        ForeignKey("products.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


# Implies LISTED_ROWS, so a query that applies it can use the partial indexes.
IS_PRODUCT_LISTED = and_(Product.status == ProductStatus.ACTIVE, Product.hidden_at.is_(None))
# A sold product leaves the feed, but still opens from Saved and from a link.
IS_PRODUCT_READABLE = and_(Product.status != ProductStatus.REMOVED, Product.hidden_at.is_(None))
