from datetime import timedelta

import pytest
from pydantic_core import to_json
from sqlalchemy import select

from ojaiki.campaigns import reviews, user_data
from ojaiki.campaigns.models import Dispute
from ojaiki.campaigns.tasks import settle_expired_slots
from ojaiki.uploads.models import Upload
from tests.factories.campaigns import (
    advance_time,
    create_campaign,
    create_reservation,
    create_submission,
    decide_submission_dispute,
    get_slots_left,
)
from tests.factories.wallet import get_balance_kobo


@pytest.fixture
def delete_user_data(context, db_session):
    async def delete_user_data(user):
        await user_data.delete_user_data(db_session, context, user_id=user.id)
        await db_session.commit()

    return delete_user_data


async def is_proof_erased(db_session, submission):
    await db_session.refresh(submission)
    reference_count = await db_session.scalar(select(Upload.reference_count).filter_by(owner_id=submission.earner_id))
    return (submission.image_ids, submission.handle, submission.handle_key, reference_count) == ([], None, None, 0)


async def test_deleting_an_advertiser_cancels_and_erases_the_campaign(
    db_session, campaign, advertiser, delete_user_data
):
    await delete_user_data(advertiser)

    assert (campaign.status, campaign.target_url, campaign.target_name) == ("cancelled", "", "Deleted account")
    assert await get_balance_kobo(db_session, advertiser) == 55_000


async def test_deleted_advertisers_target_stays_until_the_earner_is_paid(
    context, db_session, campaign, advertiser, earner, delete_user_data, time_machine
):
    await create_submission(db_session, campaign, earner)
    await delete_user_data(advertiser)
    assert campaign.target_url != ""

    advance_time(time_machine, timedelta(hours=72))
    await settle_expired_slots(context)

    await db_session.refresh(campaign)
    assert (campaign.target_url, await get_balance_kobo(db_session, earner)) == ("", 5_000)


@pytest.mark.parametrize("status", ["approved", "rejected"])
async def test_decided_proof_is_erased_at_once(db_session, campaign, earner, delete_user_data, status):
    submission = await create_submission(db_session, campaign, earner, status, handle="musa")

    await delete_user_data(earner)

    assert await is_proof_erased(db_session, submission)


@pytest.mark.parametrize(
    ("review", "options"), [(reviews.approve_submission, {}), (reviews.reject_submission, {"reason": "No"})]
)
async def test_pending_proof_is_erased_when_it_is_decided(
    db_session, campaign, earner, delete_user_data, review, options
):
    submission = await create_submission(db_session, campaign, earner, handle="musa")
    await delete_user_data(earner)
    assert not await is_proof_erased(db_session, submission)

    await review(db_session, submission_id=submission.id, advertiser_id=campaign.advertiser_id, **options)
    await db_session.commit()

    assert await is_proof_erased(db_session, submission)


async def test_dispute_note_is_erased_when_it_is_decided(db_session, campaign, earner, delete_user_data):
    submission = await create_submission(db_session, campaign, earner, "disputed")
    await delete_user_data(earner)

    await decide_submission_dispute(db_session, submission, is_upheld=True)

    assert (await db_session.execute(select(Dispute.note, Dispute.decision_reason))).one() == ("", None)


async def test_deleting_an_earner_releases_their_reservation(db_session, campaign, earner, delete_user_data):
    await create_reservation(db_session, campaign, earner)

    await delete_user_data(earner)

    assert await get_slots_left(db_session, campaign) == 10


async def test_export_holds_campaigns_proofs_and_disputes(db_session, campaign, earner):
    await create_campaign(db_session, earner, instructions="Stay following")
    await create_submission(db_session, campaign, earner, "disputed", handle="musa_ib")

    export = to_json(await user_data.export_user_data(db_session, user_id=earner.id)).decode()

    assert all(value in export for value in ("Stay following", "musa_ib", "I did follow"))
