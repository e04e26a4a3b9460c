from datetime import timedelta

from sqlalchemy import delete, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.task_queue import register_task
from ojaiki.integrations.context import AppContext
from ojaiki.uploads.models import Upload
from ojaiki.uploads.service import build_storage_key

BATCH_SIZE = 100


@register_task(schedule=timedelta(hours=1))
async def delete_expired_uploads(context: AppContext) -> None:
    """Delete the files before their rows, so that an interrupted run is repeated."""
    statement = select(Upload.id, Upload.purpose).where(Upload.expires_at <= get_current_time()).limit(BATCH_SIZE)
    async with context.open_session() as db_session:
        while uploads := (await db_session.execute(statement)).all():
            await db_session.commit()
            for upload_id, purpose in uploads:
                for is_thumbnail in (False, True):
                    key = build_storage_key(upload_id, is_public=purpose.is_public, is_thumbnail=is_thumbnail)
                    await context.integrations.file_storage.delete_file(key)
            await db_session.execute(delete(Upload).where(Upload.id.in_([upload.id for upload in uploads])))
            await db_session.commit()
