from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.marketplace.models import Product, SavedProduct
from ojaiki.marketplace.schemas import ProductFields
from ojaiki.uploads.attachments import release_uploads

USER_TABLES = {"products", "saved_products"}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    await db_session.execute(delete(SavedProduct).filter_by(user_id=user_id))
    photo_id_lists = await db_session.scalars(delete(Product).filter_by(seller_id=user_id).returning(Product.photo_ids))
    await release_uploads(db_session, upload_ids=chain.from_iterable(photo_id_lists))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    columns = [getattr(Product, name) for name in ("id", "created_at", "status", *ProductFields.model_fields)]
    products = await db_session.execute(select(*columns).filter_by(seller_id=user_id).order_by(Product.created_at))
    saved_products = await db_session.execute(
        select(SavedProduct.product_id, SavedProduct.created_at).filter_by(user_id=user_id)
    )
    return {
        "products": [row._asdict() for row in products],
        "saved_products": [row._asdict() for row in saved_products],
    }
