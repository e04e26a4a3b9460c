import pytest

from ojaiki.users.models import UserStatus
from tests.factories.jobs import create_application, create_job
from tests.factories.uploads import build_pdf_bytes, create_upload, store_upload
from tests.factories.users import add_idempotency_key, create_block, create_member, create_user, sign_in


@pytest.fixture
async def cv(db_session, context, seeker):
    return await store_upload(db_session, context, seeker, "cv")


@pytest.fixture
async def application(db_session, job, seeker, cv):
    return await create_application(db_session, job, seeker, cv)


async def download_cv(client, link_path, headers):
    link = (await client.get(link_path, headers=headers)).json()
    return (await client.get(link["url"])).content


async def test_applicant_and_poster_read_the_cv(client, application, seeker_headers, poster_headers):
    for headers in (seeker_headers, poster_headers):
        assert await download_cv(client, f"/applications/{application.id}/cv-link", headers) == build_pdf_bytes()


async def test_no_other_user_reads_the_cv(client, db_session, job, application, seeker, cv):
    other_applicant, other_poster = await create_user(db_session), await create_member(db_session)
    await create_application(db_session, job, other_applicant)
    await create_application(db_session, await create_job(db_session, other_poster), seeker)
    other_users = [other_applicant, other_poster, await create_user(db_session, is_staff=True)]
    paths = [
        f"/applications/{application.id}/cv-link",
        f"/applications/{application.id}",
        f"/jobs/{job.id}/applications",
    ]

    status_codes = {
        (await client.get(path, headers=await sign_in(db_session, user))).status_code
        for user in other_users
        for path in paths
    }

    assert status_codes == {404}


async def test_cv_link_requires_sign_in(client, application):
    assert (await client.get(f"/applications/{application.id}/cv-link")).status_code == 401


async def test_blocked_poster_cannot_read_the_cv(client, db_session, application, seeker, poster, poster_headers):
    await create_block(db_session, blocker=seeker, blocked=poster)

    assert (await client.get(f"/applications/{application.id}/cv-link", headers=poster_headers)).status_code == 404


async def test_suspended_poster_cannot_read_the_cv(client, db_session, application, poster, poster_headers):
    poster.status = UserStatus.SUSPENDED
    await db_session.commit()

    assert (await client.get(f"/applications/{application.id}/cv-link", headers=poster_headers)).status_code == 404


async def test_another_users_cv_cannot_be_attached(client, db_session, job, cv):
    headers = add_idempotency_key(await sign_in(db_session, await create_user(db_session)))
    body = {"coverLetter": "I would like this job.", "cvId": str(cv.id)}

    application_response = await client.post(f"/jobs/{job.id}/applications", json=body, headers=headers)
    profile_response = await client.put("/saved-cv", json=body, headers=headers)

    assert application_response.json()["fieldErrors"] == {"cvId": "upload_not_found"}
    assert profile_response.json()["fieldErrors"] == {"cvId": "upload_not_found"}


async def test_applying_can_save_the_cv_to_the_profile(client, db_session, job, seeker, seeker_headers, cv):
    await create_application(db_session, job, seeker, cv, should_save_cv=True)

    assert await download_cv(client, "/saved-cv/link", seeker_headers) == build_pdf_bytes()


async def test_application_keeps_its_cv_when_saved_cv_is_replaced(
    client, db_session, job, seeker, seeker_headers, poster_headers, cv, run_queued_tasks
):
    application = await create_application(db_session, job, seeker, cv, should_save_cv=True)
    new_cv = await create_upload(db_session, seeker, "cv")

    await client.put("/saved-cv", json={"cvId": str(new_cv.id)}, headers=seeker_headers)
    await run_queued_tasks()

    assert await download_cv(client, f"/applications/{application.id}/cv-link", poster_headers) == build_pdf_bytes()


async def test_saving_the_same_cv_twice_keeps_it(client, seeker_headers, cv, run_queued_tasks):
    for _ in range(2):
        await client.put("/saved-cv", json={"cvId": str(cv.id)}, headers=seeker_headers)
    await run_queued_tasks()

    assert await download_cv(client, "/saved-cv/link", seeker_headers) == build_pdf_bytes()


async def test_deleting_saved_cv_erases_its_file(client, seeker_headers, cv, run_queued_tasks, list_stored_files):
    await client.put("/saved-cv", json={"cvId": str(cv.id)}, headers=seeker_headers)

    await client.delete("/saved-cv", headers=seeker_headers)
    await run_queued_tasks()

    assert (await client.get("/saved-cv", headers=seeker_headers)).json() == {"cv": None}
    assert not list_stored_files()
