from datetime import timedelta

import pytest
from sqlalchemy import event, text

from ojaiki.campaigns import feed, reviews
from ojaiki.core.clock import get_current_time
from ojaiki.core.pagination import PageRequest
from ojaiki.reference_data.campaigns import Platform, campaign_settings
from tests.factories.campaigns import advance_time, create_campaign, create_reservation, create_submission, fill_slots
from tests.factories.users import create_block

COPY_CAMPAIGN = """
    INSERT INTO campaigns
    SELECT (jsonb_populate_record(campaigns, jsonb_build_object(
        'id', gen_random_uuid(), 'target_key', gen_random_uuid(), 'reward_kobo', 2000 + number % 90 * 100,
        'created_at', created_at - number * interval '1 minute'
    ))).*
    FROM campaigns, generate_series(1, 20000) AS number
"""


@pytest.fixture
def get_json(client, earner_headers):
    async def get_json(path, **params):
        return (await client.get(path, params=params, headers=earner_headers)).json()

    return get_json


@pytest.fixture
def list_rewards(get_json):
    async def list_rewards(**params):
        return [task["rewardKobo"] for task in (await get_json("/tasks", **params))["items"]]

    return list_rewards


@pytest.mark.parametrize(
    ("order", "expected_rewards"), [("newest", [3_000, 9_000, 2_000]), ("highest_reward", [9_000, 3_000, 2_000])]
)
async def test_feed_pages_in_the_chosen_order(db_session, get_json, order, expected_rewards):
    for reward_kobo in (2_000, 9_000, 3_000):
        await create_campaign(db_session, reward_kobo=reward_kobo)

    first_page = await get_json("/tasks", order=order, limit=2)
    second_page = await get_json("/tasks", order=order, cursor=first_page["nextCursor"])

    assert [task["rewardKobo"] for task in first_page["items"] + second_page["items"]] == expected_rewards


async def test_feed_filters_by_platform_and_action(db_session, list_rewards):
    await create_campaign(db_session, action="like")
    await create_campaign(db_session, platform="x", target_url="x.com/a")
    await create_campaign(db_session, platform="x", target_url="x.com/a", action="like", reward_kobo=2_000)

    assert await list_rewards(platform="x", action="like") == [2_000]


async def test_feed_omits_paused_hidden_own_blocked_and_full_campaigns(
    db_session, campaign, advertiser, earner, list_rewards
):
    await create_campaign(db_session, status="paused")
    await create_campaign(db_session, hidden_at=get_current_time())
    await create_campaign(db_session, earner)
    await create_block(db_session, blocker=earner, blocked=advertiser)
    await fill_slots(db_session, await create_campaign(db_session), 10)

    assert await list_rewards() == []


async def test_feed_omits_a_disabled_platform(campaign, list_rewards, monkeypatch):
    monkeypatch.setattr(campaign_settings, "enabled_platforms", {Platform.X})

    assert await list_rewards() == []


async def test_feed_omits_a_target_that_the_earner_was_paid_for(db_session, campaign, earner, list_rewards):
    await create_submission(db_session, campaign, earner, "approved")
    await create_campaign(db_session, target_url=campaign.target_url)

    assert await list_rewards() == []


async def test_feed_keeps_a_reserved_task(db_session, campaign, earner, list_rewards):
    await create_reservation(db_session, campaign, earner)

    assert await list_rewards() == [5_000]


async def test_advertiser_is_unrated_below_ten_decisions(db_session, campaign, get_json):
    await fill_slots(db_session, campaign, 9, "approved")

    (task,) = (await get_json("/tasks"))["items"]

    assert (task["approvalPercent"], task["usualReviewSeconds"]) == (None, None)


async def test_task_shows_the_approval_rate_and_mean_review_time(db_session, advertiser, get_json, time_machine):
    campaign = await create_campaign(db_session, advertiser, quantity=20)
    await fill_slots(db_session, campaign, 8, "approved")
    await create_submission(db_session, campaign, status="rejected")
    slow_submission = await create_submission(db_session, campaign)
    advance_time(time_machine, timedelta(hours=30))
    await reviews.approve_submission(db_session, submission_id=slow_submission.id, advertiser_id=advertiser.id)
    await db_session.commit()

    task = await get_json(f"/tasks/{campaign.id}")

    assert (task["approvalPercent"], task["usualReviewSeconds"] // 3600) == (90, 3)


async def test_totals_count_a_repeated_target_once(db_session, campaign, get_json):
    await create_campaign(db_session, target_url=campaign.target_url, reward_kobo=8_000)
    await create_campaign(db_session, reward_kobo=2_000)

    assert await get_json("/tasks/totals") == {"taskCount": 2, "totalRewardKobo": 10_000, "isLowerBound": False}


async def test_totals_are_zero_without_open_tasks(get_json):
    assert await get_json("/tasks/totals") == {"taskCount": 0, "totalRewardKobo": 0, "isLowerBound": False}


async def test_totals_above_the_limit_count_the_best_paying_campaigns(db_session, get_json, monkeypatch):
    monkeypatch.setattr(feed, "MAX_TOTALLED_CAMPAIGN_COUNT", 2)
    for reward_kobo in (8_000, 2_000, 4_000):
        await create_campaign(db_session, reward_kobo=reward_kobo)

    assert await get_json("/tasks/totals") == {"taskCount": 2, "totalRewardKobo": 12_000, "isLowerBound": True}


async def test_totals_are_a_lower_bound_when_one_target_fills_the_limit(db_session, campaign, get_json, monkeypatch):
    monkeypatch.setattr(feed, "MAX_TOTALLED_CAMPAIGN_COUNT", 2)
    await create_campaign(db_session, target_url=campaign.target_url, reward_kobo=8_000)
    await create_campaign(db_session, reward_kobo=2_000)

    assert await get_json("/tasks/totals") == {"taskCount": 1, "totalRewardKobo": 8_000, "isLowerBound": True}


async def test_blocked_campaign_does_not_count_towards_the_totals_limit(
    db_session, campaign, advertiser, earner, get_json, monkeypatch
):
    monkeypatch.setattr(feed, "MAX_TOTALLED_CAMPAIGN_COUNT", 2)
    await create_campaign(db_session, reward_kobo=2_000)
    await create_block(db_session, blocker=earner, blocked=advertiser)

    assert await get_json("/tasks/totals") == {"taskCount": 1, "totalRewardKobo": 2_000, "isLowerBound": False}


async def test_top_tasks_omit_a_suspected_scam(db_session, campaign, earner):
    await create_campaign(db_session, reward_kobo=90_000, is_scam_flagged=True)

    assert [task.id for task in await feed.list_top_tasks(db_session, viewer_id=earner.id)] == [campaign.id]


async def test_handle_is_remembered_per_platform(db_session, campaign, earner, get_json):
    await create_submission(db_session, await create_campaign(db_session), earner, handle="@musa_ig")
    x_campaign = await create_campaign(db_session, platform="x", target_url="x.com/a")
    await create_submission(db_session, x_campaign, earner, handle="@musa_x")

    assert (await get_json(f"/tasks/{campaign.id}"))["lastHandle"] == "@musa_ig"


async def test_submission_list_shows_only_the_latest_attempt(db_session, campaign, earner, get_json):
    await create_submission(db_session, campaign, earner, "rejected")
    await create_submission(db_session, campaign, earner)

    assert [item["attempt"] for item in (await get_json("/submissions"))["items"]] == [2]
    assert (await get_json("/submissions", status="rejected"))["items"] == []


async def test_pending_and_disputed_rewards_await_review(db_session, earner, get_json):
    for status in ("approved", "pending", "disputed", "rejected"):
        await create_submission(db_session, await create_campaign(db_session), earner, status)

    totals = await get_json("/submissions/totals")

    assert totals == {"earnedKobo": 5_000, "approvedCount": 1, "awaitingReviewKobo": 10_000, "pendingCount": 2}


async def test_feed_takes_one_statement_after_authentication(campaign, list_rewards, sql_statements):
    sql_statements.clear()

    await list_rewards()

    assert len(sql_statements) == 2


async def test_feed_reads_20000_campaigns_in_index_order(context, db_session, campaign, earner):
    await db_session.execute(text(COPY_CAMPAIGN))
    await db_session.execute(text("ANALYZE campaigns, users, blocks, slots, advertiser_totals"))

    @event.listens_for(context.engine.sync_engine, "before_cursor_execute", named=True)
    def record_query(statement, parameters, **_):
        queries.append((statement, parameters))

    queries = []
    for order in feed.TaskOrder:
        await feed.list_tasks(db_session, viewer_id=earner.id, page=PageRequest(), order=order)
    connection = await db_session.connection()
    plans = [
        "\n".join((await connection.exec_driver_sql(f"EXPLAIN {statement}", parameters)).scalars())
        for statement, parameters in list(queries)
    ]
    await db_session.rollback()

    assert "Index Scan Backward using ix_campaigns_created_at_id" in plans[0]
    assert "Index Scan Backward using ix_campaigns_reward_kobo_created_at_id" in plans[1]
