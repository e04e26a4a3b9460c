"""Lock order: the acting user, campaigns by id, the advertiser's totals, then wallets by user id."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, select

from ojaiki.campaigns.models import Campaign, Slot, Submission
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError


class Proof(NamedTuple):
    """A submission with its slot and campaign, read under the campaign's lock."""

    campaign: Campaign
    slot: Slot
    submission: Submission


async def lock_campaigns(db_session: DatabaseSession, *conditions: ColumnElement[bool]) -> list[Campaign]:
    statement = select(Campaign).where(*conditions).order_by(Campaign.id).with_for_update(key_share=True, of=Campaign)
    return list(await db_session.scalars(statement.execution_options(populate_existing=True)))


async def lock_campaign(db_session: DatabaseSession, campaign_id: UUID, *conditions: ColumnElement[bool]) -> Campaign:
    campaigns = await lock_campaigns(db_session, Campaign.id == campaign_id, *conditions)
    if not campaigns:
        raise NotFoundError("campaign", campaign_id)
    return campaigns[0]


async def load_slots(db_session: DatabaseSession, *conditions: ColumnElement[bool]) -> list[Slot]:
    """Read the current state of slots whose campaigns the caller has locked."""
    return list(await db_session.scalars(select(Slot).where(*conditions).execution_options(populate_existing=True)))


async def load_proofs(db_session: DatabaseSession, campaign: Campaign, *conditions: ColumnElement[bool]) -> list[Proof]:
    """Read submissions of a locked campaign, in the order in which their earners' wallets must be locked."""
    statement = (
        select(Slot, Submission)
        .join(Submission, Submission.slot_id == Slot.id)
        .where(Submission.campaign_id == campaign.id, *conditions)
        .order_by(Slot.earner_id)
        .execution_options(populate_existing=True)
    )
    return [Proof(campaign, slot, submission) for slot, submission in await db_session.execute(statement)]


async def lock_proof(db_session: DatabaseSession, submission_id: UUID, *conditions: ColumnElement[bool]) -> Proof:
    """Lock the submission's campaign. `conditions` on the submission or the campaign decide who can find it."""
    campaigns = await lock_campaigns(
        db_session, Submission.id == submission_id, Submission.campaign_id == Campaign.id, *conditions
    )
    if not campaigns:
        raise NotFoundError("submission", submission_id)
    (proof,) = await load_proofs(db_session, campaigns[0], Submission.id == submission_id)
    return proof
