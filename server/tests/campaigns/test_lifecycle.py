from datetime import UTC, datetime, timedelta

import pytest

from ojaiki.campaigns.lifecycle import cancel_campaign_as_staff, pause_user_campaigns
from ojaiki.campaigns.tasks import settle_expired_slots
from tests.factories.campaigns import advance_time, cancel_campaign, create_campaign, create_submission, fill_slots
from tests.factories.users import sign_in
from tests.factories.wallet import get_balance_kobo


@pytest.fixture
def post_action(client, campaign, advertiser_headers):
    return lambda action, body=None: client.post(
        f"/campaigns/{campaign.id}/{action}", json=body, headers=advertiser_headers
    )


async def test_paused_campaign_refuses_a_new_slot(client, campaign, earner_headers, post_action):
    await post_action("pause")

    response = await client.put(f"/tasks/{campaign.id}/reservation", headers=earner_headers)

    assert response.json()["code"] == "campaign_paused"


async def test_paused_campaign_can_resume(post_action):
    await post_action("pause")

    assert (await post_action("resume")).json()["status"] == "active"


async def test_cancelled_campaign_cannot_resume(db_session, campaign, post_action):
    await cancel_campaign(db_session, campaign)

    assert (await post_action("resume")).json()["code"] == "campaign_finished"


async def test_cancellation_refunds_exactly_the_preview(
    client, db_session, campaign, advertiser, advertiser_headers, post_action
):
    for status in ("approved", "pending", "rejected"):
        await create_submission(db_session, campaign, status=status)
    budget = (await client.get(f"/campaigns/{campaign.id}", headers=advertiser_headers)).json()["budget"]

    await post_action("cancel", {"expectedRefundKobo": budget["refundableKobo"]})

    assert await get_balance_kobo(db_session, advertiser) == budget["refundableKobo"] == 7 * 5_500


async def test_cancellation_is_refused_when_the_refund_fell_since_the_preview(db_session, campaign, post_action):
    await create_submission(db_session, campaign)

    assert (await post_action("cancel", {"expectedRefundKobo": 55_000})).json()["code"] == "refund_changed"


async def test_repeated_cancellation_refunds_once(db_session, advertiser, post_action):
    responses = [await post_action("cancel", {"expectedRefundKobo": 55_000}) for _ in range(2)]

    assert responses[1].status_code == 200
    assert await get_balance_kobo(db_session, advertiser) == 55_000


async def test_held_slots_of_a_cancelled_campaign_are_later_paid_or_refunded(
    context, db_session, campaign, advertiser, earner, time_machine
):
    await create_submission(db_session, campaign, earner)
    await create_submission(db_session, campaign, status="rejected")
    await cancel_campaign(db_session, campaign)
    advance_time(time_machine, timedelta(hours=72))

    await settle_expired_slots(context)

    assert await get_balance_kobo(db_session, earner) == 5_000
    assert await get_balance_kobo(db_session, advertiser) == 9 * 5_500


async def test_budget_splits_the_total_by_slot_state(db_session, campaign, post_action):
    await fill_slots(db_session, campaign, 2, "approved")
    await create_submission(db_session, campaign)

    budget = (await post_action("cancel", {"expectedRefundKobo": 0})).json()["budget"]

    assert budget == {
        "totalKobo": 55_000,
        "spentKobo": 11_000,
        "heldKobo": 5_500,
        "refundableKobo": 0,
        "refundedKobo": 38_500,
    }


async def test_approvals_are_counted_by_lagos_day(client, db_session, campaign, advertiser, time_machine):
    for hour in (22, 23, 23):
        time_machine.move_to(datetime(2030, 3, 1, hour, 30, tzinfo=UTC))
        await create_submission(db_session, campaign, status="approved")

    response = await client.get(f"/campaigns/{campaign.id}", headers=await sign_in(db_session, advertiser))

    assert response.json()["dailyApprovals"][-3:] == [
        {"day": "2030-02-28", "approvedCount": 0},
        {"day": "2030-03-01", "approvedCount": 1},
        {"day": "2030-03-02", "approvedCount": 2},
    ]


async def test_campaign_list_counts_pending_proofs(client, db_session, campaign, advertiser, advertiser_headers):
    await fill_slots(db_session, campaign, 2)
    await cancel_campaign(db_session, await create_campaign(db_session, advertiser))

    items = (await client.get("/campaigns?isLive=true", headers=advertiser_headers)).json()["items"]

    assert [item["pendingCount"] for item in items] == [2]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("GET", "/proofs"), ("POST", "/pause"), ("POST", "/resume"), ("POST", "/cancel")]
)
async def test_another_users_campaign_is_not_found(client, campaign, earner_headers, method, path):
    body = {"expectedRefundKobo": 0}

    response = await client.request(method, f"/campaigns/{campaign.id}{path}", json=body, headers=earner_headers)

    assert response.status_code == 404


async def test_suspension_pauses_only_active_campaigns(db_session, campaign, advertiser):
    cancelled_campaign = await create_campaign(db_session, advertiser)
    await cancel_campaign(db_session, cancelled_campaign)

    await pause_user_campaigns(db_session, advertiser_id=advertiser.id)
    await db_session.commit()

    assert (campaign.status, cancelled_campaign.status) == ("paused", "cancelled")


async def test_staff_cancellation_refunds_the_advertiser(db_session, campaign, advertiser):
    await cancel_campaign_as_staff(db_session, campaign_id=campaign.id)
    await db_session.commit()

    assert await get_balance_kobo(db_session, advertiser) == 55_000
