from datetime import timedelta

import pytest
import time_machine

from ojaiki.core.clock import get_current_time, get_lagos_date
from ojaiki.jobs.models import JobStatus
from ojaiki.users.models import UserStatus
from tests.factories.jobs import GIG_FIELDS, create_job
from tests.factories.users import create_block, create_member


async def test_feed_lists_newest_job_first(db_session, search_titles):
    await create_job(db_session, title="Cashier")
    await create_job(db_session, title="Driver")

    assert await search_titles() == ["Driver", "Cashier"]


async def test_remote_type_filter_matches_every_remote_job(db_session, search_titles):
    await create_job(db_session, title="On site")
    await create_job(db_session, title="Remote type", type="remote", state=None, city=None)
    await create_job(db_session, title="Full-time", is_remote=True)
    await create_job(db_session, title="Gig", is_remote=True, **GIG_FIELDS)

    assert await search_titles(type="remote") == ["Gig", "Full-time", "Remote type"]


@pytest.mark.parametrize(
    ("pay_fields", "monthly_kobo"),
    [
        ({"salary_min_kobo": 100_000, "salary_max_kobo": 300_000}, 300_000),
        ({"salary_min_kobo": 100_000}, 100_000),
        ({"salary_max_kobo": 1_200_000, "salary_period": "year"}, 100_000),
        ({"salary_max_kobo": 30_000, "salary_period": "week"}, 130_000),
        ({"salary_max_kobo": 10_000, "salary_period": "day"}, 220_000),
        ({"salary_max_kobo": 1_000, "salary_period": "hour"}, 176_000),
        (GIG_FIELDS, GIG_FIELDS["budget_kobo"]),
    ],
)
async def test_salary_filter_compares_top_monthly_pay(db_session, search_titles, pay_fields, monthly_kobo):
    await create_job(db_session, title="Cashier", **pay_fields)

    assert await search_titles(minSalaryKobo=monthly_kobo, maxSalaryKobo=monthly_kobo) == ["Cashier"]
    assert await search_titles(minSalaryKobo=monthly_kobo + 1) == []


@pytest.mark.parametrize(
    ("params", "expected_titles"),
    [
        ({"type": "remote"}, ["Remote driver"]),
        ({"type": "contract"}, ["Local driver"]),
        ({"isRemote": True}, ["Remote driver"]),
        ({"isRemote": False}, ["Local driver"]),
        ({"state": "Kaduna", "city": "Jama'a & @Ɗan"}, ["Local driver"]),
        ({"minSalaryKobo": 2**24}, ["Remote driver"]),
        ({"maxSalaryKobo": 2**24 - 1}, ["Local driver"]),
        ({"minSalaryKobo": 100, "maxSalaryKobo": 2**30}, ["Local driver", "Remote driver"]),
        ({"minSalaryKobo": 2**30, "maxSalaryKobo": 100}, []),
    ],
    ids=str,
)
async def test_search_applies_filters(db_session, search_titles, params, expected_titles):
    await create_job(db_session, title="Remote driver", is_remote=True, salary_max_kobo=2**24)
    await create_job(
        db_session, title="Local driver", type="contract", state="Kaduna", city="Jama'a & @Ɗan", salary_max_kobo=100
    )

    assert sorted(await search_titles(query="driver", **params)) == expected_titles


@pytest.mark.parametrize("query", ["PH", "driver port harcourt", "Kora", "defensive driving", "logistics"])
async def test_search_covers_location_company_skills_and_category(db_session, search_titles, query):
    await create_job(db_session, title="Cashier")
    await create_job(
        db_session,
        title="Driver",
        company_name="Kora Haulage",
        skills=["Defensive driving"],
        category="logistics",
        state="Rivers",
        city="Port Harcourt",
    )

    assert await search_titles(query=query) == ["Driver"]


async def test_owner_filter_lists_one_members_jobs(db_session, poster, search_titles):
    await create_job(db_session, poster, title="Cashier")
    await create_job(db_session, title="Driver")

    assert await search_titles(ownerId=str(poster.id)) == ["Cashier"]


async def test_feed_omits_closed_hidden_and_suspended_members_jobs(db_session, search_titles):
    await create_job(db_session, status=JobStatus.CLOSED)
    await create_job(db_session, hidden_at=get_current_time())
    await create_job(db_session, await create_member(db_session, status=UserStatus.SUSPENDED))

    assert await search_titles() == []


async def test_feed_omits_job_past_its_deadline(db_session, search_titles):
    await create_job(db_session, deadline=get_lagos_date())

    with time_machine.travel(get_current_time() + timedelta(days=1)):
        assert await search_titles() == []


async def test_block_hides_job_from_feed_and_link(client, db_session, job, poster, seeker, seeker_headers):
    await create_block(db_session, blocker=poster, blocked=seeker)

    assert (await client.get("/jobs", headers=seeker_headers)).json()["items"] == []
    assert (await client.get(f"/jobs/{job.id}", headers=seeker_headers)).status_code == 404


async def test_block_hides_job_from_search_of_blocked_user_only(
    client, db_session, job, poster, poster_headers, seeker, search_titles
):
    await create_block(db_session, blocker=poster, blocked=seeker)

    poster_response = await client.get("/jobs", params={"query": job.title}, headers=poster_headers)

    assert len(poster_response.json()["items"]) == 1
    assert await search_titles(query=job.title) == []


async def test_hidden_job_is_readable_only_by_its_poster(client, db_session, poster, poster_headers, seeker_headers):
    job = await create_job(db_session, poster, hidden_at=get_current_time(), hidden_reason="Reported")

    assert (await client.get(f"/jobs/{job.id}", headers=poster_headers)).json()["hiddenReason"] == "Reported"
    assert (await client.get(f"/jobs/{job.id}", headers=seeker_headers)).status_code == 404


async def test_job_detail_has_no_contact_details(client, job, poster, seeker_headers):
    response = await client.get(f"/jobs/{job.id}", headers=seeker_headers)

    assert response.json()["poster"]["name"] == poster.name
    assert poster.phone_number not in response.text
    assert poster.email not in response.text


async def test_query_without_searchable_words_returns_a_page(client, job, seeker_headers):
    queries = ["%", "_", "'", "&", "\0", "🙂🙂", "the", "\\", ":*", "(", "a" * 200, "1e3", "x " * 100, "s", "工作"]

    responses = [await client.get("/jobs", params={"query": query}, headers=seeker_headers) for query in queries]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    "params",
    [
        {"query": "a" * 201},
        {"state": "Atlantis"},
        {"minSalaryKobo": 10**30},
        {"limit": 51},
        {"cursor": "invalid", "query": "office"},
    ],
)
async def test_search_refuses_invalid_parameter(client, seeker_headers, params):
    response = await client.get("/jobs", params=params, headers=seeker_headers)

    assert list(response.json()["fieldErrors"]) == [next(iter(params))]
