from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.task_queue import enqueue_task
from ojaiki.integrations.context import AppContext
from ojaiki.uploads.models import Upload, UploadPurpose
from ojaiki.uploads.tasks import delete_expired_uploads

USER_TABLES = {"uploads"}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Expire every file except attached proofs, which their submissions release when they are decided."""
    await db_session.execute(
        update(Upload)
        .where(Upload.owner_id == user_id, (Upload.purpose != UploadPurpose.PROOF) | (Upload.reference_count == 0))
        .values(reference_count=0, expires_at=get_current_time())
    )
    enqueue_task(db_session, delete_expired_uploads)


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    statement = select(Upload.id, Upload.purpose, Upload.file_name, Upload.size_bytes, Upload.created_at)
    rows = await db_session.execute(statement.where(Upload.owner_id == user_id).order_by(Upload.created_at))
    return {"files": [dict(row) for row in rows.mappings()]}
