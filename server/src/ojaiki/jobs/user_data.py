from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from ojaiki.core.database import DatabaseSession
from ojaiki.integrations.context import AppContext
from ojaiki.jobs.models import Application, Job, JobAlert, SavedCv
from ojaiki.jobs.schemas import JobAlertItem, JobFields
from ojaiki.uploads.attachments import release_uploads

USER_TABLES = {"jobs", "applications", "saved_cvs", "job_alerts"}


async def delete_user_data(db_session: DatabaseSession, context: AppContext, *, user_id: UUID) -> None:
    """Delete the user's rows and the applications to their jobs. The uploads package erases the user's own files."""
    # The lock waits for applications in progress, which would otherwise be inserted between the two deletes.
    job_ids = (await db_session.scalars(select(Job.id).filter_by(poster_id=user_id).with_for_update())).all()
    received_cv_ids = await db_session.scalars(
        delete(Application).where(Application.job_id.in_(job_ids)).returning(Application.cv_id)
    )
    await release_uploads(db_session, upload_ids=received_cv_ids)
    await db_session.execute(delete(Job).filter_by(poster_id=user_id))
    await db_session.execute(delete(Application).filter_by(applicant_id=user_id))
    await db_session.execute(delete(SavedCv).filter_by(user_id=user_id))
    await db_session.execute(delete(JobAlert).filter_by(user_id=user_id))


async def export_user_data(db_session: DatabaseSession, *, user_id: UUID) -> dict[str, Any]:
    job_columns = [Job.__table__.c[name] for name in ("id", "created_at", "status", *JobFields.model_fields)]
    statements = {
        "jobs": select(*job_columns).where(Job.poster_id == user_id),
        "applications": select(Application.__table__, Job.title.label("job_title"))
        .join(Job)
        .where(Application.applicant_id == user_id),
        "saved_cvs": select(SavedCv.cv_id).filter_by(user_id=user_id),
        "job_alerts": select(*(JobAlert.__table__.c[name] for name in JobAlertItem.model_fields)).where(
            JobAlert.user_id == user_id
        ),
    }
    return {
        name: [dict(row) for row in (await db_session.execute(statement)).mappings()]
        for name, statement in statements.items()
    }
