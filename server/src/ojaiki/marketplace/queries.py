"""The read side of the marketplace. Each list is one statement, thumbnails and saved marks included."""

from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import BigInteger, and_, bindparam, exists, or_, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.search import SearchPage, SearchStatement
from ojaiki.core.settings import Settings
from ojaiki.core.statements import (
    RowFields,
    build_equality_filter,
    build_object_column,
    build_optional_filter,
    fetch_row,
    list_schema_columns,
)
from ojaiki.marketplace.models import IS_PRODUCT_LISTED, IS_PRODUCT_READABLE, Product, ProductStatus, SavedProduct
from ojaiki.marketplace.schemas import OwnProduct, ProductDetail, ProductFilters, ProductOrder, ProductSummary
from ojaiki.uploads.urls import build_listing_photo, build_listing_thumbnail_url
from ojaiki.users.models import User
from ojaiki.users.schemas import ListingOwner
from ojaiki.users.visibility import VIEWER_ID, build_visibility_filter

SummaryT = TypeVar("SummaryT", bound=ProductSummary)

IS_SELLER_VISIBLE = build_visibility_filter(VIEWER_ID, Product.seller_id)
IS_OWN_PRODUCT = (Product.seller_id == VIEWER_ID) & (Product.status != ProductStatus.REMOVED)
IS_PRODUCT_VISIBLE = or_(IS_OWN_PRODUCT, IS_PRODUCT_READABLE & IS_SELLER_VISIBLE)
IS_SAVED = exists().where(SavedProduct.user_id == VIEWER_ID, SavedProduct.product_id == Product.id).correlate(Product)
SUMMARY_STATEMENT = select(
    Product.id,
    Product.created_at,
    Product.title,
    Product.price_kobo,
    Product.condition,
    Product.state,
    Product.city,
    Product.status,
    Product.is_scam_flagged,
    Product.photo_ids[1].label("cover_id"),
    IS_SAVED.label("is_saved"),
)
OWNER_STATEMENT = SUMMARY_STATEMENT.add_columns(Product.hidden_at, Product.hidden_reason)

MIN_PRICE_KOBO = bindparam("min_price_kobo", type_=BigInteger)
MAX_PRICE_KOBO = bindparam("max_price_kobo", type_=BigInteger)
# Its parameters are `viewer_id` and the fields of `ProductFilters`.
IS_IN_FEED = and_(
    IS_PRODUCT_LISTED,
    IS_SELLER_VISIBLE,
    *map(build_equality_filter, [Product.category, Product.condition, Product.state, Product.city]),
    build_equality_filter(Product.seller_id, "owner_id"),
    build_optional_filter(MIN_PRICE_KOBO, Product.price_kobo >= MIN_PRICE_KOBO),
    build_optional_filter(MAX_PRICE_KOBO, Product.price_kobo <= MAX_PRICE_KOBO),
)
NEWEST_KEY = (Product.created_at, Product.id)
PRICE_KEY = (Product.price_kobo, Product.id)
build_feed = partial(SearchStatement, SUMMARY_STATEMENT, model=Product, condition=IS_IN_FEED)
FEEDS_BY_ORDER = {
    None: build_feed(),
    ProductOrder.NEWEST: build_feed(is_ranked=False),
    ProductOrder.LOWEST_PRICE: build_feed(order_by=PRICE_KEY, descending=False),
    ProductOrder.HIGHEST_PRICE: build_feed(order_by=PRICE_KEY),
}
OWN_PRODUCTS = PagedStatement(OWNER_STATEMENT.where(IS_OWN_PRODUCT), order_by=NEWEST_KEY)
SAVED_PRODUCTS = PagedStatement(
    SUMMARY_STATEMENT.join(SavedProduct, SavedProduct.product_id == Product.id).where(
        SavedProduct.user_id == VIEWER_ID, IS_PRODUCT_VISIBLE
    ),
    order_by=[SavedProduct.created_at, SavedProduct.product_id],
)
SELLER = build_object_column("seller", *list_schema_columns(User, ListingOwner))
DETAIL_STATEMENT = (
    OWNER_STATEMENT.add_columns(Product.description, Product.category, Product.photo_ids, SELLER)
    .join(User, User.id == Product.seller_id)
    .where(Product.id == bindparam("product_id"), IS_PRODUCT_VISIBLE)
)


def build_product(schema: type[SummaryT], settings: Settings, row: RowFields) -> SummaryT:
    is_hidden = row.get("hidden_at") is not None
    row["thumbnail_url"] = build_listing_thumbnail_url(settings, row["cover_id"], is_hidden=is_hidden)
    return schema.model_validate(row)


async def list_products(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, filters: ProductFilters
) -> SearchPage[ProductSummary]:
    return await FEEDS_BY_ORDER[filters.order].fetch_page(
        db_session,
        dict(filters, viewer_id=viewer_id),
        query=filters.query,
        page=filters.page,
        build_item=partial(build_product, ProductSummary, settings),
    )


async def list_own_products(
    db_session: DatabaseSession, settings: Settings, *, seller_id: UUID, page: PageRequest
) -> Page[OwnProduct]:
    build_item = partial(build_product, OwnProduct, settings)
    return await OWN_PRODUCTS.fetch_page(db_session, {"viewer_id": seller_id}, page=page, build_item=build_item)


async def list_saved_products(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, page: PageRequest
) -> Page[ProductSummary]:
    build_item = partial(build_product, ProductSummary, settings)
    return await SAVED_PRODUCTS.fetch_page(db_session, {"viewer_id": viewer_id}, page=page, build_item=build_item)


async def get_product(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, product_id: UUID
) -> ProductDetail:
    row = await fetch_row(db_session, DETAIL_STATEMENT, {"viewer_id": viewer_id, "product_id": product_id})
    if row is None:
        raise NotFoundError("product", product_id)
    is_hidden = row["hidden_at"] is not None
    row.update(
        photos=[build_listing_photo(settings, photo_id, is_hidden=is_hidden) for photo_id in row["photo_ids"]],
        contact=row["seller"] if row["status"] == ProductStatus.ACTIVE else None,
    )
    return build_product(ProductDetail, settings, row)
