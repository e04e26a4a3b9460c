from uuid import UUID

from sqlalchemy import delete, func, select

from ojaiki.core.database import DatabaseSession
from ojaiki.core.errors import InvalidFieldError, NotFoundError
from ojaiki.core.pagination import Page, PagedStatement, PageRequest
from ojaiki.core.search import build_text_query, format_text_query, split_query
from ojaiki.core.statements import list_schema_columns
from ojaiki.jobs.errors import AlertLimitError
from ojaiki.jobs.models import Job, JobAlert
from ojaiki.jobs.schemas import JobAlertItem, JobFilters
from ojaiki.reference_data.jobs import MAX_ALERT_COUNT
from ojaiki.users.service import lock_live_user
from ojaiki.users.visibility import VIEWER_ID

OWN_ALERTS = PagedStatement(
    select(*list_schema_columns(JobAlert, JobAlertItem)).where(JobAlert.user_id == VIEWER_ID),
    order_by=[JobAlert.created_at, JobAlert.id],
)


def normalize_filters(filters: JobFilters) -> JobFilters:
    if filters.query and not split_query(filters.query):
        raise InvalidFieldError("query", "query_without_words", "query has no letter or digit, so it matches no job")
    if filters.min_salary_kobo and filters.max_salary_kobo and filters.min_salary_kobo > filters.max_salary_kobo:
        message = f"max_salary_kobo={filters.max_salary_kobo} is below min_salary_kobo={filters.min_salary_kobo}"
        raise InvalidFieldError("maxSalaryKobo", "salary_range_reversed", message)
    return filters.model_copy(update={"query": filters.query or None})


def apply_filters(alert: JobAlert, filters: JobFilters) -> None:
    for name, value in filters:
        setattr(alert, name, value)
    words = split_query(filters.query or "")
    alert.text_query = build_text_query(format_text_query(Job.search_section, words)) if words else None


async def create_alert(db_session: DatabaseSession, *, user_id: UUID, filters: JobFilters) -> JobAlert:
    """Save `filters`, or return the user's alert that already has them, so that a retry creates no duplicate."""
    filters = normalize_filters(filters)
    await lock_live_user(db_session, user_id=user_id)
    if existing_alert := await db_session.scalar(select(JobAlert).filter_by(user_id=user_id, **dict(filters))):
        return existing_alert
    alert_count = await db_session.scalar(select(func.count()).where(JobAlert.user_id == user_id))
    if alert_count == MAX_ALERT_COUNT:
        raise AlertLimitError(user_id)
    alert = JobAlert(user_id=user_id)
    apply_filters(alert, filters)
    db_session.add(alert)
    await db_session.flush()
    return alert


async def update_alert(db_session: DatabaseSession, *, user_id: UUID, alert_id: UUID, filters: JobFilters) -> JobAlert:
    statement = select(JobAlert).filter_by(id=alert_id, user_id=user_id).with_for_update(key_share=True)
    alert = await db_session.scalar(statement)
    if alert is None:
        raise NotFoundError("job alert", alert_id)
    apply_filters(alert, normalize_filters(filters))
    return alert


async def delete_alert(db_session: DatabaseSession, *, user_id: UUID, alert_id: UUID) -> None:
    await db_session.execute(delete(JobAlert).filter_by(id=alert_id, user_id=user_id))


async def list_alerts(db_session: DatabaseSession, *, user_id: UUID, page: PageRequest) -> Page[JobAlertItem]:
    parameters = {"viewer_id": user_id}
    return await OWN_ALERTS.fetch_page(db_session, parameters, page=page, build_item=JobAlertItem.model_validate)
