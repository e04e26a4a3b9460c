from uuid import UUID

from ojaiki.core.database import DatabaseSession
from ojaiki.core.settings import Settings
from ojaiki.moderation.schemas import ReportSnapshot
from ojaiki.moderation.targets import build_target_snapshot
from ojaiki.reference_data.moderation import ReportTargetType
from ojaiki.staff.case_schemas import ListingSnapshot
from ojaiki.uploads.urls import build_signed_url


def build_listing_snapshot(settings: Settings, snapshot: ReportSnapshot) -> ListingSnapshot:
    return ListingSnapshot(
        **snapshot.model_dump(exclude={"photo_ids"}),
        # A withheld photo has no public URL.
        photo_urls=[build_signed_url(settings, photo_id) for photo_id in snapshot.photo_ids],
    )


async def get_current_snapshot(
    db_session: DatabaseSession, settings: Settings, *, target_type: ReportTargetType, target_id: UUID
) -> ListingSnapshot | None:
    snapshot = await build_target_snapshot(db_session, target_type=target_type, target_id=target_id)
    return build_listing_snapshot(settings, snapshot) if snapshot else None
