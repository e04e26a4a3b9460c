from uuid import UUID

from sqlalchemy import bindparam, delete, select

from ojaiki.core.database import DatabaseSession
from ojaiki.jobs.models import SavedCv
from ojaiki.uploads.attachments import attach_uploads, release_uploads
from ojaiki.uploads.models import Upload, UploadPurpose
from ojaiki.users.service import lock_live_user

SAVED_CV = select(Upload).join(SavedCv).where(SavedCv.user_id == bindparam("user_id"))


async def get_saved_cv(db_session: DatabaseSession, *, user_id: UUID) -> Upload | None:
    return await db_session.scalar(SAVED_CV, {"user_id": user_id})


async def attach_cv(db_session: DatabaseSession, *, owner_id: UUID, cv_id: UUID) -> None:
    await attach_uploads(db_session, owner_id=owner_id, purpose=UploadPurpose.CV, upload_ids=[cv_id], field_name="cvId")


async def delete_saved_cv(db_session: DatabaseSession, *, user_id: UUID) -> None:
    """Remove the CV from the profile. Each application that used it keeps its own reference to the file."""
    cv_ids = await db_session.scalars(delete(SavedCv).filter_by(user_id=user_id).returning(SavedCv.cv_id))
    await release_uploads(db_session, upload_ids=cv_ids)


async def save_cv(db_session: DatabaseSession, *, user_id: UUID, cv_id: UUID) -> None:
    await lock_live_user(db_session, user_id=user_id)
    await attach_cv(db_session, owner_id=user_id, cv_id=cv_id)
    await delete_saved_cv(db_session, user_id=user_id)
    db_session.add(SavedCv(user_id=user_id, cv_id=cv_id))
