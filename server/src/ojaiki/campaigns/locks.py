"""Lock order: the acting user, campaigns by id, the advertiser's totals, then wallets by user id."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from ojaiki.campaigns.models import Campaign, Slot, Submission
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.statements import build_equality_filter, lock_rows


class Proof(NamedTuple):
    """A submission with its slot and campaign, read under the campaign's lock."""

    campaign: Campaign
    slot: Slot
    submission: Submission


CAMPAIGN_LOCKS = lock_rows(select(Campaign).order_by(Campaign.id), of=Campaign)
HAS_ADVERTISER = build_equality_filter(Campaign.advertiser_id)
IS_SUBMISSION = Submission.id == bindparam("submission_id")
CAMPAIGN_LOCK = CAMPAIGN_LOCKS.where(Campaign.id == bindparam("campaign_id"), HAS_ADVERTISER)
SUBMISSION_CAMPAIGN_LOCK = CAMPAIGN_LOCKS.where(
    IS_SUBMISSION, Submission.campaign_id == Campaign.id, HAS_ADVERTISER, build_equality_filter(Submission.earner_id)
)
PROOFS = (
    select(Slot, Submission)
    .join(Submission, Submission.slot_id == Slot.id)
    .order_by(Slot.earner_id)
    .execution_options(populate_existing=True)
)
SUBMISSION_PROOF = PROOFS.where(IS_SUBMISSION)


async def lock_campaigns(db_session: DatabaseSession, *conditions: ColumnElement[bool]) -> list[Campaign]:
    return list(await db_session.scalars(CAMPAIGN_LOCKS.where(*conditions)))


async def lock_campaign(
    db_session: DatabaseSession, campaign_id: UUID, *, advertiser_id: UUID | None = None
) -> Campaign:
    """With `advertiser_id`, find only that user's campaign."""
    campaign = await db_session.scalar(CAMPAIGN_LOCK, {"campaign_id": campaign_id, "advertiser_id": advertiser_id})
    if campaign is None:
        raise NotFoundError("campaign", campaign_id)
    return campaign


async def load_slots(db_session: DatabaseSession, *conditions: ColumnElement[bool]) -> list[Slot]:
    """Read the current state of slots whose campaigns the caller has locked."""
    return list(await db_session.scalars(select(Slot).where(*conditions).execution_options(populate_existing=True)))


async def load_proofs(db_session: DatabaseSession, campaign: Campaign, *conditions: ColumnElement[bool]) -> list[Proof]:
    """Read submissions of a locked campaign, in the order in which their earners' wallets must be locked."""
    statement = PROOFS.where(Submission.campaign_id == campaign.id, *conditions)
    return [Proof(campaign, slot, submission) for slot, submission in await db_session.execute(statement)]


async def lock_proof(
    db_session: DatabaseSession,
    submission_id: UUID,
    *,
    advertiser_id: UUID | None = None,
    earner_id: UUID | None = None,
) -> Proof:
    """Lock the submission's campaign. With `advertiser_id` or `earner_id`, find only that party's submission."""
    parameters = {"submission_id": submission_id, "advertiser_id": advertiser_id, "earner_id": earner_id}
    campaign = await db_session.scalar(SUBMISSION_CAMPAIGN_LOCK, parameters)
    if campaign is None:
        raise NotFoundError("submission", submission_id)
    slot, submission = (await db_session.execute(SUBMISSION_PROOF, parameters)).one()
    return Proof(campaign, slot, submission)
