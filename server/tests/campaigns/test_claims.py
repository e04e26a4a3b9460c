from datetime import timedelta

import pytest

from ojaiki.campaigns.tasks import settle_expired_slots
from ojaiki.core.side_effects import RealtimeEvent
from tests.factories.campaigns import (
    advance_time,
    build_proof_body,
    cancel_campaign,
    create_campaign,
    create_reservation,
    create_submission,
    fill_slots,
    get_slots_left,
)
from tests.factories.notifications import list_notifications
from tests.factories.users import add_idempotency_key, create_block, create_member, create_user, sign_in


@pytest.fixture
def post_proof(client, db_session, earner, earner_headers):
    async def post_proof(campaign, **fields):
        body = await build_proof_body(db_session, earner) | fields
        return await client.post(
            f"/tasks/{campaign.id}/submissions", json=body, headers=add_idempotency_key(earner_headers)
        )

    return post_proof


@pytest.fixture
def put_reservation(client, earner_headers):
    return lambda campaign: client.put(f"/tasks/{campaign.id}/reservation", headers=earner_headers)


async def test_reservation_takes_a_slot(campaign, put_reservation):
    assert (await put_reservation(campaign)).json()["slotsLeft"] == 9


async def test_opening_again_does_not_extend_the_reservation(campaign, put_reservation, time_machine):
    first = (await put_reservation(campaign)).json()
    advance_time(time_machine, timedelta(minutes=20))

    second = (await put_reservation(campaign)).json()

    assert (second["reservedUntil"], second["slotsLeft"]) == (first["reservedUntil"], 9)


async def test_fourth_reservation_is_refused(db_session, campaign, earner, put_reservation):
    for _ in range(3):
        await create_reservation(db_session, await create_campaign(db_session), earner)

    assert (await put_reservation(campaign)).json()["code"] == "reservation_limit"


@pytest.mark.parametrize(("minutes", "expected_slots_left"), [(29, 9), (31, 10)])
async def test_reservation_lasts_30_minutes(context, db_session, campaign, time_machine, minutes, expected_slots_left):
    await create_reservation(db_session, campaign)
    advance_time(time_machine, timedelta(minutes=minutes))

    await settle_expired_slots(context)

    assert await get_slots_left(db_session, campaign) == expected_slots_left


async def test_released_reservation_frees_the_slot(client, db_session, campaign, earner, earner_headers):
    await create_reservation(db_session, campaign, earner)

    await client.delete(f"/tasks/{campaign.id}/reservation", headers=earner_headers)

    assert await get_slots_left(db_session, campaign) == 10


async def test_reservations_are_listed_with_their_task(client, db_session, campaign, earner, earner_headers):
    await create_reservation(db_session, campaign, earner)

    reservations = (await client.get("/tasks/reservations", headers=earner_headers)).json()

    assert [reservation["task"]["id"] for reservation in reservations] == [str(campaign.id)]


async def test_reserved_slot_survives_a_full_campaign(db_session, campaign, earner, post_proof):
    await create_reservation(db_session, campaign, earner)
    await fill_slots(db_session, campaign, 9)

    assert (await post_proof(campaign)).json()["status"] == "pending"


async def test_reserved_slot_survives_cancellation(db_session, campaign, earner, post_proof):
    await create_reservation(db_session, campaign, earner)
    await cancel_campaign(db_session, campaign)

    assert (await post_proof(campaign)).status_code == 201


async def test_expired_reservation_gives_no_right_to_a_paused_campaign(
    db_session, campaign, earner, post_proof, time_machine
):
    await create_reservation(db_session, campaign, earner)
    campaign.status = "paused"
    await db_session.commit()
    advance_time(time_machine, timedelta(minutes=31))

    assert (await post_proof(campaign)).json()["code"] == "campaign_paused"


async def test_full_campaign_refuses_proof(db_session, campaign, post_proof):
    await fill_slots(db_session, campaign, 10)

    assert (await post_proof(campaign)).json()["code"] == "no_slots_left"


async def test_own_campaign_is_refused(db_session, earner, post_proof):
    assert (await post_proof(await create_campaign(db_session, earner))).json()["code"] == "own_campaign"


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [("pending", "proof_pending"), ("approved", "already_paid"), ("disputed", "dispute_open")],
)
async def test_second_proof_is_refused(db_session, campaign, earner, post_proof, status, expected_code):
    await create_submission(db_session, campaign, earner, status)

    assert (await post_proof(campaign)).json()["code"] == expected_code


async def test_rejected_proof_can_be_resubmitted_in_the_same_slot(db_session, campaign, earner, post_proof):
    await create_submission(db_session, campaign, earner, "rejected")

    assert (await post_proof(campaign)).json()["attempt"] == 2
    assert await get_slots_left(db_session, campaign) == 9


async def test_third_attempt_is_refused(db_session, campaign, earner, post_proof):
    for _ in range(2):
        await create_submission(db_session, campaign, earner, "rejected")

    assert (await post_proof(campaign)).json()["code"] == "no_attempts_left"


async def test_late_resubmission_needs_a_free_slot(context, db_session, campaign, earner, post_proof, time_machine):
    await create_submission(db_session, campaign, earner, "rejected")
    advance_time(time_machine, timedelta(hours=49))
    await settle_expired_slots(context)
    await fill_slots(db_session, campaign, 10)

    assert (await post_proof(campaign)).json()["code"] == "no_slots_left"


async def test_same_target_and_action_pays_once_across_campaigns(db_session, campaign, earner, post_proof):
    await create_submission(db_session, campaign, earner, "approved")
    repeat = await create_campaign(db_session, target_url=f"{campaign.target_url.upper()}/?igsh=1")

    assert (await post_proof(repeat)).json()["code"] == "target_already_taken"


async def test_another_action_on_the_same_target_is_allowed(db_session, campaign, earner, post_proof):
    await create_submission(db_session, campaign, earner, "approved")
    other_campaign = await create_campaign(db_session, target_url=campaign.target_url, action="share")

    assert (await post_proof(other_campaign)).status_code == 201


async def test_blocked_advertisers_task_is_not_found(db_session, campaign, advertiser, earner, post_proof):
    await create_block(db_session, blocker=advertiser, blocked=earner)

    assert (await post_proof(campaign)).status_code == 404


async def test_non_member_cannot_reserve(client, db_session, campaign):
    headers = await sign_in(db_session, await create_user(db_session))

    response = await client.put(f"/tasks/{campaign.id}/reservation", headers=headers)

    assert response.json()["code"] == "membership_required"


async def test_another_users_upload_cannot_be_proof(db_session, campaign, post_proof):
    foreign_body = await build_proof_body(db_session, await create_member(db_session))

    assert (await post_proof(campaign, **foreign_body)).json()["fieldErrors"] == {"imageIds": "upload_not_found"}


async def test_repeated_request_returns_the_first_submission(client, db_session, campaign, earner, earner_headers):
    request = {"json": await build_proof_body(db_session, earner), "headers": add_idempotency_key(earner_headers)}

    first, second = [await client.post(f"/tasks/{campaign.id}/submissions", **request) for _ in range(2)]

    assert second.json() == first.json()


async def test_proof_updates_both_parties_in_real_time(campaign, advertiser, earner, post_proof, dispatcher):
    await post_proof(campaign)

    assert {RealtimeEvent(user.id, "submission:updated") for user in (advertiser, earner)} <= set(dispatcher.events)


async def test_waiting_proofs_share_one_notification(db_session, campaign, advertiser):
    await fill_slots(db_session, campaign, 3)

    assert [item.title for item in await list_notifications(db_session, advertiser)] == ["3 proofs to review"]
