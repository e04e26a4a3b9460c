from uuid import uuid4

from sqlalchemy import select

from ojaiki.campaigns import claims, disputes, lifecycle, reviews
from ojaiki.campaigns.campaign_schemas import CampaignCreate
from ojaiki.campaigns.models import Campaign, Dispute, Submission
from ojaiki.campaigns.task_schemas import ProofCreate
from ojaiki.core.clock import get_current_time
from tests.factories.uploads import create_upload
from tests.factories.users import create_member, create_user
from tests.factories.wallet import fund_wallet


def build_campaign_body(**fields):
    """Return a request for ten Instagram followers at ₦50, which costs ₦550."""
    defaults = {
        "platform": "instagram",
        "action": "follow",
        "target_url": f"https://instagram.com/shop_{uuid4().hex[:8]}",
        "reward_kobo": 5_000,
        "quantity": 10,
    }
    return CampaignCreate(**defaults | fields).model_dump(mode="json", by_alias=True)


async def create_campaign(db_session, advertiser=None, **fields):
    """Fund the advertiser with the exact total and start a campaign. Other `fields` are set as columns."""
    advertiser = advertiser or await create_user(db_session)
    columns = {name: fields.pop(name) for name in list(fields) if name not in CampaignCreate.model_fields}
    body = CampaignCreate.model_validate(build_campaign_body(**fields))
    await fund_wallet(db_session, advertiser, body.reward_kobo * body.quantity * 11 // 10)
    campaign = await lifecycle.create_campaign(
        db_session, advertiser_id=advertiser.id, fields=body, campaign_id=uuid4()
    )
    for column_name, value in columns.items():
        setattr(campaign, column_name, value)
    await db_session.commit()
    return campaign


async def create_reservation(db_session, campaign, earner=None):
    """Reserve a slot and return its earner."""
    earner = earner or await create_member(db_session)
    await claims.reserve_slot(db_session, campaign_id=campaign.id, earner_id=earner.id)
    await db_session.commit()
    return earner


async def create_submission(db_session, campaign, earner=None, status="pending", upload=None, **fields):
    """Submit proof and take it to `status`: pending, approved, rejected or disputed."""
    earner = earner or await create_member(db_session)
    upload = upload or await create_upload(db_session, earner, "proof")
    submission_id = uuid4()
    await claims.submit_proof(
        db_session,
        campaign_id=campaign.id,
        earner_id=earner.id,
        fields=ProofCreate(image_ids=[upload.id], **fields),
        submission_id=submission_id,
    )
    submission = await db_session.get_one(Submission, submission_id)
    review = {"submission_id": submission.id, "advertiser_id": campaign.advertiser_id}
    if status == "approved":
        await reviews.approve_submission(db_session, **review)
    if status in ("rejected", "disputed"):
        await reviews.reject_submission(db_session, **review, reason="The screenshot shows another page")
    if status == "disputed":
        await disputes.open_dispute(db_session, submission_id=submission.id, earner_id=earner.id, note="I did follow")
    await db_session.commit()
    return submission


async def fill_slots(db_session, campaign, count, status="pending"):
    return [await create_submission(db_session, campaign, status=status) for _ in range(count)]


async def build_proof_body(db_session, earner, **fields):
    return {"imageIds": [str((await create_upload(db_session, earner, "proof")).id)], **fields}


async def decide_submission_dispute(db_session, submission, *, is_upheld):
    dispute_id = await db_session.scalar(select(Dispute.id).filter_by(submission_id=submission.id))
    await disputes.decide_dispute(db_session, dispute_id=dispute_id, is_upheld=is_upheld, reason="We checked the page")
    await db_session.commit()


async def cancel_campaign(db_session, campaign):
    await lifecycle.cancel_campaign(db_session, campaign_id=campaign.id, advertiser_id=campaign.advertiser_id)
    await db_session.commit()


async def get_slots_left(db_session, campaign):
    return await db_session.scalar(select(Campaign.slots_left).where(Campaign.id == campaign.id))


def advance_time(time_machine, duration):
    time_machine.move_to(get_current_time() + duration)
