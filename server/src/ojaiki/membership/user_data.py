from typing import Any
from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.membership.models import Purchase
from ojaiki.membership.schemas import PurchaseRecord

USER_TABLES = {Purchase.__tablename__}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Keep the purchases: they are financial records, and they identify a later claim as a restore."""


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    purchases = await db_session.scalars(select(Purchase).filter_by(user_id=user_id).order_by(Purchase.created_at))
    return {"purchases": [PurchaseRecord.model_validate(purchase) for purchase in purchases]}
