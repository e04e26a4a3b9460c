from datetime import timedelta

from sqlalchemy import exists, select

from ojaiki.core.clock import get_current_time
from ojaiki.core.task_queue import CronSchedule, register_task
from ojaiki.integrations.context import AppContext
from ojaiki.moderation.models import Report, ReportStatus, VerificationRequest
from ojaiki.moderation.reports import add_report
from ojaiki.moderation.targets import LISTING_DEFINITIONS, lock_target
from ojaiki.reference_data.moderation import DOCUMENT_RETENTION_DAYS, ReportReason
from ojaiki.uploads.attachments import release_uploads
from ojaiki.users.models import User, UserStatus


@register_task(schedule=timedelta(seconds=15))
async def queue_scam_flags(context: AppContext) -> None:
    """File a report for each visible listing that the scam detector flagged and staff have not reviewed."""
    async with context.open_session() as db_session:
        for target_type, definition in LISTING_DEFINITIONS.items():
            model = definition.model
            statement = select(model.id).where(
                model.is_scam_flagged,
                model.hidden_at.is_(None),
                exists().where(User.id == definition.owner_column, User.status != UserStatus.DELETED),
                ~exists().where(
                    Report.target_id == model.id, Report.status == ReportStatus.OPEN, Report.reporter_id.is_(None)
                ),
            )
            for target_id in (await db_session.scalars(statement)).all():
                target = await lock_target(db_session, target_type=target_type, target_id=target_id)
                # Repeats the query under the lock, because a concurrent run or a decision can change its result.
                if target and await db_session.scalar(statement.where(model.id == target_id)):
                    await add_report(
                        db_session,
                        reporter_id=None,
                        target_type=target_type,
                        target=target,
                        reason=ReportReason.SCAM_FLAG,
                    )
                await db_session.commit()


@register_task(schedule=CronSchedule(minute=20))
async def erase_verification_documents(context: AppContext) -> None:
    statement = select(VerificationRequest).where(
        VerificationRequest.decided_at <= get_current_time() - timedelta(days=DOCUMENT_RETENTION_DAYS),
        VerificationRequest.upload_ids != [],
    )
    async with context.open_session() as db_session:
        for request in (await db_session.scalars(statement.with_for_update(skip_locked=True))).all():
            await release_uploads(db_session, upload_ids=request.upload_ids)
            request.upload_ids = []
        await db_session.commit()
