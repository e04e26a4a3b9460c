"""Maps each report target type to its table."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from ojaiki.campaigns.models import Campaign
from ojaiki.core.database import DatabaseSession
from ojaiki.jobs.models import Job
from ojaiki.marketplace.models import Product
from ojaiki.moderation import snapshots
from ojaiki.moderation.schemas import ReportSnapshot
from ojaiki.notifications.models import TargetType
from ojaiki.reference_data.moderation import ReportTargetType
from ojaiki.service_profiles.models import ServiceProfile
from ojaiki.users.models import User

Listing = Product | Job | ServiceProfile | Campaign
Target = Listing | User


@dataclass(frozen=True)
class TargetDefinition:
    model: type[Any]
    owner_column: InstrumentedAttribute[UUID]
    build_snapshot: Callable[[Any], ReportSnapshot]
    # The screen on which the owner sees the target.
    notification_target_type: TargetType

    def get_owner_id(self, target: Target) -> UUID:
        owner_id: UUID = getattr(target, self.owner_column.key)
        return owner_id


LISTING_DEFINITIONS = {
    ReportTargetType.PRODUCT: TargetDefinition(
        Product, Product.seller_id, snapshots.build_product_snapshot, TargetType.PRODUCT
    ),
    ReportTargetType.JOB: TargetDefinition(Job, Job.poster_id, snapshots.build_job_snapshot, TargetType.JOB),
    ReportTargetType.PROFILE: TargetDefinition(
        ServiceProfile, ServiceProfile.user_id, snapshots.build_profile_snapshot, TargetType.SERVICE_PROFILE
    ),
    ReportTargetType.CAMPAIGN: TargetDefinition(
        Campaign, Campaign.advertiser_id, snapshots.build_campaign_snapshot, TargetType.CAMPAIGN
    ),
}
TARGET_DEFINITIONS = {
    **LISTING_DEFINITIONS,
    ReportTargetType.USER: TargetDefinition(User, User.id, snapshots.build_user_snapshot, TargetType.ACCOUNT),
}


async def lock_target(db_session: DatabaseSession, *, target_type: ReportTargetType, target_id: UUID) -> Target | None:
    """Lock the target's row, which also guards its reports."""
    model = TARGET_DEFINITIONS[target_type].model
    return await db_session.get(model, target_id, with_for_update={"key_share": True}, populate_existing=True)


async def build_target_snapshot(
    db_session: DatabaseSession, *, target_type: ReportTargetType, target_id: UUID
) -> ReportSnapshot | None:
    """Return the target's current state, or None if its row was deleted."""
    definition = TARGET_DEFINITIONS[target_type]
    target = await db_session.get(definition.model, target_id)
    return target and definition.build_snapshot(target)
