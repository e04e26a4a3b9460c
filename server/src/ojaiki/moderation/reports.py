from collections.abc import Iterable
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select

from ojaiki.campaigns.lifecycle import cancel_campaign_as_staff
from ojaiki.core.clock import get_current_time
from ojaiki.core.context import CoreContext
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError, NotFoundError
from ojaiki.core.rate_limits import RateLimit, enforce_rate_limit
from ojaiki.moderation.errors import AlreadyDecidedError, SelfReportError
from ojaiki.moderation.models import Report, ReportStatus
from ojaiki.moderation.schemas import ReportCreate, ReportSnapshot
from ojaiki.moderation.targets import TARGET_DEFINITIONS, Listing, Target, lock_target
from ojaiki.notifications.models import NotificationKind
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.reference_data.moderation import REPORT_REASONS, ReportReason, ReportTargetType
from ojaiki.uploads.attachments import release_uploads, retain_uploads, withhold_uploads
from ojaiki.users.models import User, UserStatus

REPORT_LIMIT = RateLimit("report", max_count=10, window=timedelta(days=1))
HIDING_REPORT_COUNT = 3
# Distinguishes a listing that awaits review, which a dismissal restores, from one that staff removed.
PENDING_REVIEW_REASON = "Several members reported it. Our team will review it and let you know."
REMOVAL_REASON_PREFIX = "Our team removed it: "


class ReportDecision(StrEnum):
    DISMISS = "dismiss"
    REMOVE = "remove"


async def add_report(
    db_session: DatabaseSession,
    *,
    reporter_id: UUID | None,
    target_type: ReportTargetType,
    target: Target,
    reason: ReportReason,
) -> Report:
    definition = TARGET_DEFINITIONS[target_type]
    snapshot = definition.build_snapshot(target)
    await retain_uploads(db_session, upload_ids=snapshot.photo_ids)
    report = Report(
        reporter_id=reporter_id,
        target_type=target_type,
        target_id=target.id,
        owner_id=definition.get_owner_id(target),
        reason=reason,
        snapshot=snapshot.model_dump(mode="json"),
    )
    db_session.add(report)
    await db_session.flush()
    return report


def list_snapshot_photo_ids(reports: Iterable[Report]) -> list[UUID]:
    snapshots = [ReportSnapshot.model_validate(report.snapshot) for report in reports]
    return [photo_id for snapshot in snapshots for photo_id in snapshot.photo_ids]


async def set_hidden_reason(
    db_session: DatabaseSession, target_type: ReportTargetType, listing: Listing, hidden_reason: str | None
) -> None:
    """Hide the listing, or restore it if `hidden_reason` is None, and tell its owner."""
    listing.hidden_at = get_current_time() if hidden_reason else None
    listing.hidden_reason = hidden_reason
    definition = TARGET_DEFINITIONS[target_type]
    title = definition.build_snapshot(listing).title
    await create_notification(
        db_session,
        user_id=definition.get_owner_id(listing),
        kind=NotificationKind.MODERATION,
        title=f"“{title}” is hidden" if hidden_reason else f"“{title}” is visible again",
        body=hidden_reason or "We reviewed the reports and found nothing wrong. Thanks for waiting.",
        target=NotificationTarget(definition.notification_target_type, listing.id),
    )


async def create_report(
    db_session: DatabaseSession, context: CoreContext, *, reporter_id: UUID, fields: ReportCreate
) -> None:
    """File a report, or do nothing if `reporter_id` already reported the target."""
    target_type, target_id = fields.target_type, fields.target_id
    if fields.reason not in REPORT_REASONS[target_type]:
        raise InvalidFieldError("reason", "invalid", f"reason={fields.reason} does not apply to a {target_type}")
    target = await lock_target(db_session, target_type=target_type, target_id=target_id)
    if target is None:
        raise NotFoundError(target_type, target_id)
    owner_id = TARGET_DEFINITIONS[target_type].get_owner_id(target)
    if owner_id == reporter_id:
        raise SelfReportError(target_id)
    if await db_session.scalar(select(User.status).filter_by(id=owner_id)) == UserStatus.DELETED:
        raise NotFoundError(target_type, target_id)
    if await db_session.scalar(select(Report.id).filter_by(reporter_id=reporter_id, target_id=target_id)):
        return
    await enforce_rate_limit(context, REPORT_LIMIT, subject=reporter_id)
    await add_report(db_session, reporter_id=reporter_id, target_type=target_type, target=target, reason=fields.reason)

    # Only staff can suspend a member, so that three accounts cannot take down all of someone's listings.
    if isinstance(target, User) or target.hidden_at:
        return
    reporter_counts = await db_session.scalars(
        select(func.count(Report.reporter_id)).filter_by(target_id=target_id, status=ReportStatus.OPEN)
    )
    if reporter_counts.one() >= HIDING_REPORT_COUNT:
        await set_hidden_reason(db_session, target_type, target, PENDING_REVIEW_REASON)


async def resolve_reports(
    db_session: DatabaseSession,
    *,
    target_type: ReportTargetType,
    target_id: UUID,
    decision: ReportDecision,
    reason: str,
) -> None:
    """Close every open report of a target. The owner of a removed listing sees `reason`."""
    target = await lock_target(db_session, target_type=target_type, target_id=target_id)
    statement = select(Report).filter_by(target_type=target_type, target_id=target_id, status=ReportStatus.OPEN)
    reports = (await db_session.scalars(statement.with_for_update(key_share=True))).all()
    if not reports:
        raise AlreadyDecidedError(f"target_id={target_id} has no open report")
    reported_photo_ids = list_snapshot_photo_ids(reports)
    if decision == ReportDecision.REMOVE:
        current_photo_ids = TARGET_DEFINITIONS[target_type].build_snapshot(target).photo_ids if target else []
        await withhold_uploads(db_session, upload_ids={*reported_photo_ids, *current_photo_ids})
    await release_uploads(db_session, upload_ids=reported_photo_ids)
    for report in reports:
        report.status = ReportStatus.ACTIONED if decision == ReportDecision.REMOVE else ReportStatus.DISMISSED
        report.decided_at = get_current_time()

    if target is None or isinstance(target, User):
        return
    if decision == ReportDecision.REMOVE:
        if target_type == ReportTargetType.CAMPAIGN:
            await cancel_campaign_as_staff(db_session, campaign_id=target_id)
        await set_hidden_reason(db_session, target_type, target, f"{REMOVAL_REASON_PREFIX}{reason}")
        return
    target.is_scam_flagged = False
    if target.hidden_reason == PENDING_REVIEW_REASON:
        await set_hidden_reason(db_session, target_type, target, None)
