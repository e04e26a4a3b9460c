from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import uuid4

import time_machine

from dev.seed import campaign_catalog as catalog
from dev.seed.campaign_catalog import SeedCampaign
from dev.seed.proof_images import draw_proof_image
from dev.seed.users import SeedUsers
from ojaiki.campaigns import claims, disputes, lifecycle, reviews
from ojaiki.campaigns.campaign_schemas import CampaignCreate
from ojaiki.campaigns.models import Campaign, Dispute, Submission
from ojaiki.campaigns.task_schemas import ProofCreate
from ojaiki.campaigns.tasks import settle_expired_slots
from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.uploads.models import UploadPurpose
from ojaiki.uploads.service import create_upload
from ojaiki.users.models import User

NOT_DONE_REASON = "The screenshot doesn’t show the task done"
# How many days ago each approval of a campaign happened, which shapes its chart.
APPROVAL_AGES_DAYS = [3, 5, 1, 7, 2, 4, 9, 6, 3, 8, 0, 5, 1, 3, 10, 7, 4, 5, 1, 3, 11, 0]


def travel_back(*, hours: float) -> time_machine.travel:
    return time_machine.travel(get_current_time() - timedelta(hours=hours))


@dataclass
class CampaignSeeder:
    """Runs each step through the service functions, as if it happened `hours_ago`."""

    context: AppContext
    db_session: DatabaseSession
    users: SeedUsers
    random: Random
    image_count: int = 0

    async def start_campaign(self, seed: SeedCampaign, *, hours_ago: float = 12 * 24) -> Campaign:
        is_login = seed.advertiser_index is None
        advertiser = self.users.advertiser if is_login else self.users.members[seed.advertiser_index]
        fields = CampaignCreate(
            platform=lifecycle.preview_target(seed.link).platform,
            action=seed.action,
            target_url=seed.link,
            target_name=seed.name,
            instructions=seed.instructions,
            reward_kobo=seed.reward_naira * 100,
            quantity=seed.quantity,
        )
        with travel_back(hours=hours_ago):
            campaign = await lifecycle.create_campaign(
                self.db_session, advertiser_id=advertiser.id, fields=fields, campaign_id=uuid4()
            )
        # The first members earn elsewhere, so that they reach the login's review queue with a record.
        members = reversed(self.users.members) if is_login else self.users.members
        earners = [member for member in members if member is not advertiser]
        for earner, age_days in list(zip(earners, APPROVAL_AGES_DAYS, strict=False))[: seed.approved_count]:
            approval_hours_ago = age_days * 24 + self.random.uniform(0, 1)
            review_hours = self.random.uniform(0.5, 6)
            submission = await self.submit_proof(campaign, earner, hours_ago=approval_hours_ago + review_hours)
            await self.review_proof(campaign, submission, hours_ago=approval_hours_ago)
        return campaign

    async def submit_proof(
        self, campaign: Campaign, earner: User, *, hours_ago: float, note: str = "", is_copy: bool = False
    ) -> Submission:
        """`is_copy` uploads the same file as the previous proof."""
        self.image_count += not is_copy
        image = draw_proof_image(page_name=campaign.target_name, action=campaign.action, number=self.image_count)
        first_name, last_name = earner.name.lower().split()
        with travel_back(hours=hours_ago):
            upload = await create_upload(
                self.db_session, self.context, owner_id=earner.id, purpose=UploadPurpose.PROOF, content=image
            )
            fields = ProofCreate(image_ids=[upload.id], handle=f"@{first_name}_{last_name[:2]}", proof_text=note)
            submission_id = uuid4()
            await claims.submit_proof(
                self.db_session,
                campaign_id=campaign.id,
                earner_id=earner.id,
                fields=fields,
                submission_id=submission_id,
            )
        return await self.db_session.get_one(Submission, submission_id)

    async def review_proof(
        self, campaign: Campaign, submission: Submission, *, hours_ago: float, reject_reason: str | None = None
    ) -> None:
        review = {"submission_id": submission.id, "advertiser_id": campaign.advertiser_id}
        with travel_back(hours=hours_ago):
            if reject_reason:
                await reviews.reject_submission(self.db_session, **review, reason=reject_reason)
            else:
                await reviews.approve_submission(self.db_session, **review)

    async def submit_rejected_proof(
        self, campaign: Campaign, earner: User, *, hours_ago: float, reason: str = NOT_DONE_REASON
    ) -> Submission:
        submission = await self.submit_proof(campaign, earner, hours_ago=hours_ago + 2)
        await self.review_proof(campaign, submission, hours_ago=hours_ago, reject_reason=reason)
        return submission

    async def open_dispute(self, submission: Submission, note: str, *, hours_ago: float) -> Dispute:
        with travel_back(hours=hours_ago):
            return await disputes.open_dispute(
                self.db_session, submission_id=submission.id, earner_id=submission.earner_id, note=note
            )


async def seed_advertiser_history(seeder: CampaignSeeder) -> None:
    members = seeder.users.members
    await seeder.start_campaign(catalog.COMPLETED_CAMPAIGN, hours_ago=15 * 24)
    cancelled = await seeder.start_campaign(catalog.CANCELLED_CAMPAIGN, hours_ago=14 * 24)
    with travel_back(hours=2 * 24):
        await lifecycle.cancel_campaign(
            seeder.db_session, campaign_id=cancelled.id, advertiser_id=cancelled.advertiser_id
        )
    paused = await seeder.start_campaign(catalog.PAUSED_CAMPAIGN, hours_ago=13 * 24)
    await lifecycle.pause_campaign(seeder.db_session, campaign_id=paused.id, advertiser_id=paused.advertiser_id)

    busy_campaign = await seeder.start_campaign(catalog.BUSY_CAMPAIGN)
    rejected = await seeder.submit_rejected_proof(
        busy_campaign, members[7], hours_ago=30, reason="I can’t find your account"
    )
    await seeder.open_dispute(rejected, "I followed from my private account. Please check again.", hours_ago=27)
    for index, hours_ago in enumerate([22, 15, 9, 5, 2, 0.5]):
        note = "Followed and turned on notifications." if index == 1 else ""
        await seeder.submit_proof(busy_campaign, members[index], hours_ago=hours_ago, note=note, is_copy=index == 2)


async def seed_earner_history(seeder: CampaignSeeder) -> None:
    earner = seeder.users.earner
    campaigns = {name: await seeder.start_campaign(seed) for name, seed in catalog.EARNER_CAMPAIGNS.items()}

    submission = await seeder.submit_proof(campaigns["paid"], earner, hours_ago=5)
    await seeder.review_proof(campaigns["paid"], submission, hours_ago=2)

    await seeder.submit_rejected_proof(campaigns["paid_on_second_attempt"], earner, hours_ago=100)
    submission = await seeder.submit_proof(campaigns["paid_on_second_attempt"], earner, hours_ago=98)
    await seeder.review_proof(campaigns["paid_on_second_attempt"], submission, hours_ago=95)

    submission = await seeder.submit_rejected_proof(
        campaigns["paid_after_dispute"], earner, hours_ago=170, reason="Your review was not positive"
    )
    dispute = await seeder.open_dispute(submission, "I used them in June and said what happened.", hours_ago=165)
    with travel_back(hours=150):
        reason = "An honest review cannot be rejected for its opinion."
        await disputes.decide_dispute(seeder.db_session, dispute_id=dispute.id, is_upheld=True, reason=reason)

    await seeder.submit_proof(campaigns["pending"], earner, hours_ago=3)
    await seeder.submit_rejected_proof(campaigns["rejected"], earner, hours_ago=6)
    for hours_ago in (90, 80):
        await seeder.submit_rejected_proof(campaigns["rejected_twice"], earner, hours_ago=hours_ago)
    await seeder.submit_rejected_proof(campaigns["disputed"], earner, hours_ago=44)
    submission = await seeder.submit_rejected_proof(
        campaigns["disputed"], earner, hours_ago=36, reason="The comment is too short"
    )
    await seeder.open_dispute(submission, "The task gave no length. My comment is still there.", hours_ago=33)
    await seeder.submit_proof(campaigns["paid_automatically"], earner, hours_ago=98)


async def seed_campaigns(context: AppContext, users: SeedUsers) -> None:
    async with context.open_session() as db_session:
        seeder = CampaignSeeder(context, db_session, users, Random(1))
        await seed_advertiser_history(seeder)
        for seed in catalog.OTHER_CAMPAIGNS:
            # A campaign must be older than its approvals.
            min_age_days = max(APPROVAL_AGES_DAYS[: seed.approved_count], default=-1) + 1
            await seeder.start_campaign(seed, hours_ago=min_age_days * 24 + seeder.random.uniform(1, 120))
        await seed_earner_history(seeder)
        await db_session.commit()
    with travel_back(hours=25.9):
        await settle_expired_slots(context)
