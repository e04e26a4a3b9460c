import asyncio
from datetime import datetime, time, timedelta

import pytest
import time_machine

from ojaiki.core.clock import LAGOS_TIMEZONE, get_current_time
from tests.factories.jobs import create_application
from tests.factories.notifications import list_notifications
from tests.factories.uploads import create_upload
from tests.factories.users import add_idempotency_key, create_block


@pytest.fixture
async def body(db_session, seeker):
    cv = await create_upload(db_session, seeker, "cv")
    return {"coverLetter": "I would like this job.", "cvId": str(cv.id)}


async def post_application(client, job, body, headers):
    return await client.post(f"/jobs/{job.id}/applications", json=body, headers=add_idempotency_key(headers))


async def put_decision(client, application, status, headers):
    return await client.put(f"/applications/{application.id}/status", json={"status": status}, headers=headers)


async def test_application_is_listed_as_pending(client, job, body, seeker_headers):
    await post_application(client, job, body, seeker_headers)

    [application] = (await client.get("/applications", headers=seeker_headers)).json()["items"]
    assert (application["jobTitle"], application["status"], application["viewedAt"]) == (job.title, "pending", None)


async def test_concurrent_applications_by_one_user_create_one(client, job, body, seeker_headers):
    responses = await asyncio.gather(*(post_application(client, job, body, seeker_headers) for _ in range(3)))

    assert sorted(response.json().get("code", "") for response in responses) == ["", *["already_applied"] * 2]


async def test_repeated_request_returns_application_after_job_closes(client, job, body, seeker_headers, poster_headers):
    headers = add_idempotency_key(seeker_headers)
    first_response = await client.post(f"/jobs/{job.id}/applications", json=body, headers=headers)
    await client.post(f"/jobs/{job.id}/close", headers=poster_headers)

    second_response = await client.post(f"/jobs/{job.id}/applications", json=body, headers=headers)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_poster_cannot_apply_to_own_job(client, job, body, poster_headers):
    assert (await post_application(client, job, body, poster_headers)).json()["code"] == "own_job"


@pytest.mark.parametrize(("seconds_after_midnight", "expected_status_code"), [(-1, 201), (0, 409)])
async def test_deadline_ends_at_midnight_in_lagos(
    client, job, body, seeker_headers, db_session, seeker, seconds_after_midnight, expected_status_code
):
    midnight = datetime.combine(job.deadline + timedelta(days=1), time(), LAGOS_TIMEZONE)
    cv = await create_upload(db_session, seeker, "cv", is_attached=True)

    with time_machine.travel((midnight + timedelta(seconds=seconds_after_midnight)).timestamp(), tick=False):
        response = await post_application(client, job, body | {"cvId": str(cv.id)}, seeker_headers)

    assert response.status_code == expected_status_code


async def test_cover_letter_is_limited_to_3000_characters(client, job, body, seeker_headers):
    long_response = await post_application(client, job, body | {"coverLetter": "ọ" * 3001}, seeker_headers)
    full_response = await post_application(client, job, body | {"coverLetter": "ọ" * 3000}, seeker_headers)

    assert long_response.json()["fieldErrors"] == {"coverLetter": "too_long"}
    assert full_response.status_code == 201


async def test_blocked_user_cannot_apply(client, db_session, job, body, poster, seeker, seeker_headers):
    await create_block(db_session, blocker=poster, blocked=seeker)

    assert (await post_application(client, job, body, seeker_headers)).status_code == 404


async def test_block_hides_application_from_both(
    client, db_session, job, poster, poster_headers, seeker, seeker_headers
):
    await create_application(db_session, job, seeker)
    await create_block(db_session, blocker=poster, blocked=seeker)

    assert (await client.get(f"/jobs/{job.id}/applications", headers=poster_headers)).json()["items"] == []
    assert (await client.get("/applications", headers=seeker_headers)).json()["items"] == []


async def test_new_applicants_are_grouped_in_one_notification(db_session, job, poster):
    await create_application(db_session, job)
    await create_application(db_session, job)

    assert [notification.title for notification in await list_notifications(db_session, poster)] == ["2 new applicants"]


async def test_repeated_decision_notifies_applicant_once(client, db_session, job, poster_headers, seeker):
    application = await create_application(db_session, job, seeker)

    await put_decision(client, application, "accepted", poster_headers)
    await put_decision(client, application, "accepted", poster_headers)

    assert [notification.kind for notification in await list_notifications(db_session, seeker)] == [
        "application_update"
    ]


async def test_applicant_cannot_decide(client, db_session, job, seeker, seeker_headers):
    application = await create_application(db_session, job, seeker)

    assert (await put_decision(client, application, "accepted", seeker_headers)).status_code == 404


async def test_applicant_sees_viewed_and_job_closed(client, db_session, job, poster_headers, seeker, seeker_headers):
    application = await create_application(db_session, job, seeker)
    await client.put(f"/applications/{application.id}/viewed", headers=poster_headers)
    await client.post(f"/jobs/{job.id}/close", headers=poster_headers)

    [item] = (await client.get("/applications", headers=seeker_headers)).json()["items"]

    assert (item["status"], item["viewedAt"] is not None, item["isJobOpen"]) == ("pending", True, False)


async def test_applicants_are_filtered_by_status(client, db_session, job, poster_headers):
    accepted_application = await create_application(db_session, job)
    await create_application(db_session, job)
    await put_decision(client, accepted_application, "accepted", poster_headers)

    response = await client.get(f"/jobs/{job.id}/applications?status=accepted", headers=poster_headers)

    assert [item["id"] for item in response.json()["items"]] == [str(accepted_application.id)]


async def test_poster_gets_applicants_number_but_not_login_email(client, db_session, job, poster_headers, seeker):
    application = await create_application(db_session, job, seeker, phone_number="+2348030000002")

    response = await client.get(f"/applications/{application.id}", headers=poster_headers)

    assert response.json()["contact"]["phoneNumber"] == "+2348030000002"
    assert seeker.email not in response.text


@pytest.mark.parametrize(("status", "has_contact"), [(None, False), ("rejected", False), ("accepted", True)])
async def test_applicant_gets_posters_number_only_on_acceptance(
    client, db_session, job, poster, poster_headers, seeker, seeker_headers, status, has_contact
):
    application = await create_application(db_session, job, seeker)
    if status:
        await put_decision(client, application, status, poster_headers)

    response = await client.get(f"/applications/{application.id}", headers=seeker_headers)

    assert (poster.phone_number in response.text) is has_contact


async def test_hidden_job_gives_an_accepted_applicant_no_contact(
    client, db_session, job, seeker, seeker_headers, poster_headers
):
    application = await create_application(db_session, job, seeker)
    job.hidden_at = get_current_time()
    await db_session.commit()

    await put_decision(client, application, "accepted", poster_headers)

    assert (await client.get(f"/applications/{application.id}", headers=seeker_headers)).json()["contact"] is None
