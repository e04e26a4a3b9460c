from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Mapped, mapped_column

from ojaiki.core.clock import get_current_time
from ojaiki.core.models import Base, ModerationMixin, Record
from ojaiki.core.search_index import AmountRange, SearchIndex
from ojaiki.core.search_models import SearchableRecord, SearchSection
from ojaiki.reference_data.jobs import JobCategory

IS_LISTED = text("status = 'open' AND hidden_at IS NULL")
# A month has 22 working days of 8 hours.
MONTHLY_PAY_EXPRESSION = (
    "coalesce(budget_kobo, coalesce(salary_max_kobo, salary_min_kobo) * CASE salary_period"
    " WHEN 'hour' THEN 2112 WHEN 'day' THEN 264 WHEN 'week' THEN 52 WHEN 'month' THEN 12 WHEN 'year' THEN 1 END / 12)"
)


class JobKind(StrEnum):
    JOB = "job"
    GIG = "gig"


class JobType(StrEnum):
    FULL_TIME = "full_time"
    PART_TIME = "part_time"
    CONTRACT = "contract"
    INTERNSHIP = "internship"
    REMOTE = "remote"
    # The type of every gig.
    PROJECT = "project"


class SalaryPeriod(StrEnum):
    HOUR = "hour"
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


class JobStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class Job(ModerationMixin, SearchableRecord):
    __tablename__ = "jobs"
    search_index = SearchIndex(
        IS_LISTED,
        filter_columns={
            "owner_id": "poster_id",
            "kind": "kind",
            "exact_type": "type",
            "is_remote": "is_remote",
            "category": "category",
            "state": "state",
            "city": "city",
        },
        amount_range=AmountRange("monthly_pay_kobo", "min_salary_kobo", "max_salary_kobo"),
    )
    __table_args__ = (
        CheckConstraint("salary_min_kobo <= salary_max_kobo", name="salary_range"),
        CheckConstraint("is_remote OR state IS NOT NULL", name="located_or_remote"),
        Index(None, "poster_id", "created_at", "id"),
        Index(None, "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "kind", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "type", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "is_remote", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "category", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "state", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "state", "city", "created_at", "id", postgresql_where=IS_LISTED),
        Index(None, "monthly_pay_kobo", postgresql_where=IS_LISTED),
        search_index.build_index("ix_jobs_period_vector"),
        Index(None, "deadline", postgresql_where=text("status = 'open'")),
    )
    search_section = SearchSection.JOBS

    poster_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[JobKind]
    type: Mapped[JobType]
    category: Mapped[JobCategory]
    title: Mapped[str]
    company_name: Mapped[str | None]
    description: Mapped[str]
    skills: Mapped[list[str]]
    is_remote: Mapped[bool]
    state: Mapped[str | None]
    city: Mapped[str | None]
    salary_min_kobo: Mapped[int | None]
    salary_max_kobo: Mapped[int | None]
    salary_period: Mapped[SalaryPeriod | None]
    budget_kobo: Mapped[int | None]
    # What salary filters compare: the top of the range for one month, or a gig's budget.
    monthly_pay_kobo: Mapped[int | None] = mapped_column(Computed(MONTHLY_PAY_EXPRESSION, persisted=True))
    # Applications are accepted until this day ends in Lagos.
    deadline: Mapped[date]
    reminded_deadline: Mapped[date | None]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.OPEN)


class Application(Record):
    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("job_id", "applicant_id"),
        Index(None, "job_id", "created_at", "id"),
        Index(None, "applicant_id", "created_at", "id"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    applicant_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    cover_letter: Mapped[str]
    cv_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)
    # Given to this job's poster only, so that applying does not require publishing a number.
    phone_number: Mapped[str | None]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    viewed_at: Mapped[datetime | None]


class SavedCv(Base):
    __tablename__ = "saved_cvs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    cv_id: Mapped[UUID] = mapped_column(ForeignKey("uploads.id"), index=True)


class JobAlert(Record):
    """A saved search. A null filter matches every job."""

    __tablename__ = "job_alerts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    query: Mapped[str | None]
    # `query` with its synonyms, compiled when the alert is saved.
    text_query: Mapped[Any | None] = mapped_column(TSQUERY, deferred=True)
    kind: Mapped[JobKind | None]
    type: Mapped[JobType | None]
    is_remote: Mapped[bool | None]
    category: Mapped[JobCategory | None]
    state: Mapped[str | None]
    city: Mapped[str | None]
    min_salary_kobo: Mapped[int | None]
    max_salary_kobo: Mapped[int | None]
    last_pushed_at: Mapped[datetime | None]


class PendingAlertMatch(Base):
    """A new job whose alert owners have not all been notified. It commits with the job."""

    __tablename__ = "pending_alert_matches"

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"), primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Owners are notified in id order. This one and all before it are done.
    last_user_id: Mapped[UUID | None]
