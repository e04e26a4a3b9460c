from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.service_profiles.models import ServiceProfile
from ojaiki.service_profiles.schemas import ServiceProfileFields
from ojaiki.uploads.attachments import release_uploads

USER_TABLES = {"service_profiles"}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    statement = delete(ServiceProfile).filter_by(user_id=user_id).returning(ServiceProfile.photo_ids)
    await release_uploads(db_session, upload_ids=chain.from_iterable(await db_session.scalars(statement)))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    column_names = ("id", "created_at", "kind", "is_paused", "verification_status", *ServiceProfileFields.model_fields)
    statement = select(*(getattr(ServiceProfile, name) for name in column_names)).filter_by(user_id=user_id)
    return {"service_profiles": [row._asdict() for row in await db_session.execute(statement)]}
