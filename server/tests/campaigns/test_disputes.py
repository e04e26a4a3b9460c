from datetime import timedelta

import pytest

from ojaiki.campaigns.dispute_cases import get_dispute_case, list_open_disputes
from ojaiki.campaigns.errors import DisputeDecidedError
from ojaiki.campaigns.tasks import settle_expired_slots
from ojaiki.core.pagination import PageRequest
from tests.factories.campaigns import (
    advance_time,
    cancel_campaign,
    create_submission,
    decide_submission_dispute,
    get_slots_left,
)
from tests.factories.notifications import list_notifications
from tests.factories.wallet import get_balance_kobo


@pytest.fixture
def post_dispute(client, earner_headers):
    body = {"note": "I am following"}
    return lambda submission: client.post(f"/submissions/{submission.id}/dispute", json=body, headers=earner_headers)


async def test_dispute_upheld_after_cancellation_is_paid_from_escrow(
    db_session, campaign, advertiser, earner, post_dispute
):
    submission = await create_submission(db_session, campaign, earner, "rejected")
    await cancel_campaign(db_session, campaign)
    await post_dispute(submission)

    await decide_submission_dispute(db_session, submission, is_upheld=True)

    assert await get_balance_kobo(db_session, earner) == 5_000
    assert await get_balance_kobo(db_session, advertiser) == 9 * 5_500


async def test_dispute_dismissed_after_cancellation_refunds_the_slot(db_session, campaign, advertiser):
    submission = await create_submission(db_session, campaign, status="disputed")
    await cancel_campaign(db_session, campaign)

    await decide_submission_dispute(db_session, submission, is_upheld=False)

    assert await get_balance_kobo(db_session, advertiser) == 55_000


async def test_disputed_slot_never_expires(context, db_session, campaign, time_machine):
    await create_submission(db_session, campaign, status="disputed")
    advance_time(time_machine, timedelta(days=20))

    await settle_expired_slots(context)

    assert await get_slots_left(db_session, campaign) == 9


async def test_dispute_is_refused_after_48_hours(db_session, campaign, earner, post_dispute, time_machine):
    submission = await create_submission(db_session, campaign, earner, "rejected")
    advance_time(time_machine, timedelta(hours=48))

    assert (await post_dispute(submission)).json()["code"] == "rejection_final"


async def test_second_dispute_in_a_campaign_is_refused(db_session, campaign, earner, post_dispute):
    first_attempt = await create_submission(db_session, campaign, earner, "disputed")
    await decide_submission_dispute(db_session, first_attempt, is_upheld=False)
    second_attempt = await create_submission(db_session, campaign, earner, "rejected")

    assert (await post_dispute(second_attempt)).json()["code"] == "dispute_used"


async def test_earlier_attempt_cannot_be_disputed(db_session, campaign, earner, post_dispute):
    first_attempt, _ = [await create_submission(db_session, campaign, earner, "rejected") for _ in range(2)]

    assert (await post_dispute(first_attempt)).json()["code"] == "rejection_final"


async def test_accepting_a_rejection_frees_the_slot(client, db_session, campaign, earner, earner_headers):
    submission = await create_submission(db_session, campaign, earner, "rejected")

    await client.post(f"/submissions/{submission.id}/accept", headers=earner_headers)

    assert await get_slots_left(db_session, campaign) == 10


async def test_both_parties_are_told_the_decision(db_session, campaign, advertiser, earner):
    submission = await create_submission(db_session, campaign, earner, "disputed")

    await decide_submission_dispute(db_session, submission, is_upheld=True)

    for user in (advertiser, earner):
        assert "dispute_result" in [item.kind for item in await list_notifications(db_session, user)]


async def test_dispute_is_decided_once(db_session, campaign):
    submission = await create_submission(db_session, campaign, status="disputed")
    await decide_submission_dispute(db_session, submission, is_upheld=False)

    with pytest.raises(DisputeDecidedError):
        await decide_submission_dispute(db_session, submission, is_upheld=True)


async def test_case_shows_staff_both_attempts_and_both_records(context, db_session, campaign, earner):
    await create_submission(db_session, campaign, earner, "rejected")
    await create_submission(db_session, campaign, earner, "disputed")
    (summary,) = (await list_open_disputes(db_session, page=PageRequest())).items

    case = await get_dispute_case(db_session, context, dispute_id=summary.id)

    assert [len(attempt.photos) for attempt in case.attempts] == [1, 1]
    assert (case.earner.decision_count, case.advertiser.decision_count) == (2, 2)


async def test_earlier_attempt_opens_the_slots_current_state(client, db_session, campaign, earner, earner_headers):
    first_attempt, second_attempt = [
        await create_submission(db_session, campaign, earner, "rejected") for _ in range(2)
    ]

    detail = (await client.get(f"/submissions/{first_attempt.id}", headers=earner_headers)).json()

    assert detail["id"] == str(second_attempt.id)
    assert (detail["canResubmit"], detail["canDispute"], detail["canAccept"]) == (False, True, True)
