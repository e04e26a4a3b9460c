from datetime import date, timedelta

import pytest

from ojaiki.core.clock import get_current_time, get_lagos_date
from ojaiki.jobs.models import JobStatus
from tests.factories.jobs import GIG_FIELDS, build_job_body, create_application, create_job
from tests.factories.users import add_idempotency_key, create_block


async def post_job(client, headers, **fields):
    return await client.post("/jobs", json=build_job_body(**fields), headers=add_idempotency_key(headers))


async def test_posted_job_is_searchable(client, poster_headers, search_titles):
    await post_job(client, poster_headers, title="Ọ̀gá Cashier")

    assert await search_titles(query="oga") == ["Ọ̀gá Cashier"]


async def test_posting_requires_membership(client, seeker_headers):
    assert (await post_job(client, seeker_headers)).json()["code"] == "membership_required"


async def test_repeated_request_posts_one_job(client, poster_headers, search_titles):
    headers = add_idempotency_key(poster_headers)

    responses = [await client.post("/jobs", json=build_job_body(title="Cashier"), headers=headers) for _ in range(2)]

    assert responses[0].json()["id"] == responses[1].json()["id"]
    assert await search_titles() == ["Cashier"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"salary_min_kobo": 200, "salary_max_kobo": 100}, {"salaryMaxKobo": "salary_range_reversed"}),
        ({"budget_kobo": 100}, {"budgetKobo": "invalid"}),
        ({"type": "project"}, {"type": "invalid"}),
        ({"state": None, "city": None}, {"state": "required"}),
        ({"deadline": date.min}, {"deadline": "deadline_passed"}),
        ({"deadline": date.max}, {"deadline": "deadline_too_far"}),
        (GIG_FIELDS | {"budget_kobo": None}, {"budgetKobo": "required"}),
        (GIG_FIELDS | {"skills": []}, {"skills": "required"}),
        (GIG_FIELDS | {"salary_min_kobo": 100}, {"salaryMinKobo": "invalid"}),
    ],
)
async def test_posting_refuses_inconsistent_fields(client, poster_headers, fields, expected_errors):
    assert (await post_job(client, poster_headers, **fields)).json()["fieldErrors"] == expected_errors


async def test_remote_type_implies_remote(client, poster_headers):
    assert (await post_job(client, poster_headers, type="remote", state=None, city=None)).json()["isRemote"] is True


async def test_edit_that_asks_for_a_fee_is_flagged(client, job, poster_headers):
    body = build_job_body(description="Pay a registration fee of N5,000 before your interview.")

    response = await client.put(f"/jobs/{job.id}", json=body, headers=poster_headers)

    assert response.json()["isScamFlagged"] is True


async def test_edit_replaces_search_words(client, job, poster_headers, search_titles):
    await client.put(f"/jobs/{job.id}", json=build_job_body(title="Cashier"), headers=poster_headers)

    assert await search_titles(query="cashier") == ["Cashier"]
    assert await search_titles(query="assistant") == []


async def test_edit_keeps_job_hidden(client, db_session, poster, poster_headers, search_titles):
    job = await create_job(db_session, poster, hidden_at=get_current_time())

    await client.put(f"/jobs/{job.id}", json=build_job_body(), headers=poster_headers)

    assert await search_titles() == []


async def test_another_user_cannot_edit_or_close(client, job, seeker_headers):
    assert (await client.put(f"/jobs/{job.id}", json=build_job_body(), headers=seeker_headers)).status_code == 404
    assert (await client.post(f"/jobs/{job.id}/close", headers=seeker_headers)).status_code == 404


async def test_closed_job_stays_readable(client, job, poster_headers, seeker_headers):
    await client.post(f"/jobs/{job.id}/close", headers=poster_headers)

    assert (await client.get(f"/jobs/{job.id}", headers=seeker_headers)).json()["isOpen"] is False


async def test_closed_job_cannot_be_edited(client, db_session, poster, poster_headers):
    job = await create_job(db_session, poster, status=JobStatus.CLOSED)
    body = build_job_body(deadline=get_lagos_date() + timedelta(days=30))

    assert (await client.put(f"/jobs/{job.id}", json=body, headers=poster_headers)).json()["code"] == "job_closed"


async def test_my_posts_counts_visible_and_unviewed_applicants(client, db_session, job, poster, poster_headers, seeker):
    viewed_application = await create_application(db_session, job)
    await create_application(db_session, job)
    await create_application(db_session, job, seeker)
    await create_block(db_session, blocker=poster, blocked=seeker)
    await client.put(f"/applications/{viewed_application.id}/viewed", headers=poster_headers)

    [post] = (await client.get("/jobs/mine", headers=poster_headers)).json()["items"]

    assert (post["applicantCount"], post["newApplicantCount"]) == (2, 1)
