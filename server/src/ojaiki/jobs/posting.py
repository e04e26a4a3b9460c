from uuid import UUID

from sqlalchemy import select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.scam_detection import detect_scam_request
from ojaiki.core.search import index_record
from ojaiki.core.task_queue import enqueue_task
from ojaiki.jobs.errors import JobClosedError
from ojaiki.jobs.job_rules import normalize_job_fields
from ojaiki.jobs.models import Job, JobStatus, PendingAlertMatch
from ojaiki.jobs.schemas import JobFields
from ojaiki.jobs.tasks import match_job_alerts
from ojaiki.reference_data.jobs import CATEGORY_LABELS
from ojaiki.reference_data.locations import list_location_keywords
from ojaiki.users.service import lock_live_user


async def apply_job_fields(db_session: DatabaseSession, job: Job, fields: JobFields) -> None:
    for name, value in normalize_job_fields(fields):
        setattr(job, name, value)
    job.is_scam_flagged = detect_scam_request(job.title, job.company_name or "", job.description, *job.skills)
    keywords = [
        job.company_name,
        *job.skills,
        CATEGORY_LABELS[job.category],
        job.kind,
        job.type,
        "remote" if job.is_remote else None,
        *list_location_keywords(job.state, job.city),
    ]
    await index_record(db_session, job, title=job.title, keywords=keywords, body=job.description)


async def create_job(db_session: DatabaseSession, *, poster_id: UUID, fields: JobFields, job_id: UUID) -> Job:
    await lock_live_user(db_session, user_id=poster_id)
    job = Job(id=job_id, poster_id=poster_id)
    await apply_job_fields(db_session, job, fields)
    db_session.add(job)
    await db_session.flush()
    db_session.add(PendingAlertMatch(job_id=job_id))
    enqueue_task(db_session, match_job_alerts, job_id=job_id)
    return job


async def lock_own_job(db_session: DatabaseSession, *, poster_id: UUID, job_id: UUID) -> Job:
    statement = select(Job).filter_by(id=job_id, poster_id=poster_id).with_for_update(key_share=True)
    job = await db_session.scalar(statement.execution_options(populate_existing=True))
    if job is None:
        raise NotFoundError("job", job_id)
    return job


async def update_job(db_session: DatabaseSession, *, poster_id: UUID, job_id: UUID, fields: JobFields) -> None:
    job = await lock_own_job(db_session, poster_id=poster_id, job_id=job_id)
    if job.status == JobStatus.CLOSED:
        raise JobClosedError(job_id)
    await apply_job_fields(db_session, job, fields)


async def close_job(db_session: DatabaseSession, *, poster_id: UUID, job_id: UUID) -> None:
    job = await lock_own_job(db_session, poster_id=poster_id, job_id=job_id)
    job.status = JobStatus.CLOSED
