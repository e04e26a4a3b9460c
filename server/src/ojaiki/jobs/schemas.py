from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ojaiki.core.pagination import FeedQuery
from ojaiki.core.schemas import MAX_AMOUNT_KOBO, AmountKobo, ApiModel, CleanText
from ojaiki.core.search import SearchQuery
from ojaiki.jobs.models import ApplicationStatus, JobKind, JobType, SalaryPeriod
from ojaiki.reference_data import jobs as limits
from ojaiki.reference_data.jobs import JobCategory
from ojaiki.reference_data.locations import CityName, StateName
from ojaiki.users.schemas import MemberSummary

Skill = Annotated[CleanText, Field(min_length=1, max_length=limits.MAX_SKILL_LENGTH)]
# Unlike AmountKobo it is not strict, because a query string carries it as text.
SalaryBound = Annotated[int, Field(gt=0, le=MAX_AMOUNT_KOBO)]


class JobFields(ApiModel):
    kind: JobKind
    type: JobType
    category: JobCategory
    title: Annotated[CleanText, Field(min_length=limits.MIN_TITLE_LENGTH, max_length=limits.MAX_TITLE_LENGTH)]
    company_name: Annotated[CleanText, Field(max_length=limits.MAX_COMPANY_NAME_LENGTH)] | None = None
    description: Annotated[
        CleanText, Field(min_length=limits.MIN_DESCRIPTION_LENGTH, max_length=limits.MAX_DESCRIPTION_LENGTH)
    ]
    skills: list[Skill] = Field(default_factory=list, max_length=limits.MAX_SKILL_COUNT)
    is_remote: bool = False
    state: StateName | None = None
    city: CityName | None = None
    salary_min_kobo: AmountKobo | None = None
    salary_max_kobo: AmountKobo | None = None
    salary_period: SalaryPeriod | None = None
    budget_kobo: AmountKobo | None = None
    deadline: date


class JobFilters(ApiModel):
    """The criteria of a search or an alert."""

    query: SearchQuery | None = None
    kind: JobKind | None = None
    type: JobType | None = None
    is_remote: bool | None = None
    category: JobCategory | None = None
    state: StateName | None = None
    city: CityName | None = None
    min_salary_kobo: SalaryBound | None = None
    max_salary_kobo: SalaryBound | None = None


class JobSearch(JobFilters, FeedQuery):
    owner_id: UUID | None = None


class JobAlertItem(JobFilters):
    id: UUID
    created_at: datetime


class JobSummary(ApiModel):
    id: UUID
    created_at: datetime
    kind: JobKind
    type: JobType
    category: JobCategory
    title: str
    company_name: str | None
    poster_id: UUID
    poster_name: str
    # The start of the description, which the app shows for a job that it has not loaded.
    description_excerpt: str
    skills: list[str]
    is_remote: bool
    state: str | None
    city: str | None
    salary_min_kobo: int | None
    salary_max_kobo: int | None
    salary_period: SalaryPeriod | None
    budget_kobo: int | None
    deadline: date
    is_scam_flagged: bool


class JobState(JobSummary):
    # False once the job is closed or its deadline has passed.
    is_open: bool
    hidden_at: datetime | None
    hidden_reason: str | None


class JobDetail(JobState):
    description: str
    poster: MemberSummary
    # The viewer's own application.
    application_id: UUID | None
    application_status: ApplicationStatus | None


class PostedJob(JobState):
    applicant_count: int
    new_applicant_count: int
