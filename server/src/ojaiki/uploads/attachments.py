"""Reference counting: a record attaches the uploads that it names, and releases them when it stops naming them."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError
from ojaiki.core.statements import lock_rows
from ojaiki.core.task_queue import enqueue_task
from ojaiki.uploads.models import Upload, UploadPurpose
from ojaiki.uploads.tasks import delete_expired_uploads

UPLOAD_LOCKS = lock_rows(
    select(Upload).where(Upload.id == any_(bindparam("upload_ids", type_=ARRAY(Uuid)))).order_by(Upload.id)
)


async def lock_uploads(db_session: DatabaseSession, upload_ids: Collection[UUID]) -> dict[UUID, Upload]:
    return {upload.id: upload for upload in await db_session.scalars(UPLOAD_LOCKS, {"upload_ids": list(upload_ids)})}


def change_reference_count(db_session: DatabaseSession, upload: Upload, difference: int) -> None:
    upload.reference_count += difference
    upload.expires_at = None if upload.reference_count else get_current_time()
    if upload.expires_at:
        enqueue_task(db_session, delete_expired_uploads)


async def attach_uploads(
    db_session: DatabaseSession,
    *,
    owner_id: UUID,
    purpose: UploadPurpose,
    upload_ids: Sequence[UUID],
    field_name: str,
    previous_ids: Collection[UUID] = (),
) -> list[Upload]:
    """Attach `upload_ids` to a record that named `previous_ids`, and return the uploads in the given order.

    Each upload must belong to `owner_id` and have `purpose`. `field_name` is the camelCase field of the error.
    """
    if len(set(upload_ids)) < len(upload_ids):
        raise InvalidFieldError(field_name, "duplicate_upload", f"{field_name} names an upload twice")
    uploads = await lock_uploads(db_session, [*upload_ids, *previous_ids])
    for upload_id in upload_ids:
        upload = uploads.get(upload_id)
        if (
            upload is None
            or (upload.owner_id, upload.purpose) != (owner_id, purpose)
            or (upload.expires_at is not None and upload.expires_at <= get_current_time())
        ):
            message = f"upload_id={upload_id} is not an unexpired {purpose} upload of owner_id={owner_id}"
            raise InvalidFieldError(field_name, "upload_not_found", message)
        if upload.is_withheld and upload_id not in previous_ids:
            raise InvalidFieldError(field_name, "upload_not_found", f"upload_id={upload_id} is withheld")
    for upload in uploads.values():
        change_reference_count(db_session, upload, (upload.id in upload_ids) - (upload.id in previous_ids))
    return [uploads[upload_id] for upload_id in upload_ids]


async def retain_uploads(db_session: DatabaseSession, *, upload_ids: Collection[UUID]) -> None:
    """Add a reference to uploads that another record already names, with no ownership check."""
    for upload in (await lock_uploads(db_session, upload_ids)).values():
        change_reference_count(db_session, upload, 1)


async def withhold_uploads(db_session: DatabaseSession, *, upload_ids: Collection[UUID]) -> None:
    """Make the public URLs of `upload_ids` answer 404, whichever records name them."""
    for upload in (await lock_uploads(db_session, upload_ids)).values():
        upload.is_withheld = True


async def release_uploads(db_session: DatabaseSession, *, upload_ids: Iterable[UUID]) -> None:
    """Remove one reference for each occurrence in `upload_ids`. Unreferenced files are deleted after the commit."""
    release_counts = Counter(upload_ids)
    for upload in (await lock_uploads(db_session, release_counts)).values():
        change_reference_count(db_session, upload, -release_counts[upload.id])
