from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time
from ojaiki.core.errors import InvalidFieldError
from ojaiki.uploads.attachments import attach_uploads, release_uploads
from ojaiki.uploads.models import UploadPurpose
from ojaiki.uploads.tasks import delete_expired_uploads
from tests.factories.uploads import create_upload, store_upload
from tests.factories.users import create_user


@pytest.fixture
async def owner(db_session):
    return await create_user(db_session)


@pytest.fixture
async def cv(db_session, context, owner):
    return await store_upload(db_session, context, owner, "cv")


@pytest.fixture
def attach_cvs(db_session, owner):
    async def attach_cvs(*uploads, previous_ids=()):
        await attach_uploads(
            db_session,
            owner_id=owner.id,
            purpose=UploadPurpose.CV,
            upload_ids=[upload.id for upload in uploads],
            field_name="cvId",
            previous_ids=previous_ids,
        )
        await db_session.commit()

    return attach_cvs


async def run_expiry_task(context, *, elapsed_time):
    with time_machine.travel(get_current_time() + elapsed_time):
        await delete_expired_uploads(context)


async def test_attach_refuses_another_users_upload(db_session, attach_cvs):
    upload = await create_upload(db_session, await create_user(db_session), "cv")

    with pytest.raises(InvalidFieldError, match="is not an unexpired cv upload"):
        await attach_cvs(upload)


async def test_attach_refuses_another_purpose(db_session, owner, attach_cvs):
    upload = await create_upload(db_session, owner, "verification")

    with pytest.raises(InvalidFieldError, match="is not an unexpired cv upload"):
        await attach_cvs(upload)


async def test_attach_refuses_expired_upload(db_session, owner, attach_cvs):
    upload = await create_upload(db_session, owner, "cv", expires_at=get_current_time())

    with pytest.raises(InvalidFieldError, match="is not an unexpired cv upload"):
        await attach_cvs(upload)


async def test_attach_refuses_repeated_upload(cv, attach_cvs):
    with pytest.raises(InvalidFieldError, match="twice"):
        await attach_cvs(cv, cv)


@pytest.mark.usefixtures("cv")
@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 1), (7, 0)])
async def test_unattached_upload_lasts_seven_days(context, list_stored_files, age_days, expected_file_count):
    await run_expiry_task(context, elapsed_time=timedelta(days=age_days))

    assert len(list_stored_files()) == expected_file_count


async def test_attached_upload_does_not_expire(context, cv, attach_cvs, list_stored_files):
    await attach_cvs(cv)

    await run_expiry_task(context, elapsed_time=timedelta(days=365))

    assert len(list_stored_files()) == 1


@pytest.mark.parametrize(("release_count", "expected_file_count"), [(1, 1), (2, 0)])
async def test_file_is_deleted_with_its_last_reference(
    db_session, cv, attach_cvs, run_queued_tasks, list_stored_files, release_count, expected_file_count
):
    await attach_cvs(cv)
    await attach_cvs(cv)

    await release_uploads(db_session, upload_ids=[cv.id] * release_count)
    await db_session.commit()
    await run_queued_tasks()

    assert len(list_stored_files()) == expected_file_count


async def test_edit_deletes_only_the_dropped_upload(
    db_session, context, owner, cv, attach_cvs, run_queued_tasks, list_stored_files
):
    dropped_cv = await store_upload(db_session, context, owner, "cv")
    await attach_cvs(cv, dropped_cv)

    await attach_cvs(cv, previous_ids=[cv.id, dropped_cv.id])
    await run_queued_tasks()

    assert [path.name for path in list_stored_files()] == [str(cv.id)]


async def test_rolled_back_release_keeps_the_file(db_session, context, cv, attach_cvs, list_stored_files):
    await attach_cvs(cv)

    await release_uploads(db_session, upload_ids=[cv.id])
    await db_session.rollback()
    await delete_expired_uploads(context)

    assert len(list_stored_files()) == 1
