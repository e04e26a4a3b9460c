from datetime import timedelta

from ojaiki.core.clock import get_lagos_date
from ojaiki.core.errors import InvalidFieldError
from ojaiki.jobs.models import JobKind, JobType, SalaryPeriod
from ojaiki.jobs.schemas import JobFields
from ojaiki.reference_data.jobs import MAX_DEADLINE_DAYS


def validate_gig(fields: JobFields) -> None:
    if fields.budget_kobo is None:
        raise InvalidFieldError("budgetKobo", "required", "kind=gig requires budget_kobo")
    if fields.salary_min_kobo or fields.salary_max_kobo:
        raise InvalidFieldError("salaryMinKobo", "invalid", "kind=gig has budget_kobo and no salary")
    if not fields.skills:
        raise InvalidFieldError("skills", "required", "kind=gig requires at least one skill")


def validate_salary(fields: JobFields) -> None:
    if fields.budget_kobo:
        raise InvalidFieldError("budgetKobo", "invalid", "kind=job has a salary and no budget_kobo")
    if fields.salary_min_kobo and fields.salary_max_kobo and fields.salary_min_kobo > fields.salary_max_kobo:
        message = f"salary_max_kobo={fields.salary_max_kobo} is below salary_min_kobo={fields.salary_min_kobo}"
        raise InvalidFieldError("salaryMaxKobo", "salary_range_reversed", message)


def validate_deadline(fields: JobFields) -> None:
    today = get_lagos_date()
    if fields.deadline < today:
        raise InvalidFieldError("deadline", "deadline_passed", f"deadline={fields.deadline} is before {today}")
    if fields.deadline > today + timedelta(days=MAX_DEADLINE_DAYS):
        message = f"deadline={fields.deadline} is more than MAX_DEADLINE_DAYS={MAX_DEADLINE_DAYS} days away"
        raise InvalidFieldError("deadline", "deadline_too_far", message)


def normalize_job_fields(fields: JobFields) -> JobFields:
    """Check the rules that span several fields, and return `fields` with the values that they imply."""
    is_gig = fields.kind == JobKind.GIG
    if is_gig != (fields.type == JobType.PROJECT):
        raise InvalidFieldError("type", "invalid", f"type={fields.type} does not apply to kind={fields.kind}")
    if is_gig:
        validate_gig(fields)
    else:
        validate_salary(fields)
    validate_deadline(fields)
    is_remote = fields.is_remote or fields.type == JobType.REMOTE
    if fields.state is None and (fields.city or not is_remote):
        raise InvalidFieldError("state", "required", "state is required with a city, and unless is_remote is true")
    has_salary = fields.salary_min_kobo or fields.salary_max_kobo
    return fields.model_copy(
        update={
            "is_remote": is_remote,
            "company_name": fields.company_name or None,
            "salary_period": (fields.salary_period or SalaryPeriod.MONTH) if has_salary else None,
        }
    )
