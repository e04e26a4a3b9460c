from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from ojaiki.core.clock import get_current_time
from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.jobs.application_queries import build_poster_filter
from ojaiki.jobs.application_schemas import ApplicationFields
from ojaiki.jobs.errors import AlreadyAppliedError, JobClosedError, OwnJobError
from ojaiki.jobs.models import Application, ApplicationStatus, Job
from ojaiki.jobs.predicates import build_open_filter, build_readable_filter
from ojaiki.jobs.saved_cvs import attach_cv, save_cv
from ojaiki.notifications.models import NotificationKind, TargetType
from ojaiki.notifications.service import NotificationTarget, create_notification
from ojaiki.users.models import User
from ojaiki.users.service import lock_live_user

DECISION_MESSAGES = {
    ApplicationStatus.ACCEPTED: ("Application accepted", "Good news! Your application for “{title}” was accepted."),
    ApplicationStatus.REJECTED: ("Application update", "Your application for “{title}” was not successful this time."),
}


async def create_application(
    db_session: DatabaseSession, *, applicant: User, job_id: UUID, fields: ApplicationFields, application_id: UUID
) -> None:
    await lock_live_user(db_session, user_id=applicant.id)
    # A shared lock admits concurrent applicants, and makes closing the job wait for them.
    job_statement = (
        select(Job.poster_id, Job.title, build_open_filter().label("is_open"))
        .where(Job.id == job_id, build_readable_filter(applicant.id))
        .with_for_update(read=True)
    )
    job = (await db_session.execute(job_statement)).one_or_none()
    if job is None:
        raise NotFoundError("job", job_id)
    if job.poster_id == applicant.id:
        raise OwnJobError(job_id)
    if not job.is_open:
        raise JobClosedError(job_id)

    if fields.should_save_cv:
        await save_cv(db_session, user_id=applicant.id, cv_id=fields.cv_id)
    await attach_cv(db_session, owner_id=applicant.id, cv_id=fields.cv_id)
    statement = insert(Application).values(
        id=application_id, job_id=job_id, applicant_id=applicant.id, **fields.model_dump(exclude={"should_save_cv"})
    )
    if await db_session.scalar(statement.on_conflict_do_nothing().returning(Application.id)) is None:
        raise AlreadyAppliedError(job_id)
    await create_notification(
        db_session,
        user_id=job.poster_id,
        kind=NotificationKind.NEW_APPLICANT,
        title="New applicant",
        grouped_title="{count} new applicants",
        body=f"Someone applied for “{job.title}”. Read their letter and CV.",
        target=NotificationTarget(TargetType.JOB_APPLICANTS, job_id),
    )


async def mark_viewed(db_session: DatabaseSession, *, poster_id: UUID, application_id: UUID) -> Application:
    """Lock and return an application to one of `poster_id`'s jobs, and record the first time that they saw it."""
    statement = (
        select(Application)
        .join(Job)
        .where(Application.id == application_id, build_poster_filter(poster_id))
        .with_for_update(key_share=True, of=Application)
    )
    application = await db_session.scalar(statement.execution_options(populate_existing=True))
    if application is None:
        raise NotFoundError("application", application_id)
    application.viewed_at = application.viewed_at or get_current_time()
    return application


async def decide_application(
    db_session: DatabaseSession, *, poster_id: UUID, application_id: UUID, status: ApplicationStatus
) -> None:
    """Accept or reject. The poster may change the decision, also after the job closes."""
    application = await mark_viewed(db_session, poster_id=poster_id, application_id=application_id)
    if application.status == status:
        return
    application.status = status
    title, body = DECISION_MESSAGES[status]
    await create_notification(
        db_session,
        user_id=application.applicant_id,
        kind=NotificationKind.APPLICATION_UPDATE,
        title=title,
        body=body.format(title=await db_session.scalar(select(Job.title).filter_by(id=application.job_id))),
        target=NotificationTarget(TargetType.MY_APPLICATIONS, application.job_id),
    )
