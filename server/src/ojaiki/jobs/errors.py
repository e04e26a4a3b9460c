from uuid import UUID

from ojaiki.core.errors import AppError
from ojaiki.reference_data.jobs import MAX_ALERT_COUNT


class JobClosedError(AppError):
    code = "job_closed"

    def __init__(self, job_id: UUID) -> None:
        super().__init__(f"job_id={job_id} is closed or past its deadline")


class OwnJobError(AppError):
    code = "own_job"

    def __init__(self, job_id: UUID) -> None:
        super().__init__(f"the applicant is the poster of job_id={job_id}")


class AlreadyAppliedError(AppError):
    code = "already_applied"

    def __init__(self, job_id: UUID) -> None:
        super().__init__(f"the applicant already has an application to job_id={job_id}")


class AlertLimitError(AppError):
    code = "alert_limit_reached"

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} already has MAX_ALERT_COUNT={MAX_ALERT_COUNT} alerts")
