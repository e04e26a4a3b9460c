from ojaiki.reference_data.jobs import MAX_ALERT_COUNT
from tests.factories.jobs import create_alert


async def list_alert_queries(client, headers):
    return [alert["query"] for alert in (await client.get("/job-alerts", headers=headers)).json()["items"]]


async def test_saving_the_same_search_twice_creates_one_alert(client, seeker_headers):
    for _ in range(2):
        await client.post("/job-alerts", json={"query": "driver", "state": "Kano"}, headers=seeker_headers)

    assert await list_alert_queries(client, seeker_headers) == ["driver"]


async def test_edit_replaces_every_filter(client, db_session, seeker, seeker_headers):
    alert = await create_alert(db_session, seeker, query="driver", state="Kano")

    response = await client.put(f"/job-alerts/{alert.id}", json={"query": "cook"}, headers=seeker_headers)

    assert (response.json()["query"], response.json()["state"]) == ("cook", None)


async def test_delete_removes_alert(client, db_session, seeker, seeker_headers):
    alert = await create_alert(db_session, seeker, query="driver")

    await client.delete(f"/job-alerts/{alert.id}", headers=seeker_headers)

    assert await list_alert_queries(client, seeker_headers) == []


async def test_another_user_cannot_change_alert(client, db_session, seeker, seeker_headers, poster_headers):
    alert = await create_alert(db_session, seeker, query="driver")

    await client.put(f"/job-alerts/{alert.id}", json={"query": "cook"}, headers=poster_headers)
    await client.delete(f"/job-alerts/{alert.id}", headers=poster_headers)

    assert await list_alert_queries(client, seeker_headers) == ["driver"]


async def test_alert_count_is_limited(client, db_session, seeker, seeker_headers):
    for index in range(MAX_ALERT_COUNT):
        await create_alert(db_session, seeker, query=f"driver {index}")

    response = await client.post("/job-alerts", json={"query": "cook"}, headers=seeker_headers)

    assert response.json()["code"] == "alert_limit_reached"


async def test_alert_refuses_query_without_words(client, seeker_headers):
    response = await client.post("/job-alerts", json={"query": "🙂"}, headers=seeker_headers)

    assert response.json()["fieldErrors"] == {"query": "query_without_words"}


async def test_alert_refuses_reversed_salary_range(client, seeker_headers):
    response = await client.post("/job-alerts", json={"minSalaryKobo": 2, "maxSalaryKobo": 1}, headers=seeker_headers)

    assert response.json()["fieldErrors"] == {"maxSalaryKobo": "salary_range_reversed"}
