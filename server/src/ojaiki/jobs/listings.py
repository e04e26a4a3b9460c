from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, Uuid, and_, bindparam, func, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PageRequest, fetch_page
from ojaiki.core.search import SearchPage, fetch_search_page
from ojaiki.jobs.models import Application, Job
from ojaiki.jobs.predicates import (
    build_offered_filter,
    build_open_filter,
    build_readable_filter,
    list_search_conditions,
)
from ojaiki.jobs.schemas import JobDetail, JobSearch, JobSummary, PostedJob
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary
from ojaiki.users.visibility import build_visibility_filter

# A subquery runs only for the rows of the page, and leaves the planner no join order to get wrong.
POSTER_NAME = select(User.name).where(User.id == Job.poster_id).correlate(Job).scalar_subquery()
SUMMARY_STATEMENT = select(
    *(Job.__table__.c[name] for name in JobSummary.model_fields if name != "poster_name"),
    POSTER_NAME.label("poster_name"),
)
FEED_STATEMENT = SUMMARY_STATEMENT.where(build_offered_filter(bindparam("viewer_id", type_=Uuid)))
STATE_STATEMENT = SUMMARY_STATEMENT.add_columns(Job.hidden_at, Job.hidden_reason)


async def search_jobs(db_session: DatabaseSession, *, viewer_id: UUID, search: JobSearch) -> SearchPage[JobSummary]:
    statement = FEED_STATEMENT.where(*list_search_conditions(search)).params(viewer_id=viewer_id)
    if search.owner_id:
        statement = statement.where(Job.poster_id == search.owner_id)
    return await fetch_search_page(
        db_session,
        statement,
        model=Job,
        query=search.query,
        page=PageRequest(search.cursor, search.limit),
        build_item=lambda row: JobSummary.model_validate(row._asdict()),
    )


async def get_job_detail(db_session: DatabaseSession, *, viewer_id: UUID, job_id: UUID) -> JobDetail:
    statement = (
        STATE_STATEMENT.add_columns(
            build_open_filter().label("is_open"),
            Job.description,
            User,
            Application.id.label("application_id"),
            Application.status.label("application_status"),
        )
        .join_from(Job, User, User.id == Job.poster_id)
        .outerjoin(Application, and_(Application.job_id == Job.id, Application.applicant_id == viewer_id))
        .where(Job.id == job_id, build_readable_filter(viewer_id))
    )
    row = (await db_session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError("job", job_id)
    return JobDetail(**row._asdict(), poster=MemberSummary.model_validate(row.User))


def build_applicant_count(poster_id: UUID, *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    """Count on demand, because blocking or suspending an applicant changes the result."""
    is_visible = build_visibility_filter(poster_id, Application.applicant_id)
    return select(func.count()).where(Application.job_id == Job.id, is_visible, *conditions).scalar_subquery()


async def list_posted_jobs(db_session: DatabaseSession, *, poster_id: UUID, page: PageRequest) -> Page[PostedJob]:
    statement = STATE_STATEMENT.add_columns(
        build_open_filter().label("is_open"),
        build_applicant_count(poster_id).label("applicant_count"),
        build_applicant_count(poster_id, Application.viewed_at.is_(None)).label("new_applicant_count"),
    ).where(Job.poster_id == poster_id)
    return await fetch_page(
        db_session, statement, page=page, order_by=[Job.created_at, Job.id], build_item=PostedJob.model_validate
    )
