"""The conditions that decide which jobs a user is offered, shared by search and alerts."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, and_, bindparam, or_

from ojaiki.core.clock import get_lagos_date
from ojaiki.core.search import build_text_match
from ojaiki.core.statements import build_optional_filter
from ojaiki.jobs.models import Job, JobAlert, JobStatus, JobType
from ojaiki.users.visibility import build_visibility_filter

# Evaluated on each execution, so that a statement that contains it can be built once.
LAGOS_DATE = bindparam("lagos_date", callable_=get_lagos_date, type_=Date)

# Each takes a filter's value: a parameter for a search, or the JobAlert column of the same name for alerts.
FILTER_CONDITIONS: dict[str, Callable[[Any], ColumnElement[bool]]] = {
    "kind": lambda kind: Job.kind == kind,
    "type": lambda job_type: or_(Job.type == job_type, and_(job_type == JobType.REMOTE, Job.is_remote)),
    "is_remote": lambda is_remote: Job.is_remote == is_remote,
    "category": lambda category: Job.category == category,
    "state": lambda state: Job.state == state,
    "city": lambda city: Job.city == city,
    "min_salary_kobo": lambda amount_kobo: Job.monthly_pay_kobo >= amount_kobo,
    "max_salary_kobo": lambda amount_kobo: Job.monthly_pay_kobo <= amount_kobo,
}


def build_open_filter() -> ColumnElement[bool]:
    return and_(Job.status == JobStatus.OPEN, Job.deadline >= LAGOS_DATE)


def build_listed_filter() -> ColumnElement[bool]:
    return and_(build_open_filter(), Job.hidden_at.is_(None))


def build_readable_filter(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the jobs, open or closed, whose details `viewer_id` may read."""
    is_visible = and_(Job.hidden_at.is_(None), build_visibility_filter(viewer_id, Job.poster_id))
    return or_(Job.poster_id == viewer_id, is_visible)


def build_offered_filter(viewer_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return and_(build_listed_filter(), build_visibility_filter(viewer_id, Job.poster_id))


def build_criteria_filter(get_value: Callable[[str], Any]) -> ColumnElement[bool]:
    """Match the jobs that pass each filter whose value, given by `get_value(name)`, is not null."""
    return and_(
        *(
            build_optional_filter(get_value(name), build_condition(get_value(name)))
            for name, build_condition in FILTER_CONDITIONS.items()
        )
    )


def build_search_predicate(viewer_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Take the fields of `JobFilters` as parameters. `SearchStatement` adds the text match."""
    criteria_filter = build_criteria_filter(lambda name: bindparam(name, type_=getattr(JobAlert, name).type))
    return and_(build_offered_filter(viewer_id), criteria_filter)


def build_alert_predicate() -> ColumnElement[bool]:
    """Match each pair of an alert and a job that the alert's owner would find with the same search."""
    criteria_filter = build_criteria_filter(lambda name: getattr(JobAlert, name))
    text_condition = or_(JobAlert.text_query.is_(None), build_text_match(Job, JobAlert.text_query))
    return and_(build_offered_filter(JobAlert.user_id), criteria_filter, text_condition)
