from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ojaiki.core.pagination import FeedQuery
from ojaiki.core.schemas import MAX_AMOUNT_KOBO, AmountKobo, ApiModel, CleanText
from ojaiki.core.search import SearchQuery
from ojaiki.marketplace.models import ProductCondition, ProductStatus
from ojaiki.reference_data.locations import CityName, StateName
from ojaiki.reference_data.marketplace import (
    MAX_PRODUCT_DESCRIPTION_LENGTH,
    MAX_PRODUCT_PHOTO_COUNT,
    MAX_PRODUCT_TITLE_LENGTH,
    MIN_PRODUCT_TITLE_LENGTH,
    ProductCategory,
)
from ojaiki.uploads.schemas import Photo
from ojaiki.users.schemas import ContactDetails, MemberSummary

PriceBoundKobo = Annotated[int, Field(ge=0, le=MAX_AMOUNT_KOBO)]


class ProductOrder(StrEnum):
    NEWEST = "newest"
    LOWEST_PRICE = "lowest_price"
    HIGHEST_PRICE = "highest_price"


class ProductFilters(FeedQuery):
    query: SearchQuery | None = None
    category: ProductCategory | None = None
    condition: ProductCondition | None = None
    state: StateName | None = None
    city: CityName | None = None
    min_price_kobo: PriceBoundKobo | None = None
    max_price_kobo: PriceBoundKobo | None = None
    owner_id: UUID | None = None
    order: ProductOrder | None = Field(None, description="Defaults to relevance with a query, and newest without")


class ProductFields(ApiModel):
    title: Annotated[CleanText, Field(min_length=MIN_PRODUCT_TITLE_LENGTH, max_length=MAX_PRODUCT_TITLE_LENGTH)]
    description: Annotated[CleanText, Field(max_length=MAX_PRODUCT_DESCRIPTION_LENGTH)]
    price_kobo: AmountKobo
    category: ProductCategory
    condition: ProductCondition
    photo_ids: list[UUID] = Field(min_length=1, max_length=MAX_PRODUCT_PHOTO_COUNT, description="The cover is first")
    state: StateName
    city: CityName


class ProductStatusChange(ApiModel):
    status: Literal[ProductStatus.ACTIVE, ProductStatus.SOLD]


class ProductSummary(ApiModel):
    id: UUID
    created_at: datetime
    title: str
    price_kobo: int
    condition: ProductCondition
    state: str
    city: str
    status: ProductStatus
    is_scam_flagged: bool
    is_saved: bool
    thumbnail_url: str


class OwnProduct(ProductSummary):
    hidden_at: datetime | None
    hidden_reason: str | None


class ProductDetail(OwnProduct):
    description: str
    category: ProductCategory
    photos: list[Photo]
    seller: MemberSummary
    contact: ContactDetails | None = Field(description="Null once the product is sold")
