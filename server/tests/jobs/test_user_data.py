from pydantic_core import to_jsonable_python

from ojaiki.jobs.user_data import delete_user_data, export_user_data
from tests.factories.jobs import create_alert, create_application, create_job
from tests.factories.uploads import store_upload


async def create_history(db_session, user):
    await create_job(db_session, user)
    await create_application(db_session, await create_job(db_session), user, should_save_cv=True)
    await create_alert(db_session, user, query="driver")


async def test_export_has_each_kind_of_row(db_session, poster):
    await create_history(db_session, poster)

    export = to_jsonable_python(await export_user_data(db_session, user_id=poster.id))

    assert {name: len(rows) for name, rows in export.items()} == dict.fromkeys(
        ["jobs", "applications", "saved_cvs", "job_alerts"], 1
    )


async def test_deletion_leaves_nothing_to_export(db_session, context, poster):
    await create_history(db_session, poster)

    await delete_user_data(db_session, context, user_id=poster.id)

    assert not any((await export_user_data(db_session, user_id=poster.id)).values())


async def test_deleting_poster_erases_cvs_sent_only_to_them(
    db_session, context, job, poster, seeker, run_queued_tasks, list_stored_files
):
    await create_application(db_session, job, seeker, await store_upload(db_session, context, seeker, "cv"))

    await delete_user_data(db_session, context, user_id=poster.id)
    await db_session.commit()
    await run_queued_tasks()

    assert not list_stored_files()
