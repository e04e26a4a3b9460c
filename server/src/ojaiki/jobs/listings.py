from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, bindparam, func, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.search import SearchPage, SearchStatement
from ojaiki.core.statements import build_equality_filter, build_object_column, fetch_row, list_schema_columns
from ojaiki.jobs.models import Application, Job, JobType
from ojaiki.jobs.predicates import build_open_filter, build_readable_filter, build_search_predicate
from ojaiki.jobs.schemas import JobDetail, JobSearch, JobSummary, PostedJob
from ojaiki.users.models import User
from ojaiki.users.schemas import MemberSummary
from ojaiki.users.visibility import VIEWER_ID, build_visibility_filter

EXCERPT_LENGTH = 200


def build_applicant_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    """Count on demand, because blocking or suspending an applicant changes the result."""
    is_visible = build_visibility_filter(VIEWER_ID, Application.applicant_id)
    return select(func.count()).where(Application.job_id == Job.id, is_visible, *conditions).scalar_subquery()


# A subquery runs only for the rows of the page, and leaves the planner no join order to get wrong.
POSTER_NAME = select(User.name).where(User.id == Job.poster_id).correlate(Job).scalar_subquery()
SUMMARY_STATEMENT = select(
    *list_schema_columns(Job, JobSummary),
    POSTER_NAME.label("poster_name"),
    func.left(Job.description, EXCERPT_LENGTH).label("description_excerpt"),
)
FEED = SearchStatement(
    SUMMARY_STATEMENT,
    model=Job,
    condition=and_(build_search_predicate(VIEWER_ID), build_equality_filter(Job.poster_id, "owner_id")),
)
STATE_STATEMENT = SUMMARY_STATEMENT.add_columns(Job.hidden_at, Job.hidden_reason, build_open_filter().label("is_open"))
DETAIL_STATEMENT = (
    STATE_STATEMENT.add_columns(
        Job.description,
        build_object_column("poster", *list_schema_columns(User, MemberSummary)),
        Application.id.label("application_id"),
        Application.status.label("application_status"),
    )
    .join_from(Job, User, User.id == Job.poster_id)
    .outerjoin(Application, and_(Application.job_id == Job.id, Application.applicant_id == VIEWER_ID))
    .where(Job.id == bindparam("job_id"), build_readable_filter(VIEWER_ID))
)
POSTED_JOBS = PagedStatement(
    STATE_STATEMENT.add_columns(
        build_applicant_count().label("applicant_count"),
        build_applicant_count(Application.viewed_at.is_(None)).label("new_applicant_count"),
    ).where(Job.poster_id == VIEWER_ID),
    order_by=[Job.created_at, Job.id],
)


async def search_jobs(db_session: DatabaseSession, *, viewer_id: UUID, search: JobSearch) -> SearchPage[JobSummary]:
    # The Remote filter also matches remote jobs of other types.
    exact_type = None if search.type == JobType.REMOTE else search.type
    return await FEED.fetch_page(
        db_session,
        dict(search, viewer_id=viewer_id, exact_type=exact_type),
        query=search.query,
        page=search.page,
        build_item=JobSummary.model_validate,
    )


async def get_job_detail(db_session: DatabaseSession, *, viewer_id: UUID, job_id: UUID) -> JobDetail:
    row = await fetch_row(db_session, DETAIL_STATEMENT, {"viewer_id": viewer_id, "job_id": job_id})
    if row is None:
        raise NotFoundError("job", job_id)
    return JobDetail.model_validate(row)


async def list_posted_jobs(db_session: DatabaseSession, *, poster_id: UUID, page: PageRequest) -> Page[PostedJob]:
    parameters = {"viewer_id": poster_id}
    return await POSTED_JOBS.fetch_page(db_session, parameters, page=page, build_item=PostedJob.model_validate)
