from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.scam_detection import detect_scam_request
from ojaiki.core.search import index_record
from ojaiki.marketplace.models import Product, ProductStatus, SavedProduct
from ojaiki.marketplace.queries import IS_OWN_PRODUCT, IS_PRODUCT_VISIBLE
from ojaiki.marketplace.schemas import ProductFields
from ojaiki.reference_data.locations import list_location_keywords
from ojaiki.reference_data.marketplace import PRODUCT_CATEGORY_LABELS
from ojaiki.uploads.attachments import attach_uploads, release_uploads
from ojaiki.uploads.models import UploadPurpose
from ojaiki.users.models import User
from ojaiki.users.service import lock_live_user, require_contact_method


async def write_fields(db_session: DatabaseSession, product: Product, fields: ProductFields) -> None:
    await attach_uploads(
        db_session,
        owner_id=product.seller_id,
        purpose=UploadPurpose.PRODUCT_PHOTO,
        upload_ids=fields.photo_ids,
        previous_ids=product.photo_ids,
        field_name="photoIds",
    )
    for field_name, value in fields:
        setattr(product, field_name, value)
    product.is_scam_flagged = detect_scam_request(fields.title, fields.description)
    db_session.add(product)
    keywords = [
        PRODUCT_CATEGORY_LABELS[fields.category],
        fields.condition,
        *list_location_keywords(fields.state, fields.city),
    ]
    await index_record(db_session, product, title=fields.title, keywords=keywords, body=fields.description)


async def create_product(
    db_session: DatabaseSession, *, product_id: UUID, seller: User, fields: ProductFields
) -> Product:
    require_contact_method(await lock_live_user(db_session, user_id=seller.id))
    product = Product(id=product_id, seller_id=seller.id, photo_ids=[])
    await write_fields(db_session, product, fields)
    return product


async def lock_own_product(db_session: DatabaseSession, *, seller_id: UUID, product_id: UUID) -> Product:
    statement = (
        select(Product)
        .where(Product.id == product_id, IS_OWN_PRODUCT)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    product = await db_session.scalar(statement, {"viewer_id": seller_id})
    if product is None:
        raise NotFoundError("product", product_id)
    return product


async def update_product(
    db_session: DatabaseSession, *, seller_id: UUID, product_id: UUID, fields: ProductFields
) -> None:
    product = await lock_own_product(db_session, seller_id=seller_id, product_id=product_id)
    await write_fields(db_session, product, fields)


async def set_product_status(
    db_session: DatabaseSession, *, seller_id: UUID, product_id: UUID, status: ProductStatus
) -> None:
    product = await lock_own_product(db_session, seller_id=seller_id, product_id=product_id)
    product.status = status


async def delete_product(db_session: DatabaseSession, *, seller_id: UUID, product_id: UUID) -> None:
    product = await lock_own_product(db_session, seller_id=seller_id, product_id=product_id)
    await release_uploads(db_session, upload_ids=product.photo_ids)
    product.photo_ids = []
    product.status = ProductStatus.REMOVED
    await db_session.execute(delete(SavedProduct).filter_by(product_id=product_id))


async def save_product(db_session: DatabaseSession, *, user_id: UUID, product_id: UUID) -> None:
    statement = select(Product.id).where(Product.id == product_id, IS_PRODUCT_VISIBLE)
    if await db_session.scalar(statement, {"viewer_id": user_id}) is None:
        raise NotFoundError("product", product_id)
    await db_session.execute(
        insert(SavedProduct).values(user_id=user_id, product_id=product_id).on_conflict_do_nothing()
    )


async def unsave_product(db_session: DatabaseSession, *, user_id: UUID, product_id: UUID) -> None:
    await db_session.execute(delete(SavedProduct).filter_by(user_id=user_id, product_id=product_id))
