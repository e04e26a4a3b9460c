"""The read side of the marketplace. Each list is one statement, thumbnails and saved marks included."""

from functools import partial
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, bindparam, exists, or_, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.core.search import SearchPage, fetch_search_page
from ojaiki.core.settings import Settings
from ojaiki.marketplace.models import IS_PRODUCT_LISTED, IS_PRODUCT_READABLE, Product, ProductStatus, SavedProduct
from ojaiki.marketplace.schemas import OwnProduct, ProductDetail, ProductFilters, ProductOrder, ProductSummary
from ojaiki.uploads.urls import build_public_photo, build_thumbnail_url
from ojaiki.users.models import User
from ojaiki.users.schemas import ContactDetails
from ojaiki.users.visibility import build_visibility_filter

SummaryT = TypeVar("SummaryT", bound=ProductSummary)

# These statements are built once, because building them for each request costs more than running them.
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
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
FEED_STATEMENT = SUMMARY_STATEMENT.where(IS_PRODUCT_LISTED, IS_SELLER_VISIBLE)
OWNER_STATEMENT = SUMMARY_STATEMENT.add_columns(Product.hidden_at, Product.hidden_reason)

NEWEST_KEY = (Product.created_at, Product.id)
PRICE_KEY = (Product.price_kobo, Product.id)
SORT_KEYS = {
    ProductOrder.NEWEST: NEWEST_KEY,
    ProductOrder.LOWEST_PRICE: PRICE_KEY,
    ProductOrder.HIGHEST_PRICE: PRICE_KEY,
}


def build_product(schema: type[SummaryT], settings: Settings, row: Row[*tuple[Any, ...]], **fields: Any) -> SummaryT:
    return schema(**row._asdict(), thumbnail_url=build_thumbnail_url(settings, row.cover_id), **fields)


def build_filter_conditions(filters: ProductFilters) -> list[ColumnElement[bool]]:
    equalities = [
        (Product.category, filters.category),
        (Product.condition, filters.condition),
        (Product.state, filters.state),
        (Product.city, filters.city),
        (Product.seller_id, filters.owner_id),
    ]
    conditions = [column == value for column, value in equalities if value is not None]
    if filters.min_price_kobo is not None:
        conditions.append(Product.price_kobo >= filters.min_price_kobo)
    if filters.max_price_kobo is not None:
        conditions.append(Product.price_kobo <= filters.max_price_kobo)
    return conditions


async def list_products(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, filters: ProductFilters, page: PageRequest
) -> SearchPage[ProductSummary]:
    return await fetch_search_page(
        db_session,
        FEED_STATEMENT.where(*build_filter_conditions(filters)).params(viewer_id=viewer_id),
        model=Product,
        query=filters.query,
        page=page,
        order_by=SORT_KEYS[filters.order] if filters.order else None,
        descending=filters.order != ProductOrder.LOWEST_PRICE,
        build_item=partial(build_product, ProductSummary, settings),
    )


async def list_own_products(
    db_session: DatabaseSession, settings: Settings, *, seller_id: UUID, page: PageRequest
) -> Page[OwnProduct]:
    statement = OWNER_STATEMENT.where(IS_OWN_PRODUCT).params(viewer_id=seller_id)
    build_item = partial(build_product, OwnProduct, settings)
    return await fetch_page(db_session, statement, page=page, order_by=NEWEST_KEY, build_item=build_item)


async def list_saved_products(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, page: PageRequest
) -> Page[ProductSummary]:
    statement = (
        SUMMARY_STATEMENT.join(SavedProduct, SavedProduct.product_id == Product.id)
        .where(SavedProduct.user_id == VIEWER_ID, IS_PRODUCT_VISIBLE)
        .params(viewer_id=viewer_id)
    )
    return await fetch_page(
        db_session,
        statement,
        page=page,
        order_by=[SavedProduct.created_at, SavedProduct.product_id],
        build_item=partial(build_product, ProductSummary, settings),
    )


async def get_product(
    db_session: DatabaseSession, settings: Settings, *, viewer_id: UUID, product_id: UUID
) -> ProductDetail:
    statement = (
        OWNER_STATEMENT.add_columns(Product.description, Product.category, Product.photo_ids, User)
        .join(User, User.id == Product.seller_id)
        .where(Product.id == product_id, IS_PRODUCT_VISIBLE)
    )
    row = (await db_session.execute(statement, {"viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise NotFoundError("product", product_id)
    return build_product(
        ProductDetail,
        settings,
        row,
        photos=[build_public_photo(settings, photo_id) for photo_id in row.photo_ids],
        seller=row.User,
        contact=ContactDetails.model_validate(row.User) if row.status == ProductStatus.ACTIVE else None,
    )
